import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import {
  useUploadAttempt,
  useVideoDrafts,
  useVideoUploader,
  type VideoDraft,
} from '@/queries/videoUploads';

import { UploadCard } from './UploadCard';

function DraftCard({ draft }: { draft: VideoDraft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useUploadAttempt(draft.videoId);
  const { submitDraft, discardDraft } = useVideoUploader();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  return (
    <>
      <UploadCard
        title={draft.body.title}
        status={attempt && !attempt.error ? 'uploading' : 'stopped'}
        sentBytes={attempt?.sentBytes ?? 0}
        totalBytes={draft.upload.file.sizeBytes}
        error={attempt?.error}
        onRetry={() => submitDraft(draft)}
        onEdit={() => navigation.navigate('AddVideo', { draft })}
        onCancel={() => setIsConfirmingCancel(true)}
      />
      {isConfirmingCancel && (
        <ConfirmSheet
          title={t('upload.cancelTitle', { title: draft.body.title })}
          message={t('upload.cancelMessage')}
          confirmLabel={t('upload.cancel')}
          cancelLabel={t('upload.keep')}
          onConfirm={() => discardDraft(draft)}
          onClose={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
}

/** The coach's running and stopped video uploads. */
export function VideoUploadList(): ReactNode {
  return useVideoDrafts().map((draft) => <DraftCard key={draft.videoId} draft={draft} />);
}
