from dev.seed.assistant import seed_assistant
from dev.seed.challenges import seed_challenges
from dev.seed.chat import seed_conversations
from dev.seed.children import seed_children, seed_parent_resources
from dev.seed.classrooms import seed_classrooms
from dev.seed.coaching import seed_coaching
from dev.seed.discussions import seed_discussions
from dev.seed.games import seed_games
from dev.seed.gyms import seed_gyms
from dev.seed.paths import seed_paths
from dev.seed.reports import seed_reports
from dev.seed.schedule import seed_schedule
from dev.seed.training import seed_training_logs
from dev.seed.videos import seed_gym_videos
from underhook.core.context import AppContext


async def seed_database(context: AppContext) -> None:
    """Fill an empty database, with dates relative to today."""
    async with context.database.begin_transaction() as session:
        seed = await seed_gyms(session)
        await seed_gym_videos(session, context.services.media_storage, seed)
        await seed_classrooms(session, context.services.media_storage, seed)
        await seed_training_logs(session, seed)
        await seed_children(session, seed)
        await seed_parent_resources(session, seed)
        await seed_schedule(session, seed)
        await seed_games(session, seed)
        await seed_paths(session, seed)
        await seed_challenges(session, context.services.media_storage, seed)
        await seed_discussions(session, context.services.media_storage, seed)
        await seed_reports(session, context.settings, seed)
        await seed_conversations(session, seed)
        await seed_coaching(session, seed)
    await seed_assistant(context, seed)
