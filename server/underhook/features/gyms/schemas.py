from functools import cache
from importlib.resources import files
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from underhook.core.enums import AdultBelt, Locale
from underhook.core.schemas import ApiModel, SingleLineText, TypedCode
from underhook.features.accounts.models import Role
from underhook.features.accounts.schemas import DisplayName, StripeCount


@cache
def load_time_zone_names() -> frozenset[str]:
    """Read the IANA list. `available_timezones` adds host entries such as "localtime"."""
    return frozenset(files("tzdata").joinpath("zones").read_text().split()) - {"Factory"}


def validate_time_zone(name: str) -> str:
    if name not in load_time_zone_names():
        raise ValueError("timeZone must be an IANA name such as America/Toronto")
    return name


GymName = Annotated[SingleLineText, Field(min_length=1, max_length=60)]
TimeZoneName = Annotated[SingleLineText, Field(max_length=64), AfterValidator(validate_time_zone)]


class OnboardingProfile(ApiModel):
    display_name: DisplayName
    belt: AdultBelt | None = None
    stripes: StripeCount = 0


class CreateGymRequest(OnboardingProfile):
    name: GymName
    time_zone: TimeZoneName
    locale: Locale = Locale.EN


class JoinGymRequest(OnboardingProfile):
    invite_code: TypedCode
    role: Literal[Role.STUDENT, Role.PARENT]
