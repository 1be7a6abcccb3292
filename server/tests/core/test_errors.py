import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from tests.support.api import parse_error
from tests.support.training import put_log
from underhook.core.logs import format_exception_without_message

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = b" " * (2 * 1024 * 1024)


async def stream_oversized_body():
    yield OVERSIZED_BODY


async def test_unknown_route_has_the_error_body(api):
    assert parse_error(await api.anonymous.get("/missing")) == (404, "not_found")


async def test_malformed_json_has_the_error_body(api):
    response = await api.anonymous.post("/auth/request", content=b"{", headers=JSON_HEADERS)

    assert parse_error(response) == (422, "invalid_request")


async def test_oversized_body_is_refused(api):
    response = await api.anonymous.post(
        "/auth/request", content=OVERSIZED_BODY, headers=JSON_HEADERS
    )

    assert parse_error(response) == (413, "payload_too_large")


async def test_oversized_body_without_content_length_is_refused(api):
    response = await api.anonymous.post(
        "/auth/request", content=stream_oversized_body(), headers=JSON_HEADERS
    )

    assert parse_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("error", "expected"),
    [(ConnectionResetError(), (503, "service_unavailable")), (KeyError(), (500, "internal_error"))],
)
async def test_failed_commit_is_reported_as_a_failure(student, monkeypatch, error, expected):
    async def fail_commit(_session):
        raise error

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)

    assert parse_error(await put_log(student)) == expected


def test_logged_exception_omits_its_message():
    error = ValueError("private note")

    assert format_exception_without_message((ValueError, error, None)) == "ValueError"
