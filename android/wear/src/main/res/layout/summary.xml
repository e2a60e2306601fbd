<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@android:color/black"
    android:fillViewport="true"
    android:focusableInTouchMode="true">

    <!-- The rotary input scrolls the view that has the focus. -->
    <requestFocus />

    <LinearLayout
        style="@style/Column"
        android:gravity="center"
        android:paddingHorizontal="12dp"
        android:paddingTop="24dp"
        android:paddingBottom="40dp">

        <TextView android:id="@+id/title" style="@style/Label" android:layout_marginBottom="6dp" />

        <TextView android:id="@+id/stale" style="@style/Detail" android:gravity="center" />

        <LinearLayout android:id="@+id/rows" style="@style/Column" />

        <TextView
            android:id="@+id/premium"
            style="@style/Label"
            android:background="@drawable/card_background"
            android:paddingHorizontal="14dp"
            android:paddingVertical="6dp"
            android:textColor="@color/premium" />

        <TextView android:id="@+id/synced" style="@style/Detail" android:layout_marginTop="6dp" />
    </LinearLayout>
</ScrollView>
