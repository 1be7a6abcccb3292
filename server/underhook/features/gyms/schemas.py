from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from underhook.core.enums import AdultBelt, Locale
from underhook.core.schemas import ApiModel, SingleLineText, TypedCode
from underhook.features.accounts.models import Role
from underhook.features.accounts.schemas import DisplayName, StripeCount
from underhook.features.gyms.time_zones import load_time_zone_names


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


class UpdateGymRequest(ApiModel):
    name: GymName | None = None
    time_zone: TimeZoneName | None = Field(
        default=None, description="Classes keep their wall-clock time"
    )
    show_belt_progress: bool | None = None


class TimeZoneResponse(ApiModel):
    id: str = Field(description="The IANA name")
    city: str
    country: str | None = Field(description="In English. Null for an alias and for UTC")
    utc_offset_min: int = Field(description="At the time of the request")
