import { createContext, use, type ReactElement } from 'react';
import { ExportText, type ExportTextProps } from '@/components/export/export-text';
import type { Language } from '@/types/language';
import { LEADING } from './card-layout';

export const CardLanguage = createContext<Language>('en');

export function CardText(props: ExportTextProps): ReactElement {
  return <ExportText language={use(CardLanguage)} leading={LEADING} textBreakStrategy="simple" {...props} />;
}
