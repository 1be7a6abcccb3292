from uuid import uuid4

from tests.support.api import parse_json

# The default class is on Wednesdays, and its first day is 40 minutes after the default clock.
CLASS_START = "2027-01-13T23:00:00+00:00"


def build_classes_body(**fields):
    return {
        "requestId": str(uuid4()),
        "name": "Fundamentals",
        "type": "fundamentals",
        "weekdays": [2],
        "startTime": "18:00",
        "durationMin": 60,
        "capacity": 20,
    } | fields


async def create_classes(coach, **fields):
    return parse_json(await coach.post("/classes", json=build_classes_body(**fields)))["items"]


async def create_class(coach, **fields):
    """Create a series and return its first class."""
    return (await create_classes(coach, **fields))[0]


async def list_classes(client, start_date="2027-01-11", end_date="2027-04-11"):
    return await client.get_items("/classes", startDate=start_date, endDate=end_date)


async def get_class(client, class_session):
    return await client.get_json(f"/classes/{class_session['id']}")


async def patch_class(coach, class_session, **changes):
    return await coach.patch(f"/classes/{class_session['id']}", json=changes)


async def delete_class(coach, class_session):
    return await coach.delete(f"/classes/{class_session['id']}")


async def reserve_spot(client, class_session, child=None):
    body = child and {"childId": child["id"]}
    return await client.post(f"/classes/{class_session['id']}/reservations", json=body)


async def join_waitlist(client, class_session, child=None):
    body = child and {"childId": child["id"]}
    return await client.post(f"/classes/{class_session['id']}/waitlist", json=body)


async def cancel_reservation(client, class_session, child=None):
    params = child and {"childId": child["id"]}
    return await client.delete(f"/classes/{class_session['id']}/reservations", params=params)


async def set_pick(client, class_session, is_picked=True):
    path = f"/class-series/{class_session['seriesId']}/pick"
    return await client.put(path, json={"isPicked": is_picked})


async def extend_series(coach, *series):
    return await coach.post("/class-series/extend", json={"series": series})


async def end_series(coach, series_id, from_date):
    return await coach.post(f"/class-series/{series_id}/end", json={"fromDate": from_date})


async def get_roster(coach, class_session):
    [roster] = await coach.get_items("/class-rosters", date=class_session["date"])
    return roster


async def mark_attendance(coach, class_session, attendee_ids, status="present"):
    body = {"attendeeIds": attendee_ids, "status": status}
    return await coach.put(f"/classes/{class_session['id']}/attendance", json=body)
