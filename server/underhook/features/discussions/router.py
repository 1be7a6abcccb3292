from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from underhook.core.context import Context, Transaction
from underhook.core.errors import NotFoundError
from underhook.core.pagination import Page, PageQuery
from underhook.core.schemas import ItemList, SearchQuery
from underhook.features.accounts.access import CurrentMember
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.classroom.router import CoachIdPath
from underhook.features.discussions import feed, mentions, service
from underhook.features.discussions.access import load_visible_post
from underhook.features.discussions.schemas import (
    CreatePostRequest,
    PostFlagRequest,
    PostRequest,
    PostResponse,
)
from underhook.features.media.models import Media
from underhook.features.media.schemas import StreamResponse
from underhook.features.media.service import build_stream_response

router = APIRouter(tags=["discussions"])


@router.get("/classrooms/{coachId}/posts")
async def list_posts(
    context: Context,
    session: Transaction,
    member: CurrentMember,
    coach_id: CoachIdPath,
    page: PageQuery,
    category_id: Annotated[UUID | None, Query(alias="categoryId")] = None,
    search: SearchQuery = "",
    is_unanswered: Annotated[bool, Query(alias="isUnanswered")] = False,
) -> Page[PostResponse]:
    post_filter = feed.PostFilter(coach_id, category_id, search, is_unanswered)
    return await feed.list_posts(session, context.settings, member, post_filter, page)


@router.post("/classrooms/{coachId}/posts", status_code=201)
async def create_post(
    context: Context,
    session: Transaction,
    member: CurrentMember,
    coach_id: CoachIdPath,
    body: CreatePostRequest,
) -> PostResponse:
    await service.create_post(session, member, coach_id, body)
    return await feed.get_post(session, context.settings, member, body.id)


@router.get("/classrooms/{coachId}/mention-candidates")
async def list_mention_candidates(
    session: Transaction, member: CurrentMember, coach_id: CoachIdPath, search: SearchQuery = ""
) -> ItemList[PersonResponse]:
    users = await mentions.list_candidates(session, member, coach_id, search)
    return ItemList(items=[PersonResponse.model_validate(user) for user in users])


@router.get("/posts/{id}")
async def get_post(
    context: Context, session: Transaction, member: CurrentMember, id: UUID
) -> PostResponse:
    return await feed.get_post(session, context.settings, member, id)


@router.put("/posts/{id}")
async def update_post(
    context: Context, session: Transaction, member: CurrentMember, id: UUID, body: PostRequest
) -> PostResponse:
    await service.update_post(session, member, id, body)
    return await feed.get_post(session, context.settings, member, id)


@router.delete("/posts/{id}", status_code=204)
async def delete_post(session: Transaction, member: CurrentMember, id: UUID) -> None:
    await service.delete_post(session, member, id)


@router.get("/posts/{id}/replies")
async def list_post_replies(
    context: Context, session: Transaction, member: CurrentMember, id: UUID, page: PageQuery
) -> Page[PostResponse]:
    return await feed.list_replies(session, context.settings, member, id, page)


@router.get("/posts/{id}/stream")
async def get_post_stream(
    context: Context, session: Transaction, member: CurrentMember, id: UUID
) -> StreamResponse:
    post = await load_visible_post(session, member, id)
    if post.media_id is None:
        raise NotFoundError("Video of post", id)
    return build_stream_response(context.settings, await session.get_one(Media, post.media_id))


@router.put("/posts/{id}/pinned", status_code=204)
async def set_post_pinned(
    session: Transaction, member: CurrentMember, id: UUID, body: PostFlagRequest
) -> None:
    await service.set_pinned(session, member, id, body.is_enabled)


@router.put("/posts/{id}/liked", status_code=204)
async def set_post_liked(
    session: Transaction, member: CurrentMember, id: UUID, body: PostFlagRequest
) -> None:
    await service.set_liked(session, member, id, body.is_enabled)


@router.put("/posts/{id}/followed", status_code=204)
async def set_post_followed(
    session: Transaction, member: CurrentMember, id: UUID, body: PostFlagRequest
) -> None:
    await service.set_followed(session, member, id, body.is_enabled)


@router.put("/posts/{id}/author-block", status_code=204)
async def block_post_author(session: Transaction, member: CurrentMember, id: UUID) -> None:
    """Block the author, who may belong to another gym."""
    await service.block_author(session, member, id)
