import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type MessageResponse, ReactionKind, type ReactionResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Icon, type IconName, ListRow, ListSheet, Row, Text, Touchable } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { toLoadedList } from '@/queries/listState';
import { useMe } from '@/queries/me';
import { useSetMessageReaction } from '@/queries/messages';
import { showToast } from '@/stores/toast';
import { type ColorName, colors, getTint, radii, sizes, spacing } from '@/theme';

const ICONS: Record<ReactionKind, { name: IconName; color: ColorName }> = {
  thumbs_up: { name: 'thumbs-up', color: 'accent' },
  heart: { name: 'heart', color: 'danger' },
  laugh: { name: 'happy', color: 'violet' },
  fire: { name: 'flame', color: 'streak' },
  trophy: { name: 'trophy', color: 'xp' },
  checkmark: { name: 'checkmark-circle', color: 'success' },
};

interface ReactionSummaryProps {
  reactions: ReactionResponse[];
  onPress: () => void;
}

/** The pill under a bubble: each icon in use, and the total count. */
export function ReactionSummary({ reactions, onPress }: ReactionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const kinds = new Set(reactions.map(({ kind }) => kind));
  const hasReacted = reactions.some(({ user }) => user.id === me.id);
  return (
    <Touchable
      aria-label={t('chat.reactionCount', { count: reactions.length })}
      onPress={onPress}
      style={styles.summary}
    >
      <Row gap="xs" style={[styles.pill, hasReacted && styles.ownPill]}>
        {[...kinds].map((kind) => (
          <Icon key={kind} {...ICONS[kind]} size={14} />
        ))}
        <Text variant="caption" color="muted">
          {reactions.length}
        </Text>
      </Row>
    </Touchable>
  );
}

interface ReactionControlProps {
  message: MessageResponse;
  onClose: () => void;
}

/** Sets the user's reaction, or removes it if the same one is chosen, and calls `onClose`. */
export function ReactionPicker({ message, onClose }: ReactionControlProps): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const getErrorMessage = useErrorMessage();
  const setReaction = useSetMessageReaction();
  const ownKind = message.reactions.find(({ user }) => user.id === me.id)?.kind;

  function toggleReaction(kind: ReactionKind): void {
    const path = { id: message.conversationId, messageId: message.id };
    // The callbacks of `mutate` do not run after `onClose` has unmounted this component.
    setReaction
      .mutateAsync({ path, body: { kind: kind === ownKind ? null : kind } })
      .catch((error) => showToast(getErrorMessage(error), 'danger'));
    onClose();
  }

  return (
    <Row gap="none" justify="space-between">
      {Object.values(ReactionKind).map((kind) => (
        <Touchable
          key={kind}
          role="checkbox"
          aria-label={t(`chat.reactions.${kind}`)}
          aria-checked={kind === ownKind}
          onPress={() => toggleReaction(kind)}
          style={[styles.option, kind === ownKind && styles.selectedOption]}
        >
          <Icon {...ICONS[kind]} size={24} />
        </Touchable>
      ))}
    </Row>
  );
}

export function ReactionsSheet({ message, onClose }: ReactionControlProps): ReactNode {
  const { t } = useTranslation();
  const reactions = message.reactions.map((reaction) => ({ ...reaction, id: reaction.user.id }));
  return (
    <ListSheet
      title={t('chat.reactionCount', { count: reactions.length })}
      height="55%"
      query={toLoadedList(reactions)}
      controls={<ReactionPicker message={message} onClose={onClose} />}
      renderItem={({ kind, user }) => (
        <ListRow
          leading={<Avatar person={user} />}
          title={user.displayName}
          subtitle={t(`chat.reactions.${kind}`)}
          trailing={<Icon {...ICONS[kind]} size={24} />}
        />
      )}
      emptyState={null}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -14,
    marginBottom: -spacing.sm,
    marginHorizontal: spacing.md,
  },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  ownPill: { borderColor: colors.accent },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  selectedOption: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: getTint('accent'),
  },
});
