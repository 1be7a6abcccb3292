"""Add children and the schedule"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "children",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("age", sa.Integer(), nullable=False),
        sa.Column(
            "belt",
            sa.Enum(
                "white",
                "grey_white",
                "grey",
                "grey_black",
                "yellow_white",
                "yellow",
                "yellow_black",
                "orange_white",
                "orange",
                "orange_black",
                "green_white",
                "green",
                "green_black",
                "blue",
                "purple",
                "brown",
                "black",
                name="childbelt",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("stripes", sa.Integer(), nullable=False),
        sa.Column("belt_progress_pct", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("age BETWEEN 3 AND 17", name=op.f("ck_children_age_range")),
        sa.CheckConstraint(
            "belt_progress_pct BETWEEN 0 AND 100", name=op.f("ck_children_belt_progress_range")
        ),
        sa.CheckConstraint("stripes BETWEEN 0 AND 4", name=op.f("ck_children_stripes_range")),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["users.id"], name=op.f("fk_children_parent_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_children")),
    )
    op.create_index(op.f("ix_children_parent_id"), "children", ["parent_id"], unique=False)
    op.create_table(
        "class_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("is_ended", sa.Boolean(), nullable=False),
        sa.Column("gym_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "fundamentals",
                "advanced",
                "open_mat",
                "kids",
                "competition",
                name="classtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name=op.f("ck_class_series_weekday_range")),
        sa.ForeignKeyConstraint(
            ["gym_id"], ["gyms.id"], name=op.f("fk_class_series_gym_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_class_series")),
        sa.UniqueConstraint(
            "gym_id",
            "request_id",
            "weekday",
            name=op.f("uq_class_series_gym_id_request_id_weekday"),
        ),
    )
    op.create_table(
        "class_picks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["series_id"],
            ["class_series.id"],
            name=op.f("fk_class_picks_series_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_class_picks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "series_id", name=op.f("pk_class_picks")),
    )
    op.create_index(op.f("ix_class_picks_series_id"), "class_picks", ["series_id"], unique=False)
    op.create_table(
        "class_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("games_target", sa.Integer(), nullable=False),
        sa.Column("gym_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "fundamentals",
                "advanced",
                "open_mat",
                "kids",
                "competition",
                name="classtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "capacity BETWEEN 1 AND 200", name=op.f("ck_class_sessions_capacity_range")
        ),
        sa.ForeignKeyConstraint(
            ["gym_id"], ["gyms.id"], name=op.f("fk_class_sessions_gym_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["series_id"],
            ["class_series.id"],
            name=op.f("fk_class_sessions_series_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_class_sessions")),
        sa.UniqueConstraint("series_id", "date", name=op.f("uq_class_sessions_series_id_date")),
    )
    op.create_index(
        op.f("ix_class_sessions_gym_id_date_start_time"),
        "class_sessions",
        ["gym_id", "date", "start_time"],
        unique=False,
    )
    op.create_table(
        "attendances",
        sa.Column(
            "status",
            sa.Enum("present", "absent", name="attendancestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_attendances_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["class_id"],
            ["class_sessions.id"],
            name=op.f("fk_attendances_class_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attendances_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendances")),
        sa.UniqueConstraint(
            "class_id",
            "user_id",
            "child_id",
            name=op.f("uq_attendances_class_id_user_id_child_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(op.f("ix_attendances_child_id"), "attendances", ["child_id"], unique=False)
    op.create_index(op.f("ix_attendances_user_id"), "attendances", ["user_id"], unique=False)
    op.create_table(
        "reservations",
        sa.Column(
            "status",
            sa.Enum(
                "booked",
                "waitlisted",
                "cancelled",
                name="reservationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_reservations_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["class_id"],
            ["class_sessions.id"],
            name=op.f("fk_reservations_class_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reservations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reservations")),
    )
    op.create_index(op.f("ix_reservations_child_id"), "reservations", ["child_id"], unique=False)
    op.create_index(
        op.f("ix_reservations_class_id_status"),
        "reservations",
        ["class_id", "status"],
        unique=False,
    )
    op.create_index(op.f("ix_reservations_user_id"), "reservations", ["user_id"], unique=False)
    op.create_index(
        "uq_reservations_active_attendee",
        "reservations",
        ["class_id", "user_id", "child_id"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    op.add_column("training_logs", sa.Column("class_id", sa.Uuid(), nullable=True))
    op.add_column("training_logs", sa.Column("class_name", sa.Text(), nullable=True))
    op.create_index(op.f("ix_training_logs_class_id"), "training_logs", ["class_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_training_logs_class_id"),
        "training_logs",
        "class_sessions",
        ["class_id"],
        ["id"],
        ondelete="SET NULL",
    )
