import { ScrollViewStyleReset } from 'expo-router/html';
import type { PropsWithChildren, ReactElement } from 'react';

/**
 * The web export draws each page ahead of time, in English and light, so that it shows before any
 * script has run. This keeps that page hidden from anyone who should see something else first.
 */
const HIDE_UNLESS_IT_FITS = `{
  const profile = JSON.parse(localStorage.getItem('forelock.profile'))?.state ?? {};
  const chosen = (choice, system) => (choice && choice !== 'system' ? choice : system);
  const dark = chosen(profile.appearance, matchMedia('(prefers-color-scheme: dark)').matches && 'dark') === 'dark';
  const japanese = chosen(profile.language, navigator.language).startsWith('ja');
  const firstRun = !profile.welcomed && location.pathname === '/';
  document.documentElement.classList.toggle('dark', dark);
  document.documentElement.toggleAttribute('data-waiting', dark || japanese || firstRun);
}`;

export default function Document({ children }: PropsWithChildren): ReactElement {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <script dangerouslySetInnerHTML={{ __html: HIDE_UNLESS_IT_FITS }} />
        <ScrollViewStyleReset />
      </head>
      <body aria-busy>{children}</body>
    </html>
  );
}
