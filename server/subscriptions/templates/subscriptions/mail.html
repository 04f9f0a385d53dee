{# Mail clients load no stylesheet, so the colours of src/theme/tokens.ts are written out here. #}<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{ trip.title }}</title>
</head>
<body style="margin:0;background:#F1F3F5;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F1F3F5;">
    <tr><td align="center" style="padding:32px 16px;">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;table-layout:fixed;">
        <tr><td style="font:16px/24px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#1A1A1A;overflow-wrap:break-word;">
          <p style="margin:0 0 24px;font-size:18px;font-weight:700;color:#1344FF;">Roampost</p>
          {% block content %}{% endblock %}
          <p style="margin:24px 0 0;font-size:13px;line-height:20px;color:#4B5563;">{% block footer %}{% endblock %}</p>
        </td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>
