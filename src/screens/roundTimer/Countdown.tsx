import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, ProgressRing, Text } from '@/components/ui';
import { formatTimecode } from '@/lib/timecodes';

import type { RoundTimer } from './useRoundTimer';

const RING_SIZE = 250;
const FINAL_SECONDS = 10;

export function Countdown({ timer: { interval, settings } }: { timer: RoundTimer }): ReactNode {
  const { t } = useTranslation();
  if (interval === null) {
    return (
      <ProgressRing fraction={1} size={RING_SIZE}>
        <Icon name="checkmark-circle" size={64} color="success" />
        <Text variant="title">{t('roundTimer.finished')}</Text>
      </ProgressRing>
    );
  }
  const { kind, roundIndex, remainingSec, durationSec } = interval;
  const roundColor = remainingSec <= FINAL_SECONDS ? 'warning' : 'text';
  return (
    <ProgressRing fraction={remainingSec / durationSec} size={RING_SIZE}>
      <Column align="center">
        <Text aria-live="polite" variant="label" color={kind === 'rest' ? 'success' : 'accent'}>
          {kind === 'rest'
            ? t('roundTimer.rest')
            : t('roundTimer.roundProgress', {
                number: roundIndex + 1,
                total: settings.roundsPerGame,
              })}
        </Text>
        <Text
          role="timer"
          variant="countdown"
          color={kind === 'rest' ? 'success' : roundColor}
          maxFontSizeMultiplier={1.1}
        >
          {formatTimecode(remainingSec)}
        </Text>
      </Column>
    </ProgressRing>
  );
}
