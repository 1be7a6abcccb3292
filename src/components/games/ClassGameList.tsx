import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse } from '@/api/generated';
import { Button, ButtonRow, EmptyState, ListCard, SectionHeader } from '@/components/ui';
import { useClassGames } from '@/queries/classGames';
import { useMe } from '@/queries/me';

import { GameRow } from './GameRow';

const MAX_NAMED_SYSTEM_COUNT = 2;

/** Opens the round timer of a class and, for the coach, the editor of its games. */
export function ClassGameActions({ classSession }: { classSession: ClassResponse }): ReactNode {
  const { id: classId, games } = classSession;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isCoach = useMe().role === 'coach';
  const hasGames = games.length > 0;
  // Caches the rules, so that the timer opens without a connection.
  useClassGames(classId);
  return (
    (hasGames || isCoach) && (
      <ButtonRow>
        {hasGames && (
          <Button
            size="small"
            variant="secondary"
            icon="timer-outline"
            label={t('roundTimer.title')}
            onPress={() => navigate('RoundTimer', { classId })}
          />
        )}
        {isCoach && (
          <Button
            size="small"
            variant="secondary"
            icon="dice-outline"
            label={t(hasGames ? 'classGames.edit' : 'classGames.addGames')}
            onPress={() => navigate('ClassGames', { classId })}
          />
        )}
      </ButtonRow>
    )
  );
}

/** The Games section of Class Detail. */
export function ClassGameList({ classSession }: { classSession: ClassResponse }): ReactNode {
  const { games } = classSession;
  const { t } = useTranslation();
  const isCoach = useMe().role === 'coach';
  const systemNames = [...new Set(games.map((game) => t(`systems.${game.system}`)))];
  return (
    <>
      <SectionHeader
        title={t('games.title')}
        detail={systemNames.length <= MAX_NAMED_SYSTEM_COUNT ? systemNames.join(' · ') : undefined}
      />
      {games.length > 0 ? (
        <ListCard>
          {games.map((game) => (
            <GameRow key={game.id} game={game} />
          ))}
        </ListCard>
      ) : (
        <EmptyState
          compact
          icon="dice-outline"
          title={t('classGames.emptyTitle')}
          message={t(isCoach ? 'classGames.emptyCoachMessage' : 'classGames.emptyMessage')}
        />
      )}
      <ClassGameActions classSession={classSession} />
    </>
  );
}
