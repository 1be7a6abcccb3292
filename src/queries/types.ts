import type { UseMutationOptions, UseMutationResult } from '@tanstack/react-query';

/** The result of `useMutation` for a generated `...Mutation` options factory. */
export type ApiMutation<Factory> = Factory extends () => UseMutationOptions<
  infer Data,
  infer Error,
  infer Variables
>
  ? UseMutationResult<Data, Error, Variables>
  : never;

/** The part of a query result that `QueryView` and `QueryList` read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  isFetching: boolean;
  isPlaceholderData: boolean;
  refetch: () => Promise<unknown>;
}

export interface ListQueryState<Item> extends QueryState<Item[]> {
  hasNextPage?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<QueryState<unknown[]>>;
}
