export const VIEWS = ['front', 'side', 'back'] as const;
export type View = (typeof VIEWS)[number];

/** In pixels. The front picture also fills the grid and the hero, so it gets most of the bytes. */
export const VIEW_WIDTHS: Record<View, number> = { front: 690, side: 480, back: 480 };
