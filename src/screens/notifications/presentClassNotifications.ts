import type {
  BookingRemovedContent,
  ClassCancelledContent,
  ClassChangedContent,
  NotifiedClass,
  SeriesEndedContent,
  WaitlistPromotedContent,
} from '@/api/generated';

import type { Presentation, PresenterContext } from './presentation';

/** The time of the class as the body, and Class Detail as the subject. */
function presentClass(
  { id, date, startTime, durationMin }: NotifiedClass,
  { formatter, navigation }: PresenterContext,
): Pick<Presentation, 'body' | 'openSubject'> {
  const start = formatter.formatDateTime(date, startTime);
  return {
    body: `${start} · ${formatter.formatDuration(durationMin)}`,
    openSubject: () => navigation.navigate('ClassDetail', { classId: id }),
  };
}

export function presentClassChanged(
  { classSession, previousStartTime }: ClassChangedContent,
  context: PresenterContext,
): Presentation {
  const { t, formatter } = context;
  const { name, startTime } = classSession;
  return {
    ...presentClass(classSession, context),
    icon: 'time',
    color: 'warning',
    title:
      startTime === previousStartTime
        ? t('classNotifications.changed', { name })
        : t('classNotifications.moved', {
            name,
            previousTime: formatter.formatTime(previousStartTime),
            time: formatter.formatTime(startTime),
          }),
  };
}

export function presentClassCancelled(
  { classSession }: ClassCancelledContent,
  context: PresenterContext,
): Presentation {
  return {
    ...presentClass(classSession, context),
    icon: 'close-circle',
    color: 'danger',
    title: context.t('classNotifications.cancelled', { name: classSession.name }),
    openSubject: () => context.navigation.navigate('DayClasses', { date: classSession.date }),
  };
}

export function presentSeriesEnded(
  { classSession: { name, date } }: SeriesEndedContent,
  { t, formatter, navigation }: PresenterContext,
): Presentation {
  return {
    icon: 'calendar-clear',
    color: 'danger',
    title: t('classNotifications.seriesEnded', {
      name,
      weekday: formatter.formatDate(date, 'weekdayLong'),
    }),
    body: t('classNotifications.seriesEndedBody', {
      date: formatter.formatDate(date, 'monthDayLong'),
    }),
    openSubject: () => navigation.navigate('DayClasses', { date }),
  };
}

export function presentWaitlistPromoted(
  { classSession, child }: WaitlistPromotedContent,
  context: PresenterContext,
): Presentation {
  const { name } = classSession;
  return {
    ...presentClass(classSession, context),
    icon: 'checkmark-circle',
    color: 'success',
    title: child
      ? context.t('classNotifications.childPromoted', { name, childName: child.name })
      : context.t('classNotifications.promoted', { name }),
  };
}

export function presentBookingRemoved(
  { classSession, child }: BookingRemovedContent,
  context: PresenterContext,
): Presentation {
  const { name } = classSession;
  return {
    ...presentClass(classSession, context),
    icon: 'person-remove',
    color: 'danger',
    title: child
      ? context.t('classNotifications.childBookingRemoved', { name, childName: child.name })
      : context.t('classNotifications.bookingRemoved', { name }),
  };
}
