"""The decoding, validation and error reporting that all uploads share."""

from collections.abc import Callable, Iterable
from http import HTTPStatus
from typing import Protocol, TypeVar

from pydantic import ValidationError

from watchfloor.api.errors import ApiError

MAX_ERROR_COUNT = 20
MAX_VALUE_LENGTH = 60


class Identifiable(Protocol):
    id: str


RawEntry = TypeVar("RawEntry")
Entry = TypeVar("Entry", bound=Identifiable)


class InvalidUploadError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code="invalid_upload", message=message)


def decode_upload(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        raise InvalidUploadError(
            f"line {line_number} is not valid UTF-8; save the file with the UTF-8 encoding"
        ) from error


def parse_entries(
    labelled_entries: Iterable[tuple[str, RawEntry]], parse_entry: Callable[[RawEntry], Entry]
) -> list[Entry]:
    """Return all entries, or raise one error with a line for each invalid entry's label."""
    entries = []
    errors = []
    labels_by_id: dict[str, str] = {}
    for label, raw_entry in labelled_entries:
        try:
            entry = parse_entry(raw_entry)
            if (first_label := labels_by_id.setdefault(entry.id, label)) != label:
                raise ValueError(f"id {entry.id!r} is also the id of {first_label}")
            entries.append(entry)
        except ValueError as error:
            errors.append(f"{label}: {format_error(error)}")
        if len(errors) == MAX_ERROR_COUNT:
            errors.append(f"validation stopped after {MAX_ERROR_COUNT} errors")
            break
    if errors:
        raise InvalidUploadError("\n".join(errors))
    if not entries:
        raise InvalidUploadError("the file has no entries")
    return entries


def format_error(error: ValueError) -> str:
    if not isinstance(error, ValidationError):
        return str(error)
    messages = []
    for detail in error.errors()[:MAX_ERROR_COUNT]:
        subject = ".".join(map(str, detail["loc"]))
        if subject and isinstance(detail["input"], str | int | float):
            subject += f" is {repr(detail['input'])[:MAX_VALUE_LENGTH]}"
        messages.append(f"{subject}: {detail['msg']}" if subject else detail["msg"])
    return "; ".join(messages)
