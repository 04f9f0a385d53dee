{% extends "reader/message_page.html" %}
{% block title %}You’re on the list{% endblock %}
{% block message %}
  <h1>You’re on the list</h1>
  <p>We’ll write to <strong>{{ email }}</strong> when there is something new in <strong>{{ trip.title }}</strong>.</p>
  <a class="button button--primary" href="{{ share_url }}">Read the trip</a>
{% endblock %}
