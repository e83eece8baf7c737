import json
import subprocess
import sys

import pytest
from typer.testing import CliRunner

from watchfloor.cli import app

VALID_LINE = b'{"title": "Missile strike hits Kharkiv"}\n'


def run_classify(content, *arguments):
    return CliRunner().invoke(app, ["classify", *arguments], input=content)


def test_item_is_printed_with_its_classification():
    assert json.loads(run_classify(VALID_LINE).stdout) == {
        "threat": "critical",
        "keywords": ["missile strike"],
        "region": "europe",
        "countries": ["UA"],
    }


def test_stories_flag_adds_story_ids_in_input_order():
    content = (
        b'{"title": "Missile strike hits Kharkiv", "published_at": "2026-03-01T12:00:00Z"}\n'
        b'{"title": "Peru elects president", "published_at": "2026-03-01T11:00:00+01:00"}\n'
        b'{"title": "Kharkiv hit by missile strike", "published_at": "2026-03-01T09:00:00"}\n'
    )
    lines = run_classify(content, "--stories").stdout.splitlines()
    assert [json.loads(line)["story_id"] for line in lines] == ["3", "2", "3"]


def test_byte_order_mark_crlf_and_blank_lines_do_not_change_the_output():
    content = b"\xef\xbb\xbf" + VALID_LINE.replace(b"\n", b"\r\n\r\n")
    assert run_classify(content).stdout == run_classify(VALID_LINE).stdout


def test_input_of_several_batches_keeps_its_order():
    content = (VALID_LINE + b'{"title": "Peru elects president", "summary": null}\n') * 1100
    command = [sys.executable, "-c", "from watchfloor.cli import app; app()", "classify"]
    lines = subprocess.check_output(command, input=content).splitlines()
    assert [json.loads(line)["threat"] for line in lines] == ["critical", "low"] * 1100


def test_empty_input_prints_nothing():
    result = run_classify(b"", "--stories")
    assert (result.exit_code, result.stdout) == (0, "")


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        (b"{title", "line 2: Invalid JSON"),
        ('{"title": "Bogotá"}'.encode("cp1252"), "line 2: the encoding is not UTF-8"),
        (b"[1]", "line 2: Input should be an object"),
        (b"{}", "line 2: title: Field required"),
        (b'{"title": "A", "summary": 5}', "line 2: summary: Input should be a valid string"),
        (b'{"title": "A", "published_at": "May"}', "line 2: published_at: Input should be a valid"),
    ],
)
def test_invalid_line_fails_with_its_number_and_no_output(line, expected):
    result = run_classify(VALID_LINE + line)
    assert (result.exit_code, result.stdout) == (1, "")
    assert expected in result.stderr


def test_command_does_not_import_the_server_stack():
    script = (
        "import sys, watchfloor.cli, watchfloor.classification.json_lines;"
        "print(sorted({'celery', 'fastapi', 'sqlalchemy'} & sys.modules.keys()))"
    )
    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "[]\n"
