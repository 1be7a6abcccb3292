import tomllib
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.gyms import SeedGym
from underhook.core.clock import get_week_start
from underhook.core.enums import System
from underhook.features.accounts.models import User
from underhook.features.games.models import Game
from underhook.features.games.partners import link_partner
from underhook.features.games.schemas import CreateGameRequest
from underhook.features.games.service import create_game
from underhook.features.planning.rules import Candidate, Planner
from underhook.features.planning.schemas import PlanSettingsRequest
from underhook.features.planning.service import fill_week
from underhook.features.schedule.class_games import replace_class_games
from underhook.features.schedule.models import DEFAULT_GAMES_TARGET, ClassSession, ClassType
from underhook.features.schedule.timetable import CLASS_ORDER
from underhook.features.training.access import LOG_LOAD_OPTIONS
from underhook.features.training.models import TrainingLog
from underhook.features.training.schemas import TrainingLogRequest
from underhook.features.training.service import save_log

CATALOG = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
# The focus of this week, then of each earlier week.
WEEKLY_FOCUSES = [
    System.GUARD_RETENTION,
    System.MOUNT,
    System.GUARD_PASSING,
    System.SIDE_CONTROL,
    System.STANDING,
]
DRAFT_GAME_COUNT = 5
LOG_LINK_PERIOD = timedelta(days=7)


async def create_games(session: AsyncSession, coach: User, catalog_key: str) -> list[Game]:
    requests = [CreateGameRequest.model_validate(entry) for entry in CATALOG[catalog_key]]
    return [await create_game(session, coach.id, request) for request in requests]


async def plan_classes(
    session: AsyncSession, seed: SeedGym, games: list[Game]
) -> dict[UUID, list[UUID]]:
    """Give games to the taught classes up to next Monday."""
    week_start = get_week_start(seed.today)
    classes = await session.scalars(
        select(ClassSession)
        .where(
            ClassSession.gym_id == seed.gym.id,
            ClassSession.type != ClassType.OPEN_MAT,
            ClassSession.date <= week_start + timedelta(weeks=1),
        )
        .order_by(*CLASS_ORDER)
    )
    candidates = [Candidate(game.id, game.system, game.phase) for game in games]
    planners = [
        Planner([game for game in candidates if game.system == focus], is_custom_lane=False)
        for focus in WEEKLY_FOCUSES
    ]
    game_ids_by_class_id = {}
    for class_session in classes:
        weeks_ago = max((week_start - get_week_start(class_session.date)) // timedelta(weeks=1), 0)
        planner = planners[weeks_ago % len(planners)]
        picks = planner.fill_class([], class_session.type, DEFAULT_GAMES_TARGET)
        game_ids_by_class_id[class_session.id] = [game.id for game in picks]
    await replace_class_games(session, seed.gym.id, game_ids_by_class_id)
    return game_ids_by_class_id


async def link_logs(
    session: AsyncSession, seed: SeedGym, game_ids_by_class_id: dict[UUID, list[UUID]]
) -> None:
    """Add the games of its class to each recent log and to each log of the test student."""
    result = await session.execute(
        select(TrainingLog, User)
        .join(User, User.id == TrainingLog.user_id)
        .where(
            TrainingLog.class_id.is_not(None),
            (User.id == seed.students[0].id) | (TrainingLog.date >= seed.today - LOG_LINK_PERIOD),
        )
        .options(*LOG_LOAD_OPTIONS)
    )
    for log, author in result.all():
        if log.class_id in game_ids_by_class_id:
            request = TrainingLogRequest.model_validate(log)
            request.game_ids = game_ids_by_class_id[log.class_id]
            request.edited_at = None
            await save_log(session, seed.build_member(author), log.id, request)


async def seed_games(session: AsyncSession, seed: SeedGym) -> None:
    games = await create_games(session, seed.coach, "gym_games")
    await create_games(session, seed.partner_coach, "partner_games")
    await link_partner(session, seed.coach.id, seed.partner_coach.id)
    await link_logs(session, seed, await plan_classes(session, seed, games))

    next_week_start = get_week_start(seed.today) + timedelta(weeks=1)
    settings = PlanSettingsRequest(systems=WEEKLY_FOCUSES[:1], games_per_class=DRAFT_GAME_COUNT)
    await fill_week(session, seed.build_member(seed.coach), next_week_start, settings)
