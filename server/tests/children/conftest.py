import pytest

from tests.support.children import create_child, create_parent


@pytest.fixture
async def parent(api, coach):
    return await create_parent(api, coach)


@pytest.fixture
async def child(parent):
    return await create_child(parent)
