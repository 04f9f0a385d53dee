{# journal_page.py appends day.html for each day, and then page_end.html. #}<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ trip.title }}</title>
  <link rel="icon" href="data:,">
  <style>{% include "archives/journal.css" %}</style>
</head>
<body>
  <header class="cover{% if cover_path %} has-photo{% endif %}">
    {% if cover_path %}<img src="{{ cover_path }}" alt="">{% endif %}
    <div class="column">
      <p>
        {{ trip.start_date|date:"j F Y" }}{% if trip.end_date and trip.end_date != trip.start_date %} – {{ trip.end_date|date:"j F Y" }}{% endif %}
      </p>
      <h1 dir="auto">{{ trip.title }}</h1>
      <p>By {% for author in authors %}<bdi>{{ author.name }}</bdi>{% if forloop.revcounter == 2 %} and {% elif not forloop.last %}, {% endif %}{% endfor %}</p>
    </div>
  </header>

  <main class="column">
    <section class="card summary" aria-label="Overview">
      <ul class="totals">
        <li><strong>{{ distance_km }}</strong> km</li>
        <li><strong>{{ stop_count }}</strong> stop{{ stop_count|pluralize }}</li>
        <li><strong>{{ trip.steps|length }}</strong> step{{ trip.steps|pluralize }}</li>
        <li><strong>{{ media_count }}</strong> {{ media_count|pluralize:"photo or video,photos and videos" }}</li>
      </ul>
      {% if trip.description %}<p class="text" dir="auto">{{ trip.description }}</p>{% endif %}
      {% if markers|length > 1 %}{% include "archives/route.svg" %}{% endif %}
    </section>

    {% if dates|length > 1 %}
      <nav aria-label="Days">
        {% for date in dates %}<a href="#day-{{ date|date:'Y-m-d' }}">{{ date|date:"j M" }}</a>{% endfor %}
      </nav>
    {% endif %}
