"""Encrypts secrets that the database must hold and the server must read back."""

import base64
import hmac

from cryptography.fernet import Fernet

from mendbook.settings import Settings


def encrypt_secret(settings: Settings, secret: str) -> bytes:
    return create_cipher(settings).encrypt(secret.encode())


def decrypt_secret(settings: Settings, ciphertext: bytes) -> str:
    return create_cipher(settings).decrypt(ciphertext).decode()


def create_cipher(settings: Settings) -> Fernet:
    # Derived from the media key, which stays the same when the session secret is replaced.
    key = hmac.digest(settings.media_encryption_key.get_secret_value(), b"secrets", "sha256")
    return Fernet(base64.urlsafe_b64encode(key))
