{% extends "reader/base.html" %}
{% block body %}
  <main class="message-page">
    <div class="message-page__card">
      <div class="message-page__picture">
        <div class="landscape"><span></span></div>
        <p class="brand">Roampost</p>
      </div>
      <div class="message">{% block message %}{% endblock %}</div>
    </div>
  </main>
{% endblock %}
