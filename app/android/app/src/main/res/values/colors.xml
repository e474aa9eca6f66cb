<resources>
  <color name="splashscreen_background">#16171B</color>
  <color name="icon_background">#16171B</color>
  <color name="window_background">#FFFFFF</color>
  <!-- System dialogs use the accent as text, and amber on white has too little contrast. -->
  <color name="accent">#16171B</color>
</resources>
