import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { VideoNoteResponse } from '@/api/generated';
import { Badge, IconButton, Row, Text, Touchable } from '@/components/ui';
import { formatTimecode } from '@/lib/timecodes';
import { spacing } from '@/theme';

interface NoteRowProps {
  note: VideoNoteResponse;
  onPlayFrom: (positionSec: number) => void;
  onEdit: (note: VideoNoteResponse) => void;
}

export function NoteRow({ note, onPlayFrom, onEdit }: NoteRowProps): ReactNode {
  const { t } = useTranslation();
  const time = formatTimecode(note.positionSec);
  return (
    <Row>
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

const styles = StyleSheet.create({
  note: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
});
