import type { AxiosProgressEvent } from 'axios';

import type { FilePartReader } from '@/services/fileParts';
import type { PickedFile } from '@/services/mediaPicker';

import { isTransientError } from './ApiError';
import {
  cancelUpload,
  type MediaPurpose,
  type MediaResponse,
  startUpload,
  uploadMedia,
  uploadMediaPart,
} from './generated';

const PART_SIZE_BYTES = 4 * 1024 * 1024;
const PART_TIMEOUT_MS = 180_000;
const RETRY_DELAYS_MS = [1000, 3000];

export class UnreadableFileError extends Error {}

export interface FileUpload {
  /** Reusing an id resumes that upload. */
  mediaId: string;
  purpose: MediaPurpose;
  file: PickedFile;
}

interface UploadOptions extends FileUpload {
  readFilePart: FilePartReader;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

async function sendPart(options: UploadOptions, offset: number): Promise<MediaResponse> {
  const { mediaId, purpose, file, readFilePart, signal, onProgress } = options;
  const length = Math.min(PART_SIZE_BYTES, file.sizeBytes - offset);
  const part = await readFilePart(file.uri, offset, length).catch((cause: unknown) => {
    throw new UnreadableFileError(`Cannot read the file at offset ${offset}`, { cause });
  });
  const form = new FormData();
  form.append('file', part.content);
  const request = {
    body: { file: part.content },
    // The generated serializer would turn React Native's file reference into JSON.
    bodySerializer: () => form,
    // Without it axios sends a URL-encoded type, which Android refuses for FormData.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: PART_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ loaded }: AxiosProgressEvent) =>
      !signal.aborted && onProgress(offset + Math.min(loaded, length)),
  };
  try {
    const response = await (length === file.sizeBytes
      ? uploadMedia({ ...request, query: { id: mediaId, purpose } })
      : uploadMediaPart({ ...request, path: { id: mediaId }, query: { offset } }));
    return response.data;
  } finally {
    part.release();
  }
}

async function sendPartWithRetries(options: UploadOptions, offset: number): Promise<MediaResponse> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendPart(options, offset);
    } catch (error) {
      const isFinal = error instanceof UnreadableFileError || !isTransientError(error);
      if (isFinal || options.signal.aborted) {
        throw error;
      }
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return sendPart(options, offset);
}

/** Sends the parts of `file` that the server does not have yet. */
export async function uploadFile(options: UploadOptions): Promise<MediaResponse> {
  const { mediaId, purpose, file, signal, onProgress } = options;
  if (file.sizeBytes === 0) {
    throw new UnreadableFileError('file.sizeBytes is 0');
  }
  if (file.sizeBytes <= PART_SIZE_BYTES) {
    return sendPartWithRetries(options, 0);
  }
  const body = { purpose, sizeBytes: file.sizeBytes };
  let media = (await startUpload({ path: { id: mediaId }, body, signal })).data;
  while (media.status === 'uploading') {
    onProgress(media.receivedBytes);
    media = await sendPartWithRetries(options, media.receivedBytes);
  }
  return media;
}

/** Frees an unused upload. A failure is ignored, because abandoned uploads expire anyway. */
export function releaseUpload(mediaId: string): void {
  void cancelUpload({ path: { id: mediaId }, throwOnError: false });
}
