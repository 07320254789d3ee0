import { useEffect } from 'react';
import { AFTER_FIRST_CARDS_MS } from '@/constants/app';
import { keepOfflineCopy } from '@/services/offline-copy';
import { showToast } from '@/stores/overlays';

function offerUpdate(run: () => void): void {
  showToast('A new version is ready', { label: 'Update', run });
}

export function useOfflineCopy(): void {
  useEffect(() => {
    // With no network the browser may refuse; the next start tries again.
    const timer = setTimeout(() => void keepOfflineCopy(offerUpdate).catch(() => undefined), AFTER_FIRST_CARDS_MS);
    return () => clearTimeout(timer);
  }, []);
}
