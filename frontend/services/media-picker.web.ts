import { reducedImageSize } from '@student-social/contract/media-rules';
import type { PickedFile, PickRequest } from '@/lib/attachment';
import { askToCrop } from '@/stores/crop';
import { keepDraftFile } from './draft-files.web';

/** Whether the file chooser itself offers the camera. */
export const CHOOSER_HAS_CAMERA = true;

const QUALITY = 0.85;
const METADATA_WAIT_MS = 5000;

/** Our own input, because expo-image-picker throws on a file whose type the browser does not know, such as HEIC. */
function chooseFiles({ from, max, photos, videoSeconds }: PickRequest): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.multiple = max > 1;
  input.accept = [photos && 'image/*,.heic,.heif', videoSeconds && 'video/*'].filter(Boolean).join();
  if (from === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

async function withAddress<Result>(file: Blob, work: (uri: string) => Promise<Result>): Promise<Result> {
  const uri = URL.createObjectURL(file);
  return work(uri).finally(() => URL.revokeObjectURL(uri));
}

/** Nothing, when the browser cannot tell. */
function secondsOf(uri: string): Promise<number | undefined> {
  const video = document.createElement('video');
  return new Promise((resolve) => {
    const answer = (): void => resolve(Number.isFinite(video.duration) ? video.duration : undefined);
    video.onloadedmetadata = video.onerror = answer;
    setTimeout(answer, METADATA_WAIT_MS);
    video.preload = 'metadata';
    video.src = uri;
  });
}

/** Resolves to null when the student backs out of cropping. */
async function reducePhoto(file: File, photo: ImageBitmap, square: boolean): Promise<Blob | null> {
  const size = { width: photo.width, height: photo.height };
  const area = square ? await withAddress(file, (uri) => askToCrop({ uri, ...size })) : { left: 0, top: 0, ...size };
  if (!area) return null;

  const canvas = Object.assign(document.createElement('canvas'), reducedImageSize(area));
  const pen = canvas.getContext('2d')!;
  // JPEG would turn a clear background black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(photo, area.left, area.top, area.width, area.height, 0, 0, canvas.width, canvas.height);
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', QUALITY));
}

async function prepare(file: File, square: boolean): Promise<PickedFile | null> {
  const photo = await createImageBitmap(file).catch(() => undefined);
  if (photo) {
    const reduced = await reducePhoto(file, photo, square).finally(() => photo.close());
    return reduced && { kind: 'image', bytes: reduced.size, keep: () => keepDraftFile(reduced) };
  }
  // What the browser cannot decode goes as it is: the server either reads it or says what is wrong.
  const durationSec = await withAddress(file, secondsOf);
  const kind = durationSec !== undefined || file.type.startsWith('video/') ? 'video' : 'image';
  return { kind, bytes: file.size, durationSec, keep: () => keepDraftFile(file) };
}

export async function pickFiles(request: PickRequest): Promise<PickedFile[] | 'denied'> {
  const files: (PickedFile | null)[] = [];
  // One at a time: a decoded photo takes 50 MB or more.
  for (const file of await chooseFiles(request)) files.push(await prepare(file, request.square));
  return files.filter((file) => file !== null);
}
