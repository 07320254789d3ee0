import { keepOfflineCopy } from '@/services/offline-copy';
import { showToast } from '@/stores/overlays';
import { useAfterFirstCards } from './use-after-first-cards';

function offerUpdate(run: () => void): void {
  showToast('A new version is ready', { label: 'Update', run });
}

function keepCopy(): void {
  // With no network the browser may refuse; the next start tries again.
  keepOfflineCopy(offerUpdate).catch(() => undefined);
}

export function useOfflineCopy(): void {
  useAfterFirstCards(keepCopy);
}
