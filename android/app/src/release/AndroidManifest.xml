<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- This manifest outranks the main one and every library's, so none can bring it back. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
