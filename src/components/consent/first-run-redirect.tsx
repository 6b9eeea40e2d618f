import { Redirect, usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useProfile } from '@/stores/profile';

/** Someone who arrives by a link to a style sees that style, and is asked when they try it. */
export function FirstRunRedirect(): ReactElement | null {
  const [openedAtHome] = useState(usePathname() === '/');
  const firstRun = useProfile((profile) => profile.restored && !profile.welcomed);
  return firstRun && openedAtHome ? <Redirect href="/welcome" /> : null;
}
