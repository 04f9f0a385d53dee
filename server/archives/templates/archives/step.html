<article class="card" id="step-{{ step.id }}">
  <header>
    {% if step.place_name %}<h3 dir="auto">{{ step.place_name }}</h3>{% endif %}
    <p class="meta">{{ card.time|time:"H:i" }}{% if card.author %} · <bdi>{{ card.author.name }}</bdi>{% endif %}</p>
  </header>
  {% if card.media %}
    <div class="gallery">
      {% for media in card.media %}
        <figure>
          {% if media.playback %}
            <video src="{{ media.playback }}" poster="{{ media.preview }}" controls playsinline preload="none"></video>
          {% elif media.preview %}
            <a href="{{ media.preview }}"><img src="{{ media.preview }}" alt="{{ media.kind|capfirst }} {{ forloop.counter }} of {{ card.media|length }}" loading="lazy"></a>
          {% else %}
            <p class="note">This {{ media.kind }} has no preview.</p>
          {% endif %}
          <a class="original{% if not media.preview %} is-pinned{% endif %}" href="{{ media.original }}">Original</a>
        </figure>
      {% endfor %}
    </div>
  {% endif %}
  {% if step.text %}<p class="text" dir="auto">{{ step.text }}</p>{% endif %}
  {% if step.comments %}
    <ul class="comments" aria-label="Comments">
      {% for comment in step.comments %}
        <li>
          <strong><bdi>{{ comment.author_name }}</bdi></strong> <span class="meta">{{ comment.created_at|date:"j M Y" }}</span>
          <p class="text" dir="auto">{{ comment.text }}</p>
        </li>
      {% endfor %}
    </ul>
  {% endif %}
</article>
