export interface Offer {
  id: string;
  /** Formatted by the store, in the user's currency. */
  priceLabel: string;
  period: 'month' | 'year';
}

export interface Purchase {
  /** Opaque to the app. Only the server's verdict on it grants access. */
  receipt: string;
}

/** The app stores' billing. A store binding implements it, with a PurchaseVerifier on the server. */
export interface Billing {
  getOffers: (coachId: string) => Promise<Offer[]>;
  /** Resolves to null if the user cancels. */
  purchase: (offerId: string) => Promise<Purchase | null>;
  restore: () => Promise<Purchase[]>;
  /** Resolves to the purchase that the store considers current for the coach, if any. */
  status: (coachId: string) => Promise<Purchase | null>;
}

/** The Billing of a build with no store binding. It has nothing to sell. */
export const unboundBilling: Billing = {
  getOffers: async () => [],
  purchase: async (offerId) => {
    throw new Error(`offerId ${offerId} is unknown: this build has no store binding`);
  },
  restore: async () => [],
  status: async () => null,
};
