import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse } from '@/api/generated';
import {
  Badge,
  Button,
  EmptyState,
  ListRow,
  ListSheet,
  Notice,
  SearchField,
  SelectionMark,
} from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatter } from '@/hooks/useFormatter';
import { useGymToday } from '@/hooks/useGymToday';
import { toggleItem } from '@/lib/arrays';
import { getClassPhase } from '@/lib/classes';
import { matchesSearch } from '@/lib/text';
import { useClassesFrom } from '@/queries/classes';
import { useAddGameToClasses } from '@/queries/classGames';
import { showToast } from '@/stores/toast';

interface AddToClassSheetProps {
  gameId: string;
  onClose: () => void;
}

export function AddToClassSheet({ gameId, onClose }: AddToClassSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const getErrorMessage = useErrorMessage();
  const today = useGymToday();
  const now = useNow();
  const classesQuery = useClassesFrom(today);
  const addGame = useAddGameToClasses();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [search, setSearch] = useState('');
  const classes = (classesQuery.data ?? []).filter(
    (item) => getClassPhase(item, now) === 'upcoming',
  );
  const matchingClasses = classes.filter(
    ({ name, date }) =>
      !search ||
      matchesSearch(`${name} ${formatter.formatDate(date, 'weekdayMonthDayLong')}`, search),
  );
  // A selected class leaves the list when it begins or is deleted.
  const classIds = selectedIds.filter((id) => classes.some((item) => item.id === id));
  const addLabel =
    classIds.length > 0
      ? t('classGames.addToCount', { count: classIds.length })
      : t('classGames.add');

  function handleAdded(): void {
    showToast(t('classGames.added', { count: classIds.length }));
    onClose();
  }

  function openAddClass(): void {
    onClose();
    navigation.navigate('AddClass');
  }

  function renderClass({ id, name, date, startTime, games }: ClassResponse): ReactNode {
    return (
      <ListRow
        role="checkbox"
        aria-checked={classIds.includes(id)}
        title={name}
        subtitle={`${formatter.formatRelativeDate(date, today)} · ${formatter.formatTime(startTime)}`}
        trailing={
          <>
            {games.some((game) => game.id === gameId) && (
              <Badge color="success" label={t('classGames.alreadyAdded')} />
            )}
            <SelectionMark isSelected={classIds.includes(id)} />
          </>
        }
        onPress={() => setSelectedIds((ids) => toggleItem(ids, id))}
      />
    );
  }

  const emptyState = search ? (
    <EmptyState
      compact
      icon="search"
      title={t('common.noResults', { search })}
      message={t('classGames.noResultsMessage')}
    />
  ) : (
    <EmptyState
      compact
      icon="calendar-outline"
      title={t('classGames.noClassesTitle')}
      message={t('classGames.noClassesMessage')}
      action={{ icon: 'add', label: t('schedule.addClass'), onPress: openAddClass }}
    />
  );
  const footer = (
    <>
      {addGame.error && (
        <Notice
          tone="danger"
          message={t('classGames.addFailed', { reason: getErrorMessage(addGame.error) })}
        />
      )}
      <Button
        label={addGame.error ? t('common.tryAgain') : addLabel}
        disabled={classIds.length === 0}
        isBusy={addGame.isPending}
        onPress={() =>
          addGame.mutate({ path: { id: gameId }, body: { classIds } }, { onSuccess: handleAdded })
        }
      />
    </>
  );
  return (
    <ListSheet
      title={t('classGames.addToClass')}
      query={{ ...classesQuery, data: classesQuery.data && matchingClasses }}
      controls={
        classes.length > 0 && (
          <SearchField label={t('classGames.searchClasses')} onSearch={setSearch} />
        )
      }
      filter={search}
      renderItem={renderClass}
      emptyState={emptyState}
      footer={classes.length > 0 && footer}
      onClose={onClose}
    />
  );
}
