import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
} from 'expo-image-picker';

import type { MediaPurpose } from '@/api/generated';

export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** `files` offers videos only. */
export type PickerSource = 'library' | 'camera' | 'files';

export class CameraPermissionError extends Error {}

// `Current` hands over the original at once, where the default can transcode it for minutes.
const VIDEO_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'videos',
  preferredAssetRepresentationMode: RepresentationMode.Current,
  shouldDownloadFromNetwork: true,
};
// `Compatible` converts HEIC, which the server cannot decode, to JPEG.
const IMAGE_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  preferredAssetRepresentationMode: RepresentationMode.Compatible,
  shouldDownloadFromNetwork: true,
  quality: 0.85,
};
const OPTIONS_BY_PURPOSE: Record<MediaPurpose, ImagePickerOptions> = {
  library_video: VIDEO_OPTIONS,
  clip: VIDEO_OPTIONS,
  cover: IMAGE_OPTIONS,
  avatar: { ...IMAGE_OPTIONS, allowsEditing: true, aspect: [1, 1] },
};

/** Reads the size from the file, because Android reports an image's size before compression. */
function describeFile(uri: string, name: string | null | undefined): PickedFile {
  const file = new File(uri);
  return { uri, name: name ?? file.name, sizeBytes: file.size };
}

/** Deletes the copy that the picker made in the cache directory. Any other file stays. */
export function deletePickedFile({ uri }: PickedFile): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) {
    file.delete();
  }
}

/** Opens a system picker. Resolves to null if the user cancels. */
export async function pickMedia(
  purpose: MediaPurpose,
  source: PickerSource,
): Promise<PickedFile | null> {
  if (source === 'files') {
    const [document] = (await getDocumentAsync({ type: 'video/*' })).assets ?? [];
    return document ? describeFile(document.uri, document.name) : null;
  }
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new CameraPermissionError('Camera permission was denied');
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const [asset] = (await launchPicker(OPTIONS_BY_PURPOSE[purpose])).assets ?? [];
  return asset ? describeFile(asset.uri, asset.fileName) : null;
}
