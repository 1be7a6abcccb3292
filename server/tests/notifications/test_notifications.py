async def count_unread(client):
    return (await client.get_json("/notifications/unread-count"))["unreadCount"]


async def test_coach_is_notified_of_a_new_member(coach, student):
    [notification] = await coach.get_items("/notifications")

    assert notification["content"] == {"kind": "member_joined"}
    assert notification["actor"]["id"] == student.id


async def test_reading_one_notification_leaves_the_others_unread(api, coach, student):
    await api.create_member(coach)
    newest, _oldest = await coach.get_items("/notifications")

    await coach.post(f"/notifications/{newest['id']}/read")

    assert await count_unread(coach) == 1


async def test_mark_all_read_skips_a_notification_that_arrived_later(api, coach, student):
    [displayed] = await coach.get_items("/notifications")
    await api.create_member(coach)

    await coach.post("/notifications/read", json={"createdUntil": displayed["createdAt"]})

    assert await count_unread(coach) == 1
