import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { getTimeZoneCity, getWallClock } from '@/lib/timeZones';
import { useMe } from '@/queries/me';

/** Renders only while the phone's clock differs from the gym's. */
export function GymTimeNotice(): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMe().gym;
  const now = useNow();
  const { date, time } = getWallClock(now, timeZone);
  return (
    `${date} ${time}` !== dayjs(now).format('YYYY-MM-DD HH:mm') && (
      <Notice
        icon="globe-outline"
        message={t('classes.gymTime', { city: getTimeZoneCity(timeZone) })}
      />
    )
  );
}
