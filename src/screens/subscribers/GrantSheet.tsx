import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipGroup,
  DateSheet,
  ErrorNotice,
  SelectField,
  Sheet,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { addMonths } from '@/lib/dates';
import { useGrantAccess } from '@/queries/subscriptions';
import { showToast } from '@/stores/toast';

const MONTH_COUNTS = [1, 3, 12];

export interface Grantees {
  /** Null for every member of the gym. */
  userIds: string[] | null;
  label: string;
}

interface GrantSheetProps {
  grantees: Grantees;
  onClose: () => void;
}

export function GrantSheet({ grantees, onClose }: GrantSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const grantAccess = useGrantAccess();
  const [lastDate, setLastDate] = useState(addMonths(today, 1));
  const [isChoosingDate, setIsChoosingDate] = useState(false);

  function handleGranted(): void {
    showToast(t('subscribers.granted'));
    onClose();
  }

  function submitGrant(): void {
    const body = { userIds: grantees.userIds, lastDate };
    grantAccess.mutate({ body }, { onSuccess: handleGranted });
  }

  return (
    <>
      <Sheet title={t('subscribers.grant')} subtitle={grantees.label} onClose={onClose}>
        <ChipGroup>
          {MONTH_COUNTS.map((count) => (
            <Chip
              key={count}
              role="radio"
              label={t('subscribers.monthCount', { count })}
              isSelected={lastDate === addMonths(today, count)}
              onPress={() => setLastDate(addMonths(today, count))}
            />
          ))}
        </ChipGroup>
        <SelectField
          icon="calendar-outline"
          label={t('subscribers.lastDay')}
          valueLabel={formatter.formatDate(lastDate, 'monthDayYear')}
          onPress={() => setIsChoosingDate(true)}
        />
        <ErrorNotice error={grantAccess.error} />
        <Button
          label={t('subscribers.grant')}
          isBusy={grantAccess.isPending}
          onPress={submitGrant}
        />
      </Sheet>
      {isChoosingDate && (
        <DateSheet
          title={t('subscribers.lastDay')}
          value={lastDate}
          minimumDate={today}
          onConfirm={setLastDate}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </>
  );
}
