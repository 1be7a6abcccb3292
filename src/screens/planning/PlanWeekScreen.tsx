import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlanSettings } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { EmptyState, getDisplayableData, IconButton, Pager } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useGymToday } from '@/hooks/useGymToday';
import { addDays, DAYS_PER_WEEK, getWeekStart, type IsoDate } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/types';
import { usePartners } from '@/queries/partners';
import { useWeekPlan } from '@/queries/weekPlans';
import { spacing } from '@/theme';

import { DraftNotice, PlanFooter } from './PlanActions';
import { PlannedClassList } from './PlannedClassList';
import { createFocusSettings, DEFAULT_SETTINGS, dropUnlinkedPartner } from './planSettings';
import { PlanSettingsSheet } from './PlanSettingsSheet';
import { PlanSummaryCard } from './PlanSummaryCard';

/** Returns this week's Monday, or next week's once every class of this week has begun. */
function useFirstPlannableWeek(): IsoDate {
  const weekStart = getWeekStart(useGymToday());
  const hasNoClasses = useWeekPlan(weekStart).data?.classes.length === 0;
  return hasNoClasses ? addDays(weekStart, DAYS_PER_WEEK) : weekStart;
}

export function PlanWeekScreen({ navigation, route }: ScreenProps<'PlanWeek'>): ReactNode {
  const focus = route.params?.focus;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const partners = usePartners().data;
  const firstWeekStart = useFirstPlannableWeek();
  const [chosenWeekStart, setChosenWeekStart] = useState<IsoDate>();
  const [chosenSettings, setChosenSettings] = useState(focus && createFocusSettings(focus));
  // The settings sheet is open while this holds its initial values.
  const [sheetSettings, setSheetSettings] = useState(chosenSettings);

  const weekStart = chosenWeekStart ?? firstWeekStart;
  const planQuery = useWeekPlan(weekStart);
  const plan = getDisplayableData(planQuery);
  const hasClasses = plan !== undefined && plan.classes.length > 0;
  const storedSettings = plan?.settings ?? DEFAULT_SETTINGS;
  const settings = dropUnlinkedPartner(
    plan?.isDraft ? storedSettings : (chosenSettings ?? storedSettings),
    partners,
  );

  function closeSettings(nextSettings: PlanSettings): void {
    setChosenSettings(nextSettings);
    setSheetSettings(undefined);
  }

  const listHeader = (
    <>
      <View style={styles.pager}>
        <Pager
          title={formatter.formatDateRange(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1))}
          previousLabel={t('classes.previousWeek')}
          nextLabel={t('classes.nextWeek')}
          hasPrevious={weekStart > firstWeekStart}
          onStep={(direction) => setChosenWeekStart(addDays(weekStart, direction * DAYS_PER_WEEK))}
        />
      </View>
      {hasClasses && (
        <PlanSummaryCard settings={settings} onPress={() => setSheetSettings(settings)} />
      )}
      {hasClasses && plan.isDraft && <DraftNotice weekStart={weekStart} />}
    </>
  );
  return (
    <Screen
      header={
        <StackHeader
          title={t('planning.title')}
          action={
            <IconButton
              icon="people-outline"
              label={t('partners.title')}
              onPress={() => navigation.navigate('Partners')}
            />
          }
        />
      }
      footer={hasClasses && <PlanFooter key={weekStart} plan={plan} settings={settings} />}
    >
      <PlannedClassList
        weekStart={weekStart}
        planQuery={planQuery}
        settings={settings}
        header={listHeader}
        emptyState={
          <EmptyState
            icon="calendar"
            title={t('planning.noClassesTitle')}
            message={t('planning.noClassesMessage')}
            action={{
              icon: 'add',
              label: t('schedule.addClass'),
              onPress: () => navigation.navigate('AddClass'),
            }}
          />
        }
      />
      {hasClasses && sheetSettings && (
        <PlanSettingsSheet plan={plan} initialSettings={sheetSettings} onClose={closeSettings} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
});
