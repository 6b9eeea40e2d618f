import { useEffect, useState } from 'react';
import { files } from '@/services/files';

/** A stored file's address: undefined while it is looked up, and null when the file is missing. */
export function useStoredUri(path: string | undefined): string | null | undefined {
  const [found, setFound] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    if (path === undefined) return;
    let isLatest = true;
    void files
      .uri(path)
      .catch(() => null)
      .then((uri) => isLatest && setFound({ path, uri }));
    return () => {
      isLatest = false;
    };
  }, [path]);

  return found?.path === path ? found?.uri : undefined;
}
