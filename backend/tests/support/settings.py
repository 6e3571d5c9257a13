"""Valid settings for tests that use neither the database nor the media directory."""

from dev.settings import create_dev_environment
from mendbook.settings import Settings


def create_environment(variables):
    environment = create_dev_environment("postgresql:///unused", "unused", "https://example.com")
    return environment | variables


def create_settings(variables):
    environment = create_environment(variables)
    return Settings(**{name.lower(): value for name, value in environment.items()})
