<resources>
  <color name="page">#FFFFFF</color>
  <color name="brand">#307B41</color>
  <color name="icon_background">#307B41</color>
</resources>
