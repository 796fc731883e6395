export interface Plan {
  productId: string;
  period: 'month' | 'year';
  /** As the store words it, in the buyer's own currency. */
  price: string;
  /** The same price as a number, in any unit that both plans share. */
  amount: number;
}

export interface Subscription {
  productId: string;
  expiresAt: number;
}

/** The app stores' own billing. A refusal or a lost connection rejects with a `UserError`. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Null when the user cancels. */
  buy(productId: string): Promise<Subscription | null>;
  /** Null when the store account has no subscription. */
  restorePurchases(): Promise<Subscription | null>;
  currentEntitlement(): Promise<Subscription | null>;
}
