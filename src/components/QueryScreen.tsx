import type { ReactNode } from 'react';

import type { QueryState } from '@/queries/types';

import { Screen } from './Screen';
import { CardSkeleton, getDisplayableData, QueryFallback, ScrollContent } from './ui';

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  /** The header of the loading, offline and error states. */
  fallbackHeader: ReactNode;
  skeleton?: ReactNode;
  /** Renders the whole Screen. */
  children: (data: Data) => ReactNode;
}

/** For a screen whose header, footer or form needs the data before it can render. */
export function QueryScreen<Data>({
  query,
  fallbackHeader,
  skeleton = <CardSkeleton heights={[160, 220]} />,
  children,
}: QueryScreenProps<Data>): ReactNode {
  const data = getDisplayableData(query);
  if (data !== undefined) {
    return children(data);
  }
  return (
    <Screen header={fallbackHeader}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
    </Screen>
  );
}
