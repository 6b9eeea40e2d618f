import { randomUUID } from 'expo-crypto';
import type { Billing } from '@/services/billing/types';
import { keyValueStore } from '@/services/key-value-store';
import { useProfile } from '@/stores/profile';
import { createTestStore } from './test-store';
import { TEST_STORE } from './test-store-messages';
import { shopper, TestStoreSheet } from './test-store-sheet';

function price(): string {
  const { language, deviceLanguage } = useProfile.getState();
  return TEST_STORE[language === 'system' ? deviceLanguage : language].price;
}

export const billing: Billing = {
  ...createTestStore({ shopper, storage: keyValueStore, price, newId: () => randomUUID() }),
  Host: TestStoreSheet,
};
