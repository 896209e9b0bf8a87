import * as finding from './findingScenes.js';
import * as joining from './joiningScenes.js';
import * as profile from './profileScenes.js';
import * as states from './stateScenes.js';
import * as working from './workingScenes.js';

/** Between them, the scenes pass through every screen. Each calls `look(name)` wherever there is one to see. */
export const SCENES = { ...joining, ...finding, ...working, ...profile, ...states };

export const PHONES = [
  { language: 'hi', viewport: { width: 320, height: 640 } },
  { language: 'en', viewport: { width: 412, height: 915 } },
];

const QUIET_MS = 250;

/** Waits until the page has stopped changing. */
export const whenStill = (page) =>
  page.evaluate(
    (quietMs) =>
      new Promise((resolve) => {
        let timer;
        const observer = new MutationObserver(waitAgain);
        function waitAgain() {
          clearTimeout(timer);
          timer = setTimeout(
            () => (document.querySelector('[aria-busy=true]') ? waitAgain() : resolve(observer.disconnect())),
            quietMs,
          );
        }
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        waitAgain();
      }),
    QUIET_MS,
  );
