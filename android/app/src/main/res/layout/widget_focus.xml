<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:orientation="vertical">

    <TextView android:id="@+id/focus_name" style="@style/WidgetLabel" />

    <LinearLayout android:layout_width="wrap_content" android:layout_height="wrap_content">

        <TextView android:id="@+id/focus_value" style="@style/WidgetLabel" android:textSize="26sp" />

        <TextView android:id="@+id/focus_unit" style="@style/WidgetDetail" android:layout_marginStart="3dp" />
    </LinearLayout>

    <TextView android:id="@+id/focus_caption" style="@style/WidgetDetail" android:maxLines="2" />

    <ImageView
        android:id="@+id/focus_trend"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:importantForAccessibility="no"
        android:scaleType="fitEnd" />
</LinearLayout>
