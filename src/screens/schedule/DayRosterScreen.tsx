import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ClassResponse, ClassRosterResponse } from '@/api/generated';
import { CoachClassRow } from '@/components/classes/CoachClassRow';
import { GymTimeNotice } from '@/components/classes/GymTimeNotice';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Column, EmptyState, Icon, Pager, QueryList } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { getClassPhase } from '@/lib/classes';
import { addDays, type IsoDate } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/types';
import { useClassRosters } from '@/queries/attendance';
import { spacing } from '@/theme';

import { EditClassButton, EditClassSheet } from './EditClassSheet';
import { RemoveAttendeeSheet } from './RemoveAttendeeSheet';
import { RosterEntryRow } from './RosterEntryRow';
import { buildRosterRows, type EntryRowData, type RosterRowData } from './rosterRows';
import { RosterTools } from './RosterTools';

interface DayState {
  date: IsoDate;
  expandedClassId?: string;
  isRemovingBookings?: boolean;
}

/** Returns the requested class, or else the current or next class, or else the last. */
function findInitialClassId(
  rosters: ClassRosterResponse[],
  requestedClassId: string | undefined,
  now: number,
): string | undefined {
  const classes = rosters.map((roster) => roster.classSession);
  const initialClass =
    classes.find(({ id }) => id === requestedClassId) ??
    classes.find((classSession) => getClassPhase(classSession, now) !== 'finished') ??
    classes.at(-1);
  return initialClass?.id;
}

export function DayRosterScreen({ navigation, route }: ScreenProps<'DayRoster'>): ReactNode {
  const { date, classId } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const rostersQuery = useClassRosters(date);
  const rosters = rostersQuery.data;
  const listRef = useRef<FlashListRef<RosterRowData>>(null);
  const [dayState, setDayState] = useState<DayState>();
  const [editedClass, setEditedClass] = useState<ClassResponse | null>(null);
  const [rowToRemove, setRowToRemove] = useState<EntryRowData | null>(null);
  if (rosters && dayState?.date !== date) {
    setDayState({ date, expandedClassId: findInitialClassId(rosters, classId, now) });
  }
  const { expandedClassId, isRemovingBookings = false } = dayState ?? {};
  const day = formatter.formatDate(date, 'weekdayMonthDay');
  const classCount = rosters?.length;

  /** A long roster that collapses above `roster` would move it off the screen. */
  function expandClass(roster: ClassRosterResponse): void {
    setDayState({ date, expandedClassId: roster.classSession.id });
    const index = rosters?.indexOf(roster) ?? 0;
    requestAnimationFrame(() => listRef.current?.scrollToIndex({ index, viewPosition: 0.25 }));
  }

  function renderClass(roster: ClassRosterResponse): ReactNode {
    const { classSession } = roster;
    const isExpanded = classSession.id === expandedClassId;
    return (
      <Column key={classSession.id} gap="md" style={styles.classRow}>
        <CoachClassRow
          classSession={classSession}
          highlighted={isExpanded}
          isExpanded={isExpanded}
          onPress={() => (isExpanded ? setDayState({ date }) : expandClass(roster))}
          trailing={!isExpanded && <Icon name="chevron-down" size={18} color="muted" />}
          action={
            isExpanded && <EditClassButton classSession={classSession} onPress={setEditedClass} />
          }
        />
        {isExpanded && <RosterTools roster={roster} />}
      </Column>
    );
  }

  function renderEntry(row: EntryRowData): ReactNode {
    return (
      <RosterEntryRow
        row={row}
        isRemovingBookings={isRemovingBookings}
        onToggleRemoval={() =>
          setDayState({ date, expandedClassId, isRemovingBookings: !isRemovingBookings })
        }
        onRemove={() => setRowToRemove(row)}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('dayRoster.title')} />}>
      <QueryList
        ref={listRef}
        query={{ ...rostersQuery, data: rosters && buildRosterRows(rosters, expandedClassId) }}
        header={
          <>
            <Pager
              title={
                classCount ? `${day} · ${t('classes.classCount', { count: classCount })}` : day
              }
              previousLabel={t('dayRoster.previousDay')}
              nextLabel={t('dayRoster.nextDay')}
              onStep={(direction) => navigation.setParams({ date: addDays(date, direction) })}
            />
            <GymTimeNotice />
          </>
        }
        rowGap="none"
        getItemType={(row) => row.type}
        renderItem={(row) => (row.type === 'class' ? renderClass(row.roster) : renderEntry(row))}
        emptyState={
          <EmptyState
            icon="calendar"
            title={t('classes.noneOnDay')}
            message={t('schedule.freeDayMessage')}
          />
        }
      />
      {editedClass && (
        <EditClassSheet initialClass={editedClass} onClose={() => setEditedClass(null)} />
      )}
      {rowToRemove && (
        <RemoveAttendeeSheet
          classSession={rowToRemove.roster.classSession}
          entry={rowToRemove.entry}
          onClose={() => setRowToRemove(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ classRow: { paddingBottom: spacing.md } });
