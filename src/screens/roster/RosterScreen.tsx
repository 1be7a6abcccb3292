import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RosterSort } from '@/api/generated';
import { KeyboardSpacer } from '@/components/KeyboardSpacer';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import {
  Button,
  Chip,
  ChipGroup,
  Column,
  EmptyState,
  IconButton,
  OptionSheet,
  PageTitle,
  QueryList,
  Row,
  SearchField,
  Text,
} from '@/components/ui';
import { toggleItem } from '@/lib/arrays';
import type { TabParamList } from '@/navigation/types';
import { useCohorts } from '@/queries/cohorts';
import { useStudents } from '@/queries/students';

import { AssignFocusSheet } from './AssignFocusSheet';
import { CohortCard } from './CohortCard';
import { InviteSheet } from './InviteSheet';
import { RosterRow } from './RosterRow';
import { useRosterSelection } from './useRosterSelection';

export function RosterScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabNavigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Roster'>>();
  const group = useRoute<RouteProp<TabParamList, 'Roster'>>().params?.group;
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState<RosterSort>('name');
  const [selectedIds, setSelectedIds] = useRosterSelection();
  const [openSheet, setOpenSheet] = useState<'focus' | 'invite' | 'sort' | null>(null);
  const cohorts = useCohorts().data ?? [];
  const cohort = cohorts.find(({ id }) => id === group);
  const inactiveOnly = group === 'inactive';
  const studentsQuery = useStudents({ search, sort, inactiveOnly, cohortId: cohort?.id });

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function renderEmptyState(): ReactNode {
    if (search) {
      return (
        <EmptyState
          icon="search"
          title={t('common.noResults', { search })}
          message={t('roster.noResultsMessage')}
        />
      );
    }
    if (inactiveOnly) {
      return (
        <EmptyState
          icon="flame"
          title={t('roster.noInactiveTitle')}
          message={t('roster.noInactiveMessage')}
        />
      );
    }
    if (cohort) {
      return (
        <EmptyState
          compact
          icon="people-outline"
          title={t('cohorts.emptyTitle')}
          message={t('cohorts.emptyMessage')}
        />
      );
    }
    return (
      <EmptyState
        icon="people"
        title={t('roster.emptyTitle')}
        message={t('gym.noMembersMessage')}
        action={{
          label: t('roster.shareCode'),
          icon: 'share-outline',
          onPress: () => setOpenSheet('invite'),
        }}
      />
    );
  }

  const header = (
    <>
      <PageTitle
        title={t('tabs.roster')}
        action={
          <Button
            size="small"
            icon="add"
            label={t('roster.invite')}
            onPress={() => setOpenSheet('invite')}
          />
        }
      />
      <Row gap="xs">
        <Column flex>
          <SearchField label={t('gym.searchMembers')} onSearch={setSearch} />
        </Column>
        <IconButton
          icon="swap-vertical"
          label={t('roster.sort')}
          onPress={() => setOpenSheet('sort')}
        />
      </Row>
      <ChipGroup>
        <Chip
          role="radio"
          label={t('roster.all')}
          isSelected={!cohort && !inactiveOnly}
          onPress={() => tabNavigation.setParams({ group: 'all' })}
        />
        <Chip
          role="radio"
          label={t('roster.inactive')}
          isSelected={inactiveOnly}
          onPress={() => tabNavigation.setParams({ group: 'inactive' })}
        />
        {cohorts.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === group}
            onPress={() => tabNavigation.setParams({ group: id })}
          />
        ))}
        <Chip
          icon="add"
          label={t('cohorts.create')}
          onPress={() => navigation.navigate('CohortEditor', { selectedIds })}
        />
      </ChipGroup>
      {cohort && (
        <CohortCard cohort={cohort} onSelectAll={() => setSelectedIds(cohort.memberIds)} />
      )}
    </>
  );

  return (
    <Screen
      header={<TabHeader />}
      footer={
        selectedIds.length > 0 && (
          <Row gap="xs">
            <IconButton
              icon="close"
              label={t('roster.clearSelection')}
              onPress={() => setSelectedIds([])}
            />
            <Text flex variant="bodyStrong">
              {t('roster.selected', { count: selectedIds.length })}
            </Text>
            <Button
              size="small"
              icon="locate"
              label={t('focus.assign')}
              onPress={() => setOpenSheet('focus')}
            />
          </Row>
        )
      }
    >
      <QueryList
        query={studentsQuery}
        header={header}
        emptyState={renderEmptyState()}
        renderItem={(student) => (
          <RosterRow
            student={student}
            showsXp={sort === 'xp'}
            isSelected={selectedIds.includes(student.id)}
            onToggle={() => setSelectedIds(toggleItem(selectedIds, student.id))}
          />
        )}
      />
      <KeyboardSpacer />
      {openSheet === 'invite' && <InviteSheet onClose={closeSheet} />}
      {openSheet === 'sort' && (
        <OptionSheet
          title={t('roster.sort')}
          options={Object.values(RosterSort)}
          getOptionLabel={(option) => t(`roster.sorts.${option}`)}
          value={sort}
          onSelect={(option) => {
            setSort(option);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'focus' && (
        <AssignFocusSheet
          studentIds={selectedIds}
          onAssigned={() => {
            setSelectedIds([]);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
