<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-8" android:translateY="-13">
        <path android:fillColor="#FFFFFF" android:pathData="M20 30a12 12 0 0 1 24 0zM10 34h44c-3 7-10 10-18 11l-4 11-4-11c-8-1-15-4-18-11z" />
    </group>
</vector>
