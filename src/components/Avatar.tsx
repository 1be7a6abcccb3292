import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PersonResponse } from '@/api/generated';
import { deriveHue } from '@/lib/hue';
import { getInitials } from '@/lib/text';
import { usePhotoUrl } from '@/queries/media';
import { getAvatarGradient, radii, type TextVariant } from '@/theme';

import { MediaImage } from './media/MediaImage';
import { Icon, Text } from './ui';

const SIZES = {
  small: { diameter: 28, variant: 'tabStrong' },
  medium: { diameter: 40, variant: 'bodyStrong' },
  large: { diameter: 56, variant: 'heading' },
  extraLarge: { diameter: 88, variant: 'title' },
} satisfies Record<string, { diameter: number; variant: TextVariant }>;

function Photo({ photoId }: { photoId: string }): ReactNode {
  const url = usePhotoUrl(photoId);
  return url ? <MediaImage mediaId={photoId} url={url} /> : null;
}

interface AvatarProps {
  person: Pick<PersonResponse, 'id' | 'displayName'> & Partial<Pick<PersonResponse, 'photoId'>>;
  size?: keyof typeof SIZES;
}

export function Avatar({ person, size = 'medium' }: AvatarProps): ReactNode {
  const { diameter, variant } = SIZES[size];
  const initials = getInitials(person.displayName);
  return (
    <LinearGradient
      aria-hidden
      colors={getAvatarGradient(deriveHue(person.id))}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.avatar, { width: diameter, height: diameter }]}
    >
      {initials ? (
        <Text variant={variant} maxFontSizeMultiplier={1.1}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={diameter / 2} color="text" />
      )}
      {person.photoId ? <Photo photoId={person.photoId} /> : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
