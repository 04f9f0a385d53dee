{% extends "reader/message_page.html" %}
{% block title %}This link has expired{% endblock %}
{% block message %}
  <h1>This link has expired</h1>
  <p>Open the trip and ask for email updates again. We’ll send you a fresh link.</p>
{% endblock %}
