import { createAccountStore } from './account-store';

export interface FormDraft {
  /** Only the fields that the student changed. */
  values: Record<string, unknown>;
  clientId: string;
  /** It was sent before, so the server may already hold an older version under `clientId`. */
  sent: boolean;
}

/** Unfinished listings and events, by a key that names the form and the record it began from. */
export const useFormDraftStore = createAccountStore<{ drafts: Record<string, FormDraft> }>(
  'form-drafts',
  { drafts: {} },
  { followOtherTabs: true },
);

export function keepFormDraft(key: string, draft: FormDraft): void {
  useFormDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

export function forgetFormDraft(key: string): void {
  useFormDraftStore.setState(({ drafts: { [key]: _forgotten, ...drafts } }) => ({ drafts }));
}

export function readFormDraft(key: string): FormDraft | undefined {
  return useFormDraftStore.getState().drafts[key];
}
