<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The Paper palette. -->
    <color name="background">#F7F4EA</color>
    <color name="foreground">#1B1A17</color>

    <color name="launcher_background">#060A07</color>
    <color name="launcher_foreground">#5CF27A</color>
</resources>
