"""What a coach has written. Members' logs, check-ins and bookings are in their own exports."""

from sqlalchemy import any_, func, select

from underhook.features.account_data.sections.expressions import (
    USER_ID,
    Statement,
    nest_rows,
    nest_values,
    select_user_name,
)
from underhook.features.accounts.models import Gym, User
from underhook.features.challenges.models import Challenge
from underhook.features.check_ins.models import CheckIn
from underhook.features.classroom.models import (
    Classroom,
    ClassroomCategory,
    ClassroomItem,
    ClassroomTab,
)
from underhook.features.cohorts.models import Cohort, CohortMember
from underhook.features.focus.models import FocusAssignment
from underhook.features.games.models import Game, PartnerLink
from underhook.features.library.models import Video
from underhook.features.parent_resources.models import ParentResource
from underhook.features.paths.models import Path, PathStep
from underhook.features.planning.models import ClassDraft, WeekPlan
from underhook.features.schedule.models import ClassGame, ClassSession


def select_label_names(model: type[ClassroomTab | ClassroomCategory]) -> Statement:
    return select(model.name).where(model.coach_id == USER_ID).order_by(model.sort_index)


OWNED_GYM_ID = select(Gym.id).where(Gym.owner_coach_id == USER_ID).scalar_subquery()
CLASS_GAMES = (
    select(Game.title)
    .join(ClassGame)
    .where(ClassGame.class_id == ClassSession.id)
    .order_by(ClassGame.sort_index)
)
DRAFT_GAMES = (
    select(Game.title)
    .join(ClassDraft, Game.id == any_(ClassDraft.game_ids))
    .where(ClassDraft.class_id == ClassSession.id)
    .order_by(func.array_position(ClassDraft.game_ids, Game.id))
)
PATH_STEPS = (
    select(PathStep.title, PathStep.notes, Video.title.label("video"), PathStep.is_archived)
    .outerjoin_from(PathStep, Video)
    .where(PathStep.path_id == Path.id)
    .order_by(PathStep.sort_index)
)
COHORT_MEMBERS = (
    select(User.display_name)
    .join(CohortMember)
    .where(CohortMember.cohort_id == Cohort.id)
    .order_by(User.search_text)
)

COACHING_SECTIONS: dict[str, Statement] = {
    "ownedGym": (
        select(Gym.name, Gym.time_zone, Gym.created_at).where(Gym.owner_coach_id == USER_ID)
    ),
    "schedule": (
        select(
            ClassSession.date,
            ClassSession.start_time,
            ClassSession.name,
            ClassSession.type,
            ClassSession.duration_min,
            ClassSession.capacity,
            nest_values("games", CLASS_GAMES),
            nest_values("draft_games", DRAFT_GAMES),
        ).where(ClassSession.gym_id == OWNED_GYM_ID)
    ),
    "weekPlans": (
        select(
            WeekPlan.week_start, WeekPlan.systems, WeekPlan.games_per_class, WeekPlan.is_draft
        ).where(WeekPlan.coach_id == USER_ID)
    ),
    "games": (
        select(
            Game.title,
            Game.description,
            Game.system,
            Game.phase,
            Game.start_position,
            Game.win_conditions,
            Game.round_length_sec,
            Game.tags,
            Game.is_archived,
        ).where(Game.owner_coach_id == USER_ID)
    ),
    "partnerCoaches": (
        select(User.display_name)
        .join(PartnerLink, PartnerLink.partner_id == User.id)
        .where(PartnerLink.coach_id == USER_ID)
    ),
    "classroom": (
        select(
            Classroom.title,
            Classroom.description,
            Classroom.is_listed,
            nest_values("tabs", select_label_names(ClassroomTab)),
            nest_values("categories", select_label_names(ClassroomCategory)),
        ).where(Classroom.coach_id == USER_ID)
    ),
    "videos": (
        select(
            Video.created_at,
            Video.title,
            Video.description,
            Video.kind,
            Video.system,
            Video.audience,
            Video.is_free_preview,
            Video.link_url,
            Video.chapters,
            ClassroomTab.name.label("classroom_tab"),
        )
        .outerjoin_from(Video, ClassroomItem)
        .outerjoin(ClassroomTab)
        .where(Video.coach_id == USER_ID)
    ),
    "parentResources": (
        select(ParentResource.sort_index, Video.title.label("video"))
        .join_from(ParentResource, Video)
        .where(ParentResource.gym_id == OWNED_GYM_ID)
    ),
    "paths": (
        select(
            Path.title,
            Path.description,
            Path.system,
            Path.is_archived,
            nest_rows("steps", PATH_STEPS),
        ).where(Path.coach_id == USER_ID)
    ),
    "challenges": (
        select(
            Challenge.week_start, Challenge.title, Challenge.instructions, Challenge.points
        ).where(Challenge.gym_id == OWNED_GYM_ID)
    ),
    "cohorts": (
        select(Cohort.name, nest_values("members", COHORT_MEMBERS)).where(
            Cohort.gym_id == OWNED_GYM_ID
        )
    ),
    "checkInReplies": (
        select(
            CheckIn.replied_at, select_user_name("student", CheckIn.user_id), CheckIn.reply_text
        ).where(CheckIn.gym_id == OWNED_GYM_ID, CheckIn.reply_text.is_not(None))
    ),
    "assignedFocus": (
        select(
            FocusAssignment.week_start,
            select_user_name("student", FocusAssignment.student_id),
            FocusAssignment.area,
        ).where(FocusAssignment.coach_id == USER_ID)
    ),
}
