import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, ListRow, Row, type RowContentProps } from './ui';

interface ReorderableRowProps extends RowContentProps {
  index: number;
  rowCount: number;
  /** Disables the arrows while a move is being saved. */
  isMoving?: boolean;
  onMove: (targetIndex: number) => void;
  onPress: () => void;
}

/** A list row with arrows that move it up or down by one position. */
export function ReorderableRow({
  index,
  rowCount,
  isMoving,
  onMove,
  ...rowProps
}: ReorderableRowProps): ReactNode {
  const { t } = useTranslation();
  const name = rowProps.title;
  return (
    <Row gap="none">
      <Column flex>
        <ListRow trailing={null} {...rowProps} />
      </Column>
      <IconButton
        icon="arrow-up"
        size={20}
        label={t('classroomEditor.moveUp', { name })}
        disabled={isMoving || index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        size={20}
        label={t('classroomEditor.moveDown', { name })}
        disabled={isMoving || index === rowCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}
