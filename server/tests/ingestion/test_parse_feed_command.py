import json

import pytest
from typer.testing import CliRunner

from tests.support.feeds import build_item, build_rss
from watchfloor.cli import app


def test_each_entry_is_printed_as_a_json_line(tmp_path):
    path = tmp_path / "feed.xml"
    path.write_bytes(build_rss(build_item(description="In Lomé.", pubDate="2020-01-08T09:00Z")))

    result = CliRunner().invoke(app, ["parse-feed", str(path)])

    assert json.loads(result.stdout) == {
        "id": "66c5d0e87c64166da216",
        "title": "Talks resume",
        "summary": "In Lomé.",
        "url": "https://wire.example/a",
        "published_at": "2020-01-08T09:00:00Z",
    }


@pytest.mark.parametrize(
    ("byte_count", "expected_error"),
    [(10, "not an RSS or Atom feed"), (6_000_000, "exceeds 5242880 bytes")],
)
def test_unusable_input_fails_with_the_cause(tmp_path, byte_count, expected_error):
    path = tmp_path / "feed.xml"
    path.write_bytes(b"x" * byte_count)

    result = CliRunner().invoke(app, ["parse-feed", str(path)])

    assert result.exit_code == 1
    assert expected_error in result.output
