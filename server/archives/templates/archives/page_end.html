    {% if not trip.steps %}<p class="note">This trip has no steps yet.</p>{% endif %}
    <footer class="note">
      Saved from Roampost. Keep this page together with the folders next to it.<br>
      <a href="route.gpx">Route (GPX)</a> · <a href="trip.json">Data (JSON)</a>
    </footer>
  </main>
</body>
</html>
