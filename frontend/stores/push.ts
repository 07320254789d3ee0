import { createAccountStore } from './account-store';

/** The Settings switch. Notifications also need the system's permission. */
export const usePushStore = createAccountStore('push', { wanted: true }, { followOtherTabs: true });
