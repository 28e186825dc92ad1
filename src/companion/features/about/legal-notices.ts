export const GOOGLE_TRANSLATE_URL = 'https://translate.google.com/';

/** Google's attribution requirements prescribe this wording. */
export const GOOGLE_DISCLAIMER =
  'THIS SERVICE MAY CONTAIN TRANSLATIONS POWERED BY GOOGLE. GOOGLE DISCLAIMS ALL WARRANTIES RELATED TO THE TRANSLATIONS, EXPRESS OR IMPLIED, INCLUDING ANY WARRANTIES OF ACCURACY, RELIABILITY, AND ANY IMPLIED WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT.';

export const LICENSES = [
  {
    license: 'MIT License',
    components:
      'React, React Native, Expo, expo-iap, Redux Toolkit, React Redux, i18next, react-i18next, Valibot, uuid, noble-ciphers, noble-hashes, scure-base, Nitro Modules, Reanimated, Worklets, Gesture Handler, Screens, Keyboard Controller, Safe Area Context, react-native-svg, react-native-mmkv, react-native-get-random-values',
  },
  { license: 'BSD 3-Clause License', components: 'MMKV (Tencent)' },
  { license: 'ML Kit Terms of Service', components: 'Google ML Kit Translation' },
];
