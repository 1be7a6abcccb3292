import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuotedMessageResponse } from '@/api/generated';
import { Text } from '@/components/ui';
import { deriveHue } from '@/lib/hue';
import { colors, getSenderColor, radii, spacing } from '@/theme';

export function QuotedMessage({ message }: { message: QuotedMessageResponse }): ReactNode {
  const { t } = useTranslation();
  const senderColor = getSenderColor(deriveHue(message.sender.id));
  return (
    <View style={[styles.quote, { borderLeftColor: senderColor }]}>
      <Text variant="secondaryStrong" numberOfLines={1} style={{ color: senderColor }}>
        {message.sender.displayName}
      </Text>
      <Text variant="secondary" color="muted" numberOfLines={2}>
        {message.body ?? t('chat.deleted')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    marginVertical: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderLeftWidth: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.field,
  },
});
