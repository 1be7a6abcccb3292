import pytest

from tests.support.classroom import grant_access
from tests.support.discussions import create_post


@pytest.fixture
async def author(coach, student):
    await grant_access(coach, student)
    return student


@pytest.fixture
async def reader(api, coach):
    member = await api.create_member(coach, "Sam Lee")
    await grant_access(coach, member)
    return member


@pytest.fixture
async def post(author, coach):
    return await create_post(author, coach)
