from uuid import UUID

from tests.authorization.matrix import register_case, register_own_data_case
from underhook.features.accounts.models import Role, User

register_own_data_case("list_children", "GET", "/children")
register_own_data_case("list_gym_children", "GET", "/gym/children", coach_only=True)


async def convert_student_to_parent(scenario):
    async with scenario.context.database.begin_transaction() as session:
        user = await session.get_one(User, UUID(scenario.student.id))
        user.role = Role.PARENT


@register_case("create_child", allowed="student", other_coach=403, other_member=403)
async def arrange_create_child(scenario):
    await convert_student_to_parent(scenario)
    return lambda client: client.post("/children", json={"name": "Léo", "age": 9})
