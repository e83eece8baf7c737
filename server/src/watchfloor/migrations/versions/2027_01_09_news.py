"""Create sources, news items, quakes and resource versions."""

import sqlalchemy as sa
from alembic import op

revision = "news"
down_revision = None

SEARCH_COLUMNS = ("search_text", "region", "threat", "countries")
# A prefix of any other length reads all of its matches before it returns the first.
PREFIX_LENGTHS = "1 2 3 4 5 6 7 8 9 10 11 12"


def upgrade() -> None:
    op.create_table(
        "quakes",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("magnitude", sa.Double(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(), nullable=False),
        sa.Column("longitude", sa.Double(), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=False),
        sa.Column("depth_km", sa.Double(), nullable=True),
        sa.Column("event_type", sa.String(), nullable=False),
        sa.Column("region", sa.String(32), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quakes")),
    )
    op.create_table(
        "resource_versions",
        sa.Column("resource", sa.String(32), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("resource", name=op.f("pk_resource_versions")),
    )
    op.create_table(
        "sources",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("publisher", sa.String(), nullable=False),
        sa.Column("ownership", sa.String(32), nullable=False),
        sa.Column("region", sa.String(32), nullable=True),
        sa.Column("url", sa.String(), nullable=False),
        sa.Column("host", sa.String(), nullable=False),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_custom", sa.Boolean(), nullable=False),
        sa.Column("redirect_url", sa.String(), nullable=True),
        sa.Column("etag", sa.String(), nullable=True),
        sa.Column("last_modified", sa.String(), nullable=True),
        sa.Column("next_poll_at", sa.DateTime(), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(), nullable=True),
        sa.Column("last_success_at", sa.DateTime(), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.String(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sources")),
    )
    op.create_table(
        "news_items",
        sa.Column(
            "sort_key",
            sa.BigInteger().with_variant(sa.Integer(), "sqlite"),
            autoincrement=False,
            nullable=False,
        ),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("source_id", sa.String(), nullable=False),
        sa.Column("story_id", sa.String(), nullable=False),
        sa.Column("published_at", sa.DateTime(), nullable=False),
        sa.Column("first_seen_at", sa.DateTime(), nullable=False),
        sa.Column("ingestion_number", sa.BigInteger(), nullable=False),
        sa.Column("region", sa.String(32), nullable=True),
        sa.Column("threat", sa.String(32), nullable=False),
        sa.Column("keywords", sa.JSON(), nullable=False),
        sa.Column("countries", sa.JSON(), nullable=False),
        sa.Column("location", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("url", sa.String(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("summary", sa.String(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f("fk_news_items_source_id")
        ),
        sa.PrimaryKeyConstraint("sort_key", name=op.f("pk_news_items")),
        sa.UniqueConstraint("id", name=op.f("uq_news_items_id")),
        sa.UniqueConstraint("ingestion_number", name=op.f("uq_news_items_ingestion_number")),
    )
    with op.batch_alter_table("news_items", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_news_items_region_sort_key"), ["region", "sort_key"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_news_items_region_threat_sort_key"),
            ["region", "threat", "sort_key"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_news_items_story_id_source_id"), ["story_id", "source_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_news_items_threat_sort_key"), ["threat", "sort_key"], unique=False
        )

    op.create_table(
        "news_countries",
        sa.Column("country", sa.String(), nullable=False),
        sa.Column("sort_key", sa.BigInteger().with_variant(sa.Integer(), "sqlite"), nullable=False),
        sa.ForeignKeyConstraint(
            ["sort_key"],
            ["news_items.sort_key"],
            name=op.f("fk_news_countries_sort_key"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("country", "sort_key", name=op.f("pk_news_countries")),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("news_countries", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_news_countries_sort_key"), ["sort_key"], unique=False)
    create_search_index()


def create_search_index() -> None:
    if op.get_bind().dialect.name == "postgresql":
        op.execute(
            "CREATE INDEX news_search ON news_items USING gin (to_tsvector('simple', search_text))"
        )
        return

    names, new_values, old_values = (
        ", ".join(prefix + name for name in SEARCH_COLUMNS) for prefix in ("", "new.", "old.")
    )
    # search_text is already normalised, so the tokenizer only has to split on spaces.
    op.execute(
        f"CREATE VIRTUAL TABLE news_search USING fts5({names}, content='news_items', "
        f"content_rowid='sort_key', tokenize='ascii', prefix='{PREFIX_LENGTHS}')"
    )
    # A batch operation that recreates news_items drops these triggers and must create them again.
    insert_row = f"INSERT INTO news_search (rowid, {names}) VALUES (new.sort_key, {new_values});"
    delete_row = (
        f"INSERT INTO news_search (news_search, rowid, {names}) "
        f"VALUES ('delete', old.sort_key, {old_values});"
    )
    for name, event, body in [
        ("news_search_insert", "INSERT", insert_row),
        ("news_search_delete", "DELETE", delete_row),
        ("news_search_update", f"UPDATE OF {names}", delete_row + insert_row),
    ]:
        op.execute(f"CREATE TRIGGER {name} AFTER {event} ON news_items BEGIN {body} END")
