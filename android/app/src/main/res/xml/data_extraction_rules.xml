<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later: rooms move to a new phone by direct transfer, and nothing goes to a cloud backup. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="rooms" />
  </device-transfer>
</data-extraction-rules>
