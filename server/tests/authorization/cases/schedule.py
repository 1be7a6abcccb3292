from tests.authorization.matrix import SUCCESS, register_case, register_own_data_case
from tests.support import schedule

TODAY = "2027-01-13"
GYM_COACH = {"allowed": "coach", "other_coach": 404, "other_member": 403}
GYM_MEMBERS = {"allowed": "student", "other_coach": 404, "other_member": SUCCESS}

register_own_data_case("list_classes", "GET", f"/classes?startDate={TODAY}&endDate={TODAY}")
register_own_data_case("list_booked_classes", "GET", "/classes/booked")
register_own_data_case("list_class_series", "GET", "/class-series")
register_own_data_case("list_class_rosters", "GET", f"/class-rosters?date={TODAY}", coach_only=True)
register_own_data_case(
    "create_classes", "POST", "/classes", coach_only=True, json=schedule.build_classes_body()
)
register_own_data_case(
    "preview_classes",
    "GET",
    "/classes/preview?weekdays=0&startTime=18:00&durationMin=60",
    coach_only=True,
)


def register_class_case(operation, outcomes, send_request):
    """Register `send_request(client, class_session)` for a new class of the scenario's gym."""

    @register_case(operation, **outcomes)
    async def arrange_request(scenario):
        class_session = await schedule.create_class(scenario.coach)
        return lambda client: send_request(client, class_session)


register_class_case("update_class", GYM_COACH, schedule.patch_class)
register_class_case("delete_class", GYM_COACH, schedule.delete_class)
register_class_case("reserve_spot", GYM_MEMBERS, schedule.reserve_spot)
register_class_case("join_waitlist", GYM_MEMBERS, schedule.join_waitlist)
register_class_case("cancel_reservation", GYM_MEMBERS, schedule.cancel_reservation)
register_class_case("set_class_pick", GYM_MEMBERS, schedule.set_pick)
register_class_case(
    "get_class", GYM_MEMBERS, lambda client, item: client.get(f"/classes/{item['id']}")
)
register_class_case(
    "preview_class_series_end",
    GYM_COACH,
    lambda client, item: client.get(f"/class-series/{item['seriesId']}/end?fromDate={TODAY}"),
)
register_class_case(
    "end_class_series",
    GYM_COACH,
    lambda client, item: schedule.end_series(client, item["seriesId"], TODAY),
)


@register_case("extend_class_series", **GYM_COACH)
async def arrange_extend_series(scenario):
    await schedule.create_class(scenario.coach)
    [series] = await scenario.coach.get_items("/class-series")
    return lambda client: schedule.extend_series(client, series)


@register_case("remove_reservation", **GYM_COACH)
async def arrange_remove_reservation(scenario):
    class_session = await schedule.create_class(scenario.coach)
    await schedule.reserve_spot(scenario.student, class_session)
    [entry] = (await schedule.get_roster(scenario.coach, class_session))["booked"]
    path = f"/classes/{class_session['id']}/reservations/{entry['reservationId']}"
    return lambda client: client.delete(path)


@register_case("mark_attendance", **GYM_COACH)
async def arrange_mark_attendance(scenario):
    class_session = await schedule.create_class(scenario.coach)
    return lambda client: schedule.mark_attendance(client, class_session, [scenario.student.id])


@register_case("list_attendance", allowed="coach", other_coach=404, other_member=404)
async def arrange_list_attendance(scenario):
    return lambda client: client.get(f"/attendees/{scenario.student.id}/attendance")
