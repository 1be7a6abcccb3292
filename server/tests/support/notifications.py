async def list_notification_contents(client):
    return [item["content"] for item in await client.get_items("/notifications")]


async def list_notification_kinds(client):
    return [content["kind"] for content in await list_notification_contents(client)]
