"""Constrained Pydantic field types that several packages share."""

from typing import Annotated

from pydantic import BeforeValidator, Field, StringConstraints

Label = Annotated[str, StringConstraints(min_length=1, max_length=160)]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Latitude = Annotated[float, Field(ge=-90, le=90)]

# CSV has no null, so an optional column holds an empty string.
EMPTY_AS_NONE = BeforeValidator(lambda value: None if value == "" else value)
