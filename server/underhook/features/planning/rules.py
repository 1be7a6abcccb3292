"""The planner. It reads no database and no clock."""

from collections import Counter
from collections.abc import Collection, Iterable, Sequence
from datetime import date
from itertools import count
from typing import NamedTuple
from uuid import UUID

from underhook.core.enums import System
from underhook.features.games.models import GamePhase
from underhook.features.schedule.models import ClassType

PHASE_INDEX = {phase: index for index, phase in enumerate(GamePhase)}


class Candidate(NamedTuple):
    id: UUID
    system: System
    phase: GamePhase
    last_used_on: date | None = None


def list_focus_systems(systems: Sequence[System], is_custom_lane: bool) -> list[System]:
    """Return the systems that a plan draws from. Empty `systems` selects all of them."""
    return [
        system
        for system in systems or list(System)
        if is_custom_lane or system != System.LEG_ENTANGLEMENTS
    ]


def allows_leg_entanglements(class_type: ClassType, is_custom_lane: bool) -> bool:
    return is_custom_lane and class_type != ClassType.KIDS


def is_system_allowed(system: System, class_type: ClassType, is_custom_lane: bool) -> bool:
    return system != System.LEG_ENTANGLEMENTS or allows_leg_entanglements(
        class_type, is_custom_lane
    )


class Planner:
    """Picks from `candidates`, which match the focus, least recently used first."""

    def __init__(self, candidates: Iterable[Candidate], is_custom_lane: bool) -> None:
        self._is_custom_lane = is_custom_lane
        self._pick_numbers = count(1)
        self._pick_number_by_id: dict[UUID, int] = {}
        self._queue_by_phase: dict[GamePhase, list[Candidate]] = {phase: [] for phase in GamePhase}
        for candidate in sorted(candidates, key=self._get_recency):
            self._queue_by_phase[candidate.phase].append(candidate)

    def fill_class(
        self, existing_games: Sequence[Candidate], class_type: ClassType, target_count: int
    ) -> list[Candidate]:
        """Return `existing_games` plus picks up to `target_count`, from warm-up to live."""
        games = list(existing_games)
        while len(games) < target_count:
            game = self._find_next_game(games, class_type)
            if game is None:
                break
            self._record_pick(game)
            games.append(game)
        return sorted(games, key=lambda game: PHASE_INDEX[game.phase])

    def find_replacement(
        self,
        phase: GamePhase,
        class_game_ids: Collection[UUID],
        class_type: ClassType,
        replaced_ids: Sequence[UUID],
    ) -> Candidate | None:
        """Prefer `phase` or the nearest one. Within it, `replaced_ids` come last, in order."""
        replacement_index_by_id = {game_id: index for index, game_id in enumerate(replaced_ids)}
        return min(
            (
                game
                for queue in self._queue_by_phase.values()
                for game in queue
                if self._is_available(game, class_game_ids, class_type)
            ),
            key=lambda game: (
                abs(PHASE_INDEX[game.phase] - PHASE_INDEX[phase]),
                replacement_index_by_id.get(game.id, -1),
                self._get_recency(game),
            ),
            default=None,
        )

    def _find_next_game(
        self, games: Sequence[Candidate], class_type: ClassType
    ) -> Candidate | None:
        game_ids = {game.id for game in games}
        phase_counts = Counter(game.phase for game in games)
        first_of_each_phase = [
            next((game for game in queue if self._is_available(game, game_ids, class_type)), None)
            for queue in self._queue_by_phase.values()
        ]
        return min(
            (game for game in first_of_each_phase if game),
            key=lambda game: (phase_counts[game.phase], self._get_recency(game)),
            default=None,
        )

    def _is_available(
        self, game: Candidate, class_game_ids: Collection[UUID], class_type: ClassType
    ) -> bool:
        return game.id not in class_game_ids and is_system_allowed(
            game.system, class_type, self._is_custom_lane
        )

    def _get_recency(self, game: Candidate) -> tuple[int, date]:
        """A pick for this plan counts as more recent than any use on a class."""
        return self._pick_number_by_id.get(game.id, 0), game.last_used_on or date.min

    def _record_pick(self, game: Candidate) -> None:
        self._pick_number_by_id[game.id] = next(self._pick_numbers)
        queue = self._queue_by_phase[game.phase]
        queue.remove(game)
        queue.append(game)
