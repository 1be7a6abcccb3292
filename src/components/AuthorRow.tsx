import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PersonResponse } from '@/api/generated';
import { spacing } from '@/theme';

import { Avatar } from './Avatar';
import { Badge, Column, IconButton, Row, Text } from './ui';

interface AuthorRowProps {
  author: PersonResponse;
  isCoach: boolean;
  subtitle: string;
  /** Names the post or the entry in the label of its menu button. */
  subjectLabel: string;
  onOpenMenu: () => void;
}

/** The top of a post, a reply or a challenge entry. */
export function AuthorRow({
  author,
  isCoach,
  subtitle,
  subjectLabel,
  onOpenMenu,
}: AuthorRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Avatar person={author} />
      <Column flex>
        <Row>
          <Text variant="bodyStrong" numberOfLines={1}>
            {author.displayName}
          </Text>
          {isCoach && (
            <Column>
              <Badge label={t('roles.coach')} />
            </Column>
          )}
        </Row>
        <Text variant="secondary" color="muted">
          {subtitle}
        </Text>
      </Column>
      <IconButton
        icon="ellipsis-horizontal"
        color="muted"
        size={20}
        label={`${t('common.more')}, ${subjectLabel}`}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginHorizontal: -spacing.md },
});
