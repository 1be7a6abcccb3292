"""Add media and classroom"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "convert_video", "encode_long_video", name="jobkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("available_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(
        op.f("ix_jobs_kind_available_at"), "jobs", ["kind", "available_at"], unique=False
    )
    op.create_table(
        "access_requests",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_access_requests_coach_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_access_requests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "coach_id", name=op.f("pk_access_requests")),
    )
    op.create_index(
        op.f("ix_access_requests_coach_id"), "access_requests", ["coach_id"], unique=False
    )
    op.create_table(
        "subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("purchase", "grant", name="subscriptionsource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purchase_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_subscriptions_coach_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "coach_id", "source", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint("purchase_id", name=op.f("uq_subscriptions_purchase_id")),
    )
    op.create_index(op.f("ix_subscriptions_coach_id"), "subscriptions", ["coach_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("gym_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "library_video",
                "clip",
                "cover",
                "avatar",
                name="mediapurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "uploading",
                "processing",
                "ready",
                "failed",
                name="mediastatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("received_bytes", sa.BigInteger(), nullable=False),
        sa.Column("processing_pct", sa.Integer(), nullable=False),
        sa.Column(
            "failure",
            sa.Enum(
                "damaged_file", "server_error", name="mediafailure", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("retained_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["gym_id"], ["gyms.id"], name=op.f("fk_media_gym_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_gym_id"), "media", ["gym_id"], unique=False)
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "classrooms",
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("cover_id", sa.Uuid(), nullable=True),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_classrooms_coach_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["cover_id"], ["media.id"], name=op.f("fk_classrooms_cover_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("coach_id", name=op.f("pk_classrooms")),
    )
    op.create_index(op.f("ix_classrooms_cover_id"), "classrooms", ["cover_id"], unique=False)
    op.create_table(
        "videos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "technique", "full_class", "seminar", name="videokind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "system",
            sa.Enum(
                "standing",
                "closed_guard",
                "open_guard",
                "half_guard",
                "guard_retention",
                "guard_passing",
                "side_control",
                "mount",
                "back_control",
                "turtle",
                "escapes",
                "armbar",
                "triangle",
                "kimura",
                "chokes",
                "leg_entanglements",
                name="system",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "audience",
            sa.Enum("gym", "subscribers", name="videoaudience", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_free_preview", sa.Boolean(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("link_url", sa.Text(), nullable=True),
        sa.Column("chapters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("classroom_added_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(media_id IS NULL) != (link_url IS NULL)", name=op.f("ck_videos_one_source")
        ),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_videos_coach_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_videos_media_id"), ondelete="RESTRICT"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_videos")),
    )
    op.create_index(
        op.f("ix_videos_coach_id_classroom_added_at"),
        "videos",
        ["coach_id", "classroom_added_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_videos_coach_id_created_at_id"),
        "videos",
        ["coach_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_videos_media_id"), "videos", ["media_id"], unique=False)
    op.create_table(
        "classroom_categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["coach_id"],
            ["classrooms.coach_id"],
            name=op.f("fk_classroom_categories_coach_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_classroom_categories")),
    )
    op.create_index(
        op.f("ix_classroom_categories_coach_id"), "classroom_categories", ["coach_id"], unique=False
    )
    op.create_table(
        "classroom_tabs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["coach_id"],
            ["classrooms.coach_id"],
            name=op.f("fk_classroom_tabs_coach_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_classroom_tabs")),
    )
    op.create_index(
        op.f("ix_classroom_tabs_coach_id"), "classroom_tabs", ["coach_id"], unique=False
    )
    op.create_table(
        "classroom_visits",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("visited_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["coach_id"],
            ["classrooms.coach_id"],
            name=op.f("fk_classroom_visits_coach_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_classroom_visits_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "coach_id", name=op.f("pk_classroom_visits")),
    )
    op.create_index(
        op.f("ix_classroom_visits_coach_id"), "classroom_visits", ["coach_id"], unique=False
    )
    op.create_table(
        "video_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=False),
        sa.Column("position_sec", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_video_notes_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["video_id"], ["videos.id"], name=op.f("fk_video_notes_video_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_video_notes")),
    )
    op.create_index(
        op.f("ix_video_notes_user_id_video_id"),
        "video_notes",
        ["user_id", "video_id"],
        unique=False,
    )
    op.create_index(op.f("ix_video_notes_video_id"), "video_notes", ["video_id"], unique=False)
    op.create_table(
        "watch_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=False),
        sa.Column("position_sec", sa.Integer(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("is_watched", sa.Boolean(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_watch_progress_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["video_id"], ["videos.id"], name=op.f("fk_watch_progress_video_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "video_id", name=op.f("pk_watch_progress")),
    )
    op.create_index(
        op.f("ix_watch_progress_user_id_recorded_at"),
        "watch_progress",
        ["user_id", "recorded_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_watch_progress_video_id"), "watch_progress", ["video_id"], unique=False
    )
    op.create_table(
        "classroom_items",
        sa.Column("video_id", sa.Uuid(), nullable=False),
        sa.Column("tab_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tab_id"],
            ["classroom_tabs.id"],
            name=op.f("fk_classroom_items_tab_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["video_id"],
            ["videos.id"],
            name=op.f("fk_classroom_items_video_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("video_id", name=op.f("pk_classroom_items")),
    )
    op.create_index(
        op.f("ix_classroom_items_tab_id_sort_index_video_id"),
        "classroom_items",
        ["tab_id", "sort_index", "video_id"],
        unique=False,
    )
    op.add_column("users", sa.Column("photo_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_users_photo_id"), "users", ["photo_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_users_photo_id"),
        "users",
        "media",
        ["photo_id"],
        ["id"],
        ondelete="SET NULL",
        use_alter=True,
    )
