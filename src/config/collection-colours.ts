export interface CollectionColours {
  /** The page, in each appearance. */
  light: string;
  dark: string;
  /** A pair that reads on each other. Controls are `deep` on a light page and `bright` on a dark one. */
  deep: string;
  bright: string;
  /** Which of the pair is the ground of its poster. Like a picture, a poster ignores the appearance. */
  poster: 'deep' | 'bright';
}

/** By decade, age group and category. */
export const COLLECTION_COLOURS = {
  1920: { light: '#FAF4E4', dark: '#17150F', deep: '#1C1A17', bright: '#E9C46A', poster: 'deep' },
  1930: { light: '#EEF2F6', dark: '#11161F', deep: '#2B3A55', bright: '#D5E0EE', poster: 'deep' },
  1940: { light: '#F8F0E6', dark: '#1C1111', deep: '#8E1F24', bright: '#F7DDB8', poster: 'deep' },
  1950: { light: '#ECF9F4', dark: '#0E1A18', deep: '#A3163C', bright: '#A8E9D8', poster: 'bright' },
  1960: { light: '#FFF8DE', dark: '#14142A', deep: '#1D2A8A', bright: '#FFD43B', poster: 'bright' },
  1970: { light: '#FDF0DF', dark: '#1D130B', deep: '#57260E', bright: '#F6A13C', poster: 'deep' },
  1980: { light: '#F8EDFC', dark: '#180E2A', deep: '#2F1070', bright: '#FF7AD1', poster: 'deep' },
  1990: { light: '#E9F6F4', dark: '#0C1A1B', deep: '#07575B', bright: '#E4F47C', poster: 'deep' },
  2000: { light: '#EDF6FF', dark: '#0F1724', deep: '#9B0F63', bright: '#B3DEFF', poster: 'bright' },
  2010: { light: '#FDF1EE', dark: '#131916', deep: '#24483A', bright: '#F8CDC5', poster: 'bright' },

  teens: { light: '#F1F8FF', dark: '#0F1722', deep: '#123F78', bright: '#C4E2FF', poster: 'bright' },
  '20s': { light: '#FFF4F0', dark: '#1D1311', deep: '#7C2812', bright: '#FFD2C0', poster: 'bright' },
  '30s': { light: '#F2F9F2', dark: '#101A14', deep: '#1B4D33', bright: '#C9E9CF', poster: 'bright' },
  '40s': { light: '#FFF9EA', dark: '#1B170D', deep: '#63400A', bright: '#FBE3A6', poster: 'bright' },
  '50plus': { light: '#F7F4FE', dark: '#161322', deep: '#412B7C', bright: '#DDD3F8', poster: 'bright' },

  classic: { light: '#FAF6EF', dark: '#181510', deep: '#4A3520', bright: '#EBDCC3', poster: 'bright' },
  impression: { light: '#F1F7FC', dark: '#0F161D', deep: '#17405F', bright: '#CBE3F6', poster: 'bright' },
  date: { light: '#FEF2F4', dark: '#1C1115', deep: '#7D1D3B', bright: '#FBD0D9', poster: 'bright' },
  individual: { light: '#F1F0EA', dark: '#222225', deep: '#0A0A0A', bright: '#D9FF3F', poster: 'deep' },
  fun: { light: '#FFF6D6', dark: '#1E1230', deep: '#55149B', bright: '#FFC4E4', poster: 'bright' },
  creative: { light: '#F3EEFF', dark: '#12152C', deep: '#32249A', bright: '#BDF2E4', poster: 'bright' },
} satisfies Record<string, CollectionColours>;

export type CollectionKey = keyof typeof COLLECTION_COLOURS;

export function posterColours(key: CollectionKey): { ground: string; ink: string } {
  const { deep, bright, poster }: CollectionColours = COLLECTION_COLOURS[key];
  return poster === 'deep' ? { ground: deep, ink: bright } : { ground: bright, ink: deep };
}
