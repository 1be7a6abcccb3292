from tests.authorization.matrix import register_case
from tests.support.classroom import grant_access
from tests.support.discussions import create_post, create_video_post, send_post

# The other member has no subscription, and the classroom is hidden from the other coach.
REFUSALS = {"other_coach": 404, "other_member": 403}
FLAG = {"isEnabled": True}


def register_post_case(operation, method, route, allowed="student", **request):
    @register_case(operation, allowed=allowed, **REFUSALS)
    async def arrange_request(scenario):
        await grant_access(scenario.coach, scenario.student)
        post = await create_post(scenario.student, scenario.coach)
        return lambda client: client.request(method, route.format(**post), **request)


register_post_case("list_posts", "GET", "/classrooms/{coachId}/posts")
register_post_case("list_mention_candidates", "GET", "/classrooms/{coachId}/mention-candidates")
register_post_case("get_post", "GET", "/posts/{id}")
register_post_case("list_post_replies", "GET", "/posts/{id}/replies")
register_post_case("update_post", "PUT", "/posts/{id}", json={"body": "Edited"})
register_post_case("delete_post", "DELETE", "/posts/{id}")
register_post_case("set_post_liked", "PUT", "/posts/{id}/liked", json=FLAG)
register_post_case("set_post_followed", "PUT", "/posts/{id}/followed", json=FLAG)
register_post_case("block_post_author", "PUT", "/posts/{id}/author-block", allowed="coach")
register_post_case("set_post_pinned", "PUT", "/posts/{id}/pinned", allowed="coach", json=FLAG)


@register_case("create_post", allowed="student", **REFUSALS)
async def arrange_create_post(scenario):
    await grant_access(scenario.coach, scenario.student)
    return lambda client: send_post(client, scenario.coach)


@register_case("get_post_stream", allowed="student", **REFUSALS)
async def arrange_get_post_stream(scenario):
    await grant_access(scenario.coach, scenario.student)
    post = await create_video_post(scenario.context, scenario.coach, scenario.coach)
    return lambda client: client.get(f"/posts/{post['id']}/stream")
