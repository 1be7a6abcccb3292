import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChallengeResponse } from '@/api/generated';
import { EditDeleteMenu } from '@/components/EditDeleteMenu';
import { useDeleteChallenge } from '@/queries/challenges';
import { showToast } from '@/stores/toast';

export function ChallengeMenu({ challenge }: { challenge: ChallengeResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteChallenge = useDeleteChallenge(() => {
    showToast(t('challengeEditor.deleted'));
    navigation.goBack();
  });
  return (
    <EditDeleteMenu
      keyPrefix="challengeEditor"
      title={challenge.title}
      deletion={deleteChallenge}
      onEdit={() => navigation.navigate('ChallengeEditor', { challengeId: challenge.id })}
      onDelete={() => deleteChallenge.mutate({ path: { id: challenge.id } })}
    />
  );
}
