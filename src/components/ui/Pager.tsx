import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface PagerProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep: (direction: -1 | 1) => void;
  /** A small control after the title. */
  accessory?: ReactNode;
}

/** Steps through weeks or months. */
export function Pager({
  title,
  previousLabel,
  nextLabel,
  hasPrevious = true,
  hasNext = true,
  onStep,
  accessory,
}: PagerProps): ReactNode {
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-back"
        size={20}
        label={previousLabel}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Text flex aria-live="polite" variant="bodyStrong" align="center">
        {title}
      </Text>
      {accessory}
      <IconButton
        icon="chevron-forward"
        size={20}
        label={nextLabel}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
