from typing import Generic, TypeVar

from pydantic import Field

from underhook.core.errors import ErrorResponse
from underhook.core.schemas import ApiModel

ResultT = TypeVar("ResultT")


class SocketCredentials(ApiModel):
    token: str = Field(max_length=2000)


class Acknowledgement(ApiModel, Generic[ResultT]):
    """The answer to a client event. Exactly one of `result` and `error` is null."""

    status: int = Field(description="The HTTP status code of the same outcome")
    result: ResultT | None = None
    error: ErrorResponse | None = None
