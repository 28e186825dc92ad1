import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import fs from 'node:fs';
import path from 'node:path';

import { URL_SCHEME } from '../../src/core/app-links/urls';
import { ROOT_DIRECTORY } from '../../scripts/paths';
import { BUNDLE_ID, readText, resolvePath, runCommand, TEAM_ID } from './project-copy';

const APP_GROUP = `group.${BUNDLE_ID}`;
const EXTENSION_DIRECTORY = 'targets/SafariExtension';
const LOCALE_TAGS = ['ja', 'en', 'zh-Hans', 'ko', 'fr', 'de', 'es'];

const project = XcodeProject.open(resolvePath('ios/ThaiReader.xcodeproj/project.pbxproj'));
const findTarget = (name) =>
  project.rootObject.props.targets.find(({ props }) => props.name === name);
const appTarget = findTarget('ThaiReader');
const extensionTarget = findTarget('SafariExtension');

const readPlist = (relativePath) => plist.parse(readText(relativePath));
const appInfo = readPlist('ios/ThaiReader/Info.plist');
const deploymentTarget = JSON.parse(readText('ios/Podfile.properties.json'))[
  'ios.deploymentTarget'
];

const runAutolinking = (command, platform) =>
  JSON.parse(runCommand('expo-modules-autolinking', command, '--platform', platform, '--json'));

