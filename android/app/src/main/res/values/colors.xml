<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#1344FF</color>
    <color name="page">#F1F3F5</color>
</resources>
