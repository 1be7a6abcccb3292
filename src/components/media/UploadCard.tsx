import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnreadableFileError } from '@/api/uploadFile';
import {
  Button,
  Card,
  IconButton,
  IconTile,
  Notice,
  ProgressBar,
  Row,
  RowContent,
} from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFileSizeLabel } from '@/hooks/useFileSizeLabel';
import type { MediaUpload } from '@/hooks/useMediaUpload';

const TILE_BY_STATUS = {
  uploading: { name: 'cloud-upload', color: 'accent' },
  stopped: { name: 'pause', color: 'warning' },
  uploaded: { name: 'checkmark', color: 'success' },
} as const;

interface UploadCardProps {
  title: string;
  status: keyof typeof TILE_BY_STATUS;
  sentBytes: number;
  totalBytes: number;
  error?: unknown;
  onRetry: () => void;
  onCancel: () => void;
  onEdit?: () => void;
}

export function UploadCard({
  title,
  status,
  sentBytes,
  totalBytes,
  error,
  onRetry,
  onCancel,
  onEdit,
}: UploadCardProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const getSizeLabel = useFileSizeLabel();
  const sizeLabels = { sent: getSizeLabel(sentBytes), total: getSizeLabel(totalBytes) };
  const isUnreadable = error instanceof UnreadableFileError;
  return (
    <Card gap="sm">
      <RowContent
        leading={<IconTile {...TILE_BY_STATUS[status]} />}
        title={title}
        subtitle={t(`upload.statuses.${status}`, sizeLabels)}
        trailing={
          <IconButton
            icon="close"
            color="muted"
            label={status === 'uploaded' ? t('upload.remove') : t('upload.cancel')}
            onPress={onCancel}
          />
        }
      />
      {status === 'uploading' && <ProgressBar label={title} fraction={sentBytes / totalBytes} />}
      {error ? (
        <Notice
          tone="danger"
          message={isUnreadable ? t('upload.unreadableFile') : getErrorMessage(error)}
        />
      ) : null}
      {status === 'stopped' && (
        <Row wrap justify="flex-end">
          {onEdit && (
            <Button size="small" variant="secondary" label={t('common.edit')} onPress={onEdit} />
          )}
          <Button size="small" icon="refresh" label={t('upload.retry')} onPress={onRetry} />
        </Row>
      )}
    </Card>
  );
}

/** The card of a `useMediaUpload` result. Renders nothing until a file is chosen. */
export function MediaUploadCard({ upload }: { upload: MediaUpload }): ReactNode {
  const unfinishedStatus = upload.error ? 'stopped' : 'uploading';
  return (
    upload.file && (
      <UploadCard
        title={upload.file.name}
        status={upload.media ? 'uploaded' : unfinishedStatus}
        sentBytes={upload.sentBytes}
        totalBytes={upload.file.sizeBytes}
        error={upload.error}
        onRetry={upload.retryUpload}
        onCancel={upload.clearUpload}
      />
    )
  );
}
