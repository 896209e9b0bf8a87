import configPlugins from 'expo/config-plugins.js';

const { withInfoPlist } = configPlugins;

/** Takes out a background mode that expo-task-manager always declares and the app never uses. */
export const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return mod;
  });
