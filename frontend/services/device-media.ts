import { Image } from 'expo-image';
import { onAccountChange } from './account-storage';
import { eraseDraftFiles } from './draft-files';

/** Pictures that one student saw or was about to send must not be left for the next. */
export function eraseMediaAtSignOut(): void {
  onAccountChange({
    close: (accountId, erase) =>
      Promise.all([Image.clearMemoryCache(), Image.clearDiskCache(), erase && eraseDraftFiles(accountId)]),
  });
}
