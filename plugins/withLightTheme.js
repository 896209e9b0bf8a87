import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidStyles } = configPlugins;
const { assignStylesValue, getAppThemeGroup, getStyleParent } = AndroidConfig.Styles;

/** Keeps Android light in dark mode, also on phones whose makers darken every app by force. */
export const withLightTheme = (config) =>
  withAndroidStyles(config, (mod) => {
    const parent = getAppThemeGroup();
    mod.modResults = assignStylesValue(mod.modResults, {
      add: true,
      parent,
      name: 'android:forceDarkAllowed',
      value: 'false',
      targetApi: '29',
    });
    getStyleParent(mod.modResults, parent).$.parent = 'Theme.AppCompat.Light.NoActionBar';
    return mod;
  });
