import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ModelAccessResponse } from '@/api/generated';
import {
  getModelAccessOptions,
  setModelConsentMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import type { ApiMutation } from './types';

export function useModelAccess(): UseQueryResult<ModelAccessResponse> {
  return useQuery(getModelAccessOptions());
}

export function useSetModelConsent(): ApiMutation<typeof setModelConsentMutation> {
  return useMutation({ ...setModelConsentMutation(), meta: { invalidates: ['modelAccess'] } });
}
