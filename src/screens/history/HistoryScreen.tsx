import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { SegmentedControl } from '@/components/ui';
import { spacing } from '@/theme';

import { HistoryCalendar } from './HistoryCalendar';
import { HistoryList } from './HistoryList';

const LAYOUTS = ['list', 'calendar'] as const;

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>('list');
  return (
    <Screen header={<StackHeader title={t('history.title')} />}>
      <View style={styles.switcher}>
        <SegmentedControl
          label={t('history.title')}
          options={LAYOUTS}
          getOptionLabel={(option) => t(`history.${option}`)}
          value={layout}
          onChange={setLayout}
        />
      </View>
      {layout === 'list' ? <HistoryList /> : <HistoryCalendar />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
