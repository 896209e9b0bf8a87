import { AppState } from 'react-native';
import { i18n } from '../locales/i18n.js';
import { showBanner } from '../utils/banner.js';
import { notificationText, targetOf } from '../utils/notificationText.js';

const BURST = { gatherMs: 500, quietMs: 10_000 };

/** Shows what the PushChannel brings: as a banner while the app is in front, else in the phone's shade. */
export function createAlerts({ device, pushChannel, clock, acknowledge, openTarget }) {
  const watched = new Set();
  let burst = [];
  let lastJobAt = 0;
  let gathering;

  function present(id, { title, body }, target) {
    if (AppState.currentState !== 'active' || target.type === 'test_alert') {
      device.notifications.show({ id, title, body, data: target });
    } else if (!watched.has(`${target.type} ${target.targetId}`)) {
      showBanner({ type: target.type, title, body, onPress: () => openTarget(target) });
    }
  }

  const presentOne = (notification) =>
    present(notification.id, notificationText(notification, clock.now()), targetOf(notification));

  /** An award or cancel that is not acknowledged also goes by SMS, as it should if nobody could see it. */
  async function presentAndAcknowledge(notification) {
    presentOne(notification);
    const couldBeSeen =
      AppState.currentState === 'active' || (await device.notifications.permission()) === 'granted';
    if (couldBeSeen) await acknowledge([notification.id]).catch(() => {});
  }

  /** Later jobs of a burst replace its first alert, which becomes their count. */
  function presentBurst() {
    gathering = null;

    if (burst.length <= 1) return;
    const words = {
      title: i18n.t('alerts.burst.title', { count: burst.length }),
      body: i18n.t('alerts.burst.body'),
    };
    present(burst[0].id, words, { type: 'job_burst' });
  }

  pushChannel.onMessage((notification) => {
    if (notification.type !== 'job_new') return presentAndAcknowledge(notification);
    burst = Date.now() - lastJobAt < BURST.quietMs ? [...burst, notification] : [notification];
    lastJobAt = Date.now();
    if (burst.length === 1) presentOne(notification);
    else gathering ??= setTimeout(presentBurst, BURST.gatherMs);
  });
  device.notifications.onTap(openTarget);

  return {
    /** While a screen shows this news itself, no banner repeats it. Gives the undo. */
    watch(type, targetId) {
      watched.add(`${type} ${targetId}`);
      return () => watched.delete(`${type} ${targetId}`);
    },
    clear() {
      burst = [];
    },
  };
}
