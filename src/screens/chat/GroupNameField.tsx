import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CreateConversationRequestSchema } from '@/api/generated/schemas.gen';
import { FormTextField } from '@/components/ui';

const [NAME_LIMITS] = CreateConversationRequestSchema.properties.name.anyOf;

export interface GroupNameValues {
  name: string;
}

interface GroupNameFieldProps {
  control: Control<GroupNameValues>;
  onSubmit: () => void;
}

export function GroupNameField({ control, onSubmit }: GroupNameFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="name"
      limits={NAME_LIMITS}
      label={t('chat.groupName')}
      placeholder={t('chat.groupNamePlaceholder')}
      onSubmitEditing={() => onSubmit()}
    />
  );
}
