import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameDetailResponse } from '@/api/generated';
import { ActionSheet, Button, ConfirmSheet, ErrorNotice, IconButton } from '@/components/ui';
import { useDeleteGame, useSetGameArchived } from '@/queries/games';
import { showToast } from '@/stores/toast';

interface GameSheetProps {
  game: GameDetailResponse;
  onClose: () => void;
}

function ArchiveGameSheet({ game: { id, title }, onClose }: GameSheetProps): ReactNode {
  const { t } = useTranslation();
  const setArchived = useSetGameArchived();

  function handleArchived(): void {
    showToast(t('games.archivedToast'));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('games.archiveTitle', { title })}
      message={t('games.archiveMessage')}
      confirmLabel={t('games.archive')}
      isBusy={setArchived.isPending}
      error={setArchived.error}
      onConfirm={() =>
        setArchived.mutate(
          { path: { id }, body: { isArchived: true } },
          { onSuccess: handleArchived },
        )
      }
      onClose={onClose}
    />
  );
}

function DeleteGameSheet({ game: { id, title }, onClose }: GameSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteGame = useDeleteGame(() => {
    showToast(t('games.deletedToast'));
    navigation.goBack();
  });
  return (
    <ConfirmSheet
      title={t('games.deleteTitle', { title })}
      message={t('games.deleteMessage')}
      confirmLabel={t('common.delete')}
      isBusy={deleteGame.isPending}
      error={deleteGame.error}
      onConfirm={() => deleteGame.mutate({ path: { id } })}
      onClose={onClose}
    />
  );
}

export function RestoreGameButton({ gameId }: { gameId: string }): ReactNode {
  const { t } = useTranslation();
  const setArchived = useSetGameArchived();
  return (
    <>
      <ErrorNotice error={setArchived.error} />
      <Button
        variant="secondary"
        icon="arrow-undo-outline"
        label={t('games.restore')}
        isBusy={setArchived.isPending}
        onPress={() => setArchived.mutate({ path: { id: gameId }, body: { isArchived: false } })}
      />
    </>
  );
}

export function GameMenu({ game }: { game: GameDetailResponse }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'archive' | 'delete' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('games.options')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={game.title}
          onClose={closeSheet}
          actions={[
            {
              icon: 'create-outline',
              label: t('common.edit'),
              onPress: () => navigate('GameEditor', { game }),
            },
            {
              icon: 'copy-outline',
              label: t('games.duplicate'),
              onPress: () => navigate('GameEditor', { game, isDuplicate: true }),
            },
            !game.isArchived && {
              icon: 'archive-outline',
              label: t('games.archive'),
              onPress: () => setOpenSheet('archive'),
            },
            !game.isUsed && {
              icon: 'trash-outline',
              label: t('common.delete'),
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'archive' && <ArchiveGameSheet game={game} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteGameSheet game={game} onClose={closeSheet} />}
    </>
  );
}
