{% extends "subscriptions/mail.html" %}
{% block content %}
  <div style="padding:28px 24px;border:1px solid #E5E7EB;border-radius:20px;background:#FFFFFF;">
    <h1 style="margin:0 0 8px;font-size:24px;line-height:30px;">Travel along by email</h1>
    <p style="margin:0 0 24px;color:#4B5563;">Confirm this address and we’ll send you new steps of <strong style="color:#1A1A1A;">{{ trip.title }}</strong>, at most once an hour.</p>
    {% include "subscriptions/mail_button.html" with url=confirm_url label="Confirm my address" %}
  </div>
{% endblock %}
{% block footer %}Didn’t ask for this? Ignore this email and nothing more will be sent. The link works for 7 days.{% endblock %}
