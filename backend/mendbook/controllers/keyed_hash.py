import hmac

from mendbook.settings import Settings


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """Hash a guessable value so that a copy of the database alone does not reveal it."""
    key = settings.session_secret.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
