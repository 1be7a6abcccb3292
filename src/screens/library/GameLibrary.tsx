import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GamePhase, System } from '@/api/generated';
import { PhaseFilter, SystemFilter } from '@/components/FilterChips';
import { Chip, Column, EmptyState, QueryList, SearchField } from '@/components/ui';
import { useGames } from '@/queries/games';
import { useMe } from '@/queries/me';

import { GameCard } from './GameCard';
import { NoMatches } from './NoMatches';

function EmptyGameLibrary(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isCoach = useMe().role === 'coach';
  return isCoach ? (
    <EmptyState
      icon="dice"
      title={t('library.emptyGamesCoachTitle')}
      message={t('library.emptyGamesCoachMessage')}
      action={{ icon: 'add', label: t('games.add'), onPress: () => navigate('GameEditor') }}
    />
  ) : (
    <EmptyState
      icon="dice"
      title={t('library.emptyGamesTitle')}
      message={t('library.emptyGamesMessage')}
    />
  );
}

interface GameLibraryProps {
  system: System | undefined;
  onChangeSystem: (system: System | undefined) => void;
}

export function GameLibrary({ system, onChangeSystem }: GameLibraryProps): ReactNode {
  const { t } = useTranslation();
  const isCoach = useMe().role === 'coach';
  const [search, setSearch] = useState('');
  const [phase, setPhase] = useState<GamePhase>();
  const [isArchived, setIsArchived] = useState(false);
  const gamesQuery = useGames({ search, system, phase, isArchived });
  const isFiltered = Boolean(search || system || phase || isArchived);
  return (
    <QueryList
      query={gamesQuery}
      header={
        <>
          <SearchField label={t('games.search')} onSearch={setSearch} />
          <Column>
            <SystemFilter value={system} onChange={onChangeSystem} />
            <PhaseFilter value={phase} onChange={setPhase}>
              {isCoach && (
                <Chip
                  role="checkbox"
                  icon="archive-outline"
                  label={t('games.archived')}
                  isSelected={isArchived}
                  onPress={() => setIsArchived(!isArchived)}
                />
              )}
            </PhaseFilter>
          </Column>
        </>
      }
      emptyState={isFiltered ? <NoMatches search={search} /> : <EmptyGameLibrary />}
      renderItem={(game) => <GameCard game={game} />}
    />
  );
}
