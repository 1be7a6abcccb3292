import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ConfirmSheet, IconButton } from './ui';

interface EditDeleteMenuProps {
  /** The translations that hold `edit`, `delete`, `deleteTitle` and `deleteMessage`. */
  keyPrefix: 'pathEditor' | 'challengeEditor';
  title: string;
  deletion: { isPending: boolean; error: unknown };
  onEdit: () => void;
  onDelete: () => void;
}

/** A header button whose menu edits the screen's subject, or deletes it after a confirmation. */
export function EditDeleteMenu({
  keyPrefix,
  title,
  deletion,
  onEdit,
  onDelete,
}: EditDeleteMenuProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={title}
          onClose={() => setSheet(null)}
          actions={[
            { icon: 'create-outline', label: t(`${keyPrefix}.edit`), onPress: onEdit },
            {
              icon: 'trash-outline',
              label: t(`${keyPrefix}.delete`),
              isDestructive: true,
              onPress: () => setSheet('delete'),
            },
          ]}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={t(`${keyPrefix}.deleteTitle`, { title })}
          message={t(`${keyPrefix}.deleteMessage`)}
          confirmLabel={t('common.delete')}
          isBusy={deletion.isPending}
          error={deletion.error}
          onConfirm={onDelete}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
