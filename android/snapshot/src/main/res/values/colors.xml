<resources>
    <color name="brand">#0667CE</color>
</resources>
