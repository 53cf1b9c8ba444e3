<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M26 62C24 39 33 18 52 6C47 26 60 38 84 31C72 50 51 60 26 62Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M10 58C18 65 28 66 46 66S76 64 86 56C81 69 70 74 47 74S15 70 10 58Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M15 86C26 77 37 78 49 81S72 84 82 78C73 91 60 91 47 88S26 83 15 86Z" />
</vector>
