from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from underhook.core.clock import get_utc_now
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.features.accounts.authentication import Caller, Member
from underhook.features.accounts.service import lock_user
from underhook.features.activity.service import record_changed_day
from underhook.features.check_ins.access import (
    build_inbox_filter,
    find_own_check_in,
    lock_inbox_check_in,
)
from underhook.features.check_ins.models import CheckIn
from underhook.features.check_ins.schemas import (
    CheckInRequest,
    CheckInResponse,
    InboxCheckInResponse,
)
from underhook.features.notifications.contents import CheckInReceivedContent, CheckInRepliedContent
from underhook.features.notifications.service import mark_handled_notifications_read, notify_users


async def save_check_in(
    session: AsyncSession, caller: Caller, check_in_id: UUID, request: CheckInRequest
) -> CheckIn:
    """Create a check-in. A repeated request returns the stored one."""
    await lock_user(session, caller.id)
    if stored_check_in := await find_own_check_in(session, caller.id, check_in_id):
        return stored_check_in

    now = get_utc_now()
    check_in = CheckIn(
        id=check_in_id,
        user_id=caller.id,
        mood=request.mood,
        note=request.note,
        created_at=min(request.created_at or now, now),
    )
    if isinstance(caller, Member):
        check_in.gym_id = caller.gym_id
        local_time = check_in.created_at.astimezone(ZoneInfo(caller.time_zone))
        record_changed_day(session, caller.gym_id, local_time.date())
        content = CheckInReceivedContent(mood=request.mood)
        notify_users(session, [caller.coach_id], content, actor_id=caller.id)
    session.add(check_in)
    return check_in


async def reply_to_check_in(
    session: AsyncSession, coach: Member, check_in_id: UUID, reply_text: str
) -> None:
    check_in = await lock_inbox_check_in(session, coach, check_in_id)
    if check_in.reply_text != reply_text:
        check_in.reply_text = reply_text
        check_in.replied_at = get_utc_now()
        notify_users(session, [check_in.user_id], CheckInRepliedContent(), actor_id=coach.id)
        await mark_handled_notifications_read(
            session, coach.id, CheckInReceivedContent, [check_in.user_id]
        )


async def list_own_check_ins(
    session: AsyncSession, user_id: UUID, page: PageRequest
) -> Page[CheckInResponse]:
    statement = select(CheckIn).where(CheckIn.user_id == user_id)
    check_ins, next_cursor = await fetch_page(
        session, statement, page, [CheckIn.created_at, CheckIn.id], descending=True
    )
    items = [CheckInResponse.model_validate(check_in) for check_in in check_ins]
    return Page(items=items, next_cursor=next_cursor)


async def list_inbox(
    session: AsyncSession, coach: Member, author_id: UUID | None, page: PageRequest
) -> Page[InboxCheckInResponse]:
    statement = select(CheckIn).where(build_inbox_filter(coach)).options(joinedload(CheckIn.author))
    if author_id:
        statement = statement.where(CheckIn.user_id == author_id)
    check_ins, next_cursor = await fetch_page(
        session,
        statement,
        page,
        [CheckIn.is_unanswered, CheckIn.created_at, CheckIn.id],
        descending=True,
    )
    items = [InboxCheckInResponse.model_validate(check_in) for check_in in check_ins]
    return Page(items=items, next_cursor=next_cursor)


async def count_unanswered_check_ins(session: AsyncSession, coach: Member) -> int:
    statement = select(func.count()).where(build_inbox_filter(coach), CheckIn.is_unanswered)
    return (await session.execute(statement)).scalar_one()
