from functools import partial

from httpx import Response

from tests.authorization.matrix import SUCCESS, register_case, register_own_data_case
from tests.support.chat import build_message, create_conversation, store_message
from tests.support.sockets import serve_sockets

register_participant_case = partial(
    register_case, allowed="student", other_coach=404, other_member=404
)


def create_group(scenario):
    return create_conversation(scenario.student, scenario.coach, name="Team")


def register_group_case(operation, method, path_suffix, **request):
    @register_participant_case(operation)
    async def arrange_request(scenario):
        group = await create_group(scenario)
        return lambda client: client.request(method, group["path"] + path_suffix, **request)


async def emit_event(scenario, client, name, payload):
    """Connect and emit as `client`, and return the outcome in the form of an HTTP response."""
    async with serve_sockets(scenario.api.transport.app) as connect_socket:
        connection = await connect_socket(client)
        if connection.refusal:
            assert connection.refusal["code"] == "unauthenticated"
            return Response(401, json=connection.refusal)
        acknowledgement = await connection.emit_event(name, payload)
        return Response(acknowledgement["status"], json=acknowledgement)


register_own_data_case("list_conversations", "GET", "/conversations")
register_own_data_case("count_unread_messages", "GET", "/conversations/unread-count")
register_group_case("get_conversation", "GET", "")
register_group_case("update_conversation", "PATCH", "", json={"name": "Open mat"})
register_group_case("mark_conversation_read", "POST", "/read", json={"sequence": 1})
register_group_case("list_participants", "GET", "/participants")
register_group_case("list_messages", "GET", "/messages")


@register_case("create_conversation", allowed="student", other_coach=404, other_member=SUCCESS)
async def arrange_create_conversation(scenario):
    return lambda client: client.post("/conversations", json={"memberIds": [scenario.coach.id]})


@register_participant_case("add_participants")
async def arrange_add_participants(scenario):
    group = await create_group(scenario)
    body = {"memberIds": [scenario.coach.id]}
    return lambda client: client.post(f"{group['path']}/participants", json=body)


@register_participant_case("remove_participant")
async def arrange_remove_participant(scenario):
    group = await create_group(scenario)
    return lambda client: client.delete(f"{group['path']}/participants/{scenario.coach.id}")


@register_participant_case("delete_message")
async def arrange_delete_message(scenario):
    path = await store_message(scenario.context, scenario.student, await create_group(scenario))
    return lambda client: client.delete(path)


@register_participant_case("set_message_reaction")
async def arrange_set_reaction(scenario):
    path = await store_message(scenario.context, scenario.coach, await create_group(scenario))
    return lambda client: client.put(f"{path}/reaction", json={"kind": "fire"})


@register_participant_case("conversation:join")
async def arrange_join(scenario):
    payload = {"conversationId": (await create_group(scenario))["id"]}
    return lambda client: emit_event(scenario, client, "conversation:join", payload)


@register_participant_case("message:send")
async def arrange_send(scenario):
    payload = build_message(await create_group(scenario))
    return lambda client: emit_event(scenario, client, "message:send", payload)
