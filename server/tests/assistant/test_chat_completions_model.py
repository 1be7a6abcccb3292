"""The production adapter against a local HTTP server."""

import asyncio

import pytest
from aiohttp import test_utils, web

from underhook.adapters.chat_completions_model import ChatCompletionsModel, LanguageModelSettings
from underhook.core.errors import ApiError
from underhook.core.services import PromptMessage
from underhook.features.model_access import generation

PROMPT = [PromptMessage("user", "Hello")]


def build_completion(finish_reason="stop", **message):
    return {
        "choices": [{"message": {"role": "assistant", **message}, "finish_reason": finish_reason}]
    }


async def generate_through_server(handle_request):
    application = web.Application()
    application.router.add_post("/v1/chat/completions", handle_request)
    async with test_utils.TestServer(application) as server:
        settings = LanguageModelSettings(
            language_model_url=str(server.make_url("/v1")),
            language_model_name="local-model",
            language_model_api_key="test-key",
        )
        return await generation.generate_text(ChatCompletionsModel(settings), PROMPT)


async def test_request_carries_the_key_the_model_and_the_messages():
    received = []

    async def handle_request(request):
        received.extend([request.headers["Authorization"], await request.json()])
        return web.json_response(build_completion(content="Hi"))

    await generate_through_server(handle_request)

    assert received == [
        "Bearer test-key",
        {"model": "local-model", "messages": [{"role": "user", "content": "Hello"}]},
    ]


async def test_success_returns_the_content():
    async def handle_request(_request):
        return web.json_response(build_completion(content="Frame early.\n"))

    assert await generate_through_server(handle_request) == "Frame early."


@pytest.mark.parametrize(
    ("status", "body"),
    [
        pytest.param(200, build_completion(content=None, refusal="I can't help"), id="refusal"),
        pytest.param(200, build_completion("content_filter", content="Part"), id="filtered"),
        pytest.param(200, build_completion(content=" \n"), id="empty answer"),
        pytest.param(200, {"choices": []}, id="no choice"),
        pytest.param(429, {"error": {}}, id="429"),
        pytest.param(500, {"error": {}}, id="500"),
    ],
)
async def test_unusable_response_fails_the_generation(status, body):
    async def handle_request(_request):
        return web.json_response(body, status=status)

    with pytest.raises(ApiError, match="no answer"):
        await generate_through_server(handle_request)


async def test_stalled_server_times_out(monkeypatch):
    monkeypatch.setattr(generation, "TIMEOUT_SECONDS", 0.2)

    async def handle_request(_request):
        await asyncio.Event().wait()

    with pytest.raises(ApiError, match="no answer"):
        await generate_through_server(handle_request)


def test_url_without_a_model_name_is_refused():
    with pytest.raises(ValueError, match="LANGUAGE_MODEL_NAME"):
        LanguageModelSettings(language_model_url="http://127.0.0.1/v1")
