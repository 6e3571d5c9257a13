from typing import Any

from fastapi.responses import JSONResponse
from pydantic_core import to_json


class RowResponse(JSONResponse):
    """Sends rows that are already in their wire format, without validating them again."""

    def render(self, content: Any) -> bytes:
        return to_json(content)
