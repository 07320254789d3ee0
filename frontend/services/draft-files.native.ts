/** A draft's own copies of its files, in the document folder: the system may empty the picker's cache at any time. */
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { randomId } from '@/lib/random-id';
import type { TransferAnswer, TransferOptions } from '@/lib/transfer';
import { useSessionStore } from '@/stores/session';

function folderOf(accountId = useSessionStore.getState().me?.id ?? 'nobody'): Directory {
  return new Directory(Paths.document, 'drafts', accountId);
}

// A draft stores only the name, because iOS moves the app's folder at each update.
const fileOf = (key: string): File => new File(folderOf(), key);

function newFile(extension: string): File {
  folderOf().create({ intermediates: true, idempotent: true });
  return fileOf(randomId() + extension);
}

/** Moved, so that a video takes its room once. The extension stays: iOS plays no video without one. */
export async function keepDraftFile(source: File): Promise<string> {
  const file = newFile(source.extension);
  await source.move(file);
  return file.name;
}

export async function downloadDraftFile(
  url: string,
  headers: Record<string, string>,
): Promise<{ key: string; bytes: number }> {
  const { name, size } = await File.downloadFileAsync(url, newFile('.webp'), { headers });
  return { key: name, bytes: size };
}

/** An address at which to show the file, or nothing when it has gone. Pass it to `closeDraftFile` afterwards. */
export async function openDraftFile(key: string): Promise<string | undefined> {
  const file = fileOf(key);
  return file.exists ? file.uri : undefined;
}

export function closeDraftFile(_uri: string): void {}

export async function hasDraftFile(key: string): Promise<boolean> {
  return fileOf(key).exists;
}

/** Streams from disk, so that a long video never sits in memory. */
export function sendDraftFile(key: string, url: string, options: TransferOptions): Promise<TransferAnswer> {
  return fileOf(key).upload(url, {
    ...options,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    // A background session waits silently for a lost connection, where the student should be offered Retry.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => options.onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
}

export async function deleteDraftFile(key: string): Promise<void> {
  const file = fileOf(key);
  if (file.exists) file.delete();
}

export async function eraseDraftFiles(accountId: string): Promise<void> {
  const folder = folderOf(accountId);
  if (folder.exists) folder.delete();
}
