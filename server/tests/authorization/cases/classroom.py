from tests.authorization.matrix import SUCCESS, register_case, register_own_data_case
from tests.support.classroom import create_item, create_label, grant_access, put_item

OWNER_ONLY = {"allowed": "coach", "other_coach": 404, "other_member": 403}


def register_classroom_case(operation, method, route, other_member=SUCCESS):
    """Register an operation on an unlisted classroom to which only the student has access."""

    @register_case(operation, allowed="student", other_coach=404, other_member=other_member)
    async def arrange_request(scenario):
        await grant_access(scenario.coach, scenario.student)
        return lambda client: client.request(method, f"/classrooms/{scenario.coach.id}{route}")


register_own_data_case("list_classrooms", "GET", "/classrooms")
register_own_data_case("search_classroom_directory", "GET", "/classroom-directory")
register_own_data_case(
    "update_classroom", "PUT", "/classroom", coach_only=True, json={"title": "The Guard Lab"}
)
register_classroom_case("get_classroom", "GET", "")
register_classroom_case("list_classroom_items", "GET", "/items", other_member=403)
register_classroom_case("list_classroom_previews", "GET", "/previews")
register_classroom_case("record_classroom_visit", "PUT", "/visit")
register_classroom_case("request_classroom_access", "PUT", "/access-request")


@register_case("save_classroom_label", **OWNER_ONLY)
async def arrange_rename_label(scenario):
    tab = await create_label(scenario.coach, "Guard")
    return lambda client: client.put(f"/classroom/labels/tabs/{tab['id']}", json={"name": "Top"})


@register_case("reorder_classroom_labels", **OWNER_ONLY)
async def arrange_reorder_labels(scenario):
    tab = await create_label(scenario.coach, "Guard")
    return lambda client: client.put("/classroom/labels/tabs", json={"ids": [tab["id"]]})


@register_case("delete_classroom_label", **OWNER_ONLY)
async def arrange_delete_label(scenario):
    category = await create_label(scenario.coach, "Wins", "categories")
    return lambda client: client.delete(f"/classroom/labels/categories/{category['id']}")


@register_case("save_classroom_item", **OWNER_ONLY)
async def arrange_move_item(scenario):
    video, tab = await create_item(scenario.coach), await create_label(scenario.coach, "Guard")
    return lambda client: put_item(client, video, tab)


@register_case("remove_classroom_item", **OWNER_ONLY)
async def arrange_remove_item(scenario):
    video = await create_item(scenario.coach)
    return lambda client: client.delete(f"/classroom/items/{video['id']}")
