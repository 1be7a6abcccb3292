import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PersonResponse } from '@/api/generated';
import { type Rank, RankPicker } from '@/components/RankPicker';
import { Button, ErrorNotice, Sheet } from '@/components/ui';
import { useSetStudentRank } from '@/queries/students';
import { showToast } from '@/stores/toast';

interface StudentRankSheetProps {
  student: PersonResponse;
  onClose: () => void;
}

export function StudentRankSheet({ student, onClose }: StudentRankSheetProps): ReactNode {
  const { t } = useTranslation();
  const setStudentRank = useSetStudentRank();
  const [rank, setRank] = useState<Rank>({ belt: student.belt, stripes: student.stripes });

  function handleSaved(): void {
    showToast(t('roster.rankSaved'));
    onClose();
  }

  return (
    <Sheet title={t('roster.setRank')} subtitle={student.displayName} onClose={onClose}>
      <RankPicker value={rank} onChange={setRank} isOptional={student.role === 'parent'} />
      <ErrorNotice error={setStudentRank.error} />
      <Button
        label={t('common.save')}
        isBusy={setStudentRank.isPending}
        onPress={() =>
          setStudentRank.mutate(
            { path: { id: student.id }, body: rank },
            { onSuccess: handleSaved },
          )
        }
      />
    </Sheet>
  );
}
