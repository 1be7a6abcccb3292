import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type SkillResponse, System } from '@/api/generated';

import { Card, Column, ProgressBar, Row, SectionHeader, Text } from './ui';

const COLLAPSED_SKILL_COUNT = 4;

function listAllSkills(earnedSkills: SkillResponse[]): SkillResponse[] {
  const untrainedSkills = Object.values(System)
    .filter((system) => !earnedSkills.some((skill) => skill.system === system))
    .map((system) => ({ system, points: 0, level: 1, levelFraction: 0 }));
  return [...earnedSkills, ...untrainedSkills];
}

export function SkillsCard({ skills }: { skills: SkillResponse[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSkills = isExpanded ? listAllSkills(skills) : skills.slice(0, COLLAPSED_SKILL_COUNT);
  return (
    <Card>
      <SectionHeader
        title={t('progress.skills')}
        action={{
          label: isExpanded ? t('common.showLess') : t('common.seeAll'),
          onPress: () => setIsExpanded(!isExpanded),
        }}
      />
      {skills.length === 0 && (
        <Text variant="secondary" color="muted">
          {t('progress.noSkills')}
        </Text>
      )}
      {visibleSkills.map(({ system, points, level, levelFraction }) => (
        <Column key={system} gap="xs">
          <Row>
            <Text flex>{t(`systems.${system}`)}</Text>
            <Text variant="secondary" color="muted">
              {t('progress.skillLevel', { level, count: points })}
            </Text>
          </Row>
          <ProgressBar label={t(`systems.${system}`)} fraction={levelFraction} />
        </Column>
      ))}
    </Card>
  );
}
