import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Svg,
} from 'react-native-svg';

import { BRAND_HUE } from '@/lib/hue';
import { colors, getArtworkColors } from '@/theme';

const WIDTH = 360;
const HEIGHT = 220;
const HORIZON_Y = 104;

const HORIZONTAL_SEAMS = [0, 16, 38, 68, 106].map((offset) => `M0 ${HORIZON_Y + offset}H${WIDTH}`);
const RECEDING_SEAMS = [-4, -3, -2, -1, 0, 1, 2, 3, 4].map(
  (index) => `M${WIDTH / 2 + index * 40} ${HORIZON_Y}L${WIDTH / 2 + index * 120} ${HEIGHT}`,
);
const SEAM_PATH = [...HORIZONTAL_SEAMS, ...RECEDING_SEAMS].join('');

const LAYOUTS = {
  cover: { top: 0, lightX: WIDTH * 0.68, lightRadius: 260, circleRadius: 88 },
  centered: { top: 0, lightX: WIDTH / 2, lightRadius: 260, circleRadius: 100 },
  tall: { top: -220, lightX: WIDTH / 2, lightRadius: 440, circleRadius: 140 },
};

interface MatArtworkProps {
  /** Usually `deriveHue` of an id or a system. */
  hue?: number;
  layout?: keyof typeof LAYOUTS;
  /** Blends the bottom edge into the page. */
  fadesOut?: boolean;
}

/** A spotlit mat that fills its parent. Render it as the first child. */
export function MatArtwork({
  hue = BRAND_HUE,
  layout = 'cover',
  fadesOut,
}: MatArtworkProps): ReactNode {
  const lightId = useId();
  const fadeId = useId();
  const { light, shade, edge } = getArtworkColors(hue);
  const { top, lightX, lightRadius, circleRadius } = LAYOUTS[layout];
  const height = HEIGHT - top;
  return (
    <View aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${top} ${WIDTH} ${height}`}
        preserveAspectRatio={fadesOut ? 'xMidYMax slice' : 'xMidYMid slice'}
      >
        <Defs>
          <RadialGradient
            id={lightId}
            cx={lightX}
            cy={top}
            r={lightRadius}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={layout === 'tall' ? shade : light} />
            <Stop offset={0.5} stopColor={shade} />
            <Stop offset={1} stopColor={edge} />
          </RadialGradient>
          <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.4} stopColor={colors.page} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.page} stopOpacity={fadesOut ? 1 : 0.35} />
          </LinearGradient>
        </Defs>
        <Rect y={top} width={WIDTH} height={height} fill={`url(#${lightId})`} />
        <Path
          d={`M${lightX - 36} ${top}h72l76 ${height}h-224z`}
          fill={colors.text}
          opacity={0.06}
        />
        <G fill="none" stroke={colors.text}>
          <Path d={SEAM_PATH} strokeWidth={0.6} opacity={0.16} />
          <Ellipse
            cx={lightX}
            cy={160}
            rx={circleRadius}
            ry={circleRadius * 0.29}
            strokeWidth={2.2}
            opacity={0.5}
          />
          <Ellipse
            cx={lightX}
            cy={158}
            rx={circleRadius * 0.3}
            ry={circleRadius * 0.08}
            strokeWidth={1.6}
            opacity={0.5}
          />
        </G>
        <Rect width={WIDTH} height={HEIGHT + 1} fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
