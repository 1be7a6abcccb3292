"""The base model and the field types of every request and response."""

from collections.abc import Callable
from datetime import UTC, date, datetime, time
from typing import Annotated, Generic, TypeVar

from fastapi import Query
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
)
from pydantic.alias_generators import to_camel

from underhook.core.text import clean_multiline_text, clean_single_line_text, normalize_code

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ItemList(ApiModel, Generic[ItemT]):
    items: list[ItemT]


def build_text_validator(clean_text: Callable[[str], str]) -> BeforeValidator:
    """Apply `clean_text` before length limits. Other types are left for Pydantic to refuse."""
    return BeforeValidator(lambda value: clean_text(value) if isinstance(value, str) else value)


def remove_duplicates(items: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(items))


def validate_wall_clock_time(value: time) -> time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError("Time must be HH:MM, with no seconds and no UTC offset")
    return value


SingleLineText = Annotated[str, build_text_validator(clean_single_line_text)]
MultilineText = Annotated[str, build_text_validator(clean_multiline_text)]
TypedCode = Annotated[str, Field(min_length=1, max_length=32), build_text_validator(normalize_code)]

# The bounds keep date arithmetic and time zone conversion from overflowing.
CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2200, 1, 1))]
Instant = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))
]
WallClockTime = Annotated[
    time,
    AfterValidator(validate_wall_clock_time),
    PlainSerializer(lambda value: value.isoformat("minutes"), return_type=str, when_used="json"),
]

SearchQuery = Annotated[str, Query(max_length=100)]
LocalDateQuery = Annotated[CalendarDate, Query(alias="localDate")]
