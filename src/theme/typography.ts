import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import type { TextStyle } from 'react-native';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Oswald_600SemiBold, Ionicons };

const regular = { fontFamily: 'Inter_400Regular' } as const;
const semiBold = { fontFamily: 'Inter_600SemiBold' } as const;
const condensed = { fontFamily: 'Oswald_600SemiBold', textTransform: 'uppercase' } as const;

export const typography = {
  countdown: {
    ...semiBold,
    fontSize: 68,
    lineHeight: 78,
    letterSpacing: -2,
    fontVariant: ['tabular-nums'],
  },
  display: { ...semiBold, fontSize: 46, lineHeight: 54, letterSpacing: -1 },
  title: { ...semiBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { ...semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  section: { ...semiBold, fontSize: 17, lineHeight: 22 },
  body: { ...regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { ...semiBold, fontSize: 15, lineHeight: 20 },
  secondary: { ...regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { ...semiBold, fontSize: 13, lineHeight: 18 },
  label: {
    ...semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: { ...semiBold, fontSize: 12, lineHeight: 16 },
  tab: { ...regular, fontSize: 11, lineHeight: 14 },
  tabStrong: { ...semiBold, fontSize: 11, lineHeight: 14 },
  wordmark: { ...condensed, fontSize: 44, lineHeight: 58, letterSpacing: 1.5 },
  cover: { ...condensed, fontSize: 34, lineHeight: 44, letterSpacing: 0.5 },
  coverSmall: { ...condensed, fontSize: 24, lineHeight: 32, letterSpacing: 0.4 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
