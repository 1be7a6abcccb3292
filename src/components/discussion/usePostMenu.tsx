import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { PostResponse } from '@/api/generated';
import { ReportSheet } from '@/components/ReportSheet';

import { getPostKind } from './postKind';
import { PostMenuSheet, type PostSheetName } from './PostMenuSheet';
import { BlockAuthorSheet, DeletePostSheet } from './PostRemovalSheets';

interface PostMenu {
  openMenu: (post: PostResponse) => void;
  /** Render it outside the list, whose rows are recycled and removed. */
  menuSheet: ReactNode;
}

/** With `rootPost`, the screen closes once a deletion or a block has removed that post. */
export function usePostMenu(rootPost?: PostResponse): PostMenu {
  const navigation = useNavigation();
  const [selection, setSelection] = useState<{ post: PostResponse; sheet: PostSheetName }>();

  function closeSheet(): void {
    setSelection(undefined);
  }

  function renderSheet(post: PostResponse, sheet: PostSheetName): ReactNode {
    switch (sheet) {
      case 'menu':
        return (
          <PostMenuSheet
            post={post}
            onOpenSheet={(nextSheet) => setSelection({ post, sheet: nextSheet })}
            onClose={closeSheet}
          />
        );
      case 'report':
        return <ReportSheet kind={getPostKind(post)} subjectId={post.id} onClose={closeSheet} />;
      case 'delete':
        return (
          <DeletePostSheet
            post={post}
            onRemoved={post.id === rootPost?.id ? navigation.goBack : closeSheet}
            onClose={closeSheet}
          />
        );
      case 'block':
        return (
          <BlockAuthorSheet
            post={post}
            onRemoved={post.author.id === rootPost?.author.id ? navigation.goBack : closeSheet}
            onClose={closeSheet}
          />
        );
    }
  }

  return {
    openMenu: (post) => setSelection({ post, sheet: 'menu' }),
    menuSheet: selection && renderSheet(selection.post, selection.sheet),
  };
}
