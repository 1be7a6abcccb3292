from sqlalchemy import select

from underhook.features.account_data.sections.expressions import (
    USER_ID,
    Statement,
    nest_rows,
    nest_values,
    select_user_name,
)
from underhook.features.accounts.models import Gym, User
from underhook.features.assistant.models import AssistantExchange
from underhook.features.check_ins.models import CheckIn
from underhook.features.children.models import Child
from underhook.features.feedback.models import Feedback
from underhook.features.focus.models import FocusAssignment
from underhook.features.games.models import Game
from underhook.features.library.models import Video, VideoNote, WatchProgress
from underhook.features.model_access.models import ModelConsent
from underhook.features.paths.models import Path, PathProgress, PathStep
from underhook.features.schedule.models import (
    Attendance,
    ClassPick,
    ClassSeries,
    ClassSession,
    Reservation,
)
from underhook.features.training.models import Roll, TrainingLog, TrainingLogGame
from underhook.features.xp_ledger.models import SkillLevel, XpEntry


def select_class_records(model: type[Reservation | Attendance]) -> Statement:
    return (
        select(
            ClassSession.date,
            ClassSession.start_time,
            ClassSession.name.label("class_name"),
            Child.name.label("child"),
            model.status,
        )
        .join_from(model, ClassSession)
        .outerjoin(Child, Child.id == model.child_id)
        .where(model.user_id == USER_ID)
    )


LOG_ROLLS = (
    select(Roll.partner, Roll.result, Roll.notes)
    .where(Roll.log_id == TrainingLog.id)
    .order_by(Roll.sort_index)
)
LOG_GAMES = (
    select(Game.title)
    .join(TrainingLogGame)
    .where(TrainingLogGame.log_id == TrainingLog.id)
    .order_by(TrainingLogGame.sort_index)
)

PERSONAL_SECTIONS: dict[str, Statement] = {
    "profile": (
        select(
            User.display_name,
            User.email,
            User.role,
            User.belt,
            User.stripes,
            User.xp,
            User.streak_days,
            User.last_training_date,
            User.weekly_goal,
            User.locale,
            Gym.name.label("gym"),
            User.joined_gym_at,
            User.former_gym_name,
            User.departure_reason,
            User.created_at,
        )
        .outerjoin(Gym, Gym.id == User.gym_id)
        .where(User.id == USER_ID)
    ),
    "trainingLogs": (
        select(
            TrainingLog.date,
            TrainingLog.duration_min,
            TrainingLog.attire,
            TrainingLog.class_name,
            TrainingLog.notes,
            TrainingLog.went_well,
            TrainingLog.struggled_with,
            nest_rows("rolls", LOG_ROLLS),
            nest_values("games", LOG_GAMES),
            Feedback.text.label("advice"),
        )
        .outerjoin_from(TrainingLog, Feedback)
        .where(TrainingLog.user_id == USER_ID)
    ),
    "xpHistory": (
        select(XpEntry.earned_on, XpEntry.source_type, XpEntry.xp, XpEntry.skill_points).where(
            XpEntry.user_id == USER_ID
        )
    ),
    "skills": select(SkillLevel.system, SkillLevel.points).where(SkillLevel.user_id == USER_ID),
    "weeklyFocus": (
        select(
            FocusAssignment.week_start,
            FocusAssignment.area,
            FocusAssignment.system,
            select_user_name("coach", FocusAssignment.coach_id),
        ).where(FocusAssignment.student_id == USER_ID)
    ),
    "checkIns": (
        select(
            CheckIn.created_at, CheckIn.mood, CheckIn.note, CheckIn.reply_text, CheckIn.replied_at
        ).where(CheckIn.user_id == USER_ID)
    ),
    # belt_progress_pct is the coach's assessment, which a gym can hide from parents.
    "children": (
        select(Child.name, Child.age, Child.belt, Child.stripes).where(Child.parent_id == USER_ID)
    ),
    "myClasses": (
        select(ClassSeries.weekday, ClassSeries.start_time, ClassSeries.name)
        .join(ClassPick)
        .where(ClassPick.user_id == USER_ID)
    ),
    "reservations": select_class_records(Reservation),
    "attendance": select_class_records(Attendance),
    "completedPathSteps": (
        select(PathProgress.completed_at, Path.title.label("path"), PathStep.title.label("step"))
        .join_from(PathProgress, PathStep)
        .join(Path)
        .where(PathProgress.user_id == USER_ID)
    ),
    "watchHistory": (
        select(
            WatchProgress.recorded_at,
            Video.title.label("video"),
            WatchProgress.position_sec,
            WatchProgress.is_watched,
        )
        .join_from(WatchProgress, Video)
        .where(WatchProgress.user_id == USER_ID)
    ),
    "videoNotes": (
        select(
            VideoNote.created_at, Video.title.label("video"), VideoNote.position_sec, VideoNote.text
        )
        .join_from(VideoNote, Video)
        .where(VideoNote.user_id == USER_ID)
    ),
    "assistantConsent": select(ModelConsent.created_at).where(ModelConsent.user_id == USER_ID),
    "assistantConversation": (
        select(
            AssistantExchange.created_at, AssistantExchange.question, AssistantExchange.answer
        ).where(AssistantExchange.user_id == USER_ID)
    ),
}
