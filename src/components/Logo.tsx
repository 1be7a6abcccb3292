import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { colors, gradients } from '@/theme';

/** The mark of assets/logo.svg. */
export function Logo({ size }: { size: number }): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={10}
            y1={10}
            x2={110}
            y2={110}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={gradients.logo[0]} />
            <Stop offset={0.55} stopColor={gradients.logo[1]} />
            <Stop offset={1} stopColor={gradients.logo[2]} />
          </LinearGradient>
        </Defs>
        <Path
          d="M30 30V68a30 30 0 0 0 60 0V8"
          fill="none"
          stroke={`url(#${gradientId})`}
          strokeWidth={24}
        />
        <Path
          d="M24 30V68a36 36 0 0 0 72 0V56M36 30V68a24 24 0 0 0 48 0V56"
          fill="none"
          stroke={colors.page}
          strokeOpacity={0.3}
          strokeDasharray="3 2"
        />
        <Path d="M78 18h24v36H78z" fill={colors.sheet} />
        <Path d="M78 24h24v4H78zM78 34h24v4H78zM78 44h24v4H78z" fill={colors.text} />
      </Svg>
    </View>
  );
}
