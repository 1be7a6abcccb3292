import pytest

from tests.support.schedule import create_class


@pytest.fixture
async def class_session(coach):
    return await create_class(coach)
