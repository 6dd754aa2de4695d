<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="66"
    android:viewportHeight="66">
    <group android:translateX="18" android:translateY="3">
        <path android:fillColor="#FFFFFF" android:pathData="M12.5,2.5a2.5,2.5 0,0 1,5 0v55a2.5,2.5 0,0 1,-5 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M4,13h16l10,10v21a4,4 0,0 1,-4 4H4a4,4 0,0 1,-4 -4V17a4,4 0,0 1,4 -4z" />
    </group>
</vector>
