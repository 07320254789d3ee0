/** A draft's own copies of its files, in IndexedDB, so that they outlast a reload. */
import { createStore, del, get, set, type UseStore } from 'idb-keyval';
import { randomId } from '@/lib/random-id';
import type { TransferAnswer, TransferOptions } from '@/lib/transfer';
import { useSessionStore } from '@/stores/session';

const store: UseStore = createStore('draft-files', 'files');

const nameOf = (key: string): string => `${useSessionStore.getState().me?.id}:${key}`;
const read = (key: string): Promise<Blob | undefined> => get<Blob>(nameOf(key), store);

export async function keepDraftFile(content: Blob): Promise<string> {
  const key = randomId();
  await set(nameOf(key), content, store);
  return key;
}

export async function downloadDraftFile(
  url: string,
  headers: Record<string, string>,
): Promise<{ key: string; bytes: number }> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The download answered ${response.status}`);
  const content = await response.blob();
  return { key: await keepDraftFile(content), bytes: content.size };
}

/** An address at which to show the file, or nothing when it has gone. Pass it to `closeDraftFile` afterwards. */
export async function openDraftFile(key: string): Promise<string | undefined> {
  const content = await read(key);
  return content && URL.createObjectURL(content);
}

export function closeDraftFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function hasDraftFile(key: string): Promise<boolean> {
  return (await read(key)) !== undefined;
}

/** By XMLHttpRequest, because `fetch` reports no progress. */
export async function sendDraftFile(key: string, url: string, options: TransferOptions): Promise<TransferAnswer> {
  const form = new FormData();
  form.append('file', (await read(key))!, key);
  options.signal.throwIfAborted();

  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(options.headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => options.onProgress(total > 0 ? loaded / total : 0);
    request.onloadend = () => resolve({ status: request.status, body: request.responseText });
    options.signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export function deleteDraftFile(key: string): Promise<void> {
  return del(nameOf(key), store);
}

export function eraseDraftFiles(accountId: string): Promise<void> {
  return del(IDBKeyRange.bound(`${accountId}:`, `${accountId};`) as unknown as IDBValidKey, store);
}
