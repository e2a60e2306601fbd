<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:gravity="center"
    android:orientation="vertical">

    <ImageView
        android:layout_width="36dp"
        android:layout_height="36dp"
        android:layout_marginBottom="6dp"
        android:importantForAccessibility="no"
        android:src="@mipmap/ic_launcher" />

    <TextView style="@style/WidgetLabel" android:text="@string/open_app" />

    <TextView
        android:id="@+id/prompt_message"
        style="@style/WidgetDetail"
        android:gravity="center"
        android:maxLines="2"
        android:text="@string/widget_stale" />
</LinearLayout>
