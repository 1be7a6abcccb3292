export const colors = {
  page: '#030A17',
  pageWash: '#0A2660',
  bar: '#040E26',
  sheet: '#061538',
  field: '#041641',
  raised: '#0B2152',
  track: '#0B2A6B',
  scrim: 'rgba(1, 4, 12, 0.72)',
  videoBackground: '#000000',
  videoTrack: 'rgba(255, 255, 255, 0.34)',
  transparent: 'transparent',

  border: 'rgba(70, 130, 255, 0.26)',
  borderStrong: '#0A62E8',

  text: '#FFFFFF',
  muted: '#93B2DD',
  onPrimary: '#06204F',
  accent: '#2CC2FF',
  switchOn: '#1E8BFF',
  xp: '#FFC24B',
  warning: '#FFC24B',
  streak: '#FF8A4C',
  success: '#4FE3A6',
  danger: '#FF7A88',
  violet: '#B49BFF',
  unread: '#D81B60',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  card: ['#071A44', '#04102B'],
  primary: ['#A9D8FF', '#4DA6FF'],
  action: ['#0A6AE6', '#1230E8'],
  progress: ['#2F6BFF', '#4CD3FF'],
  ring: ['#2F6BFF', '#2FC3FF', '#5BF5B0'],
  chartBar: ['#2FA8FF', '#1F3FD6'],
  chartBarActive: ['#5BF5B0', '#2FC3FF'],
  tabBar: ['#030C22', '#061A4A'],
  coverFade: ['rgba(3, 10, 23, 0)', 'rgba(3, 10, 23, 0.42)', '#030A17'],
  videoScrim: ['rgba(1, 4, 12, 0.12)', 'rgba(1, 4, 12, 0.3)', 'rgba(1, 4, 12, 0.72)'],
  assistant: ['#2CC2FF', '#8A5CFF', '#FF6BD6'],
  logo: ['#5FDCFF', '#1E8BFF', '#2447FF'],
} as const;

export type GradientName = keyof typeof gradients;

export const shadows = {
  highlightedCard: 'inset 0 0 30px #0048FF70, 0 0 20px #0048FF33',
  field: 'inset 0 0 16px #0048FF40',
  action: '0 0 22px #0A6AE666',
  actionEdge: 'inset 0 0 16px #2CC2FFAA',
  assistant: '0 0 12px #8A5CFF99',
  activeIcon: '0 0 16px 10px #2CC2FF40',
} as const;

export const beltColors = {
  white: '#EEF1F6',
  blue: '#2563EB',
  purple: '#7C3AED',
  brown: '#7A4A21',
  black: '#17181D',
  grey: '#8D94A1',
  yellow: '#F4C928',
  orange: '#F2842B',
  green: '#22A55B',
} as const;

export const beltDetailColors = {
  rankBar: '#0B0C10',
  blackBeltRankBar: '#D62F3A',
  stripe: '#FFFFFF',
  stitch: 'rgba(0, 0, 0, 0.28)',
  outline: 'rgba(255, 255, 255, 0.35)',
} as const;

/** Returns the translucent background that goes behind text of the color `name`. */
export function getTint(name: ColorName): string {
  return `${colors[name]}24`;
}

/** Returns the translucent border that goes around a tint of the color `name`. */
export function getOutline(name: ColorName): string {
  return `${colors[name]}80`;
}

export function getAvatarGradient(hue: number): [string, string] {
  return [`hsl(${hue}, 72%, 40%)`, `hsl(${(hue + 24) % 360}, 74%, 24%)`];
}

/** Returns a text color of the same hue as a person's avatar. */
export function getSenderColor(hue: number): string {
  return `hsl(${hue}, 92%, 76%)`;
}

export function getArtworkColors(hue: number): { light: string; shade: string; edge: string } {
  return {
    light: `hsl(${hue}, 86%, 50%)`,
    shade: `hsl(${(hue + 10) % 360}, 88%, 22%)`,
    edge: `hsl(${(hue + 14) % 360}, 70%, 8%)`,
  };
}
