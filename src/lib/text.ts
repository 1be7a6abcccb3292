/** Removes differences of case, accents, quotes, dashes and spacing. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u200b'‘’ʼ`"“”«»]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[-\u2010-\u2015\s]+/g, ' ')
    .trim();
}

export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(search)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? name;
}

export function getInitials(name: string): string {
  const initials = splitWords(name).map((word) => Array.from(word)[0]);
  return (initials.length > 1 ? [initials[0], initials.at(-1)] : initials).join('').toUpperCase();
}
