"""HTTP clients that sign in through the real flow."""

from uuid import uuid4

from httpx import AsyncClient


def parse_json(response):
    """Return the body of a response that must be successful."""
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


def parse_error(response):
    """Return the status code and the error code of a refused request."""
    assert response.is_error, f"{response.status_code} {response.text}"
    return response.status_code, response.json()["code"]


class ApiClient(AsyncClient):
    """One device. After sign-in it has `id` and `email`; a coach also has `invite_code`."""

    async def get_json(self, path, **params):
        return parse_json(await self.get(path, params=params))

    async def get_items(self, path, **params):
        return (await self.get_json(path, **params))["items"]


class Api:
    def __init__(self, transport, base_url="http://localhost"):
        self.transport = transport
        self.base_url = base_url
        self.anonymous = self.create_client()

    def create_client(self):
        return ApiClient(transport=self.transport, base_url=self.base_url)

    async def request_code(self, email):
        parse_json(await self.anonymous.post("/auth/request", json={"email": email}))
        return (await self.anonymous.get_json("/dev/sign-in-code", email=email))["code"]

    async def verify_code(self, email, code):
        return await self.anonymous.post("/auth/verify", json={"email": email, "code": code})

    async def sign_in(self, email=None):
        client = self.create_client()
        client.email = email or f"{uuid4().hex}@example.com"
        code = await self.request_code(client.email)
        auth_session = parse_json(await self.verify_code(client.email, code))
        client.id = auth_session["userId"]
        client.token = auth_session["token"]
        client.headers["Authorization"] = f"Bearer {client.token}"
        return client

    async def create_coach(self, display_name="Camille Roy", **gym_fields):
        coach = await self.sign_in()
        body = {"name": "Northside BJJ", "timeZone": "America/Toronto", "displayName": display_name}
        gym = parse_json(await coach.post("/gyms", json=body | gym_fields))
        coach.invite_code = gym["inviteCode"]
        return coach

    async def create_member(self, coach, display_name="Alex Martin", role="student"):
        member = await self.sign_in()
        body = {"inviteCode": coach.invite_code, "role": role, "displayName": display_name}
        parse_json(await member.post("/gyms/join", json=body))
        return member
