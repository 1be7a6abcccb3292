// A coach's video uploads. They outlive the editor, and their drafts survive a restart.
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import {
  removeClassroomItem,
  saveClassroomItem,
  saveVideo,
  type VideoRequest,
} from '@/api/generated';
import { type FileUpload, releaseUpload, uploadFile } from '@/api/uploadFile';
import { useServices } from '@/services/ServicesContext';
import { defineAccountValue } from '@/stores/accountValues';
import { useAuthStore } from '@/stores/authSession';
import { showToast } from '@/stores/toast';

import { useMe } from './me';
import { invalidateTags } from './queryClient';
import { VIDEO_TAGS } from './videos';

// The dashboard's setup checklist depends on whether the gym has a video.
const SAVED_VIDEO_TAGS = [...VIDEO_TAGS, 'dashboard'];

export interface VideoChange {
  videoId: string;
  body: VideoRequest;
  /** The classroom tab that holds the video, or null for the library only. */
  tabId: string | null;
}

export interface VideoDraft extends VideoChange {
  upload: FileUpload;
}

interface UploadAttempt {
  controller: AbortController;
  sentBytes: number;
  error?: unknown;
}

const storedDrafts = defineAccountValue<VideoDraft[]>('videoDrafts');

const useAttemptStore = create<Record<string, UploadAttempt | undefined>>(() => ({}));

function setAttempt(videoId: string, attempt: UploadAttempt | undefined): void {
  useAttemptStore.setState({ [videoId]: attempt });
}

function abortAttempt(videoId: string): void {
  useAttemptStore.getState()[videoId]?.controller.abort();
  setAttempt(videoId, undefined);
}

function listOtherDrafts(userId: string, videoId: string): VideoDraft[] {
  return (storedDrafts.getValue(userId) ?? []).filter((draft) => draft.videoId !== videoId);
}

async function sendVideoChange({ videoId, body, tabId }: VideoChange): Promise<void> {
  const path = { id: videoId };
  const { data: video } = await saveVideo({ path, body });
  if (tabId) {
    await saveClassroomItem({ path, body: { tabId } });
  } else if (video.isInClassroom) {
    await removeClassroomItem({ path });
  }
}

/** A locked phone suspends the app. A wake lock that the system refuses does not stop `task`. */
async function runWithWakeLock(tag: string, task: () => Promise<void>): Promise<void> {
  await activateKeepAwakeAsync(tag).catch(() => undefined);
  try {
    await task();
  } finally {
    await deactivateKeepAwake(tag).catch(() => undefined);
  }
}

/** Saves a video that needs no upload. */
export function useSaveVideo(): UseMutationResult<void, Error, VideoChange> {
  return useMutation({ mutationFn: sendVideoChange, meta: { invalidates: SAVED_VIDEO_TAGS } });
}

export function useVideoDrafts(): VideoDraft[] {
  return storedDrafts.useValue(useMe().id) ?? [];
}

/** Undefined if the draft was interrupted by a restart or by sign-out. */
export function useUploadAttempt(videoId: string): UploadAttempt | undefined {
  return useAttemptStore((attempts) => attempts[videoId]);
}

interface VideoUploader {
  /** Stores the draft, uploads its file in the background, then saves the video. */
  submitDraft: (draft: VideoDraft) => Promise<void>;
  discardDraft: (draft: VideoDraft) => void;
}

export function useVideoUploader(): VideoUploader {
  const { t } = useTranslation();
  const { deletePickedFile, readFilePart } = useServices();
  const queryClient = useQueryClient();
  const userId = useMe().id;

  async function sendDraft(draft: VideoDraft, controller: AbortController): Promise<void> {
    const media = await uploadFile({
      ...draft.upload,
      readFilePart,
      signal: controller.signal,
      onProgress: (sentBytes) => setAttempt(draft.videoId, { controller, sentBytes }),
    });
    await sendVideoChange({ ...draft, body: { ...draft.body, mediaId: media.id } });
    await invalidateTags(queryClient, SAVED_VIDEO_TAGS);
  }

  function removeDraft({ videoId, upload }: VideoDraft): void {
    storedDrafts.setValue(userId, listOtherDrafts(userId, videoId));
    abortAttempt(videoId);
    deletePickedFile(upload.file);
  }

  async function submitDraft(draft: VideoDraft): Promise<void> {
    const { videoId, body } = draft;
    const controller = new AbortController();
    abortAttempt(videoId);
    setAttempt(videoId, { controller, sentBytes: 0 });
    storedDrafts.setValue(userId, [...listOtherDrafts(userId, videoId), draft]);
    // The next account's token must never continue this upload.
    const unsubscribe = useAuthStore.subscribe(() => abortAttempt(videoId));
    try {
      await runWithWakeLock(videoId, () => sendDraft(draft, controller));
      removeDraft(draft);
      showToast(t('upload.finished', { title: body.title }));
    } catch (error) {
      if (!controller.signal.aborted) {
        setAttempt(videoId, { controller, sentBytes: 0, error });
        showToast(t('upload.stopped', { title: body.title }), 'danger');
      }
    } finally {
      unsubscribe();
    }
  }

  return {
    submitDraft,
    discardDraft: (draft) => {
      removeDraft(draft);
      releaseUpload(draft.upload.mediaId);
    },
  };
}
