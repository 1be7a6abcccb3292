import { useMutation } from '@tanstack/react-query';

import {
  cancelReservationMutation,
  joinWaitlistMutation,
  removeReservationMutation,
  reserveSpotMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import type { ApiMutation } from './types';

const meta = { invalidates: ['schedule', 'children'] };

export function useReserveSpot(): ApiMutation<typeof reserveSpotMutation> {
  return useMutation({ ...reserveSpotMutation(), meta });
}

export function useJoinWaitlist(): ApiMutation<typeof joinWaitlistMutation> {
  return useMutation({ ...joinWaitlistMutation(), meta });
}

export function useCancelReservation(): ApiMutation<typeof cancelReservationMutation> {
  return useMutation({ ...cancelReservationMutation(), meta });
}

/** The coach's removal of someone else's reservation. */
export function useRemoveReservation(): ApiMutation<typeof removeReservationMutation> {
  return useMutation({ ...removeReservationMutation(), meta });
}
