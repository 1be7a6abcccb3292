from uuid import UUID

from tests.authorization.matrix import register_case, register_own_data_case
from tests.support.children import (
    create_child,
    delete_child,
    patch_child,
    put_child_rank,
    put_parent_resources,
)
from tests.support.classroom import create_video
from underhook.features.accounts.models import Role, User

register_own_data_case("list_children", "GET", "/children")
register_own_data_case("list_gym_children", "GET", "/gym/children", coach_only=True)
register_own_data_case("list_parent_resources", "GET", "/parent-resources")


async def convert_student_to_parent(scenario):
    async with scenario.context.database.begin_transaction() as session:
        user = await session.get_one(User, UUID(scenario.student.id))
        user.role = Role.PARENT


@register_case("create_child", allowed="student", other_coach=403, other_member=403)
async def arrange_create_child(scenario):
    await convert_student_to_parent(scenario)
    return lambda client: client.post("/children", json={"name": "Léo", "age": 9})


async def create_student_child(scenario):
    await convert_student_to_parent(scenario)
    return await create_child(scenario.student)


@register_case("update_child", allowed="student", other_coach=404, other_member=404)
async def arrange_update_child(scenario):
    child = await create_student_child(scenario)
    return lambda client: patch_child(client, child, age=10)


@register_case("delete_child", allowed="student", other_coach=404, other_member=404)
async def arrange_delete_child(scenario):
    child = await create_student_child(scenario)
    return lambda client: delete_child(client, child)


@register_case("set_child_rank", allowed="coach", other_coach=404, other_member=403)
async def arrange_set_child_rank(scenario):
    child = await create_student_child(scenario)
    return lambda client: put_child_rank(client, child)


@register_case("replace_parent_resources", allowed="coach", other_coach=404, other_member=403)
async def arrange_replace_parent_resources(scenario):
    video = await create_video(scenario.coach)
    return lambda client: put_parent_resources(client, video)
