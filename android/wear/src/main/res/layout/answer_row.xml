<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android" style="@style/Card">

    <TextView android:id="@+id/name" style="@style/Detail" />

    <TextView android:id="@+id/figure" style="@style/Label" />
</LinearLayout>
