import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StudentResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Belt } from '@/components/Belt';
import { LastSessionText, StreakBadge } from '@/components/StudentSignals';
import { SystemTags } from '@/components/SystemTags';
import { Badge, Card, Column, Row, SelectionMark, Text, Touchable } from '@/components/ui';
import { getFocusLabel } from '@/i18n/focusLabel';
import { sizes, spacing } from '@/theme';

interface RosterRowProps {
  student: StudentResponse;
  isSelected: boolean;
  showsXp: boolean;
  onToggle: () => void;
}

export function RosterRow({ student, isSelected, showsXp, onToggle }: RosterRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTraining = student.role === 'student' || student.lastTrainingDate !== null;
  return (
    <Card highlighted={isSelected}>
      <Touchable
        onPress={() => navigation.navigate('StudentDetail', { studentId: student.id })}
        style={styles.details}
      >
        <Row gap="md" style={styles.identity}>
          <Avatar person={student} />
          <Column flex>
            <Text variant="bodyStrong" numberOfLines={2}>
              {student.displayName}
            </Text>
            <Row wrap style={styles.facts}>
              {student.belt && <Belt belt={student.belt} stripes={student.stripes} />}
              {isTraining ? (
                <LastSessionText student={student} />
              ) : (
                <Text variant="secondary" color="muted">
                  {t('roles.parent')}
                </Text>
              )}
            </Row>
          </Column>
          {isTraining &&
            (showsXp ? (
              <Badge color="xp" label={t('progress.xpTotal', { xp: student.xp })} />
            ) : (
              <StreakBadge student={student} />
            ))}
        </Row>
        <SystemTags
          wentWell={student.strengths.slice(0, 1)}
          struggledWith={student.struggles.slice(0, 1)}
        >
          {student.focus && <Badge icon="locate" label={getFocusLabel(t, student.focus)} />}
        </SystemTags>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={student.displayName}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <SelectionMark isSelected={isSelected} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: 10 },
  identity: { minHeight: sizes.touchTarget, paddingRight: sizes.pill },
  facts: { rowGap: spacing.none },
  checkbox: {
    position: 'absolute',
    top: spacing.sm,
    right: 0,
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
