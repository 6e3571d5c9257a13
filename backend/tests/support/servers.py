"""Runs the application under Uvicorn in a thread, so tests use real HTTP and WebSockets."""

import json
import socket
from contextlib import contextmanager
from threading import Thread

import httpx2
import uvicorn
from websockets.sync.client import connect

from dev.console_mailer import ConsoleMailer
from dev.databases import (
    administer_database,
    create_temporary_database,
    disconnect_clients,
    execute_sql,
)
from dev.settings import create_dev_settings
from mendbook.app import create_app
from mendbook.database.migrate import upgrade_database
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.phone import Phone
from tests.support.rows import create_email


class Server:
    def __init__(self, settings, mailer, http, identity_providers=None):
        self.settings = settings
        self.mailer = mailer
        self.http = http
        self.identity_providers = identity_providers

    def start_sign_in(self, email):
        return self.http.post("/auth/email/start", json={"email": email})

    def request_code(self, email):
        self.start_sign_in(email).raise_for_status()
        return self.mailer.find_latest_code(email)["code"]

    def verify_code(self, email, code, **fields):
        return self.http.post("/auth/email/verify", json={"email": email, "code": code, **fields})

    def sign_in(self, email=None, **fields):
        email = email or create_email()
        response = self.verify_code(email, self.request_code(email), **fields)
        return Phone(self.http, **response.raise_for_status().json())

    def open_socket(self):
        return open_websocket(self.http)

    @contextmanager
    def subscribe_to_updates(self, phone):
        """Yield an authenticated socket whose initial signal has been read."""
        with self.open_socket() as websocket:
            websocket.send(json.dumps({"token": phone.token}))
            websocket.recv(TIMEOUT_SECONDS)
            yield websocket

    def execute_sql(self, statement, *parameters):
        return execute_sql(self.settings.database_url, statement, *parameters)

    def list_media_files(self, phone):
        return sorted((self.settings.media_directory / phone.user["id"]).glob("*"))


def open_websocket(http):
    url = http.base_url.copy_with(scheme="ws", path="/updates")
    return connect(str(url), proxy=None, open_timeout=TIMEOUT_SECONDS)


@contextmanager
def create_migrated_database():
    with create_temporary_database() as database_url:
        upgrade_database(database_url)
        yield database_url


@contextmanager
def interrupt_database(database_url):
    """Drop the database's connections and refuse new ones, as during a restart."""
    disconnect_clients(database_url)
    try:
        yield
    finally:
        administer_database(database_url, "ALTER DATABASE {name} ALLOW_CONNECTIONS true")


@contextmanager
def open_listening_socket():
    """Yield a loopback socket and a client for it. Requests queue until a server accepts them."""
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        base_url = f"http://127.0.0.1:{listening_socket.getsockname()[1]}"
        # Reusing a connection could race with the server's keep-alive timeout.
        limits = httpx2.Limits(max_keepalive_connections=0)
        with httpx2.Client(
            base_url=base_url, timeout=TIMEOUT_SECONDS, limits=limits, trust_env=False
        ) as http:
            yield listening_socket, http


@contextmanager
def run_server(database_url, media_directory, **setting_overrides):
    with open_listening_socket() as (listening_socket, http):
        settings = create_dev_settings(database_url, media_directory, str(http.base_url))
        settings = settings.model_copy(update=setting_overrides)
        mailer = ConsoleMailer()
        app = create_app(settings, mailer=mailer)
        config = uvicorn.Config(app, log_config=None)
        uvicorn_server = uvicorn.Server(config)
        thread = Thread(target=uvicorn_server.run, args=([listening_socket],), daemon=True)
        thread.start()
        try:
            http.get("/health").raise_for_status()
            yield Server(settings, mailer, http, app.state.services.identity_providers)
        finally:
            uvicorn_server.should_exit = True
            thread.join(TIMEOUT_SECONDS)
