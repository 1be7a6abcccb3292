import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClassroomResponse } from '@/api/generated';
import { PostList } from '@/components/discussion/PostList';
import { Button, Chip, ChipGroup, EmptyState, ScreenLayoutContext } from '@/components/ui';
import { type PostFilter, usePosts } from '@/queries/posts';
import { sizes, spacing } from '@/theme';

import { useEndedAccessRefetch } from './useEndedAccessRefetch';

interface FilterChipsProps {
  classroom: ClassroomResponse;
  filter: PostFilter;
  onChange: (filter: PostFilter) => void;
}

function FilterChips({ classroom, filter, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { categoryId, isUnanswered } = filter;
  return (
    <ChipGroup scrollable>
      <Chip
        role="radio"
        label={t('discussion.all')}
        isSelected={!categoryId && !isUnanswered}
        onPress={() => onChange({})}
      />
      {classroom.access === 'owner' && (
        <Chip
          role="radio"
          label={t('discussion.unanswered')}
          isSelected={isUnanswered}
          onPress={() => onChange({ isUnanswered: true })}
        />
      )}
      {classroom.categories.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isSelected={id === categoryId}
          onPress={() => onChange({ categoryId: id })}
        />
      ))}
    </ChipGroup>
  );
}

interface DiscussionFeedProps {
  classroom: ClassroomResponse;
  header: ReactNode;
}

export function DiscussionFeed({ classroom, header }: DiscussionFeedProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const layout = useContext(ScreenLayoutContext);
  const [chosenFilter, setChosenFilter] = useState<PostFilter>({});
  const coachId = classroom.coach.id;
  // The coach may have deleted the chosen category.
  const categoryId = classroom.categories.find(({ id }) => id === chosenFilter.categoryId)?.id;
  const onlyCategoryId =
    classroom.categories.length === 1 ? classroom.categories[0]?.id : undefined;
  const filter = { ...chosenFilter, categoryId };
  const postsQuery = usePosts(coachId, filter);
  useEndedAccessRefetch(coachId, postsQuery.error);

  return (
    <ScreenLayoutContext value={{ ...layout, bottomInset: layout.bottomInset + sizes.touchTarget }}>
      <PostList
        query={postsQuery}
        header={
          <>
            {header}
            <FilterChips classroom={classroom} filter={filter} onChange={setChosenFilter} />
          </>
        }
        emptyState={
          filter.isUnanswered ? (
            <EmptyState
              compact
              icon="checkmark-done"
              title={t('discussion.allAnsweredTitle')}
              message={t('discussion.allAnsweredMessage')}
            />
          ) : (
            <EmptyState
              compact
              icon="chatbubbles-outline"
              title={t('discussion.emptyTitle')}
              message={t('discussion.emptyMessage')}
            />
          )
        }
      />
      <View style={[styles.floatingButton, { bottom: layout.bottomInset + spacing.md }]}>
        <Button
          size="small"
          icon="create-outline"
          label={t('discussion.post.new')}
          onPress={() => navigate('NewPost', { coachId, categoryId: categoryId ?? onlyCategoryId })}
        />
      </View>
    </ScreenLayoutContext>
  );
}

const styles = StyleSheet.create({
  floatingButton: { position: 'absolute', right: spacing.lg },
});
