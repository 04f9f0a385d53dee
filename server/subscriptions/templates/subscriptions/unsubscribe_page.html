{% extends "reader/message_page.html" %}
{% block title %}Stop these emails?{% endblock %}
{% block message %}
  <h1>Stop these emails?</h1>
  <p>You’ll get no more email about <strong>{{ trip.title }}</strong>. You can still read it with its link.</p>
  <form method="post"><button class="button button--primary">Unsubscribe</button></form>
{% endblock %}
