{% extends "reader/message_page.html" %}
{% block title %}We can’t find this trip{% endblock %}
{% block message %}
  <h1>We can’t find this trip</h1>
  <p>The link may have been cut short on its way to you. Check that you have all of it, or ask the travellers to send it again.</p>
{% endblock %}
