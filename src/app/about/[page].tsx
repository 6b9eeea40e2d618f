import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ABOUT_PAGES } from '@/components/settings/about-pages';
import { AboutScreen } from '@/components/settings/about-screen';

export function generateStaticParams(): { page: string }[] {
  return ABOUT_PAGES.map(({ page }) => ({ page }));
}

export default function AboutRoute(): ReactElement {
  return <AboutScreen page={useLocalSearchParams<{ page: string }>().page} />;
}
