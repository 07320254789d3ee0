import { createAccountStore } from './account-store';

export interface FormDraft<Values = unknown> {
  values: Values;
  clientId: string;
  /** It was sent before, so the server may already hold an older version under `clientId`. */
  sent: boolean;
}

/** Unfinished listings and events, by a key that names the form and the record it began from. */
export const useFormDraftStore = createAccountStore<{ drafts: Record<string, FormDraft> }>('form-drafts', {
  drafts: {},
});

export function keepFormDraft(key: string, draft: FormDraft): void {
  useFormDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

export function forgetFormDraft(key: string): void {
  useFormDraftStore.setState(({ drafts: { [key]: _forgotten, ...drafts } }) => ({ drafts }));
}

export function readFormDraft<Values>(key: string): FormDraft<Values> | undefined {
  return useFormDraftStore.getState().drafts[key] as FormDraft<Values> | undefined;
}
