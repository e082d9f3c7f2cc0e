# Compiles both release apps on runners that have the platform SDKs. Neither is signed for distribution.

name: Build the apps

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  ios:
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - run: bundle exec pod install
        working-directory: ios
      - name: Build the app and the plug-in
        run: >-
          xcodebuild build -quiet -workspace ios/Afterroom.xcworkspace -scheme Afterroom -configuration Release
          -destination generic/platform=iOS -derivedDataPath "$RUNNER_TEMP/derived" CODE_SIGNING_ALLOWED=NO
      - name: Check the contents of both bundles
        working-directory: ${{ runner.temp }}/derived/Build/Products/Release-iphoneos/Afterroom.app
        run: |
          ls main.jsbundle assets/rooms/*.wav assets/fonts/*.otf
          ls PlugIns/AfterroomPlugin.appex/{AfterroomPlugin,rooms/*.wav,fonts/*.otf}

  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a
        working-directory: android
      - name: Check that the app has no network or storage permission
        run: |
          "$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer" manifest permissions app-release.apk > permissions.txt
          grep RECORD_AUDIO permissions.txt
          if grep -E 'INTERNET|STORAGE' permissions.txt; then exit 1; fi
        working-directory: android/app/build/outputs/apk/release
      - uses: actions/upload-artifact@v6
        with:
          name: afterroom-android
          path: android/app/build/outputs/apk/release/app-release.apk
