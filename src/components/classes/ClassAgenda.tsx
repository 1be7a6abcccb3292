import { type ComponentProps, Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse } from '@/api/generated';
import { SectionHeader } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useGymToday } from '@/hooks/useGymToday';
import { groupBy } from '@/lib/arrays';
import { findReservation, getClassPhase } from '@/lib/classes';
import type { IsoDate } from '@/lib/dates';

import { BookableClassRow } from './BookableClassRow';

interface ClassAgendaProps {
  classes: ClassResponse[];
  /** Shows and books the spots of this child instead of the user's own. */
  childId?: string;
  /** Shown beside the heading of the first day. */
  action?: ComponentProps<typeof SectionHeader>['action'];
}

/** Bookable classes under one heading per day. The next booked class is highlighted. */
export function ClassAgenda({ classes, childId, action }: ClassAgendaProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useGymToday();
  const now = useNow();
  const nextBookedClass = classes.find(
    (item) =>
      findReservation(item, childId)?.status === 'booked' &&
      getClassPhase(item, now) !== 'finished',
  );

  function formatDayTitle(date: IsoDate): string {
    return date === today
      ? t('format.today')
      : `${formatter.formatDate(date, 'weekdayLong')} ${formatter.formatDate(date, 'inlineDay')}`;
  }

  return groupBy(classes, (item) => item.date).map(([date, dayClasses], index) => (
    <Fragment key={date}>
      <SectionHeader
        variant="label"
        title={formatDayTitle(date)}
        action={index === 0 ? action : undefined}
      />
      {dayClasses.map((classSession) => (
        <BookableClassRow
          key={classSession.id}
          classSession={classSession}
          childId={childId}
          highlighted={classSession === nextBookedClass}
        />
      ))}
    </Fragment>
  ));
}
