import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRoundLength } from '@/components/games/gameLabels';
import { RoundLengthSelect } from '@/components/games/RoundLengthSelect';
import { Button, Field, SegmentedControl, Sheet } from '@/components/ui';

import type { TimerSettings } from './timeline';

const ROUND_COUNTS = [1, 2, 3, 4, 5, 6];
const REST_LENGTHS_SEC = [0, 15, 30, 60, 90];

interface TimerSettingsSheetProps {
  settings: TimerSettings;
  onChange: (settings: TimerSettings) => void;
  onClose: () => void;
}

export function TimerSettingsSheet({
  settings,
  onChange,
  onClose,
}: TimerSettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('roundTimer.settings')}
      subtitle={t('roundTimer.settingsHint')}
      onClose={onClose}
    >
      <Field label={t('roundTimer.roundsPerGame')}>
        <SegmentedControl
          label={t('roundTimer.roundsPerGame')}
          options={ROUND_COUNTS}
          getOptionLabel={String}
          value={settings.roundsPerGame}
          onChange={(roundsPerGame) => onChange({ ...settings, roundsPerGame })}
        />
      </Field>
      <Field label={t('roundTimer.restLength')}>
        <SegmentedControl
          label={t('roundTimer.restLength')}
          options={REST_LENGTHS_SEC}
          getOptionLabel={(seconds) => formatRoundLength(t, seconds)}
          value={settings.restSec}
          onChange={(restSec) => onChange({ ...settings, restSec })}
        />
      </Field>
      <RoundLengthSelect
        emptyLabel={t('roundTimer.useGameLength')}
        value={settings.roundLengthSec}
        onChange={(roundLengthSec) => onChange({ ...settings, roundLengthSec })}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
