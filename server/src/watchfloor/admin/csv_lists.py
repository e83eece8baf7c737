"""Reads and writes the source and stream lists as CSV."""

import csv
import io
import re
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice, zip_longest
from typing import TypeVar

from watchfloor.admin.uploads import InvalidUploadError, decode_upload, parse_entries
from watchfloor.sources.catalog import SourceDefinition
from watchfloor.streams.catalog import StreamDefinition

DELIMITERS = ",;\t"
# A spreadsheet can have a title, notes or a "sep=" line above its header.
MAX_HEADER_ROW_NUMBER = 20
MAX_HEADER_LENGTH = 10_000

Definition = TypeVar("Definition", SourceDefinition, StreamDefinition)


@dataclass(frozen=True)
class Header:
    row_number: int
    delimiter: str
    columns: list[str]


def serialize_csv(records: Iterable[object], model: type[Definition]) -> bytes:
    output = io.StringIO()
    writer = csv.DictWriter(output, list(model.model_fields))
    writer.writeheader()
    for record in records:
        writer.writerow(model.model_validate(record, from_attributes=True).model_dump(mode="json"))
    # Without a byte order mark, Excel reads the file in a legacy code page.
    return output.getvalue().encode("utf-8-sig")


def parse_csv(content: bytes, model: type[Definition]) -> list[Definition]:
    """Raise InvalidUploadError unless every row is valid. Columns that model lacks are ignored."""
    text = decode_upload(content)
    header = _find_header(text, list(model.model_fields))
    return parse_entries(
        _read_rows(text, header), lambda cells: model.model_validate(_map_cells(cells, header))
    )


def _find_header(text: str, expected_columns: Sequence[str]) -> Header:
    """Require the optional columns too, so that a misspelt name cannot discard its values."""
    lines = islice(io.StringIO(text, newline=""), MAX_HEADER_ROW_NUMBER)
    header = max(
        (
            Header(row_number, delimiter, _split_header(line, delimiter))
            for row_number, line in enumerate(lines, start=1)
            for delimiter in DELIMITERS
        ),
        key=lambda header: len(set(header.columns).intersection(expected_columns)),
        default=None,
    )
    if header is None:
        raise InvalidUploadError("the file is empty")
    if missing_columns := [name for name in expected_columns if name not in header.columns]:
        raise InvalidUploadError(f"the header lacks the columns: {', '.join(missing_columns)}")
    if repeated_columns := [name for name in expected_columns if header.columns.count(name) > 1]:
        raise InvalidUploadError(f"the header repeats the columns: {', '.join(repeated_columns)}")
    return header


def _split_header(line: str, delimiter: str) -> list[str]:
    trimmed_line = line[:MAX_HEADER_LENGTH].rstrip(f"{delimiter} \r\n")
    cells = next(csv.reader([trimmed_line], delimiter=delimiter, skipinitialspace=True))
    return list(map(_normalize_identifier, cells))


def _read_rows(text: str, header: Header) -> Iterator[tuple[str, list[str]]]:
    """Yield the non-empty rows below header, numbered as a spreadsheet numbers them."""
    lines = islice(io.StringIO(text, newline=""), header.row_number, None)
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    row_number = header.row_number
    try:
        for row_number, cells in enumerate(reader, start=header.row_number + 1):
            if any(map(str.strip, cells)):
                yield f"row {row_number}", [" ".join(cell.split()) for cell in cells]
    except csv.Error as error:
        raise InvalidUploadError(f"row {row_number + 1}: invalid CSV quoting: {error}") from error


def _map_cells(cells: Sequence[str], header: Header) -> dict[str, str]:
    if any(cells[len(header.columns) :]):
        raise ValueError(
            f"has {len(cells)} cells and the header has {len(header.columns)}; "
            f"quote each value that contains {header.delimiter!r}"
        )
    # PostgreSQL cannot store this character.
    if any("\0" in cell for cell in cells):
        raise ValueError("contains a NUL character")
    return {
        column: _NORMALIZERS.get(column, str)(cell)
        for column, cell in zip_longest(header.columns, cells, fillvalue="")
    }


def _normalize_identifier(text: str) -> str:
    """Convert "Middle East" to "middle_east"."""
    return "_".join(re.findall(r"\w+", text.lower()))


def _normalize_coordinate(text: str) -> str:
    """A coordinate is below 1,000, so a comma in it can only be a decimal separator."""
    return text.replace(",", ".").replace("\N{MINUS SIGN}", "-")


_NORMALIZERS: dict[str, Callable[[str], str]] = {
    "country_code": str.upper,
    "kind": _normalize_identifier,
    "latitude": _normalize_coordinate,
    "longitude": _normalize_coordinate,
    "ownership": _normalize_identifier,
    "region": _normalize_identifier,
}
