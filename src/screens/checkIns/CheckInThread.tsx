import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CheckInResponse } from '@/api/generated';
import { Column, Text } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { colors, radii, spacing } from '@/theme';

interface CheckInThreadProps {
  checkIn: CheckInResponse;
  replyLabel: string;
}

/** The note of a check-in and the coach's reply, for use inside a Card. */
export function CheckInThread({
  checkIn: { note, replyText, repliedAt },
  replyLabel,
}: CheckInThreadProps): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  return (
    <>
      {note !== '' && <Text selectable>{note}</Text>}
      {repliedAt && (
        <Column gap="xxs" style={styles.reply}>
          <Text
            variant="caption"
            color="accent"
          >{`${replyLabel} · ${formatter.formatTimeAgo(repliedAt, now)}`}</Text>
          <Text selectable>{replyText}</Text>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reply: {
    marginLeft: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.field,
    borderTopLeftRadius: radii.bar,
    backgroundColor: colors.raised,
  },
});
