import { defineMessages } from '@/i18n/define';
import { SLOW_CARD_SECONDS } from './test-store';

export const TEST_STORE = defineMessages(
  {
    title: 'Test store',
    price: '£2.99',
    seller: 'Forelock · one-off purchase',
    note: 'This is a test order. You will not be charged.',
    card: {
      legend: 'Payment method',
      confirm: 'Pay',
      approves: { label: 'Test card •••• 0001', detail: 'Always approves' },
      slow: { label: 'Test card •••• 0002', detail: `Approves after ${SLOW_CARD_SECONDS} seconds` },
      declines: { label: 'Test card •••• 0003', detail: 'Always declines' },
    },
    account: {
      legend: 'Store account',
      confirm: 'Continue',
      subscriber: { label: 'Plus subscriber', detail: 'Has a running subscription' },
      lapsed: { label: 'Former subscriber', detail: 'Ended last month' },
      none: { label: 'New customer', detail: 'Never subscribed' },
    },
  },
  {
    title: 'テストストア',
    price: '¥480',
    seller: 'Forelock・買い切り',
    note: 'テスト注文です。料金は発生しません。',
    card: {
      legend: 'お支払い方法',
      confirm: '支払う',
      approves: { label: 'テストカード •••• 0001', detail: '常に承認' },
      slow: { label: 'テストカード •••• 0002', detail: `${SLOW_CARD_SECONDS}秒後に承認` },
      declines: { label: 'テストカード •••• 0003', detail: '常に不承認' },
    },
    account: {
      legend: 'ストアアカウント',
      confirm: '続ける',
      subscriber: { label: 'Plus会員', detail: '契約中' },
      lapsed: { label: '元Plus会員', detail: '先月終了' },
      none: { label: '新規のお客様', detail: '契約なし' },
    },
  },
);
