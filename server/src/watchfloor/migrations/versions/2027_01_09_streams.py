"""Create streams."""

import sqlalchemy as sa
from alembic import op

revision = "streams"
down_revision = "reports"


def upgrade() -> None:
    op.create_table(
        "streams",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("place", sa.String(), nullable=False),
        sa.Column("country_code", sa.String(), nullable=False),
        sa.Column("language", sa.String(), nullable=True),
        sa.Column("ownership", sa.String(32), nullable=True),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column("time_zone", sa.String(), nullable=True),
        sa.Column("credit", sa.String(), nullable=True),
        sa.Column("hls_url", sa.String(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("is_custom", sa.Boolean(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("next_probe_at", sa.DateTime(), nullable=False),
        sa.Column("live_edge", sa.String(), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.String(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_streams")),
    )
