{% extends "subscriptions/mail.html" %}
{% block content %}
  <h1 style="margin:0;font-size:28px;line-height:34px;">{{ trip.title }}</h1>
  <p style="margin:4px 0 20px;color:#4B5563;">{{ step_count }} new step{{ step_count|pluralize }}</p>
  {% for preview in previews %}
    <div style="margin:0 0 16px;border:1px solid #E5E7EB;border-radius:20px;background:#FFFFFF;overflow:hidden;">
      {% if preview.media_url %}
        <a href="{{ preview.url }}"><img src="{{ preview.media_url }}/thumbnail" alt="{{ preview.title }}" width="558" style="display:block;width:100%;max-height:420px;object-fit:cover;border:0;"></a>
      {% endif %}
      <div style="padding:20px;">
        <p style="margin:0 0 4px;font-size:14px;line-height:20px;color:#6B7280;">{% if preview.day_label %}<strong style="color:#1344FF;">{{ preview.day_label }}</strong> · {% endif %}{{ preview.date_label }}</p>
        <h2 style="margin:0 0 8px;font-size:22px;line-height:28px;">{{ preview.title }}</h2>
        {% if preview.excerpt %}<p style="margin:0 0 12px;">{{ preview.excerpt }}</p>{% endif %}
        <a href="{{ preview.url }}" style="font-weight:600;color:#1344FF;text-decoration:none;">Open this step</a>
      </div>
    </div>
  {% endfor %}
  {% if omitted_count %}<p style="margin:0 0 16px;color:#4B5563;">And {{ omitted_count }} more in the journal.</p>{% endif %}
  {% include "subscriptions/mail_button.html" with url=share_url label="See the whole trip" %}
{% endblock %}
{% block footer %}You asked for email updates from this trip. <a href="{{ unsubscribe_url }}" style="color:#4B5563;">Unsubscribe</a>{% endblock %}
