import { create } from 'zustand';

/** Carries the address between the sign-in screens, without putting it in a URL. */
export const useTypedEmailStore = create<{ email: string }>(() => ({ email: '' }));
