const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { AndroidConfig } = require('expo/config-plugins');

const { runCli } = require('./runCli');

const MIN_ASYNC_STORAGE_SIZE_MB = 100;

const EXPECTED_IOS_PERMISSIONS = ['NSUserTrackingUsageDescription'];
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET', // banner requests
  'android.permission.VIBRATE', // haptic feedback
  'com.google.android.gms.permission.AD_ID', // tracking status
];

function resolveLinkedPackages(projectDirectory, platform) {
  const args = ['resolve', '--platform', platform, '--json'];
  return JSON.parse(runCli(projectDirectory, 'expo-modules-autolinking', args)).modules;
}

function verifyIosProject(projectDirectory) {
  const linkedClasses = resolveLinkedPackages(projectDirectory, 'apple')
    .flatMap(({ modules }) => modules)
    .map((nativeModule) => nativeModule.class);
  assert(linkedClasses.includes('StoreBillingModule'), 'iOS does not link StoreBillingModule.');

  const infoPlist = fs.readFileSync(path.join(projectDirectory, 'ios/Kazunote/Info.plist'), 'utf8');
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), EXPECTED_IOS_PERMISSIONS);
  assert.match(
    infoPlist,
    /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
    'Info.plist must set RCTAsyncStorageExcludeFromBackup to false.',
  );
  console.log('ios project: billing module linked; permissions and backup as expected.');
}

async function verifyAndroidProject(projectDirectory) {
  const linkedClasses = resolveLinkedPackages(projectDirectory, 'android')
    .flatMap(({ projects = [] }) => projects)
    .flatMap(({ modules }) => modules)
    .map(({ classifier }) => classifier);
  assert(
    linkedClasses.includes('expo.modules.storebilling.StoreBillingModule'),
    'Android does not link StoreBillingModule.',
  );

  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const permissions = manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']);
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(
    manifest.application[0].$['android:allowBackup'],
    'true',
    'AndroidManifest.xml must set android:allowBackup to true.',
  );

  const properties = fs.readFileSync(
    path.join(projectDirectory, 'android/gradle.properties'),
    'utf8',
  );
  const sizeMb = Number(/^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(properties)?.[1]);
  assert(
    sizeMb >= MIN_ASYNC_STORAGE_SIZE_MB,
    `AsyncStorage_db_size_in_MB must be at least ${MIN_ASYNC_STORAGE_SIZE_MB}; found ${sizeMb}.`,
  );
  console.log('android project: billing module linked; permissions, backup and size as expected.');
}

/** Generates both native projects and checks their linked modules and manifests. */
async function verifyNativeProjects(projectDirectory) {
  runCli(projectDirectory, 'expo', ['prebuild', '--no-install']);
  verifyIosProject(projectDirectory);
  await verifyAndroidProject(projectDirectory);
}

module.exports = { verifyNativeProjects };
