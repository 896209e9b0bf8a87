import { test as base, expect } from '@playwright/test';
import { startWorld } from '../support/world.js';
import { driveApp } from './appDriver.js';

// Chromium itself logs each refused or cut request. Those are what many journeys are about.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

/** Each journey has a server and a database of its own, and fails on a console error. */
export const test = base.extend({
  // Playwright reads a fixture's needs from this pattern, so it must be there even when empty.
  // eslint-disable-next-line no-empty-pattern
  async world({}, provide) {
    const world = await startWorld({ appOrigin: process.env.APP_URL });
    await provide(world);
    await world.close();
  },

  async app({ page, world }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && !NETWORK_NOISE.test(message.text()) && errors.push(message.text()),
    );
    await provide({ ...driveApp(page, world), errors });
    expect(errors, 'console errors').toEqual([]);
  },
});

export { expect };
