// Yellows and limes are left out: darkened, they look muddy on the navy page.
const HUES = [218, 266, 188, 338, 160, 286, 204, 18, 244, 312] as const;

export const BRAND_HUE = HUES[0];

/** Returns a stable hue for an id or an enum value. */
export function deriveHue(seed: string): number {
  let hash = 0;
  for (const character of seed) {
    hash = (hash * 31 + character.charCodeAt(0)) % 1_000_003;
  }
  return HUES[hash % HUES.length] ?? BRAND_HUE;
}
