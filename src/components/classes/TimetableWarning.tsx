import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useClassSeries } from '@/queries/classSeries';

/** Prompts the coach while any series is about to run out, or has run out. */
export function TimetableWarning(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seriesList = useClassSeries().data ?? [];
  const runningOutCount = seriesList.filter((series) => series.isRunningOut).length;
  return (
    runningOutCount > 0 && (
      <Notice
        tone="warning"
        icon="hourglass"
        message={t('series.runningOut', { count: runningOutCount })}
        action={{ label: t('series.review'), onPress: () => navigation.navigate('WeeklyClasses') }}
      />
    )
  );
}
