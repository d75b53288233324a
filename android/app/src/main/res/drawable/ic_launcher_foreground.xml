<?xml version="1.0" encoding="utf-8"?>
<!-- The 16 x 16 bell, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="38"
    android:viewportHeight="38">
    <group android:translateX="11" android:translateY="11">
        <path
            android:fillColor="@color/launcher_foreground"
            android:pathData="M7,0h2v2h2v1h1v1h1v6h1v1h1v2h-14v-2h1v-1h1v-6h1v-1h1v-1h2zM2,1h1v1h-1zM13,1h1v1h-1zM1,2h1v1h-1zM14,2h1v1h-1zM0,3h1v2h-1zM15,3h1v2h-1zM5,5v1h1v-1zM6,6v1h1v-1zM7,7v1h-1v1h-1v1h1v-1h1v-1h1v-1zM8,9v1h3v-1zM6,14h4v1h-1v1h-2v-1h-1z" />
    </group>
</vector>
