import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader } from '@/components/ui';

export function LegalSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader variant="label" title={t('legal.section')} />
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
      </ListCard>
    </>
  );
}
