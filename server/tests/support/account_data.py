from sqlalchemy import text

from tests.support.api import parse_json
from underhook.core.models import Base


async def get_membership_path(client):
    return f"/gyms/{(await client.get_json('/me'))['gym']['id']}/membership"


async def leave_gym(client):
    parse_json(await client.delete(await get_membership_path(client)))


async def join_gym(client, coach):
    body = {"inviteCode": coach.invite_code, "role": "student", "displayName": "Alex Martin"}
    parse_json(await client.post("/gyms/join", json=body))


async def delete_account(client):
    parse_json(await client.delete("/me"))


async def export_sections(client):
    return (await client.get_json("/me/export"))["sections"]


async def list_tables_containing(context, *values):
    """Search the text form of every row of every table."""
    parameters = {"patterns": [f"%{value}%" for value in values]}
    async with context.database.begin_transaction() as session:
        return [
            name
            for name in Base.metadata.tables
            if await session.scalar(
                text(f'SELECT count(*) FROM "{name}" AS t WHERE t::text LIKE ANY(:patterns)'),
                parameters,
            )
        ]
