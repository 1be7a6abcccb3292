import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { OperatorResponse } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Card,
  type IconName,
  IconTile,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  Row,
  ScrollContent,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useOperator } from '@/queries/operator';
import { showToast } from '@/stores/toast';

function OperatorContact({ operator: { name, email } }: { operator: OperatorResponse }): ReactNode {
  const { t } = useTranslation();

  function composeMail(address: string): void {
    Linking.openURL(`mailto:${address}`).catch(() => showToast(t('legal.mailFailed'), 'danger'));
  }

  return (
    <ListCard>
      {name ? (
        <ListRow icon="business-outline" title={name} subtitle={t('legal.operator')} />
      ) : null}
      <ListRow
        icon="mail-outline"
        title={t('legal.writeToUs')}
        subtitle={email ?? t('legal.noEmail')}
        onPress={email ? () => composeMail(email) : undefined}
      />
    </ListCard>
  );
}

interface LegalSection {
  icon: IconName;
  title: string;
  paragraphs: string[];
}

interface LegalDocumentProps {
  title: string;
  headline: string;
  summary: string;
  sections: LegalSection[];
}

/** The text ships with the app, so it reads offline and signed out. Only the contact is fetched. */
export function LegalDocument({
  title,
  headline,
  summary,
  sections,
}: LegalDocumentProps): ReactNode {
  const { t } = useTranslation();
  const operatorQuery = useOperator();
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent>
        <Card highlighted gap="sm">
          <Text role="heading" variant="heading">
            {headline}
          </Text>
          <Text>{summary}</Text>
        </Card>
        {sections.map((section) => (
          <Card key={section.title}>
            <Row gap="md">
              <IconTile name={section.icon} />
              <Text flex role="heading" variant="section">
                {section.title}
              </Text>
            </Row>
            {section.paragraphs.map((paragraph) => (
              <Text key={paragraph} color="muted">
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
        <SectionHeader title={t('legal.contact')} />
        <QueryView compact query={operatorQuery} skeleton={<ListSkeleton rowCount={1} />}>
          {(operator) => <OperatorContact operator={operator} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
