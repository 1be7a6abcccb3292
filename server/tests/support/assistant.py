from tests.support.api import parse_json


async def set_consent(client, has_consented=True):
    parse_json(await client.put("/model-access/consent", json={"hasConsented": has_consented}))


async def post_question(client, question="What should I drill?", **fields):
    return await client.post("/assistant", json={"question": question} | fields)
