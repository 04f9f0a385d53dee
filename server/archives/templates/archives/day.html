<section class="day" id="day-{{ date|date:'Y-m-d' }}">
  <h2>{% if number > 0 %}<span>Day {{ number }}</span> {% endif %}{{ date|date:"l j F" }}</h2>
  {% for card in cards %}{% include "archives/step.html" with step=card.step %}{% endfor %}
</section>
