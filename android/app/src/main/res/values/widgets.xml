<resources>
    <bool name="is_night">false</bool>
    <color name="widget_card">#FFFFFF</color>
    <color name="widget_ink">#131A24</color>
    <color name="widget_muted">#566170</color>

    <string name="widget_goals">Goals</string>
    <string name="widget_goals_description">Your goal rings and streaks.</string>
    <string name="widget_focus">Focus</string>
    <string name="widget_focus_description">The main measure of your focus, with its trend.</string>
    <string name="widget_stale">to see today’s progress</string>
    <string name="widget_no_goals">to add a goal</string>

    <style name="WidgetCard" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:padding">14dp</item>
    </style>

    <style name="WidgetDetail" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/widget_muted</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetLabel" parent="WidgetDetail">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:textColor">@color/widget_ink</item>
        <item name="android:textSize">15sp</item>
    </style>
</resources>
