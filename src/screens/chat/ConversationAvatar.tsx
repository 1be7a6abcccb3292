import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ConversationResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/ui';
import { deriveHue } from '@/lib/hue';
import { getAvatarGradient, radii } from '@/theme';

const TILE_SIZES = {
  large: { width: 56, height: 56, borderRadius: radii.card },
  extraLarge: { width: 88, height: 88, borderRadius: radii.sheet },
};

interface ConversationAvatarProps {
  conversation: ConversationResponse;
  size: keyof typeof TILE_SIZES;
}

/** The other person's avatar, or a square tile for a group. */
export function ConversationAvatar({ conversation, size }: ConversationAvatarProps): ReactNode {
  if (conversation.peer) {
    return <Avatar person={conversation.peer} size={size} />;
  }
  return (
    <LinearGradient
      colors={getAvatarGradient(deriveHue(conversation.id))}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.tile, TILE_SIZES[size]]}
    >
      <Icon name="people" size={TILE_SIZES[size].width / 2} color="text" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
