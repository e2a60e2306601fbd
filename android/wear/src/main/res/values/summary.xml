<resources>
    <string name="app_name">Daykeel</string>
    <string name="today">Today</string>
    <string name="premium">Premium</string>
    <string name="streak">%1$s in a row</string>
    <string name="stale">on your phone to see today’s progress</string>

    <color name="card">#22262C</color>
    <color name="ink">#F4F7FA</color>
    <color name="muted">#A7B1BE</color>
    <color name="premium">#FFD166</color>

    <style name="Detail" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:textColor">@color/muted</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="Label" parent="Detail">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:textColor">@color/ink</item>
        <item name="android:textSize">15sp</item>
    </style>

    <style name="Column" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:orientation">vertical</item>
    </style>

    <style name="Card" parent="Column">
        <item name="android:layout_marginBottom">4dp</item>
        <item name="android:background">@drawable/card_background</item>
        <item name="android:paddingHorizontal">12dp</item>
        <item name="android:paddingVertical">8dp</item>
        <item name="android:screenReaderFocusable">true</item>
    </style>
</resources>
