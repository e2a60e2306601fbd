<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/goal_column"
    android:layout_width="0dp"
    android:layout_height="wrap_content"
    android:layout_weight="1"
    android:gravity="center_horizontal"
    android:orientation="vertical">

    <ImageView
        android:id="@+id/goal_ring"
        android:layout_width="52dp"
        android:layout_height="52dp"
        android:layout_marginBottom="4dp" />

    <TextView android:id="@+id/goal_percent" style="@style/WidgetLabel" />

    <TextView android:id="@+id/goal_name" style="@style/WidgetDetail" />

    <LinearLayout
        android:id="@+id/goal_streak"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:gravity="center_vertical">

        <ImageView
            android:id="@+id/goal_streak_icon"
            android:layout_width="12dp"
            android:layout_height="12dp"
            android:layout_marginEnd="2dp"
            android:importantForAccessibility="no"
            android:src="@drawable/ic_flame" />

        <TextView android:id="@+id/goal_streak_text" style="@style/WidgetDetail" />
    </LinearLayout>
</LinearLayout>
