import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { KindTotal } from '@/api/generated';
import { Column, CoverTitle, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { sumBy } from '@/lib/arrays';
import { roundToMinutes } from '@/lib/timecodes';

interface ClassroomTitleProps {
  title: string;
  totals: KindTotal[];
}

export function ClassroomTitle({ title, totals }: ClassroomTitleProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const itemCount = sumBy(totals, (total) => total.itemCount);
  const durationSec = sumBy(totals, (total) => total.durationSec);
  return (
    <Column style={styles.container}>
      <CoverTitle role="heading" title={title} />
      {itemCount > 0 && (
        <Text variant="secondary" color="muted">
          {t('classroom.lessonCount', { count: itemCount })}
          {durationSec > 0 && ` · ${formatter.formatDuration(roundToMinutes(durationSec))}`}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 60 },
});
