import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest } = configPlugins;

const SERVICE = {
  $: {
    'android:name': 'app.notifee.core.ForegroundService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'location|specialUse',
    'tools:replace': 'android:foregroundServiceType',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': 'Receives time-limited job offers while the worker has switched themselves online',
      },
    },
  ],
};

/** Redeclares Notifee's service, whose own type is one that Android 14 ends after three minutes. */
export function withForegroundService(config) {
  const permitted = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_LOCATION',
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  ]);

  return withAndroidManifest(permitted, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== SERVICE.$['android:name'],
    );
    application.service = [...others, SERVICE];
    return mod;
  });
}
