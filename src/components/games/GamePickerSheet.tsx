import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { GamePhase, GameSummary, System } from '@/api/generated';
import { PhaseFilter, SystemFilter } from '@/components/FilterChips';
import {
  Column,
  EmptyState,
  ListRow,
  ListSheet,
  SearchField,
  SelectionMark,
} from '@/components/ui';
import { useGames } from '@/queries/games';
import { excludeItems } from '@/queries/listState';
import { gamePhaseColors } from '@/theme';

export interface GamePickerSheetProps {
  title: string;
  subtitle?: string;
  role: 'checkbox' | 'radio';
  /** Lists this partner's games instead of the gym's. */
  partnerId?: string;
  excludedSystem?: System;
  excludedIds?: string[];
  selectedIds: string[];
  onToggle: (game: GameSummary) => void;
  footer: ReactNode;
  onClose: () => void;
}

export function GamePickerSheet({
  role,
  partnerId,
  excludedSystem,
  excludedIds = [],
  selectedIds,
  onToggle,
  ...sheetProps
}: GamePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [system, setSystem] = useState<System>();
  const [phase, setPhase] = useState<GamePhase>();
  const gamesQuery = useGames({ search, system, phase, partnerId, excludedSystem });
  // On a small phone, the filters and the keyboard together leave no room for results.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isFiltered = Boolean(search || system || phase);

  return (
    <ListSheet
      {...sheetProps}
      query={excludeItems(gamesQuery, excludedIds)}
      controls={
        <>
          <SearchField label={t('games.search')} onSearch={setSearch} />
          {!isKeyboardVisible && (
            <Column>
              <SystemFilter excludedSystem={excludedSystem} value={system} onChange={setSystem} />
              <PhaseFilter value={phase} onChange={setPhase} />
            </Column>
          )}
        </>
      }
      filter={[search, system, phase]}
      renderItem={(game) => (
        <ListRow
          role={role}
          aria-checked={selectedIds.includes(game.id)}
          title={game.title}
          subtitle={`${t(`phases.${game.phase}`)} · ${t(`systems.${game.system}`)}`}
          subtitleColor={gamePhaseColors[game.phase]}
          trailing={<SelectionMark isSelected={selectedIds.includes(game.id)} />}
          onPress={() => onToggle(game)}
        />
      )}
      emptyState={
        <EmptyState
          compact
          icon="dice-outline"
          title={t(isFiltered ? 'library.noMatchesTitle' : 'games.noChoicesTitle')}
          message={t(isFiltered ? 'library.noMatchesMessage' : 'games.noChoicesMessage')}
        />
      }
    />
  );
}
