export const APP_IDENTIFIER = 'test.example.stories';

/** A subscription as either store holds it. Tests change its fields to simulate store events. */
export interface MockPurchase {
  id: string;
  productId: string;
  state: 'active' | 'cancelled' | 'grace' | 'unpaid' | 'expired' | 'refunded';
  /** The end of the paid period, or in `grace` of the grace period. */
  endMs: number;
  accountId?: string;
  /** Store-specific fields to add to the transaction or subscription resource. */
  fields?: Record<string, unknown>;
}
