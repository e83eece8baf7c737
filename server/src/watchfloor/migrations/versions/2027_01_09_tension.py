"""Create tension mentions, ingestion days and the overview."""

import sqlalchemy as sa
from alembic import op

revision = "tension"
down_revision = "billing"


def upgrade() -> None:
    op.create_table(
        "tension_ingestion_days",
        sa.Column("day", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("day", name=op.f("pk_tension_ingestion_days")),
    )
    op.create_table(
        "tension_overview",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("body_json", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tension_overview")),
    )
    op.create_table(
        "tension_mentions",
        sa.Column("subject_id", sa.String(), nullable=False),
        sa.Column("sort_key", sa.BigInteger().with_variant(sa.Integer(), "sqlite"), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("threat", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(
            ["sort_key"],
            ["news_items.sort_key"],
            name=op.f("fk_tension_mentions_sort_key"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("subject_id", "sort_key", name=op.f("pk_tension_mentions")),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("tension_mentions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_tension_mentions_sort_key"), ["sort_key"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_tension_mentions_subject_id_day_threat"),
            ["subject_id", "day", "threat"],
            unique=False,
        )
