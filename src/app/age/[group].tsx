import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AGE_GROUPS } from '@/catalogue/types';
import { AgeScreen } from '@/components/collections/age-screen';
import { NotFound } from '@/components/shell/not-found';

export function generateStaticParams(): { group: string }[] {
  return AGE_GROUPS.map((group) => ({ group }));
}

export default function AgeRoute(): ReactElement {
  const params = useLocalSearchParams();
  const group = AGE_GROUPS.find((known) => known === params.group);
  return group ? <AgeScreen group={group} /> : <NotFound />;
}
