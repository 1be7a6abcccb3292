from dataclasses import asdict

import httpx
from pydantic import (
    BaseModel,
    Field,
    HttpUrl,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings

from underhook.core.services import LanguageModelError, PromptMessage


class LanguageModelSettings(BaseSettings):
    language_model_url: HttpUrl | None = None
    language_model_name: str | None = None
    language_model_api_key: SecretStr | None = None

    @field_validator("language_model_name")
    @classmethod
    def require_name_with_url(cls, name: str | None, info: ValidationInfo) -> str | None:
        if (name is None) != (info.data.get("language_model_url") is None):
            raise ValueError("LANGUAGE_MODEL_URL and LANGUAGE_MODEL_NAME must be set together")
        return name


class CompletionMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class ChatCompletionsModel:
    """A client of the OpenAI-compatible chat completions API."""

    def __init__(self, settings: LanguageModelSettings) -> None:
        api_key = settings.language_model_api_key
        self._model_name = settings.language_model_name
        self._client = httpx.AsyncClient(
            base_url=str(settings.language_model_url),
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            # httpx times each read separately, so the caller limits the total time instead.
            timeout=None,
        )

    async def generate_reply(self, messages: list[PromptMessage]) -> str:
        choice = (await self._request_completion(messages)).choices[0]
        if choice.message.refusal or choice.finish_reason == "content_filter":
            raise LanguageModelError("The model refused the request")
        return choice.message.content or ""

    async def _request_completion(self, messages: list[PromptMessage]) -> Completion:
        body = {"model": self._model_name, "messages": [asdict(message) for message in messages]}
        try:
            response = await self._client.post("chat/completions", json=body)
            if not response.is_success:
                raise LanguageModelError(f"The model's server returned {response.status_code}")
            return Completion.model_validate_json(response.content)
        except (httpx.HTTPError, ValidationError) as error:
            raise LanguageModelError(f"The request failed with {type(error).__name__}") from error
