import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';

/**
 * Builds the dictionary, the extension and the license notices at the start of every prebuild, because
 * the Xcode project lists the extension's resource directories. The EAS post-install hook runs only
 * after prebuild.
 */
const withExtensionResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      execFileSync('npm', ['run', 'build'], { cwd: projectRoot, stdio: 'inherit' });
      return modConfig;
    },
  ]);

export default withExtensionResources;
