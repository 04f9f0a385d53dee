{% extends "reader/message_page.html" %}
{% block title %}A private travel journal{% endblock %}
{% block message %}
  <h1>A private travel journal</h1>
  <p>Trips on this server open only with their link. Ask the travellers for it; you need no account and no app.</p>
  <p class="message__note">Is this your server? In the Roampost app, choose “Connect my server” and enter <strong>{{ public_url }}</strong></p>
{% endblock %}
