import pytest

from mendbook.adapters.social_providers import create_identity_providers
from mendbook.settings import Settings, load_settings
from tests.support.settings import create_environment, create_settings
from tests.support.social_sign_in import APPLE_CREDENTIALS, GOOGLE_CREDENTIALS


@pytest.mark.parametrize(
    ("credentials", "expected"),
    [({}, []), (GOOGLE_CREDENTIALS, ["google"]), (APPLE_CREDENTIALS, ["apple"])],
)
def test_provider_exists_only_with_credentials(credentials, expected):
    assert list(create_identity_providers(create_settings(credentials))) == expected


def test_apple_key_may_have_escaped_line_breaks():
    key = APPLE_CREDENTIALS["APPLE_PRIVATE_KEY"]

    settings = create_settings(APPLE_CREDENTIALS | {"APPLE_PRIVATE_KEY": key.replace("\n", r"\n")})

    assert settings.apple_private_key.get_secret_value() == key


@pytest.mark.parametrize(
    ("credentials", "expected"),
    [
        (
            {"GOOGLE_CLIENT_SECRET": "hidden"},
            "all or none of GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET",
        ),
        (
            APPLE_CREDENTIALS | {"APPLE_TEAM_ID": ""},
            "all or none of APPLE_CLIENT_ID, APPLE_TEAM_ID",
        ),
        (APPLE_CREDENTIALS | {"APPLE_PRIVATE_KEY": "hidden"}, "APPLE_PRIVATE_KEY: .* P-256"),
    ],
)
def test_invalid_credentials_are_named_without_being_printed(monkeypatch, credentials, expected):
    for name, value in create_environment(credentials).items():
        monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=expected) as exit_info:
        load_settings(Settings)

    assert "hidden" not in str(exit_info.value)
