import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader } from '@/components/ui';

import { ExportDataRow } from './ExportDataRow';

/** Export and deletion, which need no gym. `children` are further rows between them. */
export function AccountDataSection({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader variant="label" title={t('accountData.title')} />
      <ListCard>
        <ExportDataRow />
        {children}
        <ListRow
          icon="trash-outline"
          color="danger"
          title={t('deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </>
  );
}
