/** The colours on offer, dark to light and then vivid. Only `prompt` ever reaches the image model. */
export const HAIR_COLOURS = [
  { id: 'black', prompt: 'jet black', swatch: '#17151A' },
  { id: 'darkBrown', prompt: 'dark chocolate brown', swatch: '#3B281F' },
  { id: 'chestnut', prompt: 'warm chestnut brown', swatch: '#6B4129' },
  { id: 'ashBrown', prompt: 'cool ash brown', swatch: '#77675B' },
  { id: 'auburn', prompt: 'deep auburn', swatch: '#7D3220' },
  { id: 'copper', prompt: 'bright copper', swatch: '#B85C2B' },
  { id: 'honeyBlonde', prompt: 'golden honey blonde', swatch: '#C99C58' },
  { id: 'platinum', prompt: 'platinum blonde', swatch: '#E6DAC0' },
  { id: 'silver', prompt: 'silver grey', swatch: '#B4B6BC' },
  { id: 'burgundy', prompt: 'rich burgundy', swatch: '#5F1B30' },
  { id: 'pink', prompt: 'pastel rose pink', swatch: '#E39BB0' },
  { id: 'blue', prompt: 'midnight blue', swatch: '#24396E' },
] as const;

export type HairColourId = (typeof HAIR_COLOURS)[number]['id'];

/** `keep` leaves the person's own colour. */
export type HairColour = HairColourId | 'keep';

export const HAIR_COLOUR_CHOICES: readonly HairColour[] = ['keep', ...HAIR_COLOURS.map(({ id }) => id)];
