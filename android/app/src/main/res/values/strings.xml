<resources>
  <string name="app_name">Afterroom</string>
</resources>
