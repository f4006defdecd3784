<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The launch screen up to Android 11, and from Android 12. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/ground</item>

        <item name="android:colorBackground">@color/ground</item>
        <item name="android:statusBarColor">@color/ground</item>
        <item name="android:navigationBarColor">@color/ground</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="android:windowLightNavigationBar" tools:targetApi="27">@bool/is_light_theme</item>
        <!-- Some phones would darken the Light appearance by themselves. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>

        <item name="colorAccent">@color/accent</item>
        <!-- The app draws its own field borders. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>
</resources>
