import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Locale, type UpdateMeRequest } from '@/api/generated';
import { UpdateMeRequestSchema } from '@/api/generated/schemas.gen';
import { ListCard, ListRow, OptionSheet, SectionHeader } from '@/components/ui';
import { createRange } from '@/lib/arrays';
import { useMe, useUpdateMe } from '@/queries/me';

const [GOAL_LIMITS] = UpdateMeRequestSchema.properties.weeklyGoal.anyOf;
const GOAL_OPTIONS = createRange(GOAL_LIMITS.maximum + 1).slice(GOAL_LIMITS.minimum);

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const updateMe = useUpdateMe();
  const [openSheet, setOpenSheet] = useState<'goal' | 'language' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
    updateMe.reset();
  }

  function savePreference(body: UpdateMeRequest): void {
    updateMe.mutate({ body }, { onSuccess: closeSheet });
  }

  return (
    <>
      <SectionHeader variant="label" title={t('account.preferences')} />
      <ListCard>
        <ListRow
          icon="trophy-outline"
          title={t('progress.weeklyGoal')}
          subtitle={t('account.sessionsPerWeek', { count: me.weeklyGoal })}
          onPress={() => setOpenSheet('goal')}
        />
        {me.role === 'coach' && (
          <ListRow
            icon="language-outline"
            title={t('account.language')}
            subtitle={t(`account.languages.${me.locale}`)}
            onPress={() => setOpenSheet('language')}
          />
        )}
      </ListCard>
      {openSheet === 'goal' && (
        <OptionSheet
          title={t('progress.weeklyGoal')}
          options={GOAL_OPTIONS}
          getOptionLabel={(count) => t('account.sessionsPerWeek', { count })}
          value={me.weeklyGoal}
          error={updateMe.error}
          onSelect={(weeklyGoal) => savePreference({ weeklyGoal })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'language' && (
        <OptionSheet
          title={t('account.language')}
          options={Object.values(Locale)}
          getOptionLabel={(locale) => t(`account.languages.${locale}`)}
          value={me.locale}
          error={updateMe.error}
          onSelect={(locale) => savePreference({ locale })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
