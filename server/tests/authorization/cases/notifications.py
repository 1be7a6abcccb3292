from tests.authorization.matrix import register_case, register_own_data_case

register_own_data_case("list_notifications", "GET", "/notifications")
register_own_data_case("count_unread_notifications", "GET", "/notifications/unread-count")
register_own_data_case(
    "mark_notifications_read",
    "POST",
    "/notifications/read",
    json={"createdUntil": "2027-01-13T22:20:00Z"},
)


@register_case("mark_notification_read", allowed="coach", other_coach=404, other_member=404)
async def arrange_mark_read(scenario):
    [notification] = await scenario.coach.get_items("/notifications")
    return lambda client: client.post(f"/notifications/{notification['id']}/read")
