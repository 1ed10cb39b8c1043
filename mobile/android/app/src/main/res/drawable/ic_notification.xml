<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M4,10.5 a4.5,4.5 0 0 1 9,0 v13 a4.5,4.5 0 0 1 -9,0 z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M17.5,10.5 a4.5,4.5 0 0 1 9,0 v23 a4.5,4.5 0 0 1 -9,0 z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M31,10.5 a4.5,4.5 0 0 1 9,0 v6 a4.5,4.5 0 0 1 -9,0 z" />
</vector>
