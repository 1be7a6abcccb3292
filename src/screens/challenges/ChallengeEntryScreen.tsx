import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ChallengeResponse } from '@/api/generated';
import { ChallengeEntryRequestSchema } from '@/api/generated/schemas.gen';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { ClipField } from '@/components/media/ClipField';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  Card,
  ErrorNotice,
  FormContent,
  FormTextField,
  IconTile,
  RowContent,
} from '@/components/ui';
import { useMediaUpload } from '@/hooks/useMediaUpload';
import type { ScreenProps } from '@/navigation/types';
import { useChallenge, useSaveChallengeEntry } from '@/queries/challenges';
import { showToast } from '@/stores/toast';

interface EntryFormProps {
  challenge: ChallengeResponse;
  header: ReactNode;
}

function EntryForm({ challenge, header }: EntryFormProps): ReactNode {
  const { id, title, instructions, points: xp, ownEntry } = challenge;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveEntry = useSaveChallengeEntry();
  const upload = useMediaUpload('clip');
  // Fixed when the form opens, because the refetch after saving sets `ownEntry`.
  const [isReplacement] = useState(ownEntry !== null);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { caption: ownEntry?.caption ?? '' },
  });

  const submitForm = handleSubmit(({ caption }) => {
    if (upload.media) {
      saveEntry.mutate({ path: { id }, body: { caption, mediaId: upload.media.id } });
    }
  });

  function handleSaved(): void {
    showToast(isReplacement ? t('challengeEntry.replaced') : t('challengeEntry.posted', { xp }));
    navigation.goBack();
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={saveEntry.error} />
          <Button
            label={isReplacement ? t('common.save') : t('challengeEntry.submit', { xp })}
            disabled={!upload.media}
            isBusy={saveEntry.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormContent>
        <Card highlighted>
          <RowContent
            leading={<IconTile name="flag" color="xp" />}
            title={title}
            subtitle={instructions}
          />
        </Card>
        <ClipField upload={upload} label={t('video.title')} hint={t('challengeEntry.visibility')} />
        <FormTextField
          control={control}
          name="caption"
          label={t('challengeEntry.caption')}
          limits={ChallengeEntryRequestSchema.properties.caption}
        />
      </FormContent>
      <DiscardChangesGuard
        isDirty={formState.isDirty || upload.file !== undefined}
        isSaved={saveEntry.isSuccess}
        onSaved={handleSaved}
      />
    </Screen>
  );
}

export function ChallengeEntryScreen({ route }: ScreenProps<'ChallengeEntry'>): ReactNode {
  const { t } = useTranslation();
  const header = <StackHeader isForm title={t('challengeEntry.title')} />;
  return (
    <QueryScreen query={useChallenge(route.params.challengeId)} fallbackHeader={header}>
      {(challenge) => <EntryForm challenge={challenge} header={header} />}
    </QueryScreen>
  );
}
