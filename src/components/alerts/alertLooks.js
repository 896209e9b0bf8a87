import { kindOf } from '../../../rules/notificationKinds.js';

export const KIND_LOOKS = {
  jobs: { icon: 'compass', tone: 'link' },
  bids: { icon: 'pricetag', tone: 'brand' },
  awards: { icon: 'briefcase', tone: 'money' },
  cancels: { icon: 'close-circle', tone: 'notice' },
  chat: { icon: 'chatbubble', tone: 'link' },
  payouts: { icon: 'wallet', tone: 'money' },
  badges: { icon: 'ribbon', tone: 'notice' },
  kyc: { icon: 'shield-checkmark', tone: 'brand' },
  support: { icon: 'help-buoy', tone: 'brand' },
};

const BAD_NEWS = ['failure', 'payment_failed', 'payout_failed', 'payout_reversed', 'kyc_rejected'];
const OTHER_LOOKS = {
  job_burst: KIND_LOOKS.jobs,
  hidden: { icon: 'eye-off', tone: 'quiet' },
  done: { icon: 'checkmark', tone: 'money' },
};

/** The icon and tone for a type of notification, or of the app's own banners. */
export function alertLook(type) {
  if (BAD_NEWS.includes(type)) return { icon: 'alert-circle', tone: 'danger' };
  return KIND_LOOKS[kindOf(type)] ?? OTHER_LOOKS[type] ?? { icon: 'notifications', tone: 'brand' };
}
