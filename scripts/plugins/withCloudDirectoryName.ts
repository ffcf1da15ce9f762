import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

type ContainersById = Record<string, { NSUbiquitousContainerName: string }>;

/** Shows the app's name in iCloud Drive, where react-native-cloud-storage's plugin puts the slug. */
const withCloudDirectoryName: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    for (const container of Object.values(plistConfig.modResults.NSUbiquitousContainers as ContainersById)) {
      container.NSUbiquitousContainerName = config.name;
    }
    return plistConfig;
  });

export default withCloudDirectoryName;
