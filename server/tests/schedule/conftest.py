import pytest

from tests.support.schedule import create_class, reserve_spot


@pytest.fixture
async def second_student(api, coach):
    return await api.create_member(coach, "Sam Lee")


@pytest.fixture
async def open_class(coach):
    return await create_class(coach)


@pytest.fixture
async def full_class(coach, student):
    """A class whose only spot belongs to `student`."""
    class_session = await create_class(coach, capacity=1)
    await reserve_spot(student, class_session)
    return class_session
