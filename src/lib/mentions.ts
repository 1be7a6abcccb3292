import type { MentionResponse } from '@/api/generated';

import { splitLinks } from './links';
import { parseTimecode } from './timecodes';

// An "@" that begins a word, and what has been typed since on the same line.
const QUERY_PATTERN = /(?:^|[\s("“«])@((?:[^\s@][^\n@]{0,59})?)$/;
const TIMECODE_SOURCE = String.raw`\b(?:\d{1,2}:)?\d{1,2}:[0-5]\d`;
const WORD_END_SOURCE = String.raw`(?![\p{L}\p{N}])`;

/** The text from an "@" to the caret. */
export interface MentionQuery {
  search: string;
  startIndex: number;
  endIndex: number;
}

export type PostSegment =
  | { type: 'text' | 'mention'; text: string }
  | { type: 'timecode'; text: string; positionSec: number };

/** Returns the caret's index in `text` after the single edit that produced it. */
export function findCaretIndex(previousText: string, text: string): number {
  const sharedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && previousText[prefixLength] === text[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return text.length - suffixLength;
}

/** Returns null unless the caret is in a mention that is not yet one of `mentions`. */
export function findMentionQuery(
  text: string,
  caretIndex: number,
  mentions: MentionResponse[],
): MentionQuery | null {
  const search = QUERY_PATTERN.exec(text.slice(0, caretIndex))?.[1];
  if (search === undefined || mentions.some(({ displayName }) => search.startsWith(displayName))) {
    return null;
  }
  return { search, startIndex: caretIndex - search.length - 1, endIndex: caretIndex };
}

export function insertMention(text: string, query: MentionQuery, name: string): string {
  const followingText = text.slice(query.endIndex).replace(/^ /, '');
  return `${text.slice(0, query.startIndex)}@${name} ${followingText}`;
}

function buildTokenPattern(mentions: MentionResponse[]): RegExp {
  const mentionSources = mentions
    .map(({ displayName }) => displayName)
    .sort((first, second) => second.length - first.length)
    .map((name) => `@${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
  return new RegExp(`(${[...mentionSources, TIMECODE_SOURCE].join('|')})${WORD_END_SOURCE}`, 'u');
}

/** Finds mentions, and the timecodes inside a video of `durationSec`. A web link stays whole. */
export function splitPostBody(
  body: string,
  mentions: MentionResponse[],
  durationSec: number,
): PostSegment[] {
  const tokenPattern = buildTokenPattern(mentions);

  // `split` puts the captured tokens at odd indexes.
  function classifyPart(text: string, index: number): PostSegment {
    if (index % 2 === 0) {
      return { type: 'text', text };
    }
    if (text.startsWith('@')) {
      return { type: 'mention', text };
    }
    const positionSec = parseTimecode(text);
    return positionSec < durationSec
      ? { type: 'timecode', text, positionSec }
      : { type: 'text', text };
  }

  return splitLinks(body)
    .flatMap(({ text, url }) => (url ? [text] : text.split(tokenPattern)).map(classifyPart))
    .filter((segment) => segment.text !== '');
}
