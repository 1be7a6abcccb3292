import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InboxCheckInResponse } from '@/api/generated';
import { CheckInReplyRequestSchema } from '@/api/generated/schemas.gen';
import { Button, ErrorNotice, Sheet, TextField } from '@/components/ui';
import { useValidators } from '@/hooks/useValidators';
import { getFirstName } from '@/lib/text';
import { useReplyToCheckIn } from '@/queries/checkIns';
import { useMe } from '@/queries/me';
import { defineAccountValue } from '@/stores/accountValues';
import { showToast } from '@/stores/toast';

interface ReplySheetProps {
  checkIn: InboxCheckInResponse;
  onClose: () => void;
}

function ReplyForm({ checkIn, onClose }: ReplySheetProps): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { validateText } = useValidators();
  const sendReply = useReplyToCheckIn();
  const replyDraft = defineAccountValue<string>(`checkInReplyDraft:${checkIn.id}`);
  const replyText = replyDraft.useValue(me.id) ?? checkIn.replyText ?? '';
  const textError = validateText(replyText, CheckInReplyRequestSchema.properties.replyText);

  function handleSent(): void {
    showToast(t('checkIns.replySent'));
    onClose();
    replyDraft.setValue(me.id, undefined);
  }

  return (
    <>
      <TextField
        multiline
        label={t('checkIns.ownReply')}
        value={replyText}
        onChangeText={(text) => replyDraft.setValue(me.id, text)}
        errorMessage={replyText.trim() ? textError : undefined}
      />
      <ErrorNotice error={sendReply.error} />
      <Button
        label={t('checkIns.sendReply')}
        disabled={!!textError}
        isBusy={sendReply.isPending}
        onPress={() =>
          sendReply.mutate(
            { path: { id: checkIn.id }, body: { replyText } },
            { onSuccess: handleSent },
          )
        }
      />
    </>
  );
}

export function ReplySheet({ checkIn, onClose }: ReplySheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('checkIns.replyTo', { name: getFirstName(checkIn.author.displayName) })}
      subtitle={checkIn.note}
      onClose={onClose}
    >
      <ReplyForm checkIn={checkIn} onClose={onClose} />
    </Sheet>
  );
}
