import { createStore, type StoreApi } from 'zustand';
import type { Box } from '@/services/face-check/types';
import { notingStyle } from '@/services/photo/interrupted-pick';
import { forgetLastPhoto, loadLastPhoto } from '@/services/photo/last-photo';
import { claimPendingPhoto, pickPhoto } from '@/services/photo/picker';
import { preparePhoto, withFrame } from '@/services/photo/prepare-photo';
import { pictureReader } from '@/services/photo/reader';
import type { FramedPhoto, PhotoSource, PickedFile } from '@/services/photo/types';
import { failureOf, type Failure } from '@/types/failure';
import type { Jpeg } from '@/types/jpeg';

export type OfferedPhoto = ({ origin: 'new' } & FramedPhoto) | { origin: 'last'; jpeg: Jpeg };

export interface PhotoPick {
  activity: 'restoring' | 'checking' | null;
  /** The picker that has yet to answer. It may take a while to download the photo after it closes. */
  awaited: PhotoSource | null;
  /** The latest photo that passed. It outlasts a refusal, so that the user can go back to it. */
  photo: OfferedPhoto | null;
  refusal: Failure | null;
  enter(): Promise<void>;
  leave(): void;
  pick(source: PhotoSource, styleId: string): Promise<void>;
  check(file: PickedFile): Promise<void>;
  dismissRefusal(): void;
  /** These two reject when they fail, and then change nothing. */
  reframe(frame: Box): Promise<void>;
  forgetLast(): Promise<void>;
}

export function createPhotoPick(): StoreApi<PhotoPick> {
  // Aborting either frees its photo.
  let beingChecked: AbortController | undefined;
  let onOffer: AbortController | undefined;
  let hasLeft = false;

  return createStore<PhotoPick>()((set, get) => {
    async function receive(arrival: Promise<PickedFile | null>): Promise<void> {
      try {
        const file = await arrival.finally(() => set({ awaited: null }));
        if (file) await get().check(file);
        else if (get().refusal?.kind === 'permissionDenied') set({ refusal: null });
      } catch (error) {
        set({ refusal: failureOf(error) });
      }
    }

    return {
      activity: 'restoring',
      awaited: null,
      photo: null,
      refusal: null,

      async enter() {
        hasLeft = false;
        pictureReader.warmUp();
        const jpeg = await loadLastPhoto();
        set({ activity: null, photo: jpeg && { origin: 'last', jpeg } });
        await receive(claimPendingPhoto());
      },

      leave() {
        hasLeft = true;
        beingChecked?.abort();
        onOffer?.abort();
      },

      pick(source, styleId) {
        set({ awaited: source });
        return receive(notingStyle(styleId, () => pickPhoto(source)));
      },

      async check(file) {
        if (hasLeft) return pictureReader.discard(file);
        beingChecked?.abort();
        const attempt = new AbortController();
        beingChecked = attempt;
        set({ activity: 'checking', refusal: null });
        try {
          const photo = await preparePhoto(file, attempt.signal);
          if (attempt.signal.aborted) return;
          onOffer?.abort();
          onOffer = attempt;
          beingChecked = undefined;
          set({ activity: null, photo: { ...photo, origin: 'new' } });
        } catch (error) {
          if (!attempt.signal.aborted) set({ activity: null, refusal: failureOf(error) });
        }
      },

      dismissRefusal: () => set({ refusal: null }),

      async reframe(frame) {
        const { photo } = get();
        if (photo?.origin !== 'new') return;
        const reframed = await withFrame(photo, frame);
        if (get().photo === photo) set({ photo: { ...reframed, origin: 'new' } });
      },

      async forgetLast() {
        await forgetLastPhoto();
        if (get().photo?.origin === 'last') set({ photo: null });
      },
    };
  });
}
