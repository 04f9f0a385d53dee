{% extends "reader/message_page.html" %}
{% block title %}One more tap{% endblock %}
{% block message %}
  <h1>One more tap</h1>
  <p>Get new steps of <strong>{{ trip.title }}</strong> at <strong>{{ email }}</strong>, at most once an hour.</p>
  <form method="post"><button class="button button--primary">Confirm email updates</button></form>
{% endblock %}
