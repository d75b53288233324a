<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The Phosphor palette. -->
    <color name="background">#060A07</color>
    <color name="foreground">#5CF27A</color>
</resources>
