import { i18n } from '../locales/i18n.js';
import { phoneStorage } from './storage.js';

export function createLanguage(device) {
  async function apply(language) {
    await i18n.changeLanguage(language);
    await device.notifications.nameChannels({
      alerts: i18n.t('service.alertsChannel'),
      service: i18n.t('service.serviceChannel'),
    });
  }
  return {
    restore: async () => apply((await phoneStorage.read('language')) ?? i18n.language),
    choose: (language) => Promise.all([apply(language), phoneStorage.write('language', language)]),
  };
}
