from unittest.mock import AsyncMock

import pytest


class RecordingModel:
    def __init__(self):
        self.generate_reply = AsyncMock(return_value="Frame early.")

    def get_last_prompt_text(self):
        [messages] = self.generate_reply.await_args.args
        return "\n".join(message.content for message in messages)


@pytest.fixture
def model(context, monkeypatch):
    recording_model = RecordingModel()
    monkeypatch.setattr(
        context.services.language_model, "generate_reply", recording_model.generate_reply
    )
    return recording_model
