import pytest

from watchfloor.admin.csv_lists import parse_csv
from watchfloor.admin.uploads import InvalidUploadError
from watchfloor.sources.catalog import SourceDefinition
from watchfloor.streams.catalog import StreamDefinition

HEADER = "id,name,publisher,ownership,region,url"
ROW = "wire,Café Wire,Wire,state,middle_east,https://wire.example/feed"
STREAM_HEADER = ";".join(StreamDefinition.model_fields)


def get_error(content, model=SourceDefinition):
    with pytest.raises(InvalidUploadError) as error_info:
        parse_csv(content, model)
    return error_info.value.detail


def build_stream_csv(*, latitude="50,45", time_zone="Europe/Kyiv"):
    row = f"kyiv;Webcam;Maidan;Kyiv;ua;;;{latitude};-30,5;{time_zone};;https://cam.example/a.m3u8"
    return f"{STREAM_HEADER}\n{row}".encode()


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"\ufeff{HEADER}\r\n{ROW}\r\n", id="BOM and CRLF"),
        pytest.param(f"{HEADER}\r{ROW}", id="CR"),
        pytest.param(f"sep=,\n{HEADER}\n{ROW}".replace(",", ";"), id="semicolons"),
        pytest.param(f"{HEADER}\n{ROW}".replace(",", "\t"), id="tabs"),
        pytest.param(f"Sources, by name\n\n{HEADER}\n\n{ROW}\n,,,,,\n", id="title and empty rows"),
        pytest.param(f",{HEADER},notes,\n,{ROW},new,", id="other columns"),
        pytest.param(f'"Notes, 2027",{HEADER}\nnew,{ROW}', id="delimiter in a column name"),
        pytest.param(
            '"URL", ID, Name, Publisher, Ownership, Region\n'
            'https://wire.example/feed , wire, "Café\nWire", Wire\xa0, State, Middle East',
            id="order, case, quotes and spaces",
        ),
    ],
)
def test_spreadsheet_variant_gives_the_same_source(text):
    [source] = parse_csv(text.encode(), SourceDefinition)

    assert source.model_dump(mode="json") == {
        "id": "wire",
        "name": "Café Wire",
        "publisher": "Wire",
        "ownership": "state",
        "region": "middle_east",
        "url": "https://wire.example/feed",
    }


@pytest.mark.parametrize(
    ("text", "expected_prefix"),
    [
        ("", "the file is empty"),
        (HEADER, "the file has no entries"),
        (f"{HEADER.replace('region', 'regoin')}\n{ROW}", "the header lacks the columns: region"),
        (f"{HEADER},name\n{ROW},Other", "the header repeats the columns: name"),
        (f"{HEADER}\n{ROW}\n\n{ROW}", "row 4: id 'wire' is also the id of row 2"),
        (f"{HEADER}\n{ROW.replace('state', 'royal')}", "row 2: ownership is 'royal': Input should"),
        (f"{HEADER}\n{ROW.replace('https', 'ftp')}", "row 2: url is 'ftp://wire.example/feed'"),
        (f"{HEADER}\n{ROW}?tags=a,b", "row 2: has 7 cells and the header has 6"),
        (f"{HEADER},,\n{ROW}?tags=a,b,", "row 2: has 8 cells and the header has 6"),
        (f'{HEADER}\n"{ROW}\n{ROW}', "row 2: invalid CSV quoting"),
        (f"{HEADER}\n\0{ROW}", "row 2: contains a NUL character"),
        (f"{HEADER}\n{'x' * 200}{ROW}", "row 2: id is 'xxx"),
    ],
)
def test_error_names_the_row_and_the_cause(text, expected_prefix):
    assert get_error(text.encode()).startswith(expected_prefix)


def test_legacy_encoding_is_refused_with_its_line():
    error = get_error(f"{HEADER}\n{ROW}".encode("cp1252"))

    assert error == "line 2 is not valid UTF-8; save the file with the UTF-8 encoding"


def test_validation_stops_after_20_errors():
    lines = get_error((HEADER + "\nwire" * 100).encode()).splitlines()

    assert (len(lines), lines[-1]) == (21, "validation stopped after 20 errors")


def test_comma_in_a_coordinate_is_a_decimal_separator():
    [stream] = parse_csv(build_stream_csv(), StreamDefinition)

    assert (stream.latitude, stream.longitude) == (50.45, -30.5)


@pytest.mark.parametrize(
    ("column", "value"), [("latitude", "91"), ("latitude", "nan"), ("time_zone", "Europe")]
)
def test_invalid_stream_value_is_named(column, value):
    error = get_error(build_stream_csv(**{column: value}), StreamDefinition)

    assert error.startswith(f"row 2: {column} is '{value}'")
