import pytest

from tests.support.chat import create_conversation


@pytest.fixture
async def teammate(api, coach):
    return await api.create_member(coach, "Éléonore Côté")


@pytest.fixture
async def group(coach, student, teammate):
    return await create_conversation(coach, student, teammate, name="Competition team")


@pytest.fixture
async def direct(student, teammate):
    return await create_conversation(student, teammate)
