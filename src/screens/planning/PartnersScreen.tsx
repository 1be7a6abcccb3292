import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PartnerResponse, PersonResponse } from '@/api/generated';
import { LinkPartnerRequestSchema } from '@/api/generated/schemas.gen';
import { Avatar } from '@/components/Avatar';
import { Screen } from '@/components/Screen';
import { ShareableCodeCard } from '@/components/ShareableCodeCard';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  CardSkeleton,
  ConfirmSheet,
  EmptyState,
  FormContent,
  FormTextField,
  IconButton,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  SectionHeader,
} from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLinkPartner, usePartnerCode, usePartners, useUnlinkPartner } from '@/queries/partners';
import { showToast } from '@/stores/toast';

function LinkPartnerForm(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const linkPartner = useLinkPartner();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { code: '' } });

  function handleLinked(): void {
    reset();
    Keyboard.dismiss();
    showToast(t('partners.linkedToast'));
  }

  const submitCode = handleSubmit((body) =>
    linkPartner.mutate({ body }, { onSuccess: handleLinked }),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="code"
        icon="link-outline"
        label={t('partners.code')}
        limits={LinkPartnerRequestSchema.properties.code}
        autoCapitalize="characters"
        autoCorrect={false}
        errorMessage={linkPartner.error ? getErrorMessage(linkPartner.error) : undefined}
        onSubmitEditing={submitCode}
      />
      <Button
        variant="secondary"
        label={t('partners.link')}
        isBusy={linkPartner.isPending}
        onPress={submitCode}
      />
    </>
  );
}

function PartnerList({ partners }: { partners: PartnerResponse[] }): ReactNode {
  const { t } = useTranslation();
  const unlinkPartner = useUnlinkPartner();
  const [coachToUnlink, setCoachToUnlink] = useState<PersonResponse | null>(null);

  function closeConfirmation(): void {
    setCoachToUnlink(null);
    unlinkPartner.reset();
  }

  function handleUnlinked(): void {
    closeConfirmation();
    showToast(t('partners.unlinkedToast'));
  }

  if (partners.length === 0) {
    return (
      <EmptyState
        compact
        icon="people-outline"
        title={t('partners.emptyTitle')}
        message={t('partners.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ListCard>
        {partners.map(({ coach, gymName, gameCount }) => (
          <ListRow
            key={coach.id}
            leading={<Avatar person={coach} />}
            title={coach.displayName}
            subtitle={`${gymName} · ${t('games.count', { count: gameCount })}`}
            trailing={
              <IconButton
                icon="unlink-outline"
                color="danger"
                label={t('partners.unlinkCoach', { name: coach.displayName })}
                onPress={() => setCoachToUnlink(coach)}
              />
            }
          />
        ))}
      </ListCard>
      {coachToUnlink && (
        <ConfirmSheet
          title={t('partners.unlinkTitle', { name: coachToUnlink.displayName })}
          message={t('partners.unlinkMessage')}
          confirmLabel={t('partners.unlink')}
          isBusy={unlinkPartner.isPending}
          error={unlinkPartner.error}
          onConfirm={() =>
            unlinkPartner.mutate({ path: { id: coachToUnlink.id } }, { onSuccess: handleUnlinked })
          }
          onClose={closeConfirmation}
        />
      )}
    </>
  );
}

export function PartnersScreen(): ReactNode {
  const { t } = useTranslation();
  const codeQuery = usePartnerCode();
  const partnersQuery = usePartners();
  return (
    <Screen header={<StackHeader title={t('partners.title')} />}>
      <FormContent>
        <QueryView compact query={codeQuery} skeleton={<CardSkeleton heights={[190]} />}>
          {(code) => (
            <ShareableCodeCard
              label={t('partners.ownCode')}
              code={code}
              hint={t('partners.codeHint')}
              copiedMessage={t('partners.codeCopied')}
              shareMessage={t('partners.shareMessage', { code })}
            />
          )}
        </QueryView>
        <LinkPartnerForm />
        <SectionHeader title={t('partners.linked')} />
        <QueryView compact query={partnersQuery} skeleton={<ListSkeleton rowCount={1} />}>
          {(partners) => <PartnerList partners={partners} />}
        </QueryView>
      </FormContent>
    </Screen>
  );
}
