import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { MediaUploadCard } from '@/components/media/UploadCard';
import { ActionSheet, Column, ErrorNotice, GradientFill, Icon, Touchable } from '@/components/ui';
import { useMediaUpload } from '@/hooks/useMediaUpload';
import { useMe } from '@/queries/me';
import { useSetProfilePhoto } from '@/queries/media';
import { showToast } from '@/stores/toast';
import { colors, radii, spacing } from '@/theme';

const BADGE_SIZE = 32;

export function ProfilePhoto(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const setPhoto = useSetProfilePhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function savePhoto(photoId: string | null): void {
    const message = photoId ? t('photo.saved') : t('photo.removed');
    setPhoto.mutate({ body: { photoId } }, { onSuccess: () => showToast(message) });
  }

  const upload = useMediaUpload('avatar', (media) => savePhoto(media.id));
  const { picker } = upload;

  return (
    <Column gap="md">
      <Touchable
        aria-label={t('photo.change')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.photo}
      >
        <Avatar person={me} size="extraLarge" />
        <View style={styles.badge}>
          <GradientFill name="primary" radius={radii.pill} />
          {picker.isPicking || setPhoto.isPending ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon name="camera" size={16} color="onPrimary" />
          )}
        </View>
      </Touchable>
      {upload.isUnfinished && <MediaUploadCard upload={upload} />}
      <ErrorNotice error={setPhoto.error} />
      {isSheetOpen && (
        <ActionSheet
          title={t('photo.change')}
          onClose={() => setIsSheetOpen(false)}
          actions={[
            ...picker.actions,
            me.photoId !== null && {
              icon: 'trash-outline',
              label: t('photo.remove'),
              isDestructive: true,
              onPress: () => savePhoto(null),
            },
          ]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xxs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
