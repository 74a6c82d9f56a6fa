import {
  AndroidConfig,
  withGradleProperties,
  type ConfigPlugin,
} from "expo/config-plugins";

// A commit keeps the old pages until the new ones are written, so merging a 100 MB backup into
// 100 MB of records peaks at 300 MB. The value is an upper limit and reserves no disk space.
const MAX_DATABASE_SIZE_MB = 512;

/** Raises AsyncStorage's limit on Android from its default of 6 MB. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        modConfig.modResults,
        "AsyncStorage_db_size_in_MB",
        String(MAX_DATABASE_SIZE_MB),
      );
    return modConfig;
  });

export default withAsyncStorageSize;
