import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, Row, Text, Touchable } from '@/components/ui';
import { sizes } from '@/theme';

import type { Playback } from './Playback';
import { PlayButton } from './PlayButton';

const SKIP_SEC = 10;

interface TransportButtonsProps {
  playback: Playback;
  onSeek: (positionSec: number) => void;
  onNext?: () => void;
}

export function TransportButtons({ playback, onSeek, onNext }: TransportButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { isPlaying, isBuffering, hasEnded } = useStore(playback.store);

  function renderSkipButton(direction: 'back' | 'forward'): ReactNode {
    const offsetSec = direction === 'back' ? -SKIP_SEC : SKIP_SEC;
    return (
      <Touchable
        aria-label={t(`player.skipLabels.${direction}`, { seconds: SKIP_SEC })}
        onPress={() => onSeek(playback.state.positionSec + offsetSec)}
        style={styles.skipButton}
      >
        <Text variant="bodyStrong">{t(`player.skips.${direction}`, { seconds: SKIP_SEC })}</Text>
      </Touchable>
    );
  }

  if (hasEnded) {
    return (
      <Row gap="lg" justify="center" style={styles.row}>
        <PlayButton icon="refresh" label={t('player.replay')} onPress={playback.play} />
        {onNext && (
          <Button
            variant="secondary"
            trailingIcon="play-skip-forward"
            label={t('player.next')}
            onPress={onNext}
          />
        )}
      </Row>
    );
  }
  return (
    <Row gap="xl" justify="center" style={styles.row}>
      {renderSkipButton('back')}
      <PlayButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? t('player.pause') : t('player.play')}
        isBusy={isPlaying && isBuffering}
        onPress={isPlaying ? playback.pause : playback.play}
      />
      {renderSkipButton('forward')}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  skipButton: {
    minWidth: 80,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
