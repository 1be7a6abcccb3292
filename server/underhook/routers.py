from underhook.core import health, operator_contact
from underhook.features.account_data import router as account_data
from underhook.features.accounts import router as accounts
from underhook.features.assistant import router as assistant
from underhook.features.blocks import router as blocks
from underhook.features.challenges import router as challenges
from underhook.features.chat import router as chat
from underhook.features.check_ins import router as check_ins
from underhook.features.children import router as children
from underhook.features.classroom import editor_router as classroom_editor
from underhook.features.classroom import router as classroom
from underhook.features.cohorts import router as cohorts
from underhook.features.dashboard import router as dashboard
from underhook.features.discussions import router as discussions
from underhook.features.family import router as family
from underhook.features.feedback import router as feedback
from underhook.features.focus import router as focus
from underhook.features.games import router as games
from underhook.features.gyms import router as gyms
from underhook.features.leaderboard import router as leaderboard
from underhook.features.library import router as library
from underhook.features.materials import router as materials
from underhook.features.media import file_router as media_files
from underhook.features.media import router as media
from underhook.features.model_access import router as model_access
from underhook.features.moderation import router as moderation
from underhook.features.notifications import router as notifications
from underhook.features.parent_resources import router as parent_resources
from underhook.features.paths import router as paths
from underhook.features.planning import router as planning
from underhook.features.progress import router as progress
from underhook.features.schedule import games_router as class_games
from underhook.features.schedule import router as schedule
from underhook.features.subscriptions import router as subscriptions
from underhook.features.summaries import router as summaries
from underhook.features.training import router as training

PUBLIC_ROUTERS = [
    accounts.public_router,
    health.public_router,
    media_files.public_router,
    operator_contact.public_router,
]

AUTHENTICATED_ROUTERS = [
    account_data.router,
    accounts.router,
    assistant.router,
    feedback.router,
    materials.router,
    model_access.router,
    children.router,
    family.router,
    parent_resources.router,
    classroom.router,
    classroom_editor.router,
    challenges.router,
    discussions.router,
    paths.router,
    blocks.router,
    chat.messages_router,
    chat.router,
    check_ins.router,
    cohorts.router,
    dashboard.router,
    focus.router,
    leaderboard.router,
    summaries.router,
    gyms.router,
    library.router,
    media.router,
    moderation.router,
    notifications.router,
    progress.router,
    schedule.router,
    class_games.router,
    games.router,
    planning.router,
    subscriptions.router,
    training.router,
]
