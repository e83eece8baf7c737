"""Create custom_layers and incidents."""

import sqlalchemy as sa
from alembic import op

revision = "admin"
down_revision = "alerts"


def upgrade() -> None:
    op.create_table(
        "custom_layers",
        sa.Column("layer", sa.String(32), nullable=False),
        sa.Column("features_json", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("layer", name=op.f("pk_custom_layers")),
    )
    op.create_table(
        "incidents",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(), nullable=True),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_incidents")),
    )
