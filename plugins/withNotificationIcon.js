import { cp } from 'node:fs/promises';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const { withDangerousMod } = configPlugins;

const DRAWABLE = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Adds a 96 px picture as the drawable that our notifications name as their small icon. */
export const withNotificationIcon = (config, icon) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(path.join(projectRoot, icon), path.join(platformProjectRoot, DRAWABLE));
      return mod;
    },
  ]);
