import type { GameRequest, GameResponse, System } from '@/api/generated';

export interface GameFormValues extends Pick<
  GameResponse,
  'title' | 'description' | 'phase' | 'startPosition' | 'roundLengthSec'
> {
  system: System | null;
  /** `useFieldArray` requires objects. */
  winConditions: { text: string }[];
  tagText: string;
}

export function parseTags(tagText: string): string[] {
  const tags = tagText.split(',').map((tag) => tag.trim());
  return [...new Set(tags)].filter((tag) => tag !== '');
}

export function toFormValues(game: GameResponse | undefined): GameFormValues {
  return {
    title: game?.title ?? '',
    description: game?.description ?? '',
    system: game?.system ?? null,
    phase: game?.phase ?? 'positional',
    winConditions: (game?.winConditions ?? ['']).map((text) => ({ text })),
    startPosition: game?.startPosition ?? '',
    roundLengthSec: game?.roundLengthSec ?? null,
    tagText: game?.tags.join(', ') ?? '',
  };
}

export function toGameRequest({
  system,
  winConditions,
  tagText,
  ...fields
}: GameFormValues): GameRequest {
  if (system === null) {
    throw new Error('system is null; validate the form before calling toGameRequest');
  }
  return {
    ...fields,
    system,
    winConditions: winConditions.map(({ text }) => text.trim()).filter((text) => text !== ''),
    tags: parseTags(tagText),
  };
}
