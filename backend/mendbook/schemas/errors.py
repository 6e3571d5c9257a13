from pydantic import BaseModel, Field


class ErrorBody(BaseModel):
    code: str
    message: str
    fields: dict[str, str] = Field(
        default_factory=dict, description="With validation_failed: a message per invalid field."
    )
