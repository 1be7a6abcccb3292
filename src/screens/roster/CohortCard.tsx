import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CohortResponse } from '@/api/generated';
import {
  Button,
  ButtonRow,
  Card,
  ErrorNotice,
  IconButton,
  IconTile,
  RowContent,
} from '@/components/ui';
import { useLoadCohortMembers } from '@/queries/cohorts';

interface CohortCardProps {
  cohort: CohortResponse;
  onSelectAll: () => void;
}

export function CohortCard({ cohort, onSelectAll }: CohortCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loadMembers = useLoadCohortMembers();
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
        <ButtonRow>
          <Button
            size="small"
            icon="checkmark-done"
            label={t('cohorts.selectAll')}
            onPress={onSelectAll}
          />
          <Button
            size="small"
            variant="secondary"
            icon="chatbubbles-outline"
            label={t('roster.message')}
            isBusy={loadMembers.isPending}
            onPress={() =>
              loadMembers.mutate(cohort.id, {
                onSuccess: (members) =>
                  navigation.navigate('NewChat', { members, name: cohort.name }),
              })
            }
          />
        </ButtonRow>
      )}
      <ErrorNotice error={loadMembers.error} />
    </Card>
  );
}
