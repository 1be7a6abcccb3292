from datetime import date, datetime
from enum import StrEnum, auto

from underhook.core.enums import AdultBelt, System
from underhook.core.schemas import ApiModel
from underhook.features.accounts.schemas import PersonResponse, StripeCount
from underhook.features.focus.schemas import FocusResponse
from underhook.features.progress.schemas import ProgressResponse, SkillResponse
from underhook.features.training.struggles import TopStruggleResponse


class RosterSort(StrEnum):
    NAME = auto()
    LAST_SESSION = auto()
    XP = auto()


class StudentResponse(PersonResponse):
    xp: int
    streak_days: int
    last_training_date: date | None
    is_inactive: bool
    strengths: list[System]
    struggles: list[System]
    focus: FocusResponse | None


class StudentDetailResponse(ApiModel):
    student: StudentResponse
    joined_gym_at: datetime | None
    weekly_goal: int
    progress: ProgressResponse
    skills: list[SkillResponse]
    focus_history: list[FocusResponse]


class RankRequest(ApiModel):
    belt: AdultBelt | None
    stripes: StripeCount


class SetupResponse(ApiModel):
    has_class: bool
    has_game: bool
    has_video: bool


class DashboardResponse(ApiModel):
    setup: SetupResponse
    student_count: int
    inactive_count: int
    unanswered_check_in_count: int
    open_report_count: int
    top_struggle: TopStruggleResponse | None
    recent_students: list[StudentResponse]
    inactive_students: list[PersonResponse]
