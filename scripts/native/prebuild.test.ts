import assert from 'node:assert/strict';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import plist from '@expo/plist';
import plugins from 'expo/config-plugins';
import sharp from 'sharp';
import { appDir, root } from '../lib/paths.ts';
import { runOrFail } from '../lib/run.ts';

const { IOSConfig, XML } = plugins;
const copy = mkdtempSync(join(tmpdir(), 'visitor-sign-prebuild-'));
const env = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const read = (path) => readFileSync(join(copy, path), 'utf8');
const android = (path, build = 'main') => `android/app/src/${build}/${path}`;
const ios = (path) => `ios/VisitorSign/${path}`;
const xml = (path) => XML.parseXMLAsync(read(path));
const named = (list = []) => list.map(({ $ }) => $['android:name']);

let manifest: any;
let info: any;

before(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins'])
    cpSync(join(appDir, name), join(copy, name), { recursive: true });
  symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'));
  writeFileSync(
    join(copy, 'app.json'),
    read('app.json').replace('"plainHttpHosts": [', '$&"192.0.2.7",').replace(',]', ']'),
  );
  await runOrFail(['expo', 'prebuild', '--no-install'], { cwd: copy, env });
  ({ manifest } = await xml(android('AndroidManifest.xml')));
  info = plist.default.parse(read(ios('Info.plist')));
});

after(() => rmSync(copy, { recursive: true }));

/** The native modules that a build would link. */
const linked = async (command, platform) =>
  JSON.parse(
    await runOrFail(['expo-modules-autolinking', command, '--platform', platform, '--json'], {
      cwd: appDir,
      env,
    }),
  );

test('Android is asked for nothing that the app does not use, by the app or by a library', async () => {
  const { modules } = await linked('resolve', 'android');
  const { dependencies } = await linked('react-native-config', 'android');
  const folders = [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
  const asked = [...manifest['uses-permission']];
  for (const file of folders.map((folder) => join(folder, 'src/main/AndroidManifest.xml')).filter(existsSync))
    asked.push(...((await XML.readXMLAsync({ path: file })).manifest['uses-permission'] ?? []));
  const removed = new Set(named(asked.filter(({ $ }) => $['tools:node'] === 'remove')));
  assert.deepEqual(
    [...new Set(named(asked)).difference(removed)]
      .map((name) => name.replace('android.permission.', ''))
      .sort(),
    [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
    ],
  );
  const reporting = folders.filter((folder) =>
    readdirSync(folder)
      .filter((name) => name.startsWith('build.gradle'))
      .some((name) =>
        /com\.google\.(firebase|mlkit|android\.gms):/.test(readFileSync(join(folder, name), 'utf8')),
      ),
  );
  assert.deepEqual(reporting, [join(root, 'node_modules/expo-notifications/android')]);
});

test('iOS gives a reason of our own for the camera, the local network and the microphone, and asks no more', () => {
  const reasons = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(
    reasons.map(([key]) => key).sort(),
    ['Camera', 'LocalNetwork', 'Microphone'].map((what) => `NS${what}UsageDescription`),
  );
  for (const [, reason] of reasons) assert.doesNotMatch(reason, /PRODUCT_NAME/);
  assert.equal(info.UIBackgroundModes, undefined);
  assert.doesNotMatch(read(ios('VisitorSign.entitlements')), /<key>/);
});

test('Firebase, updates from Expo and Android’s backup are off', () => {
  const [application] = manifest.application;
  const settings = Object.fromEntries(
    application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
  );
  assert.equal(settings.firebase_messaging_auto_init_enabled, 'false');
  assert.equal(settings.firebase_data_collection_default_enabled, 'false');
  assert.equal(settings['expo.modules.updates.ENABLED'], 'false');
  assert.doesNotMatch(read('android/app/build.gradle'), /google-services/);
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('an installed authority is trusted, and plain HTTP is kept to the hosts that are named', async () => {
  assert.equal(manifest.application[0].$['android:networkSecurityConfig'], '@xml/network_security_config');
  const rulesOf = async (build) =>
    (await xml(android('res/xml/network_security_config.xml', build)))['network-security-config'];
  const release = await rulesOf('main');
  const [base] = release['base-config'];
  assert.equal(base.$.cleartextTrafficPermitted, 'false');
  assert.deepEqual(
    base['trust-anchors'][0].certificates.map(({ $ }) => $.src),
    ['system', 'user'],
  );
  assert.deepEqual(release['domain-config'][0].domain.map(({ _ }) => _).slice(0, 3), [
    'localhost',
    '127.0.0.1',
    '192.0.2.7',
  ]);
  assert.equal((await rulesOf('debug'))['base-config'][0].$.cleartextTrafficPermitted, 'true');
  assert.deepEqual(
    { ...info.NSAppTransportSecurity },
    { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
  );
});

test('the app turns any way, opens its links, and locks where management allows', () => {
  const [activity] = manifest.application[0].activity;
  assert.equal(activity.$['android:lockTaskMode'], 'if_whitelisted');
  assert.equal(activity.$['android:screenOrientation'], 'unspecified');
  assert.ok(activity['intent-filter'].some(({ data }) => data?.[0].$['android:scheme'] === 'visitor-sign'));
  assert.equal(info['UISupportedInterfaceOrientations~ipad'].length, 4);
  assert.ok(IOSConfig.Scheme.getSchemesFromPlist(info).includes('visitor-sign'));
});

test('there are icons, and a splash screen in light and dark', async () => {
  assert.match(
    read(android('res/mipmap-anydpi-v26/ic_launcher.xml')),
    /<background.*<foreground.*<monochrome/s,
  );
  assert.ok(existsSync(join(copy, android('res/drawable-xxxhdpi/notification_icon.png'))));
  assert.match(read(android('res/values/colors.xml')), /splashscreen_background">#12382B/);
  assert.match(read(android('res/values-night/colors.xml')), /splashscreen_background">#0A241B/);
  const { colors } = JSON.parse(read(ios('Images.xcassets/SplashScreenBackground.colorset/Contents.json')));
  assert.deepEqual(
    colors.map(({ appearances }) => appearances?.[0].value),
    [undefined, 'dark'],
  );
  const icons = ios('Images.xcassets/AppIcon.appiconset');
  const [{ filename }] = JSON.parse(read(`${icons}/Contents.json`)).images;
  assert.ok((await sharp(join(copy, icons, filename)).stats()).isOpaque);
});

test('the app’s own modules are linked, and their Kotlin, Swift and TypeScript name the same functions', async () => {
  const links = JSON.stringify([await linked('resolve', 'android'), await linked('resolve', 'apple')]);
  for (const name of readdirSync(join(copy, 'modules'))) {
    const files = readdirSync(join(copy, 'modules', name), { recursive: true });
    const found = (ending, pattern) =>
      Array.from(
        read(`modules/${name}/${files.find((file) => file.endsWith(ending))}`).matchAll(pattern),
        (match) => match[1],
      );
    const [module] = found('.ts', /requireNativeModule<\w+>\('(\w+)'/g);
    const declared = [module, ...found('.ts', /^ {2}(\w+)\(/gm)];
    for (const ending of ['.kt', '.swift'])
      assert.deepEqual(found(ending, /(?:Name|AsyncFunction)(?:<\w+>)?\("(\w+)"/g), declared);
    assert.ok(links.includes(`org.visitorsign.${module.toLowerCase()}.${module}Module`));
    assert.ok(links.includes(`"podName":"${module}"`));
  }
});
