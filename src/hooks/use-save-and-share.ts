import { useRef, useState } from 'react';
import { Linking } from 'react-native';
import { STORAGE } from '@/i18n/storage';
import { saveToPhotos, sharePicture } from '@/services/export';
import { storageError } from '@/services/files';
import { showToast, type ToastContent } from '@/services/toast';
import { useMessages } from './use-messages';

type Action = 'save' | 'share';

/** Makes or finds the picture. Null means that its file is missing. */
type PictureUri = () => Promise<string | null>;

export interface SaveAndShare extends Record<Action, (picture: PictureUri) => Promise<void>> {
  busy: Action | null;
}

function refusal(error: unknown, t: typeof STORAGE.en): ToastContent {
  const { kind } = storageError(error).failure;
  if (kind === 'permissionDenied') {
    const action = { label: t.openSettings, onPress: () => void Linking.openSettings() };
    return { kind: 'error', message: t.saveDenied, action };
  }
  return { kind: 'error', message: kind === 'diskFull' ? t.troubles.diskFull.message : t.exportFailed };
}

/** Sends a picture to the photo library or the share sheet, one at a time, and says how it went. */
export function useSaveAndShare(): SaveAndShare {
  const t = useMessages(STORAGE);
  const [busy, setBusy] = useState<Action | null>(null);
  // A second tap can come before the render that disables the button.
  const isRunning = useRef(false);

  async function run(action: Action, picture: PictureUri): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(action);
    try {
      const uri = await picture();
      if (uri === null) return showToast({ kind: 'error', message: t.pictureMissing });
      if (action === 'save') await saveToPhotos(uri);
      else if ((await sharePicture(uri)) === 'shared') return;
      showToast({ kind: 'success', message: t.saved });
    } catch (error) {
      showToast(refusal(error, t));
    } finally {
      isRunning.current = false;
      setBusy(null);
    }
  }

  return { busy, save: (picture) => run('save', picture), share: (picture) => run('share', picture) };
}
