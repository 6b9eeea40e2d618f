import type { FC } from 'react';

/** Only a browser has a title bar. */
export const PageTitle: FC = () => null;
