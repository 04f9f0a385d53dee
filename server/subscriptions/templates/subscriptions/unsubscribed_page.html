{% extends "reader/message_page.html" %}
{% block title %}You’re unsubscribed{% endblock %}
{% block message %}
  <h1>You’re unsubscribed</h1>
  <p>We won’t email you about this trip again. If you change your mind, open the trip and turn email updates back on.</p>
  {% if share_url %}<a class="button button--primary" href="{{ share_url }}">Read the trip</a>{% endif %}
{% endblock %}
