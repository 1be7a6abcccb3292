import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type AccessRequestResponse,
  redeemPurchase,
  type SubscriberResponse,
} from '@/api/generated';
import {
  declineAccessRequestMutation,
  grantAccessMutation,
  listAccessRequestsInfiniteOptions,
  listSubscribersInfiniteOptions,
  revokeAccessMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Offer, Purchase } from '@/services/billing';
import { useServices } from '@/services/ServicesContext';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import { invalidateTags } from './queryClient';
import type { ApiMutation } from './types';
import { VIDEO_TAGS } from './videos';

const coachMeta = { invalidates: ['subscriptions', 'classroom', 'notifications'] };

export function useOffers(coachId: string): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['offers', coachId],
    queryFn: () => billing.getOffers(coachId),
    meta: { storage: 'never' },
  });
}

/** Returns true if any purchase gives access. A refused receipt does not block the others. */
async function redeemPurchases(purchases: (Purchase | null)[]): Promise<boolean> {
  const results = await Promise.allSettled(
    purchases.filter((purchase) => purchase !== null).map((body) => redeemPurchase({ body })),
  );
  if (results.some((result) => result.status === 'fulfilled' && result.value.data.isCurrent)) {
    return true;
  }
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  return false;
}

/** Its data is true if the store's receipts gave access. */
type RedemptionMutation<Variables> = UseMutationResult<boolean, Error, Variables>;

function useRedemption<Variables>(
  getPurchases: (variables: Variables) => Promise<(Purchase | null)[]>,
): RedemptionMutation<Variables> {
  return useMutation({
    mutationFn: async (variables) => redeemPurchases(await getPurchases(variables)),
    onSuccess: (hasAccess, _variables, _result, { client }) =>
      hasAccess && invalidateTags(client, [...VIDEO_TAGS, 'discussions']),
  });
}

export function usePurchaseOffer(): RedemptionMutation<Offer> {
  const { billing } = useServices();
  return useRedemption(async (offer) => [await billing.purchase(offer.id)]);
}

export function useRestorePurchases(): RedemptionMutation<void> {
  const { billing } = useServices();
  return useRedemption(() => billing.restore());
}

/** Tells the server about a renewal that only the store knows of. */
export function useSyncRenewal(coachId: string): RedemptionMutation<void> {
  const { billing } = useServices();
  return useRedemption(async () => [await billing.status(coachId)]);
}

export function useSubscribers(search: string): PagedQuery<SubscriberResponse & { id: string }> {
  return useInfiniteQuery({
    ...listSubscribersInfiniteOptions({ query: { search } }),
    ...cursorPagination,
    select: (data) =>
      flattenPages(data).map((row) => ({ ...row, id: `${row.user.id}/${row.source}` })),
    placeholderData: keepPreviousData,
  });
}

export function useAccessRequests(): PagedQuery<AccessRequestResponse & { id: string }> {
  return useInfiniteQuery({
    ...listAccessRequestsInfiniteOptions(),
    ...cursorPagination,
    select: (data) => flattenPages(data).map((request) => ({ ...request, id: request.user.id })),
  });
}

export function useGrantAccess(): ApiMutation<typeof grantAccessMutation> {
  return useMutation({ ...grantAccessMutation(), meta: coachMeta });
}

export function useRevokeAccess(): ApiMutation<typeof revokeAccessMutation> {
  return useMutation({ ...revokeAccessMutation(), meta: coachMeta });
}

export function useDeclineAccessRequest(): ApiMutation<typeof declineAccessRequestMutation> {
  return useMutation({ ...declineAccessRequestMutation(), meta: coachMeta });
}
