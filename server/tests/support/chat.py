from uuid import uuid4

from tests.support.api import parse_json
from underhook.features.accounts.authentication import authenticate_token
from underhook.features.chat.messages import send_message
from underhook.features.chat.schemas import SendMessageRequest


async def create_conversation(creator, *members, **fields):
    """Return the conversation, with its URL path under "path"."""
    body = {"memberIds": [member.id for member in members], **fields}
    conversation = parse_json(await creator.post("/conversations", json=body))
    return conversation | {"path": f"/conversations/{conversation['id']}"}


def build_message(conversation, body="Oss"):
    return {"id": str(uuid4()), "conversationId": conversation["id"], "body": body}


async def store_message(context, sender, conversation, body="Oss", reply_to_path=None):
    """Send a message without a socket connection, and return its URL path."""
    reply_to_id = reply_to_path and reply_to_path.split("/")[-1]
    request = SendMessageRequest(**build_message(conversation, body), reply_to_id=reply_to_id)
    member = await authenticate_token(context, sender.token)
    async with context.database.begin_transaction() as session:
        await send_message(session, member, request)
    return f"{conversation['path']}/messages/{request.id}"


async def list_bodies(client, conversation):
    messages = await client.get_items(f"{conversation['path']}/messages")
    return [message["body"] for message in messages]


async def get_unread_count(client):
    return (await client.get_json("/conversations/unread-count"))["unreadCount"]
