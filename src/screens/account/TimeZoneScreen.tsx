import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Card,
  EmptyState,
  QueryList,
  RowContent,
  SearchField,
  SelectionMark,
} from '@/components/ui';
import { formatUtcOffset } from '@/lib/timeZones';
import type { ScreenProps } from '@/navigation/types';
import { useTimeZones } from '@/queries/gyms';

/** Returns the chosen zone to Edit Gym as a route parameter. */
export function TimeZoneScreen({ navigation, route }: ScreenProps<'TimeZone'>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const timeZonesQuery = useTimeZones(search);
  const selectedId = route.params.timeZone;
  return (
    <Screen header={<StackHeader title={t('gymSettings.timeZone')} />}>
      <QueryList
        query={timeZonesQuery}
        header={
          <SearchField autoFocus label={t('gymSettings.searchTimeZones')} onSearch={setSearch} />
        }
        emptyState={
          <EmptyState
            compact
            icon="globe-outline"
            title={t('common.noResults', { search })}
            message={t('gymSettings.noTimeZoneMessage')}
          />
        }
        renderItem={({ id, city, country, utcOffsetMin }) => (
          <Card
            role="radio"
            aria-checked={id === selectedId}
            onPress={() => navigation.popTo('EditGym', { timeZone: id })}
          >
            <RowContent
              title={city}
              subtitle={[country, formatUtcOffset(utcOffsetMin)].filter(Boolean).join(' · ')}
              trailing={<SelectionMark isSelected={id === selectedId} />}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
