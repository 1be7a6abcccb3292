import { useEffect, useEffectEvent, useState } from 'react';

import type { MediaPurpose, MediaResponse } from '@/api/generated';
import { type FileUpload, releaseUpload, uploadFile } from '@/api/uploadFile';
import { createId } from '@/lib/ids';
import type { PickedFile } from '@/services/mediaPicker';
import { useServices } from '@/services/ServicesContext';

import { type MediaPicker, useMediaPicker } from './useMediaPicker';

interface UploadProgress {
  sentBytes: number;
  error?: unknown;
  /** Set once the whole file is on the server. Its id can then be attached. */
  media?: MediaResponse;
}

export interface MediaUpload extends UploadProgress {
  file: PickedFile | undefined;
  /** True while the chosen file is uploading or has failed. */
  isUnfinished: boolean;
  /** Picks a file and starts its upload. */
  picker: MediaPicker;
  retryUpload: () => void;
  clearUpload: () => void;
}

/** One upload that belongs to a form, and stops when the form unmounts. */
export function useMediaUpload(
  purpose: MediaPurpose,
  onUploaded?: (media: MediaResponse) => void,
): MediaUpload {
  const { deletePickedFile, readFilePart } = useServices();
  const [upload, setUpload] = useState<FileUpload>();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [progress, setProgress] = useState<UploadProgress>({ sentBytes: 0 });
  const handleUploaded = useEffectEvent((media: MediaResponse) => onUploaded?.(media));

  useEffect(() => {
    if (!upload) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (sentBytes: number): void => setProgress({ sentBytes });
    uploadFile({ ...upload, readFilePart, signal, onProgress }).then(
      (media) => {
        setProgress({ sentBytes: upload.file.sizeBytes, media });
        handleUploaded(media);
        deletePickedFile(upload.file);
      },
      (error: unknown) => !signal.aborted && setProgress({ sentBytes: 0, error }),
    );
    return () => controller.abort();
  }, [upload, attemptIndex, deletePickedFile, readFilePart]);

  const isUnfinished = upload !== undefined && !progress.media;

  function replaceUpload(nextUpload: FileUpload | undefined): void {
    // The form may still hold the id of a finished upload, so that one is left to expire.
    if (isUnfinished) {
      releaseUpload(upload.mediaId);
      deletePickedFile(upload.file);
    }
    setUpload(nextUpload);
    setProgress({ sentBytes: 0 });
  }

  const picker = useMediaPicker(purpose, (file) =>
    replaceUpload({ mediaId: createId(), purpose, file }),
  );

  return {
    ...progress,
    file: upload?.file,
    isUnfinished,
    picker,
    retryUpload: () => {
      setProgress({ sentBytes: 0 });
      setAttemptIndex(attemptIndex + 1);
    },
    clearUpload: () => replaceUpload(undefined),
  };
}
