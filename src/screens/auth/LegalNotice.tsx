import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';

interface LegalLinkProps {
  routeName: 'Privacy' | 'Terms';
  children?: ReactNode;
}

function LegalLink({ routeName, children }: LegalLinkProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Text
      role="link"
      variant="secondaryStrong"
      color="accent"
      onPress={() => navigation.navigate(routeName)}
    >
      {children}
    </Text>
  );
}

export function LegalNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="secondary" color="muted" align="center">
      <Trans
        t={t}
        i18nKey="legal.acceptance"
        components={{
          terms: <LegalLink routeName="Terms" />,
          privacy: <LegalLink routeName="Privacy" />,
        }}
      />
    </Text>
  );
}
