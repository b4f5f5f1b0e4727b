<?xml version="1.0" encoding="utf-8"?>
<!-- Nothing goes to cloud backup. A direct transfer to the user's new phone stays allowed. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="."/>
    <exclude domain="file" path="."/>
    <exclude domain="database" path="."/>
    <exclude domain="sharedpref" path="."/>
    <exclude domain="external" path="."/>
  </cloud-backup>
</data-extraction-rules>
