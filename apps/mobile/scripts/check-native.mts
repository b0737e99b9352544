// Generates the native projects, without compiling them, and checks their identity, permissions and privacy.
import { deepEqual, doesNotMatch, match, notDeepEqual } from 'node:assert';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { linkedFiles } from './linked-libraries.mts';
import { APP_DIR, runExpo } from './run-expo.mts';

const IOS = 'ios/ConsumerSafety';

const read = (path: string): string => readFileSync(join(APP_DIR, path), 'utf8');
const namesIn = (texts: string[], pattern: RegExp): string[] => [...new Set(texts.join().match(pattern))].sort();

// Prebuild adds scripts to it.
const manifest = read('package.json');
runExpo(['prebuild', '--no-install', '--clean'], { CI: '1' });
writeFileSync(join(APP_DIR, 'package.json'), manifest);

const android = read('android/app/src/main/AndroidManifest.xml');
match(android, /allowBackup="false"/);
match(android, /android:scheme="consumersafety"/);
match(android, /"firebase_messaging_auto_init_enabled" android:value="false"/);
match(android, /TransportBackendDiscovery" tools:node="remove"/);
// Gradle merges the libraries' manifests into the app's. Those of libraries that only it downloads cannot be seen here.
const manifests = [android, ...linkedFiles('android')(/main.AndroidManifest\.xml$/)];
const removed = namesIn([android], /[\w.]+(?=" tools:node="remove")/g);
const asked = namesIn(manifests, /(?<=<uses-permission\s[^>]*android:name=")[\w.]+/g);
deepEqual(
  asked.filter((name) => !removed.includes(name)).map((name) => name.replace('android.permission.', '')),
  ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE'],
);
match(read('android/app/build.gradle'), /applicationId 'kr\.consumersafety\.app'/);
match(read('android/app/src/main/res/values-b+ko/strings.xml'), /소비자 안전/);

const usageTexts = (text: string): string[] => namesIn([text], /NS\w+UsageDescription/g);
const USAGE_TEXTS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
deepEqual(usageTexts(read(`${IOS}/Info.plist`)), USAGE_TEXTS);
deepEqual(usageTexts(read(`${IOS}/Supporting/ko.lproj/InfoPlist.strings`)), USAGE_TEXTS);
match(read(`${IOS}/Info.plist`), /CFBundleLocalizations<\/key>\s*<array>\s*<string>ko</);
match(read(`${IOS}.xcodeproj/project.pbxproj`), /PRODUCT_BUNDLE_IDENTIFIER = "?kr\.consumersafety\.app/);
match(read(`${IOS}/AppDelegate.swift`), /isExcludedFromBackup = true/);
doesNotMatch(read(`${IOS}/ConsumerSafety.entitlements`), /aps-environment/);

const iosLibraries = linkedFiles('ios');
deepEqual(namesIn(iosLibraries(/\.podspec$/), /MLKit|Firebase/g), []);
const privacy = read(`${IOS}/PrivacyInfo.xcprivacy`);
match(privacy, /NSPrivacyTracking<\/key>\s*<false\/>/);
match(privacy, /NSPrivacyCollectedDataTypeName/);
const needReasons = namesIn(iosLibraries(/\.xcprivacy$/), /NSPrivacyAccessedAPICategory\w+/g);
notDeepEqual(needReasons, []);
for (const category of needReasons) match(privacy, new RegExp(category));

const PICTURES = [
  `${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
  `${IOS}/Images.xcassets/SplashScreenLogo.imageset/image@3x.png`,
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png',
  'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png',
];
deepEqual(
  PICTURES.filter((path) => !existsSync(join(APP_DIR, path))),
  [],
);

for (const folder of ['android', 'ios']) rmSync(join(APP_DIR, folder), { recursive: true });
console.log('The native projects are as promised.');
