import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { styleById, STYLES } from '@/catalogue/styles';
import { NotFound } from '@/components/shell/not-found';
import { StyleDetailScreen } from '@/components/style-detail/style-detail-screen';

export function generateStaticParams(): { id: string }[] {
  return STYLES.map(({ id }) => ({ id }));
}

export default function StyleRoute(): ReactElement {
  const style = styleById(useLocalSearchParams<{ id: string }>().id);
  return style ? <StyleDetailScreen key={style.id} hairstyle={style} /> : <NotFound />;
}
