import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { TabHeader } from '@/components/TabHeader';
import { SegmentedControl } from '@/components/ui';
import { spacing } from '@/theme';

import { HistoryCalendar } from './HistoryCalendar';
import { HistoryList } from './HistoryList';

const LAYOUTS = ['list', 'calendar'] as const;

function HistoryContent(): ReactNode {
  const { t } = useTranslation();
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>('list');
  return (
    <>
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
    </>
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('history.title')} />}>
      <HistoryContent />
    </Screen>
  );
}

export function HistoryTabScreen(): ReactNode {
  return (
    <Screen header={<TabHeader />}>
      <HistoryContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
