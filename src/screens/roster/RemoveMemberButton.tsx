import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PersonResponse } from '@/api/generated';
import { Button, ConfirmSheet } from '@/components/ui';
import { useRemoveMember } from '@/queries/students';
import { showToast } from '@/stores/toast';

export function RemoveMemberButton({
  member: { id, displayName: name },
}: {
  member: PersonResponse;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const removeMember = useRemoveMember(() => {
    showToast(t('roster.removed', { name }));
    navigation.goBack();
  });
  return (
    <>
      <Button
        variant="dangerText"
        label={t('roster.remove')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('roster.removeTitle', { name })}
          message={t('roster.removeMessage')}
          confirmLabel={t('roster.remove')}
          isBusy={removeMember.isPending}
          error={removeMember.error}
          onConfirm={() => removeMember.mutate({ path: { id } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
