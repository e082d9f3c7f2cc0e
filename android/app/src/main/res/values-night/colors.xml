<resources>
  <color name="page_background">#171512</color>
</resources>
