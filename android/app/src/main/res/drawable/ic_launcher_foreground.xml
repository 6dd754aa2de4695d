<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="135"
    android:viewportHeight="135">
    <group android:translateX="52.5" android:translateY="37.5">
        <path android:fillColor="@color/accent" android:pathData="M12.5,2.5a2.5,2.5 0,0 1,5 0v55a2.5,2.5 0,0 1,-5 0z" />
        <path android:fillColor="@color/accent" android:pathData="M4,13h16l10,10v21a4,4 0,0 1,-4 4H4a4,4 0,0 1,-4 -4V17a4,4 0,0 1,4 -4z" />
        <path android:fillColor="#590A0B0D" android:pathData="M20,13l10,10h-7a3,3 0,0 1,-3 -3z" />
    </group>
</vector>
