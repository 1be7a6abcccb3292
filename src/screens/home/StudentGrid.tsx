import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { DashboardResponse, StudentResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Belt } from '@/components/Belt';
import { LastSessionText, StreakBadge, StudentSignals } from '@/components/StudentSignals';
import { Card, Column, Row, SectionHeader, Text } from '@/components/ui';
import { spacing } from '@/theme';

const MIN_CARD_WIDTH = 158;

function StudentCard({ student }: { student: StudentResponse }): ReactNode {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      gap="sm"
      onPress={() => navigation.navigate('StudentDetail', { studentId: student.id })}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <Row>
        <Avatar person={student} />
        <Column flex gap="xxs">
          <Text variant="bodyStrong" numberOfLines={1}>
            {student.displayName}
          </Text>
          {student.belt && <Belt belt={student.belt} stripes={student.stripes} />}
        </Column>
      </Row>
      <StudentSignals compact student={student} />
      <Row justify="space-between" style={styles.footer}>
        <LastSessionText student={student} />
        <StreakBadge student={student} />
      </Row>
    </Card>
  );
}

export function StudentGrid({
  dashboard: { studentCount, recentStudents },
}: {
  dashboard: DashboardResponse;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    studentCount > 0 && (
      <>
        <SectionHeader
          title={t('dashboard.students')}
          action={{
            label: t('dashboard.seeAllStudents', { studentCount }),
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Roster', params: { group: 'all' } }),
          }}
        />
        <Row wrap align="stretch">
          {recentStudents.map((student) => (
            <StudentCard key={student.id} student={student} />
          ))}
        </Row>
      </>
    )
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md, paddingHorizontal: spacing.md },
  footer: { marginTop: 'auto' },
});
