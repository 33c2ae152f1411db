<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. The path is DOWNLOAD_DIRECTORY of src/Constants/storage.js. -->
<full-backup-content>
    <exclude domain="file" path="downloads" />
</full-backup-content>
