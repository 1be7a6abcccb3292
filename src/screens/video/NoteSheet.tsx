import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoNoteResponse } from '@/api/generated';
import { VideoNoteRequestSchema } from '@/api/generated/schemas.gen';
import { TextEntrySheet } from '@/components/TextEntrySheet';
import { Button, ConfirmSheet } from '@/components/ui';
import { formatTimecode } from '@/lib/timecodes';
import { useDeleteVideoNote, useSaveVideoNote } from '@/queries/videos';

interface NoteSheetProps {
  videoId: string;
  /** A new note has empty text. */
  note: VideoNoteResponse;
  onClose: () => void;
}

export function NoteSheet({ videoId, note, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveNote = useSaveVideoNote();
  const deleteNote = useDeleteVideoNote();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { id, positionSec } = note;
  const time = formatTimecode(positionSec);

  function saveText(text: string): void {
    saveNote.mutate({ path: { id }, body: { videoId, positionSec, text } }, { onSuccess: onClose });
  }

  return (
    <>
      <TextEntrySheet
        multiline
        title={t('video.noteAt', { time })}
        subtitle={t('video.notePrivacy')}
        label={t('video.note')}
        initialText={note.text}
        limits={VideoNoteRequestSchema.properties.text}
        isSaving={saveNote.isPending}
        error={saveNote.error}
        onSave={saveText}
        onClose={onClose}
      >
        {note.text !== '' && (
          <Button
            variant="dangerText"
            label={t('video.deleteNote')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </TextEntrySheet>
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('video.deleteNoteTitle', { time })}
          message={t('video.deleteNoteMessage')}
          confirmLabel={t('common.delete')}
          isBusy={deleteNote.isPending}
          error={deleteNote.error}
          onConfirm={() => deleteNote.mutate({ path: { id } }, { onSuccess: onClose })}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
