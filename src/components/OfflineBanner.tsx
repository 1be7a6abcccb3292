import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { OutboxContext, useOutboxEntries } from '@/outbox/OutboxContext';
import { colors, radii, spacing } from '@/theme';

import { Notice } from './ui';

function OfflineNotice({ pendingCount }: { pendingCount: number }): ReactNode {
  const { t } = useTranslation();
  const message =
    pendingCount > 0 ? t('sync.offlineWithPending', { count: pendingCount }) : t('sync.offline');
  return (
    <View style={styles.banner}>
      <Notice tone="warning" icon="cloud-offline" message={message} />
    </View>
  );
}

function SignedInOfflineNotice(): ReactNode {
  const pendingEntries = useOutboxEntries().filter((entry) => !entry.rejection);
  return <OfflineNotice pendingCount={pendingEntries.length} />;
}

export function OfflineBanner(): ReactNode {
  const isOnline = useIsOnline();
  const isSignedIn = useContext(OutboxContext) !== null;
  if (isOnline) {
    return null;
  }
  return isSignedIn ? <SignedInOfflineNotice /> : <OfflineNotice pendingCount={0} />;
}

const styles = StyleSheet.create({
  // Opaque, because the Classroom draws its cover behind the banner.
  banner: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.page,
  },
});
