<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:gravity="center"
    android:orientation="horizontal"
    android:padding="8dp" />
