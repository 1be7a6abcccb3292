from underhook.core.enums import ChildBelt
from underhook.core.errors import ApiError, ErrorCode

ADULT_BELTS = {ChildBelt.BLUE, ChildBelt.PURPLE, ChildBelt.BROWN, ChildBelt.BLACK}
MIN_ADULT_BELT_AGE = 16


def validate_belt_for_age(belt: ChildBelt, age: int) -> None:
    if belt in ADULT_BELTS and age < MIN_ADULT_BELT_AGE:
        message = f"belt {belt} requires an age of at least {MIN_ADULT_BELT_AGE}, got {age}"
        raise ApiError(422, ErrorCode.CHILD_TOO_YOUNG_FOR_BELT, message)
