import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps, ListCard, ListRow, Notice } from '@/components/ui';
import type { MediaUpload } from '@/hooks/useMediaUpload';

import { MediaUploadCard } from './UploadCard';

/** Records or picks one clip, then shows its upload with Retry and Cancel. */
export function ClipField({
  upload,
  ...fieldProps
}: FieldProps & { upload: MediaUpload }): ReactNode {
  const { t } = useTranslation();
  const { actions, isPicking } = upload.picker;
  return (
    <Field {...fieldProps}>
      <MediaUploadCard upload={upload} />
      {isPicking && <Notice icon="hourglass-outline" message={t('upload.preparing')} />}
      {!upload.file && !isPicking && (
        <ListCard>
          {actions.map(({ icon, label, onPress }) => (
            <ListRow key={label} icon={icon} title={label} onPress={onPress} />
          ))}
        </ListCard>
      )}
    </Field>
  );
}
