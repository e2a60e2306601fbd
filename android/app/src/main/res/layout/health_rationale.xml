<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fitsSystemWindows="true"
    android:orientation="vertical">

    <ScrollView
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1">

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical"
            android:padding="20dp">

            <ImageView
                android:layout_width="72dp"
                android:layout_height="72dp"
                android:importantForAccessibility="no"
                android:src="@mipmap/ic_launcher" />

            <TextView style="@style/RationaleHeading" android:text="@string/rationale_title" android:textSize="26sp" />
            <TextView style="@style/RationaleHeading" android:text="@string/rationale_reading_title" />
            <TextView style="@style/RationaleText" android:text="@string/rationale_reading" />
            <TextView style="@style/RationaleHeading" android:text="@string/rationale_writing_title" />
            <TextView style="@style/RationaleText" android:text="@string/rationale_writing" />
            <TextView style="@style/RationaleHeading" android:text="@string/rationale_sharing_title" />
            <TextView style="@style/RationaleText" android:text="@string/rationale_sharing" />
            <TextView style="@style/RationaleHeading" android:text="@string/rationale_choice_title" />
            <TextView style="@style/RationaleText" android:text="@string/rationale_choice" />
        </LinearLayout>
    </ScrollView>

    <Button
        android:id="@+id/rationale_close"
        style="@style/Widget.AppCompat.Button.Colored"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_margin="12dp"
        android:minHeight="60dp"
        android:text="@string/rationale_close"
        android:textAllCaps="false"
        android:textColor="@android:color/white" />
</LinearLayout>
