<resources>
    <!-- The system splash screen draws the launcher icon. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
