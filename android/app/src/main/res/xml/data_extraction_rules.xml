<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. The path is DOWNLOAD_DIRECTORY of src/Constants/storage.js. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="downloads" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="downloads" />
    </device-transfer>
</data-extraction-rules>
