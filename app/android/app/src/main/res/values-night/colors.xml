<resources>
  <color name="window_background">#0E0F12</color>
  <color name="accent">#FFB020</color>
</resources>
