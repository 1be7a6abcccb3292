import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CohortResponse } from '@/api/generated';
import { Button, Card, IconButton, IconTile, Row, RowContent } from '@/components/ui';

interface CohortCardProps {
  cohort: CohortResponse;
  onSelectAll: () => void;
}

export function CohortCard({ cohort, onSelectAll }: CohortCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = cohort.memberIds.length;
  return (
    <Card highlighted gap="sm">
      <RowContent
        leading={<IconTile name="people" />}
        title={cohort.name}
        subtitle={t('cohorts.memberCount', { count })}
        trailing={
          <IconButton
            icon="create-outline"
            label={t('cohorts.edit')}
            onPress={() => navigation.navigate('CohortEditor', { cohort })}
          />
        }
      />
      {count > 0 && (
        <Row wrap>
          <Button
            size="small"
            icon="checkmark-done"
            label={t('cohorts.selectAll')}
            onPress={onSelectAll}
          />
        </Row>
      )}
    </Card>
  );
}
