import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoachPickerEntry } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Badge, Button, ChoiceCard, Sheet } from '@/components/ui';

function EntryBadge({ entry }: { entry: CoachPickerEntry }): ReactNode {
  const { t } = useTranslation();
  const count = entry.newItemCount;
  switch (entry.access) {
    case 'owner':
      return <Badge color="violet" label={t('classroom.yours')} />;
    case 'active':
      return count > 0 && <Badge label={t('classroom.newCount', { count })} />;
    case 'expired':
      return <Badge color="warning" label={t('classroom.expired')} />;
    case 'none':
      return <Badge color="muted" label={t('classroom.locked')} />;
  }
}

interface CoachPickerSheetProps {
  entries: CoachPickerEntry[];
  selectedCoachId: string;
  onSelect: (coachId: string) => void;
  onClose: () => void;
}

export function CoachPickerSheet({
  entries,
  selectedCoachId,
  onSelect,
  onClose,
}: CoachPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Sheet title={t('classroom.yourCoaches')} onClose={onClose}>
      {entries.map((entry) => (
        <ChoiceCard
          key={entry.coach.id}
          role="radio"
          isSelected={entry.coach.id === selectedCoachId}
          leading={<Avatar person={entry.coach} />}
          title={entry.coach.displayName}
          subtitle={entry.title}
          trailing={<EntryBadge entry={entry} />}
          onPress={() => {
            onClose();
            onSelect(entry.coach.id);
          }}
        />
      ))}
      <Button
        variant="secondary"
        icon="search"
        label={t('classroom.findCoaches')}
        onPress={() => {
          onClose();
          navigation.navigate('FindCoaches');
        }}
      />
    </Sheet>
  );
}
