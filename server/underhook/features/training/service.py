from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.errors import ApiError, ErrorCode
from underhook.core.text import normalize_search_text
from underhook.features.accounts.authentication import Caller, Member
from underhook.features.accounts.models import User
from underhook.features.accounts.service import lock_user, set_streak
from underhook.features.activity.service import record_changed_day
from underhook.features.games.access import build_openable_game_filter, find_games
from underhook.features.games.models import Game
from underhook.features.games.service import record_usage
from underhook.features.model_access.service import has_model_consent
from underhook.features.schedule.access import find_gym_class
from underhook.features.schedule.models import ClassSession
from underhook.features.training import rules
from underhook.features.training.access import find_own_log
from underhook.features.training.models import (
    Roll,
    TrainingLog,
    TrainingLogGame,
    TrainingLogTombstone,
)
from underhook.features.training.schemas import TrainingLogRequest
from underhook.features.xp_ledger.models import XpSourceType
from underhook.features.xp_ledger.service import Award, remove_award, set_award
from underhook.jobs.models import JobKind
from underhook.jobs.queue import enqueue_job


async def save_log(
    session: AsyncSession, caller: Caller, log_id: UUID, request: TrainingLogRequest
) -> TrainingLog:
    """Create or replace a log. A repeated or late request changes nothing."""
    require_not_future(request.date)
    user = await lock_user(session, caller.id)
    if await session.get(TrainingLogTombstone, (user.id, log_id)):
        raise ApiError(410, ErrorCode.TRAINING_LOG_DELETED, f"Training log {log_id} was deleted")

    log = await find_own_log(session, caller, log_id)
    if log is None:
        log = TrainingLog(id=log_id, user_id=user.id, gym_id=user.gym_id, game_links=[])
    elif request.edited_at and request.edited_at <= log.edited_at:
        return log
    else:
        record_changed_day(session, log.gym_id, log.date)

    class_session = await find_gym_class(session, log.gym_id, request.class_id)
    await link_games(session, caller, log, request.game_ids)
    # A deleted class leaves `class_name` without `class_id`.
    has_no_class = class_session is None and log.class_id is None
    keeps_class_name = has_no_class and request.keeps_class_name and log.date == request.date
    apply_request(log, request)
    if keeps_class_name:
        log.search_text = build_search_text(log)
    else:
        link_class(log, class_session)
    session.add(log)
    record_changed_day(session, log.gym_id, log.date)
    await set_award(session, user, XpSourceType.TRAINING_LOG, log.id, build_award(log))
    await replay_streak(session, user)
    if await has_model_consent(session, user.id):
        enqueue_job(session, JobKind.GENERATE_ADVICE, log.id)
    return log


async def delete_log(session: AsyncSession, caller: Caller, log_id: UUID) -> None:
    """Delete a log. An unused `log_id` also gets a tombstone, since its upload may be late."""
    user = await lock_user(session, caller.id)
    log = await find_own_log(session, caller, log_id)
    await session.merge(TrainingLogTombstone(user_id=user.id, log_id=log_id))
    if log:
        await session.delete(log)
        record_changed_day(session, log.gym_id, log.date)
        await remove_award(session, user, XpSourceType.TRAINING_LOG, log_id)
        await replay_streak(session, user)


def require_not_future(log_date: date) -> None:
    latest_date = rules.get_latest_log_date()
    if log_date > latest_date:
        message = f"date {log_date} is after {latest_date}"
        raise ApiError(422, ErrorCode.FUTURE_DATE, message, {"date": message})


def apply_request(log: TrainingLog, request: TrainingLogRequest) -> None:
    log.date = request.date
    log.duration_min = request.duration_min
    log.attire = request.attire
    log.notes = request.notes
    log.went_well = request.went_well
    log.struggled_with = request.struggled_with
    log.edited_at = request.edited_at or get_utc_now()
    log.rolls = [
        Roll(sort_index=index, partner=roll.partner, result=roll.result, notes=roll.notes)
        for index, roll in enumerate(request.rolls)
    ]


def link_class(log: TrainingLog, class_session: ClassSession | None) -> None:
    """Set or drop the class, and rebuild the search text, which includes the class name."""
    log.class_id = class_session.id if class_session else None
    log.class_name = class_session.name if class_session else None
    log.search_text = build_search_text(log)


async def link_games(
    session: AsyncSession, caller: Caller, log: TrainingLog, game_ids: list[UUID]
) -> None:
    """Link those of `game_ids` that the log already has or that `caller` may open."""
    is_linked = Game.id.in_([link.game_id for link in log.game_links])
    games = await find_games(session, game_ids, is_linked | build_openable_game_filter(caller))
    if isinstance(caller, Member):
        await record_usage(session, caller.gym_id, [game.id for game in games])
    log.game_links = [
        TrainingLogGame(game_id=game.id, game=game, sort_index=index)
        for index, game in enumerate(games)
    ]


def build_search_text(log: TrainingLog) -> str:
    roll_texts = [f"{roll.partner} {roll.notes}" for roll in log.rolls]
    texts = [log.class_name or "", log.notes, *roll_texts, *(game.title for game in log.games)]
    return normalize_search_text(" ".join(texts))


def build_award(log: TrainingLog) -> Award:
    return Award(
        xp=rules.calculate_log_xp(len(log.rolls)),
        skill_points=rules.calculate_skill_points(
            [*log.went_well, *log.struggled_with], [game.system for game in log.games]
        ),
        earned_on=log.date,
    )


async def replay_streak(session: AsyncSession, user: User) -> None:
    log_dates = list(
        await session.scalars(select(TrainingLog.date).where(TrainingLog.user_id == user.id))
    )
    last_date = max(log_dates, default=None)
    streak_days = rules.calculate_streak_days(log_dates, last_date) if last_date else 0
    set_streak(user, streak_days, last_date)
