/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'safari',
  // The Podfile names the target after this directory.
  name: 'SafariExtension',
  displayName: name,
  bundleIdentifier: ios.infoPlist.SafariExtensionIdentifier,
  deploymentTarget: ios.deploymentTarget,
  entitlements: { 'com.apple.security.application-groups': [ios.infoPlist.AppGroupIdentifier] },
});
