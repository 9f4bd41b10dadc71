<?xml version="1.0" encoding="utf-8"?>
<!-- The values equal LIGHT_COLORS in src/constants/theme.js. -->
<resources>
    <color name="background">#F5F8FF</color>
    <color name="accent">#0B68D8</color>
    <color name="gradient_start">#0A4FB0</color>
    <color name="gradient_end">#1273E6</color>
</resources>
