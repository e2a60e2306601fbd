<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/Card"
    android:gravity="center_vertical"
    android:orientation="horizontal">

    <ImageView
        android:id="@+id/ring"
        android:layout_width="42dp"
        android:layout_height="42dp"
        android:layout_marginEnd="8dp" />

    <LinearLayout style="@style/Column">

        <TextView android:id="@+id/name" style="@style/Label" />

        <TextView android:id="@+id/progress" style="@style/Detail" />

        <TextView android:id="@+id/streak" style="@style/Detail" />
    </LinearLayout>
</LinearLayout>
