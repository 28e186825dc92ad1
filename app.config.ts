// Lets this file and the local plugins import TypeScript.
import 'tsx/cjs';

import plist from '@expo/plist';
import type { ExpoConfig } from 'expo/config';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { version } from './package.json';
import { URL_SCHEME } from './src/core/app-links/urls';
import { THEMES } from './src/core/theme';
import { LANGUAGES } from './src/engine/language';

const APP_NAME = 'Thai Reader';

const bundleIdentifier = process.env.IOS_BUNDLE_ID || 'com.example.thaireader';
const appGroupIdentifier = `group.${bundleIdentifier}`;
const localeTags = LANGUAGES.map((language) => (language === 'zh' ? 'zh-Hans' : language));
const privacyManifestPath = path.join(__dirname, 'targets/SafariExtension/PrivacyInfo.xcprivacy');

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'thai-reader',
  version,
  platforms: ['ios'],
  scheme: URL_SCHEME,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    localeTags.map((tag) => [tag, { ios: { CFBundleDisplayName: APP_NAME } }]),
  ),
  ios: {
    appleTeamId: process.env.APPLE_TEAM_ID,
    bundleIdentifier,
    buildNumber: process.env.IOS_BUILD_NUMBER || '1',
    deploymentTarget: '17.2',
    supportsTablet: true,
    entitlements: { 'com.apple.security.application-groups': [appGroupIdentifier] },
    infoPlist: {
      AppGroupIdentifier: appGroupIdentifier,
      SafariExtensionIdentifier: `${bundleIdentifier}.extension`,
    },
    privacyManifests: plist.parse(readFileSync(privacyManifestPath, 'utf8')),
  },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    'expo-router',
    'expo-iap',
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportedLocales: localeTags }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: THEMES.light.colors.background,
        dark: { backgroundColor: THEMES.dark.colors.background },
      },
    ],
    // The iOS 27 SDK requires the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/with-extension-resources.ts',
    // Must precede @bacons/apple-targets, which registers the provider of its mod.
    './plugins/with-extension-build-settings.ts',
    '@bacons/apple-targets',
  ],
};

export default config;
