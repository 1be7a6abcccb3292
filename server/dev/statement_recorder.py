from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import event

from underhook.core.context import AppContext


@contextmanager
def record_statements(context: AppContext) -> Iterator[list[str]]:
    """Collect the SQL statements that run inside the block, for tests and benchmarks."""
    statements: list[str] = []

    def record_statement(statement: str, **_arguments: object) -> None:
        statements.append(statement)

    engine = context.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
