"""Keyset pagination. A cursor is the encoded sort key of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from underhook.core.errors import ApiError, ErrorCode
from underhook.core.schemas import ApiModel, CalendarDate, Instant, WallClockTime

ItemT = TypeVar("ItemT")
SortColumn = ColumnElement[Any] | QueryableAttribute[Any]

CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    bool: TypeAdapter(bool),
    date: TypeAdapter(CalendarDate),
    datetime: TypeAdapter(Instant),
    int: TypeAdapter(Annotated[int, Field(ge=-(2**31), lt=2**31)]),
    str: TypeAdapter(Annotated[str, Field(pattern=r"^[^\x00]*$")]),
    time: TypeAdapter(WallClockTime),
    UUID: TypeAdapter(UUID),
}


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 30,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


def encode_cursor(sort_values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_values)).decode()


def decode_cursor(cursor: str, sort_columns: Sequence[SortColumn]) -> tuple[object, ...]:
    try:
        return tuple(
            CURSOR_VALUE_ADAPTERS[column.type.python_type].validate_python(value)
            for column, value in zip(
                sort_columns, from_json(urlsafe_b64decode(cursor)), strict=True
            )
        )
    except (TypeError, ValueError) as error:
        raise ApiError(422, ErrorCode.INVALID_REQUEST, "cursor is malformed") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[ItemT],
    page: PageRequest,
    sort_columns: Sequence[SortColumn],
    *,
    descending: bool = False,
) -> tuple[list[ItemT], str | None]:
    """Return one page and the next cursor. Together, `sort_columns` must identify a row."""
    if page.cursor:
        sort_key = tuple_(*sort_columns)
        last_key = decode_cursor(page.cursor, sort_columns)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    result = await session.execute(
        statement.add_columns(*sort_columns).order_by(*ordering).limit(page.limit + 1)
    )
    rows = result.all()
    page_rows = rows[: page.limit]
    next_cursor = encode_cursor(page_rows[-1][1:]) if len(rows) > page.limit else None
    return [row[0] for row in page_rows], next_cursor
