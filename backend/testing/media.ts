import { setTimeout as pause } from 'node:timers/promises';
import type { MediaRef } from '@student-social/contract/common';
import type { MediaPurpose } from '@student-social/contract/enums';
import type { Upload, UploadState } from '@student-social/contract/media';
import sharp from 'sharp';
import type { Answer, TestClient } from './client.ts';
import type { SampleVideo } from './sample-video.ts';

interface SampleImage {
  width?: number;
  height?: number;
  /** Any CSS colour. */
  colour?: string;
  format?: 'jpeg' | 'png' | 'webp' | 'gif' | 'avif' | 'tiff';
}

/** A plain picture, with a white square in its top left quarter to show which way up it is. */
export function sampleImage({
  width = 640,
  height = 480,
  colour = 'teal',
  format = 'jpeg',
}: SampleImage = {}): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${colour}"/><rect x="10%" y="10%" width="30%" height="30%" fill="white"/></svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().toFormat(format).toBuffer();
}

/** The server's own answer. The name and declared type say nothing of the content, on purpose. */
export function upload(client: TestClient, purpose: string, bytes: Uint8Array | string): Promise<Answer<Upload>> {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(bytes)], { type: 'image/jpeg' }), 'upload.jpg');
  return client.post(`/media?purpose=${purpose}`, form);
}

export async function waitForUpload(client: TestClient, uploadId: string): Promise<UploadState> {
  for (;;) {
    const { body } = await client.get<UploadState>(`/uploads/${uploadId}`);
    if (body.status !== 'processing') return body;
    await pause(100);
  }
}

export async function uploadUntilReady(client: TestClient, purpose: MediaPurpose, bytes: Buffer): Promise<MediaRef> {
  const { uploadId, error, ...ref } = (await upload(client, purpose, bytes)).body;
  if (error) throw new Error(`The upload was refused: ${error.message}`);
  const state = uploadId ? await waitForUpload(client, uploadId) : undefined;
  if (state && state.status !== 'ready') throw new Error(`The upload failed: ${state.message}`);
  return ref;
}

export async function uploadImage(client: TestClient, purpose: MediaPurpose, options?: SampleImage): Promise<MediaRef> {
  return uploadUntilReady(client, purpose, await sampleImage(options));
}

/** A small H.264 video. The encoder is large, so only tests that want one load it. */
export async function sampleVideo(options: SampleVideo = {}): Promise<Buffer> {
  return (await import('./sample-video.ts')).encodeSampleVideo(options);
}

/** Resolves once the video has been compressed and can be attached. */
export async function uploadVideo(client: TestClient, purpose: MediaPurpose, options?: SampleVideo): Promise<MediaRef> {
  return uploadUntilReady(client, purpose, await sampleVideo(options));
}

export async function download(client: TestClient, mediaPath: string | null): Promise<Buffer> {
  const response = await client.fetch(`/media/${mediaPath}`);
  if (response.status !== 200) throw new Error(`GET /media/${mediaPath} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Red, green, blue and alpha at a place given in fractions of the width and height. */
export async function colourAt(image: Buffer, across: number, down: number): Promise<number[]> {
  const { data, info } = await sharp(image).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const at = 4 * (Math.floor(down * info.height) * info.width + Math.floor(across * info.width));
  return [...data.subarray(at, at + 4)];
}

/** Which quarters of a sample picture or poster are white. */
export async function whiteQuarters(image: Buffer): Promise<string[]> {
  const quarters = {
    'top left': [0.25, 0.25],
    'top right': [0.75, 0.25],
    'bottom left': [0.25, 0.75],
    'bottom right': [0.75, 0.75],
  } as const;
  const white: string[] = [];
  for (const [name, [across, down]] of Object.entries(quarters))
    if ((await colourAt(image, across, down)).every((channel) => channel > 200)) white.push(name);
  return white;
}
