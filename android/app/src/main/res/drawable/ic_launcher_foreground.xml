<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <group android:translateX="32" android:translateY="31">
        <path android:fillColor="#AFC1FA" android:pathData="M50 46C44 36 44 24 48 13c8 6 14 16 15 27z" />
        <path android:fillColor="#FFFFFF" android:pathData="M6 66l26-6C22 50 17 36 18 20c16 3 29 11 39 23 2-9 7-14 14-14 6 0 10 4 11 9l-1 6c0 20-13 31-31 31-4 0-8-1-11-2L20 83z" />
        <path android:fillColor="#F6B333" android:pathData="M81.6 36.5L92 42l-11 2.5z" />
        <path android:fillColor="#F6B333" android:pathData="M59 47c7 4 14 5 21.3 4l-1.3 4.8c-7 .8-14.5-.6-21.5-4.6z" />
        <path android:fillColor="#22397A" android:pathData="M73 35.5a2.2 2.2 0 1 0 0 4.4 2.2 2.2 0 0 0 0-4.4z" />
    </group>
</vector>
