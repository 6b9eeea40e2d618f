import type { OwnLength } from '@/catalogue/growth';
import type { Tag } from '@/catalogue/tags';
import { persisted } from './persisted';

interface Preferences {
  tag: Tag;
  /** Newest first. */
  favouriteIds: string[];
  ownLength: OwnLength | null;
  setTag: (tag: Tag) => void;
  toggleFavourite: (id: string) => void;
  setOwnLength: (ownLength: OwnLength | null) => void;
}

export const usePreferences = persisted<Preferences>(
  'preferences',
  ['tag', 'favouriteIds', 'ownLength'],
  (set) => ({
    tag: 'all',
    favouriteIds: [],
    ownLength: null,
    setTag: (tag) => set({ tag }),
    toggleFavourite: (id) =>
      set(({ favouriteIds }) => ({
        favouriteIds: favouriteIds.includes(id)
          ? favouriteIds.filter((other) => other !== id)
          : [id, ...favouriteIds],
      })),
    setOwnLength: (ownLength) => set({ ownLength }),
  }),
);
