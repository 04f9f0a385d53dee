{% extends "reader/base.html" %}
{% block title %}{{ chat_preview.title }}{% endblock %}

{% block head %}
  <meta name="description" content="{{ chat_preview.description }}">
  <meta property="og:type" content="article">
  <meta property="og:site_name" content="Roampost">
  <meta property="og:title" content="{{ chat_preview.title }}">
  <meta property="og:description" content="{{ chat_preview.description }}">
  <meta property="og:url" content="{{ chat_preview.url }}">
  {% if chat_preview.media_url %}
    {# The thumbnail, because some chat apps drop an image of more than 300 kB. #}
    <meta property="og:image" content="{{ chat_preview.media_url }}/thumbnail">
    <meta name="twitter:card" content="summary_large_image">
  {% endif %}
{% endblock %}

{% block body %}
  {# React replaces this with web/trip/TripPage.tsx, which has the same classes and layout. #}
  <div id="root">
    <div class="trip">
      <header class="trip-header">
        <div class="cover">
          {% if cover_path %}
            <svg aria-hidden="true"><rect width="100%" height="100%" fill="{{ trip.cover.color }}"/></svg>
            <picture>
              <source media="(min-width: 900px)" srcset="{{ cover_path }}/preview">
              <img src="{{ cover_path }}/thumbnail" alt="" fetchpriority="high">
            </picture>
          {% else %}
            <div class="landscape"><span></span></div>
          {% endif %}
          <p class="brand">Roampost</p>
        </div>
        <div class="trip-header__title"><h1>{{ trip.title }}</h1><p>&nbsp;</p></div>
        <div class="totals"><span class="skeleton skeleton--line"></span></div>
      </header>
      <main class="trip__journal">
        {% if build %}
          <noscript><p class="banner">Turn on JavaScript to read this trip.</p></noscript>
        {% else %}
          <p class="banner">This server’s reader is not built. Its owner can run <code>npm run build:reader</code>.</p>
        {% endif %}
        <div class="intro"><span class="skeleton skeleton--line"></span></div>
        <div class="skeleton skeleton--card"></div>
        <div class="skeleton skeleton--card"></div>
      </main>
      <div class="trip__map"></div>
    </div>
  </div>
  {{ page_data|json_script:"page-data" }}
  {% if build %}
    {# After the cover and at a low priority, so that a slow connection paints first. #}
    <script type="module" src="{{ asset_path }}{{ build.script }}" fetchpriority="low"></script>
    {% for script in build.preloaded_scripts %}
      <link rel="modulepreload" href="{{ asset_path }}{{ script }}" fetchpriority="low">
    {% endfor %}
  {% endif %}
{% endblock %}
