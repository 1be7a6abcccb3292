import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PartnerResponse } from '@/api/generated';
import {
  getPartnerCodeOptions,
  linkPartnerMutation,
  listPartnersOptions,
  unlinkPartnerMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import type { ApiMutation } from './types';

const meta = { invalidates: ['games', 'planning'] };

export function usePartners(): UseQueryResult<PartnerResponse[]> {
  return useQuery({ ...listPartnersOptions(), select: (list) => list.items });
}

export function usePartnerCode(): UseQueryResult<string> {
  return useQuery({ ...getPartnerCodeOptions(), select: ({ code }) => code });
}

export function useLinkPartner(): ApiMutation<typeof linkPartnerMutation> {
  return useMutation({ ...linkPartnerMutation(), meta });
}

export function useUnlinkPartner(): ApiMutation<typeof unlinkPartnerMutation> {
  return useMutation({ ...unlinkPartnerMutation(), meta });
}
