import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionalSelect } from '@/components/OptionalSelect';

import { formatRoundLength } from './gameLabels';

const ROUND_LENGTHS_SEC = [30, 45, 60, 90, 120, 180, 240, 300, 360, 420, 480, 600];

interface RoundLengthSelectProps {
  emptyLabel: string;
  value: number | null;
  onChange: (roundLengthSec: number | null) => void;
}

export function RoundLengthSelect(selectProps: RoundLengthSelectProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionalSelect
      {...selectProps}
      label={t('games.roundLength')}
      options={ROUND_LENGTHS_SEC}
      getOptionLabel={(seconds) => formatRoundLength(t, seconds)}
    />
  );
}
