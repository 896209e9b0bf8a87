import { accountCalls } from './account.js';
import { badgeCalls } from './badges.js';
import { jobCalls } from './jobs.js';
import { matchingCalls } from './matching.js';
import { moneyCalls } from './money.js';
import { notificationCalls } from './notifications.js';
import { supportCalls } from './support.js';

export const createApi = (http, socket) => ({
  health: () => http.get('/health'),
  account: accountCalls(http),
  matching: matchingCalls(http),
  jobs: jobCalls(http, socket),
  money: moneyCalls(http),
  badges: badgeCalls(http),
  notifications: notificationCalls(http),
  support: supportCalls(http),
});
