import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { TrainingLog } from '@/outbox/logPreview';

/** Explains why the server refused a log. Renders nothing for any other log. */
export function RejectionNotice({ log }: { log: TrainingLog }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    log.rejection && (
      <Notice
        tone="danger"
        message={t('training.rejected', { reason: t(`errors.${log.rejection}`) })}
        action={{
          label: t('common.edit'),
          onPress: () => navigation.navigate('EditSession', { log }),
        }}
      />
    )
  );
}
