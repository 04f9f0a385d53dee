<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Roampost</string>
    <string name="share_in_progress">Adding to Roampost…</string>
    <string name="share_failed">Nothing could be added. Check your free space and share again.</string>
    <string name="share_incomplete">Added %1$d of %2$d. Share the others again.</string>
</resources>
