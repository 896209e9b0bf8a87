import { createStore } from '../../../src/utils/store.js';

/** What the phone draws over the app. None of it outlives a reload. */
export const overlays = createStore({ banners: [], dialogs: [] });

const MOST_BANNERS = 2;
let serial = 0;

const bannersBut = (id) => overlays.get().banners.filter((banner) => banner.id !== id);

export const dismissBanner = (id) => overlays.set({ banners: bannersBut(id) });

export function dropBanner(banner) {
  serial += 1;
  overlays.set({ banners: [{ ...banner, serial }, ...bannersBut(banner.id)].slice(0, MOST_BANNERS) });
}

/** Shows `<Dialog {...props} onClose />` after any that are open, and resolves with what it closes with. */
export const openDialog = (Dialog, props, { leavesApp = false } = {}) =>
  new Promise((resolve) => {
    serial += 1;
    const dialog = {
      serial,
      Dialog,
      props,
      leavesApp,
      close(answer) {
        overlays.set({ dialogs: overlays.get().dialogs.filter((other) => other !== dialog) });
        resolve(answer);
      },
    };
    overlays.set({ dialogs: [...overlays.get().dialogs, dialog] });
  });
