import { reducedImageSize } from '@student-social/contract/media-rules';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PickedFile, PickRequest } from '@/lib/attachment';
import { keepDraftFile } from './draft-files';

/** Whether the file chooser itself offers the camera. */
export const CHOOSER_HAS_CAMERA = false;

const QUALITY = 0.85;

async function reducePhoto({ uri, width, height, mimeType }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.resize({ width: reducedImageSize({ width, height }).width }).renderAsync();
  // JPEG would turn a clear background black.
  const format = /jpeg|hei[cf]/.test(mimeType ?? '') ? SaveFormat.JPEG : SaveFormat.WEBP;
  const saved = await image.saveAsync({ format, compress: QUALITY });
  context.release();
  image.release();
  // The picker's own copy, at full size and with its location.
  new File(uri).delete();
  return saved.uri;
}

async function prepare(asset: ImagePicker.ImagePickerAsset): Promise<PickedFile> {
  const kind = asset.type === 'video' ? 'video' : 'image';
  // What the phone cannot measure or decode goes as it is: the server either reads it or says what is wrong.
  const reducible = kind === 'image' && asset.width > 0;
  const file = new File(reducible ? await reducePhoto(asset).catch(() => asset.uri) : asset.uri);
  const durationSec = asset.duration ? asset.duration / 1000 : undefined;
  return { kind, bytes: file.size, durationSec, keep: () => keepDraftFile(file) };
}

function choose({ from, max, photos, videoSeconds, square }: PickRequest): Promise<ImagePicker.ImagePickerResult> {
  const launch = from === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  return launch({
    mediaTypes: [...(photos ? ['images' as const] : []), ...(videoSeconds ? ['videos' as const] : [])],
    allowsMultipleSelection: from === 'library' && max > 1,
    selectionLimit: max,
    orderedSelection: true,
    allowsEditing: square,
    aspect: [1, 1],
    videoMaxDuration: videoSeconds ?? 0,
    // iOS compresses a video before handing it over. Android has no such option.
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
  });
}

/** The system's photo picker hands over only what is chosen, so the app never asks to read the whole library. */
export async function pickFiles(request: PickRequest): Promise<PickedFile[] | 'denied'> {
  if (request.from === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  const chosen = await choose(request).catch((error: { code?: string }) => {
    // Up to Android 9, the camera asks for storage as it opens.
    if (!error.code?.includes('PERMISSION')) throw error;
  });
  if (!chosen) return 'denied';

  const files: PickedFile[] = [];
  // One at a time: a decoded photo takes 50 MB or more.
  for (const asset of chosen.assets ?? []) files.push(await prepare(asset));
  return files;
}
