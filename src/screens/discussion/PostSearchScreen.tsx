import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PostList } from '@/components/discussion/PostList';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { EmptyState, SearchField } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { usePosts } from '@/queries/posts';

export function PostSearchScreen({ route }: ScreenProps<'PostSearch'>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const postsQuery = usePosts(route.params.coachId, { search });
  return (
    <Screen header={<StackHeader title={t('discussion.search')} />}>
      <PostList
        query={postsQuery}
        header={<SearchField autoFocus label={t('discussion.searchLabel')} onSearch={setSearch} />}
        emptyState={
          <EmptyState
            compact
            icon="search"
            title={search ? t('common.noResults', { search }) : t('discussion.emptyTitle')}
            message={search ? t('video.noResultsMessage') : t('discussion.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
