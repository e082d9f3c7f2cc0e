<resources>
  <style name="Theme.Afterroom" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:windowBackground">@color/page_background</item>
    <!-- Text fields draw their own border, so the platform's underline is removed. -->
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="editTextBackground">@android:color/transparent</item>
  </style>

  <style name="Theme.Afterroom.Splash" parent="Theme.SplashScreen">
    <item name="windowSplashScreenBackground">@color/page_background</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/splash_mark</item>
    <item name="postSplashScreenTheme">@style/Theme.Afterroom</item>
  </style>
</resources>
