import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { getMood } from '@/lib/moods';
import { colors, getTint } from '@/theme';

const NEUTRAL_MOOD = 3;

interface MoodFaceProps {
  mood: number;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the mood's label must stand beside it. */
export function MoodFace({ mood, size = 40, isFilled }: MoodFaceProps): ReactNode {
  const { color } = getMood(mood);
  const featureColor = isFilled ? colors.onPrimary : colors[color];
  const curvature = mood - NEUTRAL_MOOD;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Circle cx={20} cy={20} r={20} fill={isFilled ? colors[color] : getTint(color)} />
        <Circle cx={14} cy={16} r={2.2} fill={featureColor} />
        <Circle cx={26} cy={16} r={2.2} fill={featureColor} />
        <Path
          d={`M12.5 ${26 - curvature * 1.2}q7.5 ${curvature * 5} 15 0`}
          fill="none"
          stroke={featureColor}
          strokeWidth={2.4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
