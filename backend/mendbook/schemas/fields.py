"""The base model and field types of every request and response."""

import re
import string
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from mendbook import limits

# The output of format_instant, which is also what a phone sends.
NORMALIZED_INSTANT_PATTERN = re.compile(r"\d{4}-\d\d-\d\dT(?!24)\d\d:\d\d:\d\d\.\d{3}Z", re.ASCII)
UUID_PATTERN = r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


def format_instant(instant: datetime) -> str:
    """Format like JavaScript's toISOString, so that string order is time order."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def normalize_instant(text: str) -> str:
    instant = datetime.fromisoformat(text)
    if NORMALIZED_INSTANT_PATTERN.fullmatch(text):
        return text
    reject_nul(text)
    if instant.tzinfo is None:
        raise ValueError("instant must end with Z or a UTC offset")
    try:
        return format_instant(instant)
    except OverflowError:
        raise ValueError("instant must be within the years 1 to 9999") from None


def reject_nonexistent_date(text: str) -> str:
    date.fromisoformat(text)
    return text


def reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("text must not contain the NUL character")
    return text


def reject_blank(text: str) -> str:
    if not text.strip(string.whitespace):
        raise ValueError("text must not be blank")
    return text


# PostgreSQL stores neither NUL nor lone surrogates. Pydantic rejects the latter in any string
# that has a length or pattern constraint.
WITHOUT_NUL = AfterValidator(reject_nul)
NOT_BLANK = AfterValidator(reject_blank)

ShortText = Annotated[str, Field(max_length=limits.MAX_TEXT_LENGTH), WITHOUT_NUL]
Notes = Annotated[str, Field(max_length=limits.MAX_NOTES_LENGTH), WITHOUT_NUL]
EmailText = Annotated[str, Field(max_length=limits.MAX_EMAIL_LENGTH), WITHOUT_NUL]
UnitName = Annotated[str, Field(max_length=limits.MAX_UNIT_NAME_LENGTH), WITHOUT_NUL, NOT_BLANK]
Title = Annotated[str, Field(max_length=limits.MAX_TITLE_LENGTH), WITHOUT_NUL, NOT_BLANK]
ContractorName = Annotated[ShortText, NOT_BLANK]

Instant = Annotated[
    str,
    Field(max_length=40, json_schema_extra={"format": "date-time"}),
    AfterValidator(normalize_instant),
]
CalendarDate = Annotated[
    str,
    Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$", json_schema_extra={"format": "date"}),
    AfterValidator(reject_nonexistent_date),
]
# A row's ids stay text from the request to the database, so no UUID object is built per id.
RowId = Annotated[
    str,
    StringConstraints(pattern=UUID_PATTERN, to_lower=True),
    Field(json_schema_extra={"format": "uuid"}),
]
Currency = Annotated[str, Field(pattern=r"^[A-Z]{3}$")]
