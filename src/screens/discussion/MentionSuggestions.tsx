import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PersonResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ChipGroup, ErrorNotice, Text, Touchable } from '@/components/ui';
import { useMentionCandidates } from '@/queries/posts';
import { colors, radii, sizes, spacing } from '@/theme';

interface MentionSuggestionsProps {
  coachId: string;
  search: string;
  onSelect: (person: PersonResponse) => void;
}

export function MentionSuggestions({
  coachId,
  search,
  onSelect,
}: MentionSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { data: people, error } = useMentionCandidates(coachId, search);
  if (!people?.length) {
    return <ErrorNotice error={error} />;
  }
  return (
    <ChipGroup scrollable>
      {people.map((person) => (
        <Touchable
          key={person.id}
          aria-label={t('postEditor.mention', { name: person.displayName })}
          onPress={() => onSelect(person)}
          style={styles.suggestion}
        >
          <Avatar person={person} size="small" />
          <Text variant="bodyStrong">{person.displayName}</Text>
          {person.id === coachId && (
            <Text variant="caption" color="accent">
              {t('roles.coach')}
            </Text>
          )}
        </Touchable>
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
});
