import type { MediaPurpose } from '@student-social/contract/enums';
import { VIDEO_LIMITS } from '@student-social/contract/limits';
import { takesVideo } from '@student-social/contract/media-rules';
import { Linking } from 'react-native';
import { APP_NAME } from '@/constants/app';
import {
  MEDIA_NEEDS_CONNECTION,
  problemWith,
  type Attachment,
  type PickedFile,
  type PickRequest,
} from '@/lib/attachment';
import { counted } from '@/lib/format';
import { isOnline, useConnectionStore } from '@/stores/connection';
import { askToConfirm, showMenu, showToast } from '@/stores/overlays';
import { CHOOSER_HAS_CAMERA, pickFiles } from './media-picker';

type Source = PickRequest['from'];

export interface Choice {
  /** How many more files there is room for. */
  max: number;
  /** `only` is for a button that films: Android's camera opens for photos unless asked for video alone. */
  video?: boolean | 'only';
  from?: Source;
}

function askForSource({ from, video }: Choice): Promise<Pick<Choice, 'from' | 'video'>> {
  return new Promise((answer) =>
    showMenu(
      video ? 'Add a photo or video' : 'Add a photo',
      [
        from !== 'camera' && {
          label: 'Choose from library',
          icon: 'images-outline',
          run: () => answer({ from: 'library', video }),
        },
        video !== 'only' && { label: 'Take a photo', icon: 'camera-outline', run: () => answer({ from: 'camera' }) },
        Boolean(video) && {
          label: 'Film a video',
          icon: 'videocam-outline',
          run: () => answer({ from: 'camera', video: 'only' }),
        },
      ],
      () => answer({}),
    ),
  );
}

async function explainDenied(from: Source): Promise<void> {
  const [what, setting] = from === 'camera' ? ['the camera', 'Camera'] : ['your photos', 'Photos'];
  const opens = await askToConfirm({
    title: `Allow access to ${what}`,
    message: `${APP_NAME} isn't allowed to use ${what}. Open Settings and turn on ${setting} for this app. You can still write text without it.`,
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (opens) await Linking.openSettings();
}

/** Keeps the files that may be sent, and says why any other is left out. */
async function keepUsable(files: PickedFile[], purpose: MediaPurpose, max: number): Promise<Attachment[]> {
  const problems = files.map((file) => problemWith(file, purpose));
  const usable = files.filter((_, index) => !problems[index]);
  const surplus = usable.length - max;
  const notice =
    problems.find(Boolean) ??
    (surplus > 0 &&
      `There is room for ${counted(max, 'more photo')}, so ${surplus} ${surplus === 1 ? 'was' : 'were'} left out`);
  if (notice) showToast(notice);
  return Promise.all(usable.slice(0, max).map(async ({ keep, ...facts }) => ({ ...facts, key: await keep() })));
}

export async function chooseAttachments(purpose: MediaPurpose, choice: Choice): Promise<Attachment[]> {
  if (!isOnline(useConnectionStore.getState())) {
    showToast(MEDIA_NEEDS_CONNECTION);
    return [];
  }
  // A browser opens its chooser only in the tap itself, so nothing may be awaited first there.
  const asks = !CHOOSER_HAS_CAMERA && (!choice.from || (choice.from === 'camera' && choice.video === true));
  const { from, video } = asks ? await askForSource(choice) : { ...choice, from: choice.from ?? 'library' };
  if (!from) return [];

  try {
    const files = await pickFiles({
      from,
      max: choice.max,
      videoSeconds: video && takesVideo(purpose) ? VIDEO_LIMITS.maxSeconds[purpose] : undefined,
      photos: video !== 'only',
      square: purpose === 'avatar',
    });
    if (files !== 'denied') return await keepUsable(files, purpose, choice.max);
    void explainDenied(from);
  } catch {
    showToast("That file couldn't be added. Check that your device has free space, and try again");
  }
  return [];
}
