import { find_captures, list_files, read_plist, read_text } from './support/native-files.js'

describe.each(['Afterroom', 'AfterroomPlugin'])('%s', (name) => {
  const info = read_plist(`ios/${name}/Info.plist`)

  test('is entitled to the App Group that its code reads', () => {
    expect(info.AfterroomAppGroup).toBe('$(AFTERROOM_APP_GROUP)')
    expect(read_plist(`ios/${name}/${name}.entitlements`))
      .toEqual({ 'com.apple.security.application-groups': ['$(AFTERROOM_APP_GROUP)'] })
  })

  test('takes its versions from the build settings', () => {
    expect(info).toMatchObject({
      CFBundleShortVersionString: '$(MARKETING_VERSION)', CFBundleVersion: '$(CURRENT_PROJECT_VERSION)'
    })
  })

  test('declares no tracking and no collected data', () => {
    expect(read_plist(`ios/${name}/PrivacyInfo.xcprivacy`))
      .toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] })
  })
})

describe('the App Group', () => {
  test('is defined by the xcconfig', () => {
    expect(read_text('ios/Afterroom.xcconfig')).toContain('\nAFTERROOM_APP_GROUP = group.$(AFTERROOM_BUNDLE_ID)\n')
  })

  test.each(['modules/afterroom-device/ios', 'ios/AfterroomPlugin'])('and its notification are named in %s', (path) => {
    expect(find_captures({ paths: list_files(path), pattern: /(AfterroomAppGroup|\.rooms-changed)"/g }))
      .toEqual(['.rooms-changed', 'AfterroomAppGroup'])
  })
})

describe('the app', () => {
  const info = read_plist('ios/Afterroom/Info.plist')

  test('registers every font', () => {
    expect(info.UIAppFonts).toEqual(list_files('assets/fonts').filter((path) => path.endsWith('.otf')))
  })

  test('says why it needs the microphone', () => {
    expect(info.NSMicrophoneUsageDescription).toMatch(/capture/)
  })

  test('names a scene delegate that it defines', () => {
    const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication
    const class_name = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '')

    expect(read_text('ios/Afterroom/AppDelegate.swift')).toContain(`class ${class_name}: ExpoAppSceneDelegate`)
  })

  test('opens WAV, AIFF and SDIR files in place', () => {
    const [sdir_type] = info.UTImportedTypeDeclarations

    expect(info.LSSupportsOpeningDocumentsInPlace).toBe(true)
    expect(info.CFBundleDocumentTypes[0].LSItemContentTypes)
      .toEqual(['com.microsoft.waveform-audio', 'public.aiff-audio', 'public.aifc-audio', sdir_type.UTTypeIdentifier])
  })
})

describe('the plug-in', () => {
  const extension = read_plist('ios/AfterroomPlugin/Info.plist').NSExtension

  test('keeps the component codes by which saved host projects find it', () => {
    expect(extension.NSExtensionAttributes.AudioComponents)
      .toMatchObject([{ type: 'aufx', subtype: 'Aftr', manufacturer: 'Afrm', sandboxSafe: true }])
  })

  test('is an Audio Unit with a view, whose controller it defines', () => {
    const class_name = extension.NSExtensionPrincipalClass.replace('$(PRODUCT_MODULE_NAME).', '')

    expect(extension.NSExtensionPointIdentifier).toBe('com.apple.AudioUnit-UI')
    expect(read_text(`ios/AfterroomPlugin/${class_name}.swift`)).toContain(`class ${class_name}: AUViewController`)
  })
})
