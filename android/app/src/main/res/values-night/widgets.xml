<resources>
    <bool name="is_night">true</bool>
    <color name="widget_card">#22262C</color>
    <color name="widget_ink">#F4F7FA</color>
    <color name="widget_muted">#A7B1BE</color>
</resources>
