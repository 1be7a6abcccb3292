"""${message}"""

import sqlalchemy as sa
from alembic import op
${imports if imports else ""}

revision = ${repr(up_revision)}
down_revision = ${repr(down_revision)}


def upgrade() -> None:
## The first and last lines of `upgrades` are Alembic's marker comments.
${"\n".join(upgrades.splitlines()[1:-1]) if upgrades else "    pass"}
