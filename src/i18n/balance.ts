import { FREE_PER_MONTH, PACK_CREDITS } from '@contract/limits';
import type { CreditSource } from '@contract/quota';
import { defineMessages } from './define';

/** The free allowance always, and the other kinds when there are some, in the order that they are spent. */
function summary(words: Record<CreditSource, (left: number) => string>) {
  return ({ plus, free, pack }: Record<CreditSource, number>): string =>
    [plus > 0 && words.plus(plus), words.free(free), pack > 0 && words.pack(pack)]
      .filter(Boolean)
      .join(' · ');
}

export const BALANCE = defineMessages(
  {
    summary: summary({
      plus: (left) => `${left} Plus`,
      free: (left) => `${left} of ${FREE_PER_MONTH} free left`,
      pack: (left) => `${left} pack`,
    }),
    left: (count: number): string => (count === 1 ? '1 try-on left' : `${count} try-ons left`),
    opensStore: (balance: string): string => `${balance}. Open the Store`,
    packAdded: `${PACK_CREDITS} generations added`,
  },
  {
    summary: summary({
      plus: (left) => `Plus ${left}`,
      free: (left) => `無料あと${left}回`,
      pack: (left) => `パック${left}`,
    }),
    left: (count) => `残り${count}回`,
    opensStore: (balance) => `${balance}。ストアを開く`,
    packAdded: `${PACK_CREDITS}回分を追加しました`,
  },
);
