import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainingLogCard } from '@/components/TrainingLogCard';
import { EmptyState, QueryList, SectionHeader } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { getMonthEnd, getMonthStart, getToday, type IsoDate } from '@/lib/dates';
import { useProgress } from '@/queries/progress';
import { useTrainingLogs } from '@/queries/trainingLogs';

import { MonthCalendar } from './MonthCalendar';

export function HistoryCalendar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(getToday()));
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const startDate = selectedDate ?? monthStart;
  const endDate = selectedDate ?? getMonthEnd(monthStart);
  const logsQuery = useTrainingLogs({ startDate, endDate });
  const logDates = useProgress().data?.logDates ?? [];
  const sessionCount = logDates.filter((date) => date >= startDate && date <= endDate).length;

  function changeMonth(nextMonthStart: IsoDate): void {
    setMonthStart(nextMonthStart);
    setSelectedDate(null);
  }

  return (
    <QueryList
      compact
      query={logsQuery}
      header={
        <>
          <MonthCalendar
            monthStart={monthStart}
            logDates={logDates}
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
            onChangeMonth={changeMonth}
          />
          <SectionHeader
            variant="label"
            title={formatter.formatDate(
              startDate,
              selectedDate ? 'weekdayMonthDayLong' : 'monthYear',
            )}
            detail={t('training.sessionCount', { count: sessionCount })}
          />
        </>
      }
      renderItem={(log) => <TrainingLogCard log={log} />}
      emptyState={
        <EmptyState
          compact
          icon="moon-outline"
          title={t('history.nothingLoggedTitle')}
          message={t('history.nothingLoggedMessage')}
          action={{
            label: t('history.addSession'),
            icon: 'add',
            onPress: () =>
              navigation.navigate('SessionLog', selectedDate ? { date: selectedDate } : undefined),
          }}
        />
      }
    />
  );
}
