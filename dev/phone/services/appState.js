import { overlays } from '../os/overlays.js';
import { phone } from '../phoneState.js';

/**
 * Sends the app to the background while the phone is locked or shows its settings. In a browser,
 * AppState follows the page's visibility, so that is what changes.
 */
export function driveAppState() {
  let wasAway = false;

  function update() {
    const isAway = phone.get().locked || overlays.get().dialogs.some((dialog) => dialog.leavesApp);
    if (isAway === wasAway) return;
    wasAway = isAway;
    if (isAway) Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    else delete document.visibilityState;
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }

  phone.subscribe(update);
  overlays.subscribe(update);
  update();
}
