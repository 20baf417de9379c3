// Reads the output of `expo prebuild`, and what autolinking adds to it.

import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const ROOT_DIRECTORY = join(__dirname, '../..');
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const APP_MANIFEST_PATH = join(ROOT_DIRECTORY, 'android/app', MANIFEST_PATH);

const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainActivityOrThrow } =
  AndroidConfig.Manifest;

function runAutolinking(command: string) {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(
    execFileSync('npx', commandArguments, { cwd: ROOT_DIRECTORY, encoding: 'utf8' }),
  );
}

const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects ?? []);
const reactNativeLibraries = runAutolinking('react-native-config').dependencies;

async function readApplicationAttributes() {
  return getMainApplicationOrThrow(await readAndroidManifestAsync(APP_MANIFEST_PATH)).$;
}

async function listHandledConfigChanges() {
  const activity = getMainActivityOrThrow(await readAndroidManifestAsync(APP_MANIFEST_PATH));
  return activity.$['android:configChanges'].split('|');
}

/** The permissions of the app and its libraries, without those that the app removes. */
async function listMergedPermissions() {
  const libraries = [
    ...expoProjects,
    ...Object.values(reactNativeLibraries).map(({ platforms }) => platforms.android),
  ];
  const paths = [
    APP_MANIFEST_PATH,
    ...libraries.map(({ sourceDir }) => join(sourceDir, MANIFEST_PATH)),
  ];
  const manifests = await Promise.all(paths.filter(existsSync).map(readAndroidManifestAsync));
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}

it.each(['app.nibwire.pointerview.PointerViewModule', 'app.nibwire.tcpnodelay.TcpNoDelayModule'])(
  'links the module %s',
  (classifier) => {
    expect(expoProjects.flatMap(({ modules }) => modules)).toContainEqual(
      expect.objectContaining({ classifier }),
    );
  },
);

it.each([
  '@shopify/react-native-skia',
  'react-native-nitro-modules',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'react-native-zeroconf',
])('links the library %s', (name) => {
  expect(Object.keys(reactNativeLibraries)).toContain(name);
});

it('lets a release build open ws:// connections', async () => {
  expect(await readApplicationAttributes()).toMatchObject({
    'android:usesCleartextTraffic': 'true',
  });
});

it('requests only the network permissions', async () => {
  expect(await listMergedPermissions()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.CHANGE_WIFI_MULTICAST_STATE',
    'android.permission.INTERNET',
  ]);
});

it('keeps pair keys out of backups and device transfers', async () => {
  expect(await readApplicationAttributes()).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

it('keeps the activity through rotation and split screen', async () => {
  expect(await listHandledConfigChanges()).toEqual(
    expect.arrayContaining(['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize']),
  );
});

// In an activity that is kept, React Native 0.86 draws resized text in its previous bounds.
it.each(['fontScale', 'density'])('recreates the activity for a new %s', async (configChange) => {
  expect(await listHandledConfigChanges()).not.toContain(configChange);
});
