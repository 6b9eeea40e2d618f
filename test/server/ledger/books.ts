import { FREE_PER_MONTH, LATE_REFUNDS_PER_MONTH, PACK_CREDITS, PLUS_PER_MONTH } from '@contract/limits';
import type { CreditSource } from '@contract/quota';

export interface Entry {
  user: number;
  requestId: string;
  month: number;
  source: CreditSource | null;
  state: 'unused' | 'abandoned' | 'delivered' | 'refunded' | 'spent';
}

/**
 * What the rules say that each user should have. Unlike the server, it keeps no counter of use:
 * every balance is worked out afresh from the whole history.
 */
export class Books {
  month = 0;
  readonly entries: Entry[] = [];
  /** Everyone here shares one subscription. */
  readonly subscribers = new Set<number>();
  readonly receipts = new Set<string>();
  private readonly packMoves: { user: number; amount: number }[] = [];
  private readonly lateRefunds: { user: number; month: number }[] = [];

  constructor(private readonly lastMonthOfPlus: number) {}

  private charged(source: CreditSource) {
    return this.entries.filter((entry) => entry.source === source && entry.state !== 'refunded');
  }

  balanceOf(user: number) {
    const own = (item: { user: number }) => item.user === user;
    const current = (entry: Entry) => entry.month === this.month;
    const subscribed = this.subscribers.has(user);
    const received = this.packMoves.filter(own).reduce((sum, { amount }) => sum + amount, 0);
    return {
      freeUsed: this.charged('free').filter(own).filter(current).length,
      plusUsed: subscribed ? this.charged('plus').filter(current).length : 0,
      packCredits: received - this.charged('pack').filter(own).length,
      plusActive: subscribed && this.month <= this.lastMonthOfPlus,
    };
  }

  private nextSource(user: number): CreditSource | null {
    const { freeUsed, plusUsed, packCredits, plusActive } = this.balanceOf(user);
    if (plusActive && plusUsed < PLUS_PER_MONTH) return 'plus';
    if (freeUsed < FREE_PER_MONTH) return 'free';
    return packCredits > 0 ? 'pack' : null;
  }

  /** Notes a request that ends in `state`, if there is a credit for it. */
  enter(user: number, requestId: string, state: Entry['state']) {
    const source = state === 'unused' ? null : this.nextSource(user);
    const entry: Entry = { user, requestId, month: this.month, source, state: source ? state : 'unused' };
    this.entries.push(entry);
    return entry;
  }

  cancel(entry: Entry) {
    if (entry.state === 'abandoned') entry.state = 'refunded';
    if (entry.state !== 'delivered') return;

    const given = this.lateRefunds.filter(({ user, month }) => user === entry.user && month === this.month);
    entry.state = given.length < LATE_REFUNDS_PER_MONTH ? 'refunded' : 'spent';
    const lapsed = entry.source !== 'pack' && entry.month < this.month;
    if (entry.state === 'refunded' && !lapsed) this.lateRefunds.push({ user: entry.user, month: this.month });
  }

  refundAbandoned() {
    for (const entry of this.entries) if (entry.state === 'abandoned') entry.state = 'refunded';
  }

  /** Whether the receipt was new. */
  buy(user: number, receipt: string) {
    if (this.receipts.has(receipt)) return false;
    this.receipts.add(receipt);
    this.packMoves.push({ user, amount: PACK_CREDITS });
    return true;
  }

  /** How many credits moved. */
  recover(user: number, holders: Set<number>) {
    const before = this.balanceOf(user).packCredits;
    for (const holder of holders) {
      const amount = this.balanceOf(holder).packCredits;
      this.packMoves.push({ user: holder, amount: -amount }, { user, amount });
    }
    holders.add(user);
    return this.balanceOf(user).packCredits - before;
  }
}
