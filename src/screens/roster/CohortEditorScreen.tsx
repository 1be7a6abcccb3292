import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CohortRequestSchema } from '@/api/generated/schemas.gen';
import { Avatar } from '@/components/Avatar';
import { Belt } from '@/components/Belt';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { KeyboardSpacer } from '@/components/KeyboardSpacer';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  ChoiceCard,
  ConfirmSheet,
  EmptyState,
  ErrorNotice,
  FormTextField,
  IconButton,
  QueryList,
  SearchField,
  SectionHeader,
} from '@/components/ui';
import { toggleItem } from '@/lib/arrays';
import { createId } from '@/lib/ids';
import type { ScreenProps } from '@/navigation/types';
import { useDeleteCohort, useSaveCohort } from '@/queries/cohorts';
import { useStudents } from '@/queries/students';
import { showToast } from '@/stores/toast';

export function CohortEditorScreen({ navigation, route }: ScreenProps<'CohortEditor'>): ReactNode {
  const { cohort, selectedIds = [] } = route.params;
  const { t } = useTranslation();
  const saveCohort = useSaveCohort();
  const deleteCohort = useDeleteCohort();
  const [id] = useState(cohort?.id ?? createId);
  const [search, setSearch] = useState('');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const studentsQuery = useStudents({ search });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: cohort?.name ?? '', memberIds: cohort?.memberIds ?? selectedIds },
  });
  const { value: memberIds, onChange: setMemberIds } = useController({
    control,
    name: 'memberIds',
  }).field;

  function returnToRoster(): void {
    showToast(deleteCohort.isSuccess ? t('cohorts.deleted') : t('cohorts.saved'));
    navigation.popTo('Tabs', { screen: 'Roster', params: { group: id } });
  }

  return (
    <Screen
      header={
        <StackHeader
          isForm
          title={cohort ? t('cohorts.edit') : t('cohorts.create')}
          action={
            cohort && (
              <IconButton
                icon="trash-outline"
                color="danger"
                label={t('cohorts.delete')}
                onPress={() => setIsConfirmingDeletion(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          <ErrorNotice error={saveCohort.error} />
          <Button
            label={t('common.save')}
            isBusy={saveCohort.isPending}
            onPress={handleSubmit((body) => saveCohort.mutate({ path: { id }, body }))}
          />
        </>
      }
    >
      <QueryList
        query={studentsQuery}
        header={
          <>
            <FormTextField
              control={control}
              name="name"
              label={t('cohorts.name')}
              placeholder={t('cohorts.namePlaceholder')}
              limits={CohortRequestSchema.properties.name}
            />
            <SectionHeader
              title={t('cohorts.members')}
              detail={t('roster.selected', { count: memberIds.length })}
            />
            <SearchField label={t('gym.searchMembers')} onSearch={setSearch} />
          </>
        }
        emptyState={
          <EmptyState
            compact
            icon="people-outline"
            title={t('gym.noMembersTitle')}
            message={t('gym.noMembersMessage')}
          />
        }
        renderItem={(student) => (
          <ChoiceCard
            role="checkbox"
            leading={<Avatar person={student} />}
            title={student.displayName}
            trailing={student.belt && <Belt belt={student.belt} stripes={student.stripes} />}
            isSelected={memberIds.includes(student.id)}
            onPress={() => setMemberIds(toggleItem(memberIds, student.id))}
          />
        )}
      />
      <KeyboardSpacer />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('cohorts.deleteTitle', { name: cohort?.name })}
          message={t('cohorts.deleteMessage')}
          confirmLabel={t('common.delete')}
          isBusy={deleteCohort.isPending}
          error={deleteCohort.error}
          onConfirm={() => deleteCohort.mutate({ path: { id } })}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardChangesGuard
        isDirty={formState.isDirty}
        isSaved={saveCohort.isSuccess || deleteCohort.isSuccess}
        onSaved={returnToRoster}
      />
    </Screen>
  );
}
