from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from underhook.core.enums import AdultBelt, Locale
from underhook.core.schemas import ApiModel, SingleLineText, TypedCode, build_text_validator
from underhook.core.text import clean_single_line_text
from underhook.features.accounts.models import ActiveView, DepartureReason, Role

EmailAddress = Annotated[
    EmailStr,
    Field(max_length=254),
    build_text_validator(clean_single_line_text),
    AfterValidator(str.lower),
]
DisplayName = Annotated[SingleLineText, Field(min_length=1, max_length=60)]
StripeCount = Annotated[int, Field(ge=0, le=4)]


class SignInCodeRequest(ApiModel):
    email: EmailAddress
    locale: Locale = Field(default=Locale.EN, description="Mail language for a new address")


class VerifyCodeRequest(ApiModel):
    email: EmailAddress
    code: TypedCode


class AuthSessionResponse(ApiModel):
    token: str
    user_id: UUID


class PersonResponse(ApiModel):
    """What other people may see of a user."""

    id: UUID
    display_name: str
    role: Role
    belt: AdultBelt | None
    stripes: int
    photo_id: UUID | None


class GymResponse(ApiModel):
    id: UUID
    name: str
    time_zone: str
    owner_coach_id: UUID
    show_belt_progress: bool
    invite_code: str | None = Field(description="Null unless the caller is the gym's coach")


class UserResponse(PersonResponse):
    email: str
    locale: Locale
    active_view: ActiveView
    weekly_goal: int
    former_gym_name: str | None = Field(description="Null unless the user is between gyms")
    departure_reason: DepartureReason | None


class MeResponse(UserResponse):
    gym: GymResponse | None


class UpdateMeRequest(ApiModel):
    display_name: DisplayName | None = None
    belt: AdultBelt | None = Field(default=None, description="An explicit null removes the belt")
    stripes: StripeCount | None = None
    locale: Locale | None = None
    active_view: ActiveView | None = None
    weekly_goal: int | None = Field(default=None, ge=1, le=14)
