/** The phone app's identifier on both stores. Passkeys are tied to it. */
export const APP_ID = 'app.kaampaas.worker';
