import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { calculateLogXp } from '@/lib/trainingRules';
import { useDeleteTrainingLog } from '@/outbox/logMutations';
import type { TrainingLog } from '@/outbox/logPreview';
import { showToast } from '@/stores/toast';

export function DeleteSessionButton({ log }: { log: TrainingLog }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteLog = useDeleteTrainingLog(() => {
    showToast(t('training.deleted'));
    navigation.goBack();
  });

  return (
    <>
      <Button
        variant="dangerText"
        label={t('training.deleteSession')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('training.deleteTitle', {
            date: formatter.formatDate(log.date, 'monthDayLong'),
          })}
          message={t('training.deleteMessage', { xp: calculateLogXp(log.rolls.length) })}
          confirmLabel={t('common.delete')}
          isBusy={deleteLog.isPending}
          error={deleteLog.error}
          onConfirm={() => deleteLog.mutate(log)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
