import pytest

from tests.support.children import create_child


@pytest.fixture
async def child(parent):
    return await create_child(parent)
