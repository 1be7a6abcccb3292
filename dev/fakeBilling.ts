import { redeemPurchase } from '@/api/generated';
import type { Billing, Offer, Purchase } from '@/services/billing';
import { defineAccountValue } from '@/stores/accountValues';
import { useAuthStore } from '@/stores/authSession';
import dayjs from 'dayjs';

/** The JSON that server/dev/fake_purchase_verifier.py accepts. */
interface FakeReceipt {
  purchaseId: string;
  coachId: string;
  expiresAt: string;
}

const PLANS: Omit<Offer, 'id'>[] = [
  { period: 'month', priceLabel: '$19.99' },
  { period: 'year', priceLabel: '$179.99' },
];

const storedReceipts = defineAccountValue<Record<string, FakeReceipt>>('fakeReceiptsByCoachId');

function getUserId(): string {
  return useAuthStore.getState().session?.userId ?? '';
}

function getReceipts(): Record<string, FakeReceipt> {
  return storedReceipts.getValue(getUserId()) ?? {};
}

function toPurchase(receipt: FakeReceipt): Purchase {
  return { receipt: JSON.stringify(receipt) };
}

function storePurchase(coachId: string, expiresAt: string): Purchase {
  const receipt = { purchaseId: `${getUserId()}/${coachId}`, coachId, expiresAt };
  storedReceipts.setValue(getUserId(), { ...getReceipts(), [coachId]: receipt });
  return toPurchase(receipt);
}

/** A store in which every purchase succeeds at once and costs nothing. */
export const fakeBilling: Billing = {
  getOffers: async (coachId) => PLANS.map((plan) => ({ ...plan, id: `${coachId}/${plan.period}` })),
  purchase: async (offerId) => {
    const [coachId, period] = offerId.split('/') as [string, Offer['period']];
    return storePurchase(coachId, dayjs().add(1, period).toISOString());
  },
  restore: async () => Object.values(getReceipts()).map(toPurchase),
  status: async (coachId) => {
    const receipt = getReceipts()[coachId];
    return receipt && dayjs().isBefore(receipt.expiresAt) ? toPurchase(receipt) : null;
  },
};

/** Ends the signed-in account's fake purchases, in the fake store and on the server. */
export async function expireFakePurchases(): Promise<void> {
  const expiresAt = dayjs().subtract(1, 'minute').toISOString();
  for (const coachId of Object.keys(getReceipts())) {
    await redeemPurchase({ body: storePurchase(coachId, expiresAt) });
  }
}
