from typing import Annotated, Literal

from pydantic import BaseModel, Field

from mendbook.schemas.fields import ApiModel, Currency, ShortText

ProviderName = Literal["apple", "google"]

CallbackParameter = Annotated[str, Field(max_length=4096)]


class ProvidersResponse(ApiModel):
    providers: list[ProviderName]


class AuthorizationResponse(BaseModel):
    """The parameters with which a provider sends the browser back."""

    state: CallbackParameter = ""
    code: CallbackParameter = ""
    error: CallbackParameter = ""


class SocialSignInRequest(ApiModel):
    code: ShortText
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")
    currency: Currency | None = None
