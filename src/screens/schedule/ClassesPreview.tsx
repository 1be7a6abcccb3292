import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PreviewClassesData } from '@/api/generated';
import { Card, IconTile, RowContent } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useValidators } from '@/hooks/useValidators';
import { useClassesPreview } from '@/queries/classes';

import { CLASS_LIMITS, OverlapNotice } from './ClassFormFields';

interface ClassesPreviewProps {
  slots: PreviewClassesData['query'];
  classCount: number;
}

/** Says what Add Class will create. The dates and overlaps come from the server when it answers. */
export function ClassesPreview({ slots, classCount }: ClassesPreviewProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { validateInteger } = useValidators();
  const isValid = classCount > 0 && !validateInteger(slots.durationMin, CLASS_LIMITS.durationMin);
  const previewQuery = useClassesPreview(slots, isValid);
  const preview = isValid && !previewQuery.isPaused ? previewQuery.data : undefined;

  function describeClasses(): string {
    const dayNames = slots.weekdays.map((day) => formatter.formatWeekday(day, 'weekdayShort'));
    const pattern = t('format.dateAtTime', {
      date: formatter.formatList(dayNames),
      time: formatter.formatTime(slots.startTime),
    });
    if (!preview) {
      return pattern;
    }
    const dates = t('schedule.previewDates', {
      firstDate: formatter.formatDate(preview.firstDate, 'monthDayLong'),
      lastDate: formatter.formatDate(preview.lastDate, 'monthDayLong'),
    });
    return `${pattern}\n${dates}`;
  }

  const texts =
    classCount > 0
      ? { title: t('schedule.previewTitle', { classCount }), subtitle: describeClasses() }
      : { title: t('schedule.previewEmptyTitle'), subtitle: t('schedule.previewEmptyMessage') };
  return (
    <>
      <OverlapNotice classes={preview?.overlappingClasses ?? []} />
      <Card aria-live="polite" highlighted={classCount > 0}>
        <RowContent leading={<IconTile name="calendar-outline" />} {...texts} />
      </Card>
    </>
  );
}
