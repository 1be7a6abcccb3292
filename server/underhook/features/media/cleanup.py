"""Garbage collection of media.

References are discovered from the schema, so a feature only declares an indexed foreign key to
`media.id`. When its row goes, by any statement or cascade, the next collection deletes the files.
"""

from sqlalchemy import ColumnElement, and_, delete, exists, or_, select

from underhook.core.clock import get_utc_now
from underhook.core.context import AppContext
from underhook.core.models import Base
from underhook.features.media.models import Media

BATCH_SIZE = 50


def build_unused_filter() -> ColumnElement[bool]:
    referencing_columns = [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Media.__table__
    ]
    is_released = or_(
        Media.retained_until.is_(None),
        Media.retained_until <= get_utc_now(),
        Media.owner_id.is_(None),
    )
    return and_(
        is_released, *(~exists().where(column == Media.id) for column in referencing_columns)
    )


async def delete_unused_media(context: AppContext) -> None:
    """Delete the rows and files of cancelled, abandoned and no longer referenced media."""
    while await delete_unused_batch(context) == BATCH_SIZE:
        pass


async def delete_unused_batch(context: AppContext) -> int:
    is_unused = build_unused_filter()
    async with context.database.begin_transaction() as session:
        locked_ids = await session.scalars(
            select(Media.id).where(is_unused).limit(BATCH_SIZE).with_for_update(skip_locked=True)
        )
        # The filter runs again because a reference may have committed just before the lock.
        deleted_ids = list(
            await session.scalars(
                delete(Media).where(Media.id.in_(locked_ids.all()), is_unused).returning(Media.id)
            )
        )
        # Files go before the commit, so an interrupted collection leaves none without a row.
        for media_id in deleted_ids:
            await context.services.media_storage.delete_directory(media_id)
    return len(deleted_ids)
