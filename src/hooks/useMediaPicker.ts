import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaPurpose } from '@/api/generated';
import type { SheetAction } from '@/components/ui';
import { CameraPermissionError, type PickedFile, type PickerSource } from '@/services/mediaPicker';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/stores/toast';

const VIDEO_SOURCES = [
  { source: 'library', icon: 'images-outline', labelKey: 'upload.chooseVideo' },
  { source: 'camera', icon: 'videocam-outline', labelKey: 'upload.recordVideo' },
  { source: 'files', icon: 'folder-open-outline', labelKey: 'upload.browseFiles' },
] as const;
const IMAGE_SOURCES = [
  { source: 'library', icon: 'images-outline', labelKey: 'upload.choosePhoto' },
  { source: 'camera', icon: 'camera-outline', labelKey: 'upload.takePhoto' },
] as const;

export interface MediaPicker {
  /** One ActionSheet action per source. */
  actions: SheetAction[];
  /** True while the system copies the file, which takes a while for a long video. */
  isPicking: boolean;
}

export function useMediaPicker(
  purpose: MediaPurpose,
  onPick: (file: PickedFile) => void,
): MediaPicker {
  const { t } = useTranslation();
  const { pickMedia } = useServices();
  const [isPicking, setIsPicking] = useState(false);

  async function pickFile(source: PickerSource): Promise<void> {
    setIsPicking(true);
    try {
      const file = await pickMedia(purpose, source);
      if (file) {
        onPick(file);
      }
    } catch (error) {
      const isDenied = error instanceof CameraPermissionError;
      showToast(isDenied ? t('upload.cameraDenied') : t('upload.pickFailed'), 'danger');
    }
    setIsPicking(false);
  }

  const sources = purpose === 'avatar' || purpose === 'cover' ? IMAGE_SOURCES : VIDEO_SOURCES;
  return {
    isPicking,
    actions: sources.map(({ source, icon, labelKey }) => ({
      icon,
      label: t(labelKey),
      onPress: () => pickFile(source),
    })),
  };
}
