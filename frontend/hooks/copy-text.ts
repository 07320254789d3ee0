import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/stores/overlays';

export function copyText(text: string, done = 'Text copied'): void {
  void setStringAsync(text).then((copied) => showToast(copied ? done : "This couldn't be copied"));
}
