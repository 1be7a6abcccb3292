import type { Chapter } from '@/api/generated';

import { formatTimecode, parseTimecode } from './timecodes';

export interface TimeRange {
  startSec: number;
  endSec: number;
}

export type ChapterRange = Chapter & TimeRange;

const TIMECODE = String.raw`[([]?(\d{1,3}(?::[0-5]\d){1,2})[)\]]?`;
const SEPARATOR = String.raw`(?::\s|[\s|–—-])+`;
const LEADING_TIMECODE_PATTERN = new RegExp(`^${TIMECODE}${SEPARATOR}(.+)$`);
const TRAILING_TIMECODE_PATTERN = new RegExp(`^(.+?)${SEPARATOR}${TIMECODE}$`);
const LIST_MARKER_PATTERN = /^(?:[•*–—-]|\d+[.)])\s+/;
const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u200e\u200f\ufeff]/g;

export function splitChapterLines(text: string): string[] {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .split(/[\r\n\u2028]/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

/** Reads "12:04 Knee shield" or "Knee shield - 12:04", with or without a list marker. */
export function parseChapterLine(line: string): Chapter | null {
  const content = line.replace(LIST_MARKER_PATTERN, '');
  const [timecode, title] =
    LEADING_TIMECODE_PATTERN.exec(content)?.slice(1) ??
    TRAILING_TIMECODE_PATTERN.exec(content)?.slice(1).reverse() ??
    [];
  return timecode && title ? { startSec: parseTimecode(timecode), title } : null;
}

export function parseChapters(text: string): Chapter[] {
  return splitChapterLines(text).flatMap((line) => parseChapterLine(line) ?? []);
}

export function formatChapters(chapters: Chapter[]): string {
  return chapters.map(({ startSec, title }) => `${formatTimecode(startSec)} ${title}`).join('\n');
}

/** Gives each of the sorted `chapters` its end. A `durationSec` of 0 means unknown. */
export function buildChapterRanges(chapters: Chapter[], durationSec: number): ChapterRange[] {
  const videoEndSec = durationSec || Infinity;
  return chapters
    .filter((chapter) => chapter.startSec < videoEndSec)
    .map((chapter, index, keptChapters) => ({
      ...chapter,
      endSec: keptChapters[index + 1]?.startSec ?? videoEndSec,
    }));
}

/** Returns -1 before the first chapter. */
export function findChapterIndex(chapters: Chapter[], positionSec: number): number {
  return chapters.findLastIndex((chapter) => chapter.startSec <= positionSec);
}
