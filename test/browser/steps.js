// Runs of taps that several journeys share.
import { expect } from '@playwright/test';
import { containing } from './cast.js';

/** The cards of Home's nearest-first list. Unlike suggested ones, they name the customer. */
export const nearestCards = (app) => app.screen.getByRole('button', { name: /(New|\d\.\d) ₹[\d,]+\/hr/ });

export const suggestedCards = (app) =>
  app.screen.getByRole('region', { name: app.t('home.suggested') }).getByRole('button');

export const openUpcomingJob = (app) => app.taps('My Jobs', /Leave by/);

export const standAt = (app, { lat, lng }) => app.setPhone({ position: { lat, lng } });

export const openSettings = (app) => app.taps(app.t('tabs.Profile'), app.t('settings.title'));

export async function tellAboutSelf(app, fields) {
  for (const [field, text] of Object.entries({
    name: 'Asha',
    day: '14',
    month: '03',
    year: '1992',
    ...fields,
  })) {
    await app.type(app.t(`setup.${field}`), text);
  }
}

/** Takes the KYC wizard from its first step to its last, the payout account. */
export async function giveIdAndPhotos(app, look = () => {}) {
  const { t } = app;
  await app.type(t('kyc.last4.aadhaar'), '0000 1111 4821');
  await look('kyc-id');
  await app.taps(t('common.continue'), t('common.photoFrom.gallery'), 'Sample Aadhaar card');
  await app.sees(t('kyc.coverHint'));
  await look('kyc-card');
  await app.tap(t('common.continue'));
  await look('kyc-selfie');
  await app.tap(t('kyc.takeSelfie'));
  await app.sees(t('kyc.retake'));
  await app.tap(t('common.continue'));
}

export async function sendKyc(app) {
  await app.type('UPI ID', 'Asha@OKBANK ');
  await app.tap(app.t('kyc.submit'));
  await app.sees(app.t('kyc.status.pending.title'));
}

/** Taps the control, and gives the tab in which the document opens. */
export async function openDocument(app, name) {
  const [tab] = await Promise.all([app.page.waitForEvent('popup'), app.tap(name)]);
  await tab.waitForLoadState();
  return tab;
}

export async function drag(app, locator, { x = 0, y = 0 }) {
  await locator.hover();
  const box = await locator.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 8 });
  await app.page.mouse.up();
}

export const expectBell = (app, unread) =>
  expect(app.control(containing(`Notifications, ${unread} unread`))).toBeVisible();
