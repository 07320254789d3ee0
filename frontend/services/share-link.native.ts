import { Share } from 'react-native';

/** Opens the system's share sheet. Android shares only `message`. */
export async function shareLink(url: string): Promise<void> {
  await Share.share({ message: url });
}
