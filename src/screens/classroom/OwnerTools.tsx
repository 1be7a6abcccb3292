import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VideoUploadList } from '@/components/media/VideoUploadList';
import { Button, CountBadge, Row } from '@/components/ui';
import { spacing } from '@/theme';

interface OwnerToolsProps {
  /** The tab that a new video goes in by default. */
  tabId: string | undefined;
  requestCount: number;
}

export function OwnerTools({ tabId, requestCount }: OwnerToolsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Row wrap>
        <Button
          size="small"
          icon="add"
          label={t('videoEditor.add')}
          onPress={() => navigation.navigate('AddVideo', { tabId })}
        />
        <View>
          <Button
            size="small"
            variant="secondary"
            icon="people-outline"
            label={t('subscribers.title')}
            onPress={() => navigation.navigate('Subscribers')}
          />
          <CountBadge count={requestCount} style={styles.badge} />
        </View>
      </Row>
      <VideoUploadList />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: -spacing.xs, pointerEvents: 'none' },
});
