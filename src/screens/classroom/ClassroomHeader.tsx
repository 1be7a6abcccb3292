import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ClassroomSummary, PersonResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ClassroomCover } from '@/components/media/ClassroomCover';
import { Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme';

import { hasAccess } from './access';

const COVER_HEIGHT = 200;

function CoachPill({ coach, onPress }: { coach: PersonResponse; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const identity = (
    <>
      <Avatar person={coach} size="small" />
      <Text variant="bodyStrong" numberOfLines={1}>
        {coach.displayName}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={`${t('classroom.switchCoach')}, ${coach.displayName}`}
      onPress={onPress}
      style={styles.pill}
    >
      {identity}
      <Icon name="chevron-down" size={16} color="text" />
    </Touchable>
  ) : (
    <View style={styles.pill}>{identity}</View>
  );
}

interface ClassroomHeaderProps {
  classroom: ClassroomSummary | undefined;
  /** Makes the search button search posts instead of videos. */
  isDiscussion: boolean;
  onOpenPicker?: () => void;
}

/** The top bar. Its cover extends below it, behind the scrolling title. */
export function ClassroomHeader({
  classroom,
  isDiscussion,
  onOpenPicker,
}: ClassroomHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <>
      {classroom && (
        <View style={styles.backdrop}>
          <View style={{ height: insets.top + COVER_HEIGHT }}>
            <ClassroomCover classroom={classroom} />
          </View>
        </View>
      )}
      <Row style={styles.bar}>
        {!onOpenPicker && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={navigation.goBack}
            style={styles.roundButton}
          />
        )}
        <Row flex>{classroom && <CoachPill coach={classroom.coach} onPress={onOpenPicker} />}</Row>
        {classroom?.access === 'owner' && (
          <IconButton
            icon="create-outline"
            size={22}
            label={t('classroomEditor.title')}
            onPress={() => navigation.navigate('EditClassroom')}
            style={styles.roundButton}
          />
        )}
        {classroom && hasAccess(classroom) && (
          <IconButton
            icon="search"
            size={22}
            label={isDiscussion ? t('discussion.search') : t('classroom.search')}
            onPress={() =>
              navigation.navigate(isDiscussion ? 'PostSearch' : 'ClassroomSearch', {
                coachId: classroom.coach.id,
              })
            }
            style={styles.roundButton}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // The padding hides the rest of the page wash, so that the cover fades into a plain page.
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    paddingBottom: COVER_HEIGHT / 2,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  roundButton: { borderRadius: radii.pill, backgroundColor: colors.scrim },
  pill: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.scrim,
  },
});
