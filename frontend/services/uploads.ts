import type { MediaRef } from '@student-social/contract/common';
import type { MediaPurpose } from '@student-social/contract/enums';
import { VIDEO_LIMITS } from '@student-social/contract/limits';
import type { Upload, UploadState } from '@student-social/contract/media';
import { megabytes, uploadIdIn } from '@student-social/contract/media-rules';
import { ApiFailure, failedWith, unreachable } from '@/lib/api-error';
import type { Attachment } from '@/lib/attachment';
import { askToConfirm } from '@/stores/overlays';
import { noteUploaded, useUploadStore } from '@/stores/uploads';
import { deleteDraftFile, downloadDraftFile, hasDraftFile, sendDraftFile } from './draft-files';
import { apiUrl, authHeaders, callApi, readAnswer } from './http';
import { mediaUrl } from './media-address';

const STALLED_AFTER_MS = 60_000;
const POLL_MS = 1000;

interface UploadRun {
  purpose: MediaPurpose;
  signal: AbortSignal;
  /** From 0 to 1. It stays at 1 while the server compresses a video. */
  onProgress(fraction: number): void;
}

function stateOf(path: string): Promise<UploadState> {
  return callApi('GET /uploads/:uploadId', { params: { uploadId: uploadIdIn(path) ?? path } }).catch(
    (error: unknown) => {
      if (failedWith(error, 'not_found')) return { status: 'failed' };
      throw error;
    },
  );
}

/** The path from an earlier try, unless the server has swept that upload or given up on it. */
async function pathOnServer({ key, ref }: Attachment): Promise<string | undefined> {
  if (ref) return ref.path;
  const path = useUploadStore.getState().paths[key];
  return path && (await stateOf(path)).status !== 'failed' ? path : undefined;
}

/** Resolves to nothing when cancelled. */
async function send({ key }: Attachment, { purpose, signal, onProgress }: UploadRun): Promise<string | undefined> {
  if (!(await hasDraftFile(key)))
    throw new ApiFailure('invalid', 'This file is no longer on your device. Remove it and add it again');
  if (signal.aborted) return undefined;

  const transfer = new AbortController();
  const stop = (): void => transfer.abort();
  signal.addEventListener('abort', stop);
  let watchdog = setTimeout(stop, STALLED_AFTER_MS);
  const answer = await sendDraftFile(key, apiUrl('/media', { query: { purpose } }), {
    headers: authHeaders(),
    signal: transfer.signal,
    onProgress(fraction) {
      clearTimeout(watchdog);
      watchdog = setTimeout(stop, STALLED_AFTER_MS);
      onProgress(fraction);
    },
  }).catch(() => ({ status: 0, body: '' }));
  clearTimeout(watchdog);
  if (signal.aborted) return undefined;

  const { path } = readAnswer(answer.status, answer.body) as Upload;
  noteUploaded(key, path);
  return path;
}

async function untilCompressed(path: string, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const { status, message = 'This video could not be prepared. Try again' } = await stateOf(path);
    if (status === 'ready') return;
    if (status === 'failed') throw new ApiFailure('invalid', message);
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
}

function agreesToSend(bytes: number): Promise<boolean> {
  return askToConfirm({
    title: 'Send a large video?',
    message: `This will use about ${megabytes(bytes)} of data. Your draft stays here if you would rather wait for Wi-Fi.`,
    confirmLabel: 'Send video',
    cancelLabel: 'Not now',
  });
}

const totalBytes = (attachments: Attachment[]): number => attachments.reduce((sum, { bytes }) => sum + (bytes || 1), 0);

/** Points out which of several files the server turned down. */
function blame(error: unknown, attachment: Attachment, all: Attachment[]): unknown {
  if (!failedWith(error, 'invalid', 'too_large')) return error;
  useUploadStore.setState({ refusedKey: attachment.key });
  return new ApiFailure(error.code, (all.length > 1 ? `Photo ${all.indexOf(attachment) + 1}: ` : '') + error.message);
}

/** Sends what the server lacks, one file at a time. Resolves to every path in order, or to null when cancelled. */
export async function uploadAll(attachments: Attachment[], run: UploadRun): Promise<string[] | null> {
  useUploadStore.setState({ refusedKey: null });
  const known = await Promise.all(attachments.map(pathOnServer));
  const unsent = attachments.filter((_, index) => !known[index]);
  const videoBytes = totalBytes(unsent.filter(({ kind }) => kind === 'video'));
  if (videoBytes > VIDEO_LIMITS.askAboveBytes && !(await agreesToSend(videoBytes))) return null;

  const paths: string[] = [];
  for (const [index, attachment] of attachments.entries()) {
    const before = totalBytes(attachments.slice(0, index));
    const onProgress = (fraction: number): void =>
      run.onProgress((before + fraction * totalBytes([attachment])) / totalBytes(attachments));
    try {
      const path = known[index] ?? (await send(attachment, { ...run, onProgress }));
      if (!path) return null;
      onProgress(1);
      if (attachment.kind === 'video') await untilCompressed(path, run.signal);
      paths.push(path);
    } catch (error) {
      throw blame(error, attachment, attachments);
    }
  }
  return run.signal.aborted ? null : paths;
}

/** An upload belongs to one record, so a second record needs copies. */
export function copyImages(refs: MediaRef[]): Promise<Attachment[]> {
  return Promise.all(
    refs.map(async ({ kind, path }) => ({ kind, ...(await downloadDraftFile(mediaUrl(path), authHeaders())) })),
  ).catch(() => Promise.reject(unreachable()));
}

export function discardAttachments(attachments: Attachment[]): void {
  for (const { key } of attachments.filter(({ ref }) => !ref)) {
    noteUploaded(key, undefined);
    void deleteDraftFile(key);
  }
}
