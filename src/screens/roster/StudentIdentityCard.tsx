import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudentDetailResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Belt } from '@/components/Belt';
import { StudentSignals } from '@/components/StudentSignals';
import { Button, ButtonRow, Card, Column, Divider, Row, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { toIsoDate } from '@/lib/dates';

import { AssignFocusSheet } from './AssignFocusSheet';
import { StudentRankSheet } from './StudentRankSheet';

export function StudentIdentityCard({
  detail: { student, joinedGymAt },
}: {
  detail: StudentDetailResponse;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [openSheet, setOpenSheet] = useState<'focus' | 'rank' | null>(null);
  const facts = [
    t(`roles.${student.role}`),
    joinedGymAt &&
      t('roster.joined', { date: formatter.formatDate(toIsoDate(joinedGymAt), 'monthYear') }),
  ];

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <Card highlighted>
      <Row gap="md">
        <Avatar person={student} size="large" />
        <Column flex>
          <Text role="heading" variant="heading">
            {student.displayName}
          </Text>
          <Text variant="secondary" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      {student.belt ? (
        <Belt size="large" belt={student.belt} stripes={student.stripes} />
      ) : (
        <Divider />
      )}
      <StudentSignals student={student} />
      <ButtonRow>
        <Button size="small" label={t('focus.assign')} onPress={() => setOpenSheet('focus')} />
        <Button
          size="small"
          variant="secondary"
          label={t('roster.setRank')}
          onPress={() => setOpenSheet('rank')}
        />
      </ButtonRow>
      {openSheet === 'focus' && (
        <AssignFocusSheet studentIds={[student.id]} onAssigned={closeSheet} onClose={closeSheet} />
      )}
      {openSheet === 'rank' && <StudentRankSheet student={student} onClose={closeSheet} />}
    </Card>
  );
}
