import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type PlanSettings, System, type WeekPlanResponse } from '@/api/generated';
import { PlanSettingsRequestSchema } from '@/api/generated/schemas.gen';
import {
  Button,
  Chip,
  ChipGroup,
  Divider,
  ErrorNotice,
  Field,
  Notice,
  SegmentedControl,
  Sheet,
} from '@/components/ui';
import { createRange, toggleItem } from '@/lib/arrays';
import { usePartners } from '@/queries/partners';
import { useFillWeekPlan } from '@/queries/weekPlans';

import { PhaseCounts } from './PhaseCounts';
import { hasValidFocus, requiresCustomLane, switchLane } from './planSettings';

const GAME_COUNTS = createRange(PlanSettingsRequestSchema.properties.gamesPerClass.maximum).map(
  (index) => index + 1,
);
const LANES = ['oneFocus', 'customLane'] as const;

interface FocusFieldProps {
  settings: PlanSettings;
  onChange: (settings: PlanSettings) => void;
}

function FocusField({ settings, onChange }: FocusFieldProps): ReactNode {
  const { systems, isCustomLane } = settings;
  const { t } = useTranslation();
  const options = Object.values(System).filter(
    (system) => isCustomLane || !requiresCustomLane(system),
  );

  function selectSystem(system: System): void {
    onChange({ ...settings, systems: isCustomLane ? toggleItem(systems, system) : [system] });
  }

  return (
    <Field
      label={t('planning.focus')}
      hint={isCustomLane ? t('planning.customLaneHint') : undefined}
    >
      <SegmentedControl
        label={t('planning.focus')}
        options={LANES}
        getOptionLabel={(lane) => t(`planning.${lane}`)}
        value={isCustomLane ? 'customLane' : 'oneFocus'}
        onChange={(lane) => onChange(switchLane(settings, lane === 'customLane'))}
      />
      <ChipGroup>
        {!isCustomLane && (
          <Chip
            role="radio"
            label={t('library.allSystems')}
            isSelected={systems.length === 0}
            onPress={() => onChange({ ...settings, systems: [] })}
          />
        )}
        {options.map((system) => (
          <Chip
            key={system}
            role={isCustomLane ? 'checkbox' : 'radio'}
            label={t(`systems.${system}`)}
            isSelected={systems.includes(system)}
            onPress={() => selectSystem(system)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

interface PlanSettingsSheetProps {
  plan: WeekPlanResponse;
  initialSettings: PlanSettings;
  /** Receives the chosen settings, or `initialSettings` if the choice is incomplete. */
  onClose: (settings: PlanSettings) => void;
}

export function PlanSettingsSheet({
  plan,
  initialSettings,
  onClose,
}: PlanSettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partners = usePartners().data ?? [];
  const fillPlan = useFillWeekPlan();
  const [settings, setSettings] = useState(initialSettings);
  const isValid = hasValidFocus(settings);
  const sources = [
    { partnerId: null, label: t('planning.ownLibrary') },
    ...partners.map(({ coach }) => ({ partnerId: coach.id, label: coach.displayName })),
  ];

  function closeSheet(): void {
    onClose(isValid ? settings : initialSettings);
  }

  function openPartners(): void {
    closeSheet();
    navigation.navigate('Partners');
  }

  const footer = (
    <>
      <Divider />
      {isValid ? (
        <PhaseCounts settings={settings} />
      ) : (
        <Notice message={t('planning.customLaneRequired')} />
      )}
      <ErrorNotice error={fillPlan.error} />
      <Button
        icon="color-wand-outline"
        label={
          plan.isDraft ? t('planning.refill') : t('planning.fill', { count: plan.classes.length })
        }
        disabled={!isValid}
        isBusy={fillPlan.isPending}
        onPress={() =>
          fillPlan.mutate(
            { path: { weekStart: plan.weekStart }, body: settings },
            { onSuccess: closeSheet },
          )
        }
      />
    </>
  );
  return (
    <Sheet
      height="100%"
      title={t('planning.settings')}
      subtitle={plan.isDraft ? t('planning.refillHint') : undefined}
      footer={footer}
      onClose={closeSheet}
    >
      <Field label={t('planning.gamesPerClass')}>
        <SegmentedControl
          label={t('planning.gamesPerClass')}
          options={GAME_COUNTS}
          getOptionLabel={String}
          value={settings.gamesPerClass}
          onChange={(gamesPerClass) => setSettings({ ...settings, gamesPerClass })}
        />
      </Field>
      <Field label={t('planning.source')}>
        <ChipGroup>
          {sources.map(({ partnerId, label }) => (
            <Chip
              key={partnerId}
              role="radio"
              label={label}
              isSelected={partnerId === settings.partnerId}
              onPress={() => setSettings({ ...settings, partnerId })}
            />
          ))}
          <Chip
            icon="add"
            label={t('planning.partner')}
            accessibilityLabel={t('partners.link')}
            onPress={openPartners}
          />
        </ChipGroup>
      </Field>
      <FocusField settings={settings} onChange={setSettings} />
    </Sheet>
  );
}
