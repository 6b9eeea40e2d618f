import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CATEGORIES } from '@/catalogue/types';
import { CollectionScreen } from '@/components/collections/collection-screen';
import { NotFound } from '@/components/shell/not-found';

export function generateStaticParams(): { category: string }[] {
  return CATEGORIES.map((category) => ({ category }));
}

export default function CollectionRoute(): ReactElement {
  const params = useLocalSearchParams();
  const category = CATEGORIES.find((known) => known === params.category);
  return category ? <CollectionScreen category={category} /> : <NotFound />;
}
