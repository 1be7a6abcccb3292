import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { VideoNoteResponse } from '@/api/generated';
import {
  Badge,
  EmptyState,
  IconButton,
  ListCard,
  ListSkeleton,
  QueryView,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { formatTimecode } from '@/lib/timecodes';
import { useVideoNotes } from '@/queries/videos';
import { spacing } from '@/theme';

interface NoteListProps {
  videoId: string;
  onPlayFrom: (positionSec: number) => void;
  onEdit: (note: VideoNoteResponse) => void;
}

export function NoteList({ videoId, onPlayFrom, onEdit }: NoteListProps): ReactNode {
  const { t } = useTranslation();
  const notesQuery = useVideoNotes(videoId);

  function renderNote(note: VideoNoteResponse): ReactNode {
    const time = formatTimecode(note.positionSec);
    return (
      <Row key={note.id}>
        <Touchable onPress={() => onPlayFrom(note.positionSec)} style={styles.note}>
          <Row>
            <Badge icon="play" label={time} />
          </Row>
          <Text>{note.text}</Text>
        </Touchable>
        <IconButton
          icon="create-outline"
          size={20}
          color="muted"
          label={t('video.editNote', { time })}
          onPress={() => onEdit(note)}
        />
      </Row>
    );
  }

  return (
    <QueryView compact query={notesQuery} skeleton={<ListSkeleton rowCount={1} />}>
      {(notes) =>
        notes.length > 0 ? (
          <ListCard>{notes.map(renderNote)}</ListCard>
        ) : (
          <EmptyState
            compact
            icon="bookmark-outline"
            title={t('video.noNotesTitle')}
            message={t('video.noNotesMessage')}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
});
