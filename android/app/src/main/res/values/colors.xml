<resources>
  <color name="page_background">#f7f6f2</color>
</resources>
