// Generates the native projects, without compiling them, and checks what they promise about privacy.
import { doesNotMatch, match } from 'node:assert';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIR, runExpo } from './run-expo.mts';

const read = (path: string): string => readFileSync(join(APP_DIR, path), 'utf8');

// Prebuild adds scripts to it.
const manifest = read('package.json');
runExpo(['prebuild', '--no-install', '--clean'], { CI: '1' });
writeFileSync(join(APP_DIR, 'package.json'), manifest);

const android = read('android/app/src/main/AndroidManifest.xml');
match(android, /allowBackup="false"/);
match(android, /android:scheme="consumersafety"/);
doesNotMatch(android, /(?:SYSTEM_ALERT_WINDOW|RECORD_AUDIO|EXTERNAL_STORAGE)"(?![^>]*tools:node="remove")/);
match(read('ios/ConsumerSafety/AppDelegate.swift'), /isExcludedFromBackup = true/);
match(read('ios/ConsumerSafety/Info.plist'), /NSCameraUsageDescription/);
doesNotMatch(read('ios/ConsumerSafety/Info.plist'), /NSMicrophoneUsageDescription|NSFaceIDUsageDescription/);
doesNotMatch(read('ios/ConsumerSafety/ConsumerSafety.entitlements'), /aps-environment/);

for (const folder of ['android', 'ios']) rmSync(join(APP_DIR, folder), { recursive: true });
console.log('The native projects are as promised.');
