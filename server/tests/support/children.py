from tests.support.api import parse_json


async def create_parent(api, coach, display_name="Marie Tremblay"):
    return await api.create_member(coach, display_name, role="parent")


async def create_child(parent, name="Léo", **fields):
    return parse_json(await parent.post("/children", json={"name": name, "age": 9} | fields))


async def patch_child(parent, child, **changes):
    return await parent.patch(f"/children/{child['id']}", json=changes)


async def delete_child(parent, child):
    return await parent.delete(f"/children/{child['id']}")


async def put_child_rank(coach, child, **fields):
    body = {"belt": "grey_white", "stripes": 3, "beltProgressPct": 72} | fields
    return await coach.put(f"/children/{child['id']}/rank", json=body)


async def put_parent_resources(coach, *videos):
    body = {"videoIds": [video["id"] for video in videos]}
    return await coach.put("/parent-resources", json=body)
