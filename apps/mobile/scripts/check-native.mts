// Generates the native projects, without compiling them, and checks their identity, permissions and privacy.
import { deepEqual, doesNotMatch, match } from 'node:assert';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIR, runExpo } from './run-expo.mts';

const IOS = 'ios/ConsumerSafety';

const read = (path: string): string => readFileSync(join(APP_DIR, path), 'utf8');

// Prebuild adds scripts to it.
const manifest = read('package.json');
runExpo(['prebuild', '--no-install', '--clean'], { CI: '1' });
writeFileSync(join(APP_DIR, 'package.json'), manifest);

const android = read('android/app/src/main/AndroidManifest.xml');
match(android, /allowBackup="false"/);
match(android, /android:scheme="consumersafety"/);
match(android, /"firebase_messaging_auto_init_enabled" android:value="false"/);
match(android, /TransportBackendDiscovery" tools:node="remove"/);
const asked = [...android.matchAll(/<uses-permission android:name="[\w.]*\.(\w+)"(?![^>]*"remove")/g)];
deepEqual(asked.map(([, name]) => name).sort(), ['CAMERA', 'INTERNET', 'VIBRATE']);
match(read('android/app/build.gradle'), /applicationId 'kr\.consumersafety\.app'/);
match(read('android/app/src/main/res/values-b+ko/strings.xml'), /소비자 안전/);

const usageTexts = (text: string): string[] => [...new Set(text.match(/NS\w+UsageDescription/g))].sort();
const USAGE_TEXTS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
deepEqual(usageTexts(read(`${IOS}/Info.plist`)), USAGE_TEXTS);
deepEqual(usageTexts(read(`${IOS}/Supporting/ko.lproj/InfoPlist.strings`)), USAGE_TEXTS);
match(read(`${IOS}.xcodeproj/project.pbxproj`), /PRODUCT_BUNDLE_IDENTIFIER = "?kr\.consumersafety\.app/);
match(read(`${IOS}/AppDelegate.swift`), /isExcludedFromBackup = true/);
doesNotMatch(read(`${IOS}/ConsumerSafety.entitlements`), /aps-environment/);
match(read(`${IOS}/PrivacyInfo.xcprivacy`), /NSPrivacyTracking<\/key>\s*<false\/>/);
match(read(`${IOS}/PrivacyInfo.xcprivacy`), /NSPrivacyCollectedDataTypeName/);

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
