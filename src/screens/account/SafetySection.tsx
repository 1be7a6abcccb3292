import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader } from '@/components/ui';
import { useModelAccess } from '@/queries/modelAccess';

import { ModelConsentRow } from './ModelConsentRow';

export function SafetySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const modelAccess = useModelAccess().data;
  return (
    <>
      <SectionHeader variant="label" title={t('blocks.safety')} />
      <ListCard>
        {(modelAccess?.isConfigured || modelAccess?.hasConsented) && (
          <ModelConsentRow hasConsented={modelAccess.hasConsented} />
        )}
        <ListRow
          icon="ban-outline"
          title={t('blocks.title')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </ListCard>
    </>
  );
}
