<?xml version="1.0" encoding="utf-8"?>
<!-- Home servers use plain HTTP or a private certificate authority. This file cannot express
     address ranges, so src/domain/links.ts refuses HTTP to public hosts. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
