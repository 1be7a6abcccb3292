from collections import Counter
from dataclasses import dataclass
from datetime import date

from hypothesis import given
from hypothesis import strategies as st

from underhook.core.enums import System
from underhook.features.games.models import GamePhase
from underhook.features.planning.rules import Candidate, Planner
from underhook.features.schedule.models import ClassType

games = st.builds(
    Candidate,
    id=st.uuids(),
    system=st.sampled_from([System.MOUNT, System.LEG_ENTANGLEMENTS]),
    phase=st.sampled_from(GamePhase),
    last_used_on=st.none() | st.dates(date(2026, 11, 1), date(2027, 1, 17)),
)
libraries = st.lists(games, max_size=16, unique_by=lambda game: game.id)


@dataclass(frozen=True)
class FillCase:
    existing: list[Candidate]
    # The library's games that the class may receive.
    eligible: list[Candidate]
    class_type: ClassType
    target_count: int
    planner: Planner
    result: list[Candidate]

    @property
    def added(self):
        return [game for game in self.result if game not in self.existing]

    @property
    def skipped(self):
        return [game for game in self.eligible if game not in self.result]


@st.composite
def fill_cases(draw):
    library = draw(libraries)
    existing = draw(st.permutations(library))[: draw(st.integers(0, 7))]
    class_type = draw(st.sampled_from([ClassType.ADVANCED, ClassType.KIDS]))
    is_custom_lane = draw(st.booleans())
    target_count = draw(st.integers(1, 6))
    allows_every_system = is_custom_lane and class_type == ClassType.ADVANCED
    eligible = [
        game
        for game in library
        if game not in existing and (allows_every_system or game.system == System.MOUNT)
    ]
    planner = Planner(library, is_custom_lane)
    result = planner.fill_class(existing, class_type, target_count)
    return FillCase(existing, eligible, class_type, target_count, planner, result)


@given(fill_cases())
def test_existing_games_are_kept(case):
    assert set(case.existing) <= set(case.result)


@given(fill_cases())
def test_no_game_repeats_within_a_class(case):
    assert len(set(case.result)) == len(case.result)


@given(fill_cases())
def test_only_eligible_games_are_added(case):
    assert set(case.added) <= set(case.eligible)


@given(fill_cases())
def test_open_slots_fill_while_eligible_games_remain(case):
    open_slot_count = max(case.target_count - len(case.existing), 0)

    assert len(case.added) == min(open_slot_count, len(case.eligible))


@given(fill_cases())
def test_slots_run_from_warmup_to_live(case):
    phases = [game.phase for game in case.result]

    assert phases == sorted(phases, key=["warmup", "drill", "positional", "live"].index)


@given(fill_cases())
def test_no_filled_phase_exceeds_an_available_phase_by_more_than_one(case):
    counts = Counter(game.phase for game in case.result)

    assert all(
        counts[added.phase] <= counts[skipped.phase] + 1
        for added in case.added
        for skipped in case.skipped
    )


@given(fill_cases())
def test_least_recently_used_games_of_a_phase_are_picked(case):
    assert all(
        (added.last_used_on or date.min) <= (skipped.last_used_on or date.min)
        for added in case.added
        for skipped in case.skipped
        if added.phase == skipped.phase
    )


@given(fill_cases(), st.sampled_from(GamePhase))
def test_replacement_is_an_eligible_game_outside_the_class_if_one_exists(case, phase):
    game_ids = [game.id for game in case.result]

    replacement = case.planner.find_replacement(phase, game_ids, case.class_type, [])

    assert replacement in (case.skipped or [None])


@given(libraries)
def test_week_uses_every_game_before_repeating_one(library):
    planner = Planner(library, is_custom_lane=True)

    picks = [planner.fill_class([], ClassType.ADVANCED, 1)[0] for _ in library]

    assert set(picks) == set(library)
