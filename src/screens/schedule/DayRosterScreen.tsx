import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse, ClassRosterResponse } from '@/api/generated';
import { CoachClassRow } from '@/components/classes/CoachClassRow';
import { GymTimeNotice } from '@/components/classes/GymTimeNotice';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { EmptyState, Icon, Pager, QueryView, ScrollContent } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { getClassPhase } from '@/lib/classes';
import { addDays } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/types';
import { useClassRosters } from '@/queries/attendance';

import { ClassRoster } from './ClassRoster';
import { EditClassButton, EditClassSheet } from './EditClassSheet';

interface RosterListProps {
  rosters: ClassRosterResponse[];
  requestedClassId?: string;
}

/** Returns the requested class, or else the current or next class, or else the last. */
function findInitialClassId(
  { rosters, requestedClassId }: RosterListProps,
  now: number,
): string | undefined {
  const classes = rosters.map((roster) => roster.classSession);
  const initialClass =
    classes.find(({ id }) => id === requestedClassId) ??
    classes.find((classSession) => getClassPhase(classSession, now) !== 'finished') ??
    classes.at(-1);
  return initialClass?.id;
}

function RosterList(props: RosterListProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [expandedId, setExpandedId] = useState(() => findInitialClassId(props, now));
  const [editedClass, setEditedClass] = useState<ClassResponse | null>(null);

  function renderRoster(roster: ClassRosterResponse): ReactNode {
    const { classSession } = roster;
    const isExpanded = classSession.id === expandedId;
    return (
      <Fragment key={classSession.id}>
        <CoachClassRow
          classSession={classSession}
          highlighted={isExpanded}
          isExpanded={isExpanded}
          onPress={() => setExpandedId(isExpanded ? undefined : classSession.id)}
          trailing={!isExpanded && <Icon name="chevron-down" size={18} color="muted" />}
          action={
            isExpanded && <EditClassButton classSession={classSession} onPress={setEditedClass} />
          }
        />
        {isExpanded && <ClassRoster roster={roster} />}
      </Fragment>
    );
  }

  return (
    <>
      {props.rosters.map(renderRoster)}
      {props.rosters.length === 0 && (
        <EmptyState
          icon="calendar"
          title={t('classes.noneOnDay')}
          message={t('schedule.freeDayMessage')}
        />
      )}
      {editedClass && (
        <EditClassSheet initialClass={editedClass} onClose={() => setEditedClass(null)} />
      )}
    </>
  );
}

export function DayRosterScreen({ navigation, route }: ScreenProps<'DayRoster'>): ReactNode {
  const { date, classId } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const rostersQuery = useClassRosters(date);
  const classCount = rostersQuery.data?.length;
  const day = formatter.formatDate(date, 'weekdayMonthDay');
  return (
    <Screen header={<StackHeader title={t('dayRoster.title')} />}>
      <ScrollContent>
        <Pager
          title={classCount ? `${day} · ${t('classes.classCount', { count: classCount })}` : day}
          previousLabel={t('dayRoster.previousDay')}
          nextLabel={t('dayRoster.nextDay')}
          onStep={(direction) => navigation.setParams({ date: addDays(date, direction) })}
        />
        <GymTimeNotice />
        <QueryView query={rostersQuery}>
          {(rosters) => <RosterList key={date} rosters={rosters} requestedClassId={classId} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
