import { type ReactNode, type RefObject, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import type { PersonResponse } from '@/api/generated';
import { findCaretIndex, findMentionQuery, insertMention, type MentionQuery } from '@/lib/mentions';

import { MentionSuggestions } from './MentionSuggestions';
import type { PostValues } from './usePostDraft';

interface MentionInput {
  inputRef: RefObject<TextInput | null>;
  handleChangeText: (text: string) => void;
  /** Render it in the Screen's footer, which stays above the keyboard. */
  suggestions: ReactNode;
}

/** Adds @mention autocomplete to the text input of a post's body. */
export function useMentionInput(
  coachId: string,
  { body, mentions }: PostValues,
  onChange: (changes: Partial<PostValues>) => void,
): MentionInput {
  const inputRef = useRef<TextInput>(null);
  const [caretIndex, setCaretIndex] = useState(0);
  const activeQuery = caretIndex <= body.length && findMentionQuery(body, caretIndex, mentions);

  function handleChangeText(text: string): void {
    setCaretIndex(findCaretIndex(body, text));
    onChange({
      body: text,
      mentions: mentions.filter(({ displayName }) => text.includes(`@${displayName}`)),
    });
  }

  function addMention(query: MentionQuery, { id, displayName }: PersonResponse): void {
    setCaretIndex(0);
    onChange({
      body: insertMention(body, query, displayName),
      mentions: [...mentions.filter((mention) => mention.id !== id), { id, displayName }],
    });
    inputRef.current?.focus();
  }

  return {
    inputRef,
    handleChangeText,
    suggestions: activeQuery && (
      <MentionSuggestions
        coachId={coachId}
        search={activeQuery.search}
        onSelect={(person) => addMention(activeQuery, person)}
      />
    ),
  };
}
