<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
  <meta name="robots" content="noindex, nofollow">
  <meta name="referrer" content="strict-origin">
  <title>{% block title %}{% endblock %} · Roampost</title>
  {% if build %}
    <link rel="stylesheet" href="{{ asset_path }}{{ build.stylesheet }}">
    <link rel="icon" type="image/svg+xml" href="{{ asset_path }}{{ build.icon }}">
  {% endif %}
  {% block head %}{% endblock %}
</head>
<body>{% block body %}{% endblock %}</body>
</html>
