export const TEXT_TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent-ink',
  credit: 'text-credit-ink',
  danger: 'text-danger',
  success: 'text-success',
  info: 'text-info',
  fun: 'text-fun',
  'on-primary': 'text-on-primary',
  'on-accent': 'text-on-accent',
  'on-scrim': 'text-on-scrim',
  'paper-ink': 'text-paper-ink',
  'paper-muted': 'text-paper-muted',
};

export type Tone = keyof typeof TEXT_TONES;

/** The soft ground that goes with the text tone of the same name. */
export const TINTS = {
  ink: 'bg-fill-strong',
  accent: 'bg-accent-soft',
  credit: 'bg-credit-soft',
  danger: 'bg-danger-soft',
  success: 'bg-success-soft',
  info: 'bg-info-soft',
  fun: 'bg-fun-soft',
  'on-scrim': 'bg-scrim/65',
  'paper-ink': 'bg-paper/90',
} satisfies Partial<Record<Tone, string>>;

export type Tint = keyof typeof TINTS;
