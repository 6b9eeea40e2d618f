/** The photo tips are pictures of photos, so they look the same in light and dark. */
export const ILLUSTRATION = {
  grounds: { peach: '#FFEFD5', rose: '#FBDDE1', lilac: '#E4E4F7', sky: '#D3F1FA' },
  ink: '#2A1E1C',
  silhouette: '#BDBDE4',
  guide: '#E2602F',
  sun: '#F9B233',
  blush: '#F2765E',
  people: [
    { skin: '#F6CDAF', shade: '#E5B191', hair: '#43291F', top: '#FF7F50' },
    { skin: '#B97D56', shade: '#A0663F', hair: '#1F1819', top: '#4C6FB5' },
    { skin: '#EDBA94', shade: '#D9A077', hair: '#8A4527', top: '#2F7F6F' },
  ],
} as const;
