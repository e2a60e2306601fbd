<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="19">
        <path android:fillColor="#FFD166" android:pathData="M20 30a12 12 0 0 1 24 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M10 34h44c-3 7-10 10-18 11l-4 11-4-11c-8-1-15-4-18-11z" />
    </group>
</vector>
