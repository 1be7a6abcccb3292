from tests.support.api import parse_json


async def create_parent(api, coach, display_name="Marie Tremblay"):
    return await api.create_member(coach, display_name, role="parent")


async def create_child(parent, name="Léo", **fields):
    return parse_json(await parent.post("/children", json={"name": name, "age": 9} | fields))
