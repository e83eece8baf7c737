"""Add region, threat and countries to SQLite's full-text index."""

from alembic import op

revision = "search_filters"
down_revision = "reports"

COLUMNS = ("search_text", "region", "threat", "countries")
# A prefix of any other length reads all of its matches before it returns the first.
PREFIX_LENGTHS = "1 2 3 4 5 6 7 8 9 10 11 12"


def upgrade() -> None:
    if op.get_bind().dialect.name != "sqlite":
        return
    names, new_values, old_values = (
        ", ".join(prefix + name for name in COLUMNS) for prefix in ("", "new.", "old.")
    )
    op.execute("DROP TABLE news_search")
    op.execute(
        f"CREATE VIRTUAL TABLE news_search USING fts5({names}, content='news_items', "
        f"content_rowid='sort_key', tokenize='ascii', prefix='{PREFIX_LENGTHS}')"
    )
    op.execute("INSERT INTO news_search (news_search) VALUES ('rebuild')")

    insert_row = f"INSERT INTO news_search (rowid, {names}) VALUES (new.sort_key, {new_values});"
    delete_row = (
        f"INSERT INTO news_search (news_search, rowid, {names}) "
        f"VALUES ('delete', old.sort_key, {old_values});"
    )
    replace_trigger("news_search_insert", "INSERT", insert_row)
    replace_trigger("news_search_delete", "DELETE", delete_row)
    replace_trigger("news_search_update", f"UPDATE OF {names}", delete_row + insert_row)


def replace_trigger(name: str, event: str, body: str) -> None:
    op.execute(f"DROP TRIGGER {name}")
    op.execute(f"CREATE TRIGGER {name} AFTER {event} ON news_items BEGIN {body} END")
