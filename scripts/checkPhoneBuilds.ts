// Bundles the app for iOS and Android, and checks the native projects that Expo generates.
// Neither step needs Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, readdir, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import configPlugins from 'expo/config-plugins';
import { runExpo } from './expo';

const { AndroidConfig } = configPlugins;

const SETTINGS = {
  APP_ID: 'org.example.school',
  APP_NAME: 'Caretaker',
  API_URL: 'https://cases.example.org',
};

// The network and its state, the camera, haptics, and showing notifications.
const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
];
const IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

async function checkBundles(outDir: string): Promise<void> {
  // Hermes's compiler has no build for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo(
    ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', outDir, ...flags],
    { env: SETTINGS },
  );
  for (const platform of ['ios', 'android']) {
    assert.equal(
      (await readdir(join(outDir, '_expo/static/js', platform))).length,
      1,
      `one bundle for ${platform}`,
    );
  }
}

/** Gradle merges each linked library's manifest into the app's, so those count too. */
async function libraryPermissions(): Promise<string[]> {
  const { dependencies } = JSON.parse(await readFile('mobile/package.json', 'utf8'));
  const manifests = await Promise.all(
    Object.keys(dependencies).map((name) =>
      readFile(join('node_modules', name, 'android/src/main/AndroidManifest.xml'), 'utf8').catch(
        () => '',
      ),
    ),
  );
  return [...manifests.join('').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
    ([, name]) => name!,
  );
}

async function checkAndroid(project: string): Promise<void> {
  const file = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(project, 'android/app/src/main/AndroidManifest.xml'),
  );
  const listed = file.manifest['uses-permission']?.map(({ $ }) => $) ?? [];
  const blocked = listed
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const asked = new Set([
    ...listed.map((entry) => entry['android:name']),
    ...(await libraryPermissions()),
  ]);
  assert.deepEqual(
    [...asked].filter((name) => !blocked.includes(name)).sort(),
    ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  );

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(file).$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:usesCleartextTraffic'], 'false');
  assert.ok(
    (await readFile(join(project, 'android/app/build.gradle'), 'utf8')).includes(
      `applicationId '${SETTINGS.APP_ID}'`,
    ),
  );
}

async function checkIos(project: string): Promise<void> {
  const { APP_NAME, APP_ID } = SETTINGS;
  const read = (path: string): Promise<string> => readFile(join(project, 'ios', path), 'utf8');
  const info = await read(`${APP_NAME}/Info.plist`);
  assert.deepEqual(info.match(/NS\w+UsageDescription/g)?.sort(), IOS_PERMISSIONS);
  assert.match(info, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(info, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  assert.ok(info.includes(`${APP_NAME} uses the camera`));
  assert.doesNotMatch(await read(`${APP_NAME}/${APP_NAME}.entitlements`), /aps-environment/);
  assert.ok((await read(`${APP_NAME}.xcodeproj/project.pbxproj`)).includes(APP_ID));
}

const scratch = await mkdtemp(join(tmpdir(), 'janitorial-phones-'));
try {
  const project = join(scratch, 'mobile');
  await cp('mobile', project, {
    recursive: true,
    filter: (path) => !['node_modules', 'android', 'ios'].includes(basename(path)),
  });
  await cp('package.json', join(scratch, 'package.json'));
  await symlink(resolve('node_modules'), join(scratch, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install'], { cwd: project, env: SETTINGS });
  await checkAndroid(project);
  await checkIos(project);
  await checkBundles(join(scratch, 'bundles'));
  console.log(
    'Both phone bundles build, and the native projects ask for nothing more than the app uses.',
  );
} finally {
  await rm(scratch, { recursive: true, force: true });
}
