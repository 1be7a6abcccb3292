import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type LabelResponse, VideoAudience } from '@/api/generated';
import { OptionalSelect } from '@/components/OptionalSelect';
import { Field, ListCard, SegmentedControl, SwitchRow } from '@/components/ui';

import type { VideoFormValues } from './formValues';

interface AudienceFieldsProps {
  control: Control<VideoFormValues>;
  tabs: LabelResponse[];
}

/** Where a video appears, and who may open it. */
export function AudienceFields({ control, tabs }: AudienceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field: tabId } = useController({ control, name: 'tabId' });
  const { field: audience } = useController({ control, name: 'audience' });
  const { field: isFreePreview } = useController({ control, name: 'isFreePreview' });
  return (
    <>
      <OptionalSelect
        label={t('videoEditor.tab')}
        emptyLabel={t('videoEditor.libraryOnly')}
        options={tabs.map((tab) => tab.id)}
        getOptionLabel={(id) => tabs.find((tab) => tab.id === id)?.name ?? ''}
        value={tabId.value}
        onChange={tabId.onChange}
      />
      <Field
        label={t('videoEditor.audience')}
        hint={t(`videoEditor.audienceHints.${audience.value}`)}
      >
        <SegmentedControl
          label={t('videoEditor.audience')}
          options={Object.values(VideoAudience)}
          getOptionLabel={(option) => t(`video.audiences.${option}`)}
          value={audience.value}
          onChange={audience.onChange}
        />
      </Field>
      {audience.value === 'subscribers' && (
        <ListCard>
          <SwitchRow
            title={t('video.freePreview')}
            subtitle={t('videoEditor.freePreviewHint')}
            value={isFreePreview.value}
            onChange={isFreePreview.onChange}
          />
        </ListCard>
      )}
    </>
  );
}
