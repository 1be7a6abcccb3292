import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components/ui';

interface NotifiedCountProps {
  count: number;
  isAboutNewTime?: boolean;
}

/** Says how many booked students a change will notify. */
export function NotifiedCount({ count, isAboutNewTime }: NotifiedCountProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Icon name="notifications-outline" color={count > 0 ? 'warning' : 'muted'} />
      <Text flex aria-live="polite" variant="secondary" color="muted">
        {count > 0
          ? t(isAboutNewTime ? 'schedule.moveNotice' : 'schedule.changeNotice', { count })
          : t('schedule.nobodyBooked')}
      </Text>
    </Row>
  );
}
