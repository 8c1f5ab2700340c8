<!-- These follow src/shared/theme.ts. -->
<resources>
  <color name="accent">#1378D1</color>
  <color name="bootsplash_background">#4A55DA</color>
  <color name="page">#F7F6FB</color>
  <color name="welcome_end">#0076DE</color>
  <color name="welcome_start">#7A3FD8</color>
</resources>
