import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import type { AdultBelt, ChildBelt } from '@/api/generated';
import { createRange } from '@/lib/arrays';
import { beltColors, beltDetailColors, radii } from '@/theme';

const LENGTH = 100;
const WIDTH = 12;
const RANK_BAR = { x: 58, width: 32 };
const STRIPE = { width: 3.2, spacing: 6.8 };

type BeltColor = keyof typeof beltColors;

interface BeltProps {
  /** A color, or a color and its center band joined by an underscore. */
  belt: AdultBelt | ChildBelt;
  stripes: number;
  /** `large` fills the width of its parent. */
  size?: 'small' | 'large';
}

export function useRankLabel(): (belt: BeltProps['belt'], stripes: number) => string {
  const { t } = useTranslation();
  return (belt, stripes) =>
    stripes > 0
      ? `${t(`belts.${belt}`)} · ${t('rank.stripeCount', { count: stripes })}`
      : t(`belts.${belt}`);
}

export function Belt({ belt, stripes, size = 'small' }: BeltProps): ReactNode {
  const getRankLabel = useRankLabel();
  const [color, bandColor] = belt.split('_') as [BeltColor, BeltColor?];
  const rankBarColor =
    color === 'black' ? beltDetailColors.blackBeltRankBar : beltDetailColors.rankBar;
  return (
    <View
      accessible
      role="img"
      aria-label={getRankLabel(belt, stripes)}
      style={[styles.belt, styles[size]]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${LENGTH} ${WIDTH}`} preserveAspectRatio="none">
        <Rect width={LENGTH} height={WIDTH} fill={beltColors[color]} />
        {bandColor && (
          <Rect y={WIDTH / 3} width={LENGTH} height={WIDTH / 3} fill={beltColors[bandColor]} />
        )}
        {size === 'large' && (
          <Path
            d={`M0 2.2H${LENGTH}M0 9.8H${LENGTH}`}
            stroke={beltDetailColors.stitch}
            strokeWidth={0.4}
            strokeDasharray="1.4 0.9"
          />
        )}
        <Rect {...RANK_BAR} height={WIDTH} fill={rankBarColor} />
        {createRange(stripes).map((index) => (
          <Rect
            key={index}
            x={RANK_BAR.x + RANK_BAR.width - (index + 1) * STRIPE.spacing}
            width={STRIPE.width}
            height={WIDTH}
            fill={beltDetailColors.stripe}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  belt: {
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: beltDetailColors.outline,
  },
  small: { width: 52, height: 11, borderRadius: radii.bar / 3 },
  large: { alignSelf: 'stretch', height: 30, borderRadius: radii.bar },
});
