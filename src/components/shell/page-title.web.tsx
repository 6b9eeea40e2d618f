import Head from 'expo-router/head';
import type { FC } from 'react';
import { useMessages } from '@/hooks/use-messages';
import { APP_NAME, SHELL } from '@/i18n/shell';

export const PageTitle: FC = () => (
  <Head>
    <title>{`${APP_NAME} · ${useMessages(SHELL).tagline}`}</title>
  </Head>
);
