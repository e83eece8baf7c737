"""Create push tokens, alert preferences and the outbox."""

import sqlalchemy as sa
from alembic import op

revision = "alerts"
down_revision = "streams"


def upgrade() -> None:
    op.create_table(
        "alert_preferences",
        sa.Column("install_id", sa.String(), nullable=False),
        sa.Column("threshold", sa.String(32), nullable=False),
        sa.Column("region_mask", sa.Integer(), nullable=False),
        sa.Column("has_priority", sa.Boolean(), nullable=False),
        sa.Column("is_watchlist_only", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("quiet_time_zone", sa.String(), nullable=True),
        sa.Column("quiet_start_minute", sa.Integer(), nullable=True),
        sa.Column("quiet_duration_minutes", sa.Integer(), nullable=True),
        sa.Column("quiet_allows_critical", sa.Boolean(), nullable=True),
        sa.PrimaryKeyConstraint("install_id", name=op.f("pk_alert_preferences")),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("alert_preferences", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_alert_preferences_quiet_time_zone"), ["quiet_time_zone"], unique=False
        )

    op.create_table(
        "push_credential_rejections",
        sa.Column("provider", sa.String(32), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("first_rejected_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("provider", name=op.f("pk_push_credential_rejections")),
    )
    op.create_table(
        "push_tokens",
        sa.Column("install_id", sa.String(), nullable=False),
        sa.Column("provider", sa.String(32), nullable=False),
        sa.Column("token", sa.String(), nullable=False),
        sa.Column("registered_at", sa.DateTime(), nullable=False),
        sa.Column("is_disabled", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("install_id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "alert_watchlist_entries",
        sa.Column("install_id", sa.String(), nullable=False),
        sa.Column("entry_index", sa.Integer(), nullable=False),
        sa.Column("lookup_key", sa.String(), nullable=False),
        sa.Column("phrase", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["install_id"],
            ["alert_preferences.install_id"],
            name=op.f("fk_alert_watchlist_entries_install_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "install_id", "entry_index", name=op.f("pk_alert_watchlist_entries")
        ),
    )
    with op.batch_alter_table("alert_watchlist_entries", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_alert_watchlist_entries_lookup_key"), ["lookup_key"], unique=False
        )

    op.create_table(
        "alerts",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("sort_key", sa.BigInteger().with_variant(sa.Integer(), "sqlite"), nullable=False),
        sa.Column("threat", sa.String(32), nullable=False),
        sa.Column("queued_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["sort_key"],
            ["news_items.sort_key"],
            name=op.f("fk_alerts_sort_key"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    with op.batch_alter_table("alerts", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_alerts_queued_at"), ["queued_at"], unique=False)
        batch_op.create_index(batch_op.f("ix_alerts_sort_key"), ["sort_key"], unique=False)

    op.create_table(
        "alert_deliveries",
        sa.Column("alert_id", sa.Integer(), nullable=False),
        sa.Column("install_id", sa.String(), nullable=False),
        sa.Column("provider", sa.String(32), nullable=False),
        sa.Column("is_priority", sa.Boolean(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(), nullable=False),
        sa.Column("sent_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["alerts.id"],
            name=op.f("fk_alert_deliveries_alert_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("alert_id", "install_id", name=op.f("pk_alert_deliveries")),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("alert_deliveries", schema=None) as batch_op:
        batch_op.create_index(
            "ix_alert_deliveries_due",
            ["status", "is_priority", "next_attempt_at", "provider"],
            unique=False,
        )
