{% extends "reader/message_page.html" %}
{% block title %}Link no longer valid{% endblock %}
{% block message %}
  <h1>Link no longer valid</h1>
  <p>The travellers have closed this link. Ask them for a new one to keep reading.</p>
{% endblock %}
