import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ChallengeResponse } from '@/api/generated';

import { VideoThumbnail } from './media/VideoThumbnail';
import { Badge, Card, Column, IconTile, Row, Text } from './ui';

interface ChallengeCardProps {
  challenge: ChallengeResponse;
  label: string;
  highlighted?: boolean;
}

export function ChallengeCard({ challenge, label, highlighted }: ChallengeCardProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, title, video, points, status, ownEntry } = challenge;
  return (
    <Card highlighted={highlighted} onPress={() => navigate('Challenge', { challengeId: id })}>
      <Row gap="md">
        {video ? (
          <VideoThumbnail video={video} size="small" />
        ) : (
          <IconTile name="flag" color="xp" />
        )}
        <Row flex wrap gap="xs">
          <Column style={styles.texts}>
            <Text variant="label" color="muted">
              {label}
            </Text>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
          </Column>
          <Column>
            {ownEntry ? (
              <Badge color="success" icon="checkmark-circle" label={t('challenges.entered')} />
            ) : (
              status !== 'ended' && (
                <Badge color="xp" label={t('progress.xpGain', { xp: points })} />
              )
            )}
          </Column>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
