<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M36,42.5 a4.5,4.5 0 0 1 9,0 v13 a4.5,4.5 0 0 1 -9,0 z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M49.5,42.5 a4.5,4.5 0 0 1 9,0 v23 a4.5,4.5 0 0 1 -9,0 z" />
    <path
        android:fillColor="#7FE7E3"
        android:pathData="M63,42.5 a4.5,4.5 0 0 1 9,0 v6 a4.5,4.5 0 0 1 -9,0 z" />
</vector>
