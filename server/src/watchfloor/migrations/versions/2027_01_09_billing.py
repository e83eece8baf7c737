"""Create subscriptions and their installs."""

import sqlalchemy as sa
from alembic import op

revision = "billing"
down_revision = "news"


def upgrade() -> None:
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("store", sa.String(32), nullable=False),
        sa.Column("store_id", sa.String(), nullable=False),
        sa.Column("plan", sa.String(32), nullable=False),
        sa.Column("purchased_at", sa.DateTime(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("reported_at", sa.DateTime(), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=True),
        sa.Column("grace_expires_at", sa.DateTime(), nullable=True),
        sa.Column("renewal_reported_at", sa.DateTime(), nullable=True),
        sa.Column("replaced_store_id", sa.String(), nullable=True),
        sa.Column("next_check_at", sa.DateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint("store", "store_id", name=op.f("uq_subscriptions_store_store_id")),
    )
    with op.batch_alter_table("subscriptions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_subscriptions_next_check_at"), ["next_check_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_subscriptions_replaced_store_id"), ["replaced_store_id"], unique=False
        )

    op.create_table(
        "subscription_installs",
        sa.Column("install_id", sa.String(), nullable=False),
        sa.Column("subscription_id", sa.Integer(), nullable=False),
        sa.Column("linked_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["subscription_id"],
            ["subscriptions.id"],
            name=op.f("fk_subscription_installs_subscription_id"),
        ),
        sa.PrimaryKeyConstraint("install_id", name=op.f("pk_subscription_installs")),
    )
    with op.batch_alter_table("subscription_installs", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_subscription_installs_subscription_id"),
            ["subscription_id"],
            unique=False,
        )
