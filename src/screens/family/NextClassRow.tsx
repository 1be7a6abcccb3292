import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NextClassResponse } from '@/api/generated';
import { Badge, RowContent } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useGymToday } from '@/hooks/useGymToday';

export function NextClassRow({ nextClass }: { nextClass: NextClassResponse }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useGymToday();
  const { name, date, startTime } = nextClass.classSession;
  return (
    <RowContent
      title={name}
      subtitle={t('format.dateAtTime', {
        date: formatter.formatRelativeDate(date, today),
        time: formatter.formatTime(startTime),
      })}
      trailing={
        nextClass.status === 'booked' ? (
          <Badge color="success" icon="checkmark-circle" label={t('booking.booked')} />
        ) : (
          <Badge color="warning" icon="hourglass" label={t('family.waitlisted')} />
        )
      }
    />
  );
}
