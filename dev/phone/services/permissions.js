import { openDialog } from '../os/overlays.js';
import { PermissionPrompt } from '../os/PermissionPrompt.js';
import { phone } from '../phoneState.js';

const openPrompts = new Map();

async function prompt(permission) {
  phone.set({ [permission]: (await openDialog(PermissionPrompt, { permission })) ?? 'denied' });
  openPrompts.delete(permission);
}

/** Like a phone, asks only while the user has never answered. `permission` is a key of the phone's state. */
export async function askFor(permission) {
  if (phone.get()[permission] === 'undetermined') {
    if (!openPrompts.has(permission)) openPrompts.set(permission, prompt(permission));
    await openPrompts.get(permission);
  }
  return phone.get()[permission];
}
