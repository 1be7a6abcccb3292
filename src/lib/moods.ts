export const MOODS = [
  { value: 1, name: 'rough', color: 'danger' },
  { value: 2, name: 'low', color: 'streak' },
  { value: 3, name: 'okay', color: 'xp' },
  { value: 4, name: 'good', color: 'accent' },
  { value: 5, name: 'great', color: 'success' },
] as const;

export function getMood(value: number): (typeof MOODS)[number] {
  const mood = MOODS.find((candidate) => candidate.value === value);
  if (!mood) {
    throw new RangeError(`Mood value ${value} is not an integer from 1 to 5`);
  }
  return mood;
}
