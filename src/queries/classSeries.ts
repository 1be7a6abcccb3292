import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SeriesEndPreviewResponse, SeriesResponse } from '@/api/generated';
import {
  endClassSeriesMutation,
  extendClassSeriesMutation,
  listClassSeriesOptions,
  previewClassSeriesEndOptions,
  setClassPickMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { IsoDate } from '@/lib/dates';

import type { ApiMutation } from './types';

const meta = { invalidates: ['schedule'] };

/** Returns the gym's weekly timetable, ordered by weekday and time. */
export function useClassSeries(): UseQueryResult<SeriesResponse[]> {
  return useQuery({ ...listClassSeriesOptions(), select: (list) => list.items });
}

export function useSeriesEndPreview(
  seriesId: string,
  fromDate: IsoDate,
): UseQueryResult<SeriesEndPreviewResponse> {
  return useQuery({
    ...previewClassSeriesEndOptions({ path: { id: seriesId }, query: { fromDate } }),
    // The coach confirms these counts, so they never come from the cache.
    gcTime: 0,
    meta: { storage: 'never' },
  });
}

/** `onSuccess` runs even if the extension unmounts the calling component. */
export function useExtendSeries(
  onSuccess: () => void,
): ApiMutation<typeof extendClassSeriesMutation> {
  return useMutation({ ...extendClassSeriesMutation(), meta, onSuccess });
}

export function useEndSeries(): ApiMutation<typeof endClassSeriesMutation> {
  return useMutation({ ...endClassSeriesMutation(), meta });
}

/** Quick successive changes to the pick of `seriesId` run in order. */
export function useSetClassPick(seriesId: string): ApiMutation<typeof setClassPickMutation> {
  return useMutation({ ...setClassPickMutation(), meta, scope: { id: `classPick:${seriesId}` } });
}
