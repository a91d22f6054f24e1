import assert from 'node:assert/strict';
import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {
  CLIENT_DIRECTORY,
  resolveModule,
  runReactNative,
} from './reactNativeCli.js';

const ANDROID_ONLY_PACKAGES = [
  '@notifee/react-native',
  'react-native-incall-manager',
];

const readClientFile = relativePath =>
  readFileSync(path.join(CLIENT_DIRECTORY, relativePath), 'utf8');

function hasNativeCode(packageName) {
  const packageDirectory = resolveModule
    .paths(packageName)
    .map(directory => path.join(directory, packageName))
    .find(existsSync);
  return readdirSync(packageDirectory).some(name => name.endsWith('.podspec'));
}

test('autolinking finds both projects and every dependency with native code', async () => {
  const {project, dependencies} = JSON.parse(await runReactNative(['config']));
  const nativePackages = Object.keys(
    JSON.parse(readClientFile('package.json')).dependencies,
  ).filter(name => name !== 'react-native' && hasNativeCode(name));
  const findUnlinkedPackages = platform =>
    nativePackages.filter(name => !dependencies[name]?.platforms[platform]);

  assert.equal(project.android.applicationId, 'app.cuedial.intercom');
  assert.match(project.ios.xcodeProject.name, /^Cuedial\./);
  assert.deepEqual(findUnlinkedPackages('android'), []);
  assert.deepEqual(findUnlinkedPackages('ios'), ANDROID_ONLY_PACKAGES);
});

test('codegen accepts the specification of every native module', async context => {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'cuedial-codegen-'),
  );
  context.after(() => rm(outputDirectory, {recursive: true}));

  await runReactNative([
    'codegen',
    '--platform',
    'all',
    '--outputPath',
    outputDirectory,
  ]);

  const fileNames = readdirSync(outputDirectory, {recursive: true}).map(file =>
    path.basename(file),
  );
  assert.ok(fileNames.includes('NativeBleManagerSpec.java'));
  assert.ok(fileNames.includes('RCTAppDependencyProvider.mm'));
});

for (const [projectFile, baseDirectory] of [
  ['android/settings.gradle', 'android'],
  ['android/build.gradle', 'android'],
  ['android/app/build.gradle', 'android/app'],
  ['ios/Cuedial.xcodeproj/project.pbxproj', 'ios'],
]) {
  test(`the node_modules paths in ${projectFile} exist`, () => {
    const relativePaths = readClientFile(projectFile).match(
      /(\.\.\/)+node_modules[^'"]*/g,
    );
    const missingPaths = relativePaths.filter(
      relativePath =>
        !existsSync(path.join(CLIENT_DIRECTORY, baseDirectory, relativePath)),
    );
    assert.deepEqual(missingPaths, []);
  });
}

test('the Android manifest declares the Bluetooth permissions of every supported version', () => {
  const manifest = readClientFile('android/app/src/main/AndroidManifest.xml');
  const missingPermissions = [
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
  ].filter(name => !manifest.includes(`"android.permission.${name}"`));
  assert.deepEqual(missingPermissions, []);
});

test('Info.plist names a compiled scene delegate, which the iOS 27 SDK requires', () => {
  const className = readClientFile('ios/Cuedial/Info.plist').match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/,
  )?.[1];
  assert.ok(
    readClientFile('ios/Cuedial.xcodeproj/project.pbxproj').includes(
      `/* ${className}.swift in Sources */,`,
    ),
  );
});