describe.each(['Debug', 'Release'])('the %s configuration', (configurationName) => {
  const getSettings = (target) =>
    target.props.buildConfigurationList.props.buildConfigurations.find(
      ({ props }) => props.name === configurationName,
    ).props.buildSettings;
  const extensionSettings = getSettings(extensionTarget);

  describe.each([
    ['the app', getSettings(appTarget), BUNDLE_ID],
    ['the extension', extensionSettings, appInfo.SafariExtensionIdentifier],
  ])('of %s', (_name, settings, expectedBundleId) => {
    test('has the team and bundle ids', () => {
      expect(settings).toMatchObject({
        DEVELOPMENT_TEAM: TEAM_ID,
        PRODUCT_BUNDLE_IDENTIFIER: expectedBundleId,
      });
    });

    test('has the deployment target of the pods', () => {
      expect(String(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(deploymentTarget);
    });

    test('supports iPhone and iPad', () => {
      expect(settings.TARGETED_DEVICE_FAMILY).toBe('1,2');
    });

    test('is entitled to the app group', () => {
      const entitlements = readPlist(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`);
      expect(entitlements['com.apple.security.application-groups']).toEqual([APP_GROUP]);
    });

    test('links its pods', () => {
      expect(settings.OTHER_LDFLAGS).toEqual(expect.arrayContaining(['$(inherited)', '-ObjC']));
    });
  });

  test("gives the extension the app's version and build number", () => {
    expect(String(extensionSettings.MARKETING_VERSION)).toBe(appInfo.CFBundleShortVersionString);
    expect(String(extensionSettings.CURRENT_PROJECT_VERSION)).toBe(appInfo.CFBundleVersion);
  });

  test("gives the app group to the extension's Info.plist", () => {
    const { AppGroupIdentifier } = readPlist(`ios/${extensionSettings.INFOPLIST_FILE}`);
    expect(AppGroupIdentifier).toBe('$(APP_GROUP_IDENTIFIER)');
    expect(extensionSettings.APP_GROUP_IDENTIFIER).toBe(APP_GROUP);
  });
});

describe('the app', () => {
  test('declares its app group, extension, appearance and languages', () => {
    expect(appInfo).toMatchObject({
      AppGroupIdentifier: APP_GROUP,
      SafariExtensionIdentifier: `${BUNDLE_ID}.extension`,
      UIUserInterfaceStyle: 'Automatic',
      CFBundleLocalizations: LOCALE_TAGS,
    });
  });

  test('registers the URL scheme', () => {
    expect(appInfo.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(URL_SCHEME);
  });

  test('adopts the scene life cycle', () => {
    expect(appInfo).toHaveProperty('UIApplicationSceneManifest');
  });

  test.each(LOCALE_TAGS)('has a name in %s', (tag) => {
    const strings = readText(`ios/ThaiReader/Supporting/${tag}.lproj/InfoPlist.strings`);
    expect(strings).toContain('CFBundleDisplayName = "Thai Reader"');
  });

  test("has the extension's privacy manifest", () => {
    expect(readPlist('ios/ThaiReader/PrivacyInfo.xcprivacy')).toMatchObject({
      ...readPlist(`${EXTENSION_DIRECTORY}/PrivacyInfo.xcprivacy`),
      NSPrivacyTracking: false,
    });
  });

  test('embeds the extension', () => {
    const embedPhase = appTarget.props.buildPhases.find(
      ({ props }) => props.name === 'Embed Foundation Extensions',
    );
    expect(embedPhase.props.files.map(({ props }) => props.fileRef.uuid)).toEqual([
      extensionTarget.props.productReference.uuid,
    ]);
  });
});

describe('the extension', () => {
  const [group] = extensionTarget.props.fileSystemSynchronizedGroups;

  test('names its extension point and an existing handler class', () => {
    const { NSExtension } = readPlist(`${EXTENSION_DIRECTORY}/Info.plist`);
    const className = NSExtension.NSExtensionPrincipalClass.replace('$(PRODUCT_MODULE_NAME).', '');
    expect(NSExtension.NSExtensionPointIdentifier).toBe('com.apple.Safari.web-extension');
    expect(readText(`${EXTENSION_DIRECTORY}/${className}.swift`)).toContain(`class ${className}:`);
  });

  test('has every file that its manifest names, and the dictionary', () => {
    const manifest = JSON.parse(readText(`${EXTENSION_DIRECTORY}/assets/manifest.json`));
    const expectedFiles = [
      ...manifest.background.scripts,
      ...manifest.content_scripts.flatMap(({ js }) => js),
      ...Object.values(manifest.icons),
      `_locales/${manifest.default_locale}/messages.json`,
      'dictionary/lexicon.bin',
    ];
    const files = fs.readdirSync(resolvePath(`${EXTENSION_DIRECTORY}/assets`), { recursive: true });
    expect(files).toEqual(expect.arrayContaining(expectedFiles));
  });

  test('keeps its resource directories, which Xcode would otherwise flatten', () => {
    expect(group.props.explicitFolders).toEqual(
      expect.arrayContaining(['assets/_locales', 'assets/dictionary', 'assets/icons']),
    );
  });

  test('leaves build files out of its bundle', () => {
    expect(group.props.exceptions[0].props.membershipExceptions).toEqual(
      expect.arrayContaining(['Info.plist', 'expo-target.config.js', 'pods.rb']),
    );
  });
});

describe('the pods', () => {
  const extensionPods = readText(`${EXTENSION_DIRECTORY}/pods.rb`);
  const { modules } = runAutolinking('resolve', 'apple');
  const { dependencies } = runAutolinking('react-native-config', 'ios');

  test("the Podfile loads the extension's pods", () => {
    expect(readText('ios/Podfile')).toContain("'targets', '**', 'pods.rb'");
  });

  test('both targets link the shared pod from the same path', () => {
    const podDirectory = path.dirname(dependencies.shared.platforms.ios.podspecPath);
    const relativePath = path.relative(resolvePath('ios'), podDirectory);
    expect(extensionPods).toContain(`pod 'ThaiReaderShared', :path => '${relativePath}'`);
  });

  test('both targets use the same MMKV version', () => {
    const podspec = fs.readFileSync(
      dependencies['react-native-mmkv'].platforms.ios.podspecPath,
      'utf8',
    );
    const [, version] = podspec.match(/dependency 'MMKVCore', '(.+)'/);
    expect(extensionPods).toContain(`pod 'MMKVAppExtension', '${version}'`);
  });

  test.each([
    'modules/shared/ThaiReaderShared.podspec',
    'modules/native-services/ios/ThaiReaderModules.podspec',
  ])('%s has the deployment target', (podspecPath) => {
    expect(readText(podspecPath)).toContain(`ios: '${deploymentTarget}'`);
  });

  test('every local Expo module is linked', () => {
    const linkedClasses = modules
      .find(({ packageName }) => packageName === 'native-services')
      .modules.map((module) => `${module.class}.swift`);
    const files = fs.readdirSync(resolvePath('modules/native-services/ios'));
    expect(linkedClasses.sort()).toEqual(files.filter((file) => file.endsWith('.swift')).sort());
  });

  test('no over-the-air update, analytics or crash reporting module is linked', () => {
    const names = [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
    const pattern = /^expo-(updates|insights|observe)$|analytics|bugsnag|firebase|sentry/;
    expect(names.filter((name) => pattern.test(name))).toEqual([]);
  });
});

test('prebuild does not rewrite package.json', () => {
  const original = fs.readFileSync(path.join(ROOT_DIRECTORY, 'package.json'), 'utf8');
  expect(readText('package.json')).toBe(original);
});
