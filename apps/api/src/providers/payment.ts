export type Charge = { reference: string; amountThb: number; paymentToken: string };

/** A card gateway. The app has already turned the card into a token, so no card number comes this way. */
export type PaymentGateway = {
  /** While true, no money moves and no credit is retired, and every screen and document says so. */
  test: boolean;
  /** Whether the token is one of this gateway's at all. Another leaves the order pending. */
  accepts: (paymentToken: string) => boolean;
  /**
   * `reference` is the idempotency key: asked again, the gateway repeats its answer and charges nothing more.
   * Throw when the outcome is unknown, and the same charge will be asked for again.
   */
  charge: (charge: Charge) => Promise<'paid' | 'declined'>;
};

export const localGateway: PaymentGateway = {
  test: true,
  accepts: (paymentToken) => paymentToken === 'test_paid' || paymentToken === 'test_declined',
  charge: async ({ paymentToken }) => (paymentToken === 'test_paid' ? 'paid' : 'declined'),
};
