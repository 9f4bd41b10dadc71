<?xml version="1.0" encoding="utf-8"?>
<!-- The values equal DARK_COLORS in src/constants/theme.js. -->
<resources>
    <color name="background">#0B1220</color>
    <color name="accent">#7DBBFF</color>
</resources>
