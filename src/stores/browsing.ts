import { create } from 'zustand';
import type { Filters } from '@/catalogue/filters';

export interface Selection {
  query: string;
  filters: Filters;
  favouritesOnly: boolean;
}

interface Browsing extends Selection {
  refine: (change: Partial<Selection>) => void;
  startOver: (selection?: Partial<Selection>) => void;
}

const EVERYTHING: Selection = { query: '', filters: {}, favouritesOnly: false };

/** What the Styles tab is showing. It lasts until the app closes, and other screens can set it. */
export const useBrowsing = create<Browsing>((set) => ({
  ...EVERYTHING,
  refine: (change) => set(change),
  startOver: (selection) => set({ ...EVERYTHING, ...selection }),
}));
