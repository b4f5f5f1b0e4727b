import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { dependencies } from '../../package.json'
import { linkingFaults } from '../../scripts/phone/autolinking'
import { bundleFaults } from '../../scripts/phone/releaseBundle'
import { IOS } from './doubles/phone'

const read = path => readFileSync(path, 'utf8')
const captured = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1])

// Running `expo prebuild` again, or adding a library, would undo these without a word.
if (IOS) {
  const plist = read('ios/Fernway/Info.plist')

  test('iOS explains the permissions that are used, and no others', () => {
    expect(captured(plist, /<key>NS(\w+)UsageDescription<\/key>\s*<string>Fernway /g)).toEqual([
      'CalendarsFullAccess',
      'Calendars',
      'Camera',
      'FaceID',
      'PhotoLibrary',
    ])
    expect(read('ios/Podfile')).toContain("setup_permissions(['Camera'])")
  })

  test('each of those prompts is in English and in Spanish', () => {
    const [english, spanish] = ['en', 'es'].map(language => read(`ios/Fernway/${language}.lproj/InfoPlist.strings`))
    const prompts = captured(plist, /UsageDescription<\/key>\s*<string>(.+)</g)
    expect(captured(english, /= "(.+)";/g)).toEqual(prompts)
    expect(captured(spanish, /^"(\w+)" = "Fernway .+";$/gm)).toEqual(captured(plist, /<key>(\w+UsageDescription)/g))
    expect(prompts.filter(prompt => spanish.includes(prompt))).toEqual([])
  })

  test('the privacy manifest is bundled, and gives a reason for reading free disk space', () => {
    expect(read('ios/Fernway/PrivacyInfo.xcprivacy')).toMatch(/CategoryDiskSpace[^]{0,120}E174\.1/)
    expect(read('ios/Fernway.xcodeproj/project.pbxproj')).toContain('PrivacyInfo.xcprivacy in Resources */,')
  })

  test('the calendar library is patched for iOS 17', () => {
    const source = read('node_modules/react-native-calendar-events/ios/RNCalendarEvents.m')
    expect(source.includes('requestFullAccessToEventsWithCompletion')).toBe(true)
  })

  test('the app starts in a scene, and shares and backs up no files', () => {
    expect(plist).toContain('EXExpoAppSceneDelegate')
    expect(plist).not.toMatch(/UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace|RCTAsyncStorageExcludeFromBackup/)
  })

  test('every file of the Xcode project exists, and every font is registered', () => {
    const files = captured(
      read('ios/Fernway.xcodeproj/project.pbxproj'),
      /path = "?([^";]+)"?; sourceTree = "<group>"/g,
    )
    const fonts = captured(files.join('\n'), /(\w+\.ttf)/g)
    expect(files.filter(file => !existsSync(`ios/${file}`))).toEqual([])
    expect(fonts).toHaveLength(3)
    expect(captured(plist, /(\w+\.ttf)/g)).toEqual([...fonts, 'Feather.ttf'])
  })
} else {
  const manifest = read('android/app/src/main/AndroidManifest.xml')

  test('Android asks only for the permissions that are used, whatever the libraries add', () => {
    const expoParts = ['node_modules', 'node_modules/expo/node_modules']
      .filter(existsSync)
      .flatMap(folder => readdirSync(folder).flatMap(name => (name.startsWith('expo-') ? `${folder}/${name}` : [])))
    const manifests = [...Object.keys(dependencies).map(name => `node_modules/${name}`), ...expoParts]
      .map(folder => `${folder}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
    const asked = new Set(captured(manifest + manifests.map(read).join(), /android\.permission\.(\w+)/g))
    const removed = captured(manifest, /android\.permission\.(\w+)" tools:node="remove"/g)
    expect([...asked].filter(name => !removed.includes(name))).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ])
  })

  test('a change of text size, display size or language does not restart the screen and lose a form', () => {
    const [handled] = captured(manifest, /configChanges="(.+)"/g)
    expect(handled.split('|')).toEqual(expect.arrayContaining(['fontScale', 'density', 'locale', 'layoutDirection']))
  })

  test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])('reminders have their small icon at %s', density => {
    expect(existsSync(`android/app/src/main/res/drawable-${density}/ic_notification.png`)).toBe(true)
  })

  test('nothing goes to cloud backup or over plain HTTP', () => {
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml')
    expect(manifest).toContain('android:allowBackup="false"')
    expect(manifest).toContain('android:usesCleartextTraffic="false"')
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"')
    expect(captured(rules, /exclude domain="(\w+)"/g)).toEqual(['root', 'file', 'database', 'sharedpref', 'external'])
  })

  test('storage has room for years of records', () => {
    const [megabytes] = captured(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=(\d+)$/gm)
    expect(Number(megabytes)).toBeGreaterThanOrEqual(1000)
  })

  test('a release is never signed with the debug key or a written-down password', () => {
    expect(read('android/app/build.gradle')).not.toMatch(/signingConfigs\.debug|Password ['"]/)
  })
}

test('Reanimated is past the versions in which a sheet can vanish and leave a dim screen', () => {
  const { version } = JSON.parse(read('node_modules/react-native-reanimated/package.json'))
  expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0)
})

describe('the release check', () => {
  const sound = { bytes: 6_000_000, sources: ['/index.js', '/node_modules/react-native/src/private/dev/menu.js'] }

  test.each([
    [{}, 0],
    [{ bytes: 6_000_001 }, 1],
    [{ sources: [] }, 1],
    [{ sources: ['/index.js', '/dev/standIns/storage.ts', '/node_modules/react-native-web/dist/index.js'] }, 2],
  ])('finds the faults of the bundle %j', (changes, count) => {
    expect(bundleFaults({ ...sound, ...changes })).toHaveLength(count)
  })

  test('names a library that is not linked, or is installed twice', () => {
    expect(linkingFaults({ wanted: ['a', 'b'], linked: ['a'], installedTwice: ['a'] })).toEqual([
      'b is not linked',
      'a is installed twice',
    ])
  })
})
