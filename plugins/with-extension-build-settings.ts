import { withXcodeProjectBeta } from '@bacons/apple-targets/build/with-bacons-xcode';
import { PBXFileSystemSynchronizedBuildFileExceptionSet, PBXNativeTarget } from '@bacons/xcode';
import type { ConfigPlugin } from 'expo/config-plugins';

const TARGET_NAME = 'SafariExtension';

/** Completes the target that @bacons/apple-targets generates, which has no option for these settings. */
const withExtensionBuildSettings: ConfigPlugin = (config) =>
  withXcodeProjectBeta(config, (modConfig) => {
    const { targets } = modConfig.modResults.rootObject.props;
    const target = targets.find(({ props }) => props.name === TARGET_NAME);
    if (!PBXNativeTarget.is(target)) throw new Error(`the project has no target "${TARGET_NAME}"`);

    for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
      Object.assign(props.buildSettings, {
        // The generated value lacks $(inherited), without which the pods are not linked.
        OTHER_LDFLAGS: ['$(inherited)', '-ObjC', '-framework', 'SafariServices'],
        // The target's Info.plist refers to this setting.
        APP_GROUP_IDENTIFIER: modConfig.ios?.infoPlist?.AppGroupIdentifier,
      });
    }

    // Every file in the target's directory is otherwise copied into the bundle.
    target.props.fileSystemSynchronizedGroups
      ?.flatMap(({ props }) => props.exceptions ?? [])
      .find((exception) => PBXFileSystemSynchronizedBuildFileExceptionSet.is(exception))
      ?.props.membershipExceptions?.push('pods.rb');
    return modConfig;
  });

export default withExtensionBuildSettings;
