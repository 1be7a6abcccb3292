import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { System } from '@/api/generated';

import { Badge, Row } from './ui';

const TAG_STYLES = {
  wentWell: { color: 'success', icon: 'trending-up' },
  struggledWith: { color: 'danger', icon: 'trending-down' },
} as const;

type TagType = keyof typeof TAG_STYLES;

export function SystemTags({
  children,
  ...systemsByType
}: PropsWithChildren<Partial<Record<TagType, System[]>>>): ReactNode {
  const { t } = useTranslation();

  function renderTags(type: TagType): ReactNode[] {
    return (systemsByType[type] ?? []).map((system) => {
      const label = t(`systems.${system}`);
      return (
        <Badge
          key={`${type}:${system}`}
          {...TAG_STYLES[type]}
          label={label}
          accessibilityLabel={`${t(`training.${type}`)}, ${label}`}
        />
      );
    });
  }

  const tags = [...renderTags('wentWell'), ...renderTags('struggledWith')];
  return (
    (tags.length > 0 || children) && (
      <Row wrap>
        {tags}
        {children}
      </Row>
    )
  );
}
