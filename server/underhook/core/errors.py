from enum import StrEnum, auto

from underhook.core.schemas import ApiModel


class ErrorCode(StrEnum):
    """The app maps each member to translated text in src/i18n/*/errors.ts."""

    ALREADY_IN_GYM = auto()
    ATTENDANCE_NOT_OPEN = auto()
    CAPACITY_BELOW_BOOKED = auto()
    CHALLENGE_CLOSED = auto()
    CHALLENGE_WEEK_TAKEN = auto()
    CHILD_LIMIT_REACHED = auto()
    CHILD_TOO_YOUNG_FOR_BELT = auto()
    CLASS_FULL = auto()
    CLASS_STARTED = auto()
    FORBIDDEN = auto()
    FUTURE_DATE = auto()
    GROUP_FULL = auto()
    GENERATION_FAILED = auto()
    GYM_REQUIRED = auto()
    INTERNAL_ERROR = auto()
    INVALID_REQUEST = auto()
    INVITE_CODE_INVALID = auto()
    LAST_CLASSROOM_TAB = auto()
    LIST_FULL = auto()
    MAIL_UNAVAILABLE = auto()
    MEDIA_NOT_AN_IMAGE = auto()
    MEDIA_NOT_A_VIDEO = auto()
    MEDIA_NOT_READY = auto()
    MEDIA_OFFSET_MISMATCH = auto()
    MEDIA_QUOTA_EXCEEDED = auto()
    MEDIA_TOO_LARGE = auto()
    MODEL_CONSENT_REQUIRED = auto()
    NOT_FOUND = auto()
    NO_ALTERNATIVE_GAME = auto()
    PARTNER_CODE_INVALID = auto()
    PARTNER_CODE_OWN = auto()
    PAYLOAD_TOO_LARGE = auto()
    PLAN_OUTDATED = auto()
    PURCHASE_INVALID = auto()
    PURCHASE_IN_USE = auto()
    RATE_LIMITED = auto()
    SERIES_ENDED = auto()
    RECIPIENT_UNAVAILABLE = auto()
    SERVICE_UNAVAILABLE = auto()
    SIGN_IN_CODE_EXPIRED = auto()
    SIGN_IN_CODE_INVALID = auto()
    SIGN_IN_CODE_VOIDED = auto()
    SUBSCRIPTION_REQUIRED = auto()
    TRAINING_LOG_DELETED = auto()
    UNAUTHENTICATED = auto()


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: dict[str, str]


class ApiError(Exception):
    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        message: str,
        field_errors: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorResponse(code=code, message=message, field_errors=field_errors or {})


class NotFoundError(ApiError):
    """The resource is missing, or hidden from the caller."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(404, ErrorCode.NOT_FOUND, f"{resource_name} {resource_id} was not found")


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, ErrorCode.FORBIDDEN, message)
