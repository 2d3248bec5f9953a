<resources>
    <!-- From Android 12, the system renders the launcher icon on this background. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/page</item>
    </style>
</resources>
