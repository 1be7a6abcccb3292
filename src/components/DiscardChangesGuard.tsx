import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ui';

interface DiscardChangesGuardProps {
  isDirty: boolean;
  /** The `isSuccess` of the form's mutation. */
  isSaved: boolean;
  /** Leave the screen here. A mutation's `onSuccess` runs while the guard is still active. */
  onSaved: () => void;
}

/** Asks before a changed form is left by the close button, the back gesture or hardware back. */
export function DiscardChangesGuard({
  isDirty,
  isSaved,
  onSaved,
}: DiscardChangesGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) {
      handleSaved();
    }
  }, [isSaved]);

  return (
    blockedAction && (
      <ConfirmSheet
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
