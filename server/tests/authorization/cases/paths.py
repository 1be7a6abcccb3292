from tests.authorization.matrix import SUCCESS, register_case, register_own_data_case
from tests.support.paths import create_path, delete_completion, put_completion, put_path

GYM_ONLY = {"allowed": "student", "other_coach": 404, "other_member": SUCCESS}
COACH_ONLY = {"allowed": "coach", "other_coach": 404, "other_member": 403}


def register_path_case(operation, outcomes, send):
    @register_case(operation, **outcomes)
    async def arrange_request(scenario):
        path = await create_path(scenario.coach)
        return lambda client: send(client, path)


register_own_data_case("list_paths", "GET", "/paths")
register_path_case("get_path", GYM_ONLY, lambda client, path: client.get(f"/paths/{path['id']}"))
register_path_case("save_path", COACH_ONLY, lambda client, path: put_path(client, path["id"]))
register_path_case(
    "delete_path", COACH_ONLY, lambda client, path: client.delete(f"/paths/{path['id']}")
)
register_path_case(
    "complete_path_step", GYM_ONLY, lambda client, path: put_completion(client, path["steps"][0])
)
register_path_case(
    "reset_path_step", GYM_ONLY, lambda client, path: delete_completion(client, path["steps"][0])
)


@register_case("list_student_paths", **COACH_ONLY)
async def arrange_list_student_paths(scenario):
    return lambda client: client.get(f"/students/{scenario.student.id}/paths")
