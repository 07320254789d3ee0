import { useEffect, useState } from 'react';
import { closeDraftFile, openDraftFile } from '@/services/draft-files';

/** An address at which to show a draft's own copy of a file. */
export function useDraftFile(key: string): string | undefined {
  const [opened, setOpened] = useState<{ key: string; uri?: string }>();
  useEffect(() => {
    const opening = openDraftFile(key);
    void opening.then((uri) => setOpened({ key, uri }));
    return () => void opening.then((uri) => uri && closeDraftFile(uri));
  }, [key]);
  return opened?.key === key ? opened.uri : undefined;
}
