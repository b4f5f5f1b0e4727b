<resources>
  <string name="app_name">Fernway</string>
</resources>
