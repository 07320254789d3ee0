import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/stores/overlays';

export async function shareLink(url: string): Promise<void> {
  showToast((await setStringAsync(url)) ? 'Link copied' : url);
}
