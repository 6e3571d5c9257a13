"""On every route, a caller who knows another account's ids can neither read nor change it."""

import json
from types import SimpleNamespace
from uuid import UUID

import pytest

from mendbook.app import ROUTERS
from mendbook.controllers.unsubscribe import create_token
from tests.support.accounts import populate_account
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.media import PDF_FILE
from tests.support.openapi import OPERATIONS, ROUTES_WITH_BODY, get_body_fields
from tests.support.responses import get_error, receive_close_code
from tests.support.rows import COLLECTIONS, LATER, build_row, create_id, edit_row
from tests.support.social_sign_in import SocialFlow, create_claims, redeem_code, start_flow

PRIVATE_TEXT = "Confidential"
LATEST = "9999-01-01T00:00:00.000Z"
WEBSOCKET_ROUTE = "WEBSOCKET /updates"
REFERENCES = [
    ("reminders", "unitId", "units"),
    ("records", "unitId", "units"),
    ("records", "contractorId", "contractors"),
    ("records", "reminderId", "reminders"),
]


class Caller:
    """Sends requests from one account, with the ids and the address of `owner`."""

    def __init__(self, server, owner):
        self.server, self.http = server, server.http
        self.phone = server.sign_in()
        self.rows = populate_account(self.phone)
        self.foreign_rows = owner.rows
        self.foreign_user = owner.phone.user

    def build_overwrite(self, collection):
        row_id = self.foreign_rows[collection]["id"]
        return self.rows[collection] | {"id": row_id, "updatedAt": LATEST, "fieldUpdatedAt": None}

    def put_row(self, collection):
        return self.phone.send_row(collection, self.build_overwrite(collection))

    def delete_row(self, collection):
        return self.phone.request("DELETE", f"/{collection}/{self.foreign_rows[collection]['id']}")

    def push_rows(self):
        batch = {collection: [self.build_overwrite(collection)] for collection in COLLECTIONS}
        return self.phone.send_json("POST", "/sync", batch)

    def upload_file(self, record):
        return self.phone.send_upload(record, PDF_FILE, id=self.foreign_rows["attachments"]["id"])

    def copy_ids(self):
        """Create rows with the owner's ids and links, so that a statement without owner_id hits."""
        for collection in COLLECTIONS:
            row = self.foreign_rows[collection]
            links = {name: value for name, value in row.items() if name.endswith("Id")}
            self.phone.put_row(collection, build_row(collection, id=row["id"], **links))
        self.upload_file(self.foreign_rows["records"]).raise_for_status()
        return self

    def verify_own_code(self):
        code = self.server.request_code(self.phone.user["email"])
        return self.server.verify_code(self.foreign_user["email"], code)

    def sign_in_with_provider(self, provider, **claims):
        """Redeem whatever a callback returns for an identity that claims the owner's address."""
        claims = create_claims(email=self.foreign_user["email"], **claims)
        parameters = SocialFlow(self.server, provider).authorize(claims).send_callback()
        return redeem_code(self.http, parameters.get("code", ""))

    def unsubscribe(self, method):
        own_id, foreign_id = (UUID(user["id"]).hex for user in (self.phone.user, self.foreign_user))
        token = create_token(self.server.settings, own_id).replace(own_id, foreign_id)
        return self.http.request(method, "/unsubscribe", params={"token": token})


def list_row_cases(collection):
    path = f"/{collection}/{{id}}"
    new_row_status = 404 if collection == "attachments" else 200
    return [
        (f"PUT {path}", new_row_status, lambda caller: caller.put_row(collection)),
        (f"PUT {path}", 200, lambda caller: caller.copy_ids().put_row(collection)),
        (f"DELETE {path}", 204, lambda caller: caller.delete_row(collection)),
        (f"DELETE {path}", 204, lambda caller: caller.copy_ids().delete_row(collection)),
    ]


def download_file(caller, size):
    return caller.phone.send_download(caller.foreign_rows["attachments"], size=size)


UPLOAD_ROUTE = "POST /records/{id}/attachments"
# The route, the expected status, and the request.
CASES = [
    *(case for name in (*COLLECTIONS, "attachments") for case in list_row_cases(name)),
    ("GET /sync", 200, lambda caller: caller.copy_ids().phone.request("GET", "/sync")),
    ("POST /sync", 200, Caller.push_rows),
    (UPLOAD_ROUTE, 409, lambda caller: caller.upload_file(caller.foreign_rows["records"])),
    (UPLOAD_ROUTE, 200, lambda caller: caller.upload_file(caller.rows["records"])),
    ("GET /attachments/{id}", 404, lambda caller: download_file(caller, "full")),
    # The caller's own attachment with this id is a PDF, which has no thumbnail.
    ("GET /attachments/{id}", 404, lambda caller: download_file(caller.copy_ids(), "thumbnail")),
    (
        "PUT /account",
        200,
        lambda caller: caller.phone.send_json(
            "PUT", "/account", caller.foreign_user | {"currency": "EUR"}
        ),
    ),
    ("DELETE /account", 204, lambda caller: caller.copy_ids().phone.request("DELETE", "/account")),
    ("POST /auth/signout", 204, lambda caller: caller.phone.request("POST", "/auth/signout")),
    (
        "POST /auth/email/start",
        204,
        lambda caller: caller.server.start_sign_in(caller.foreign_user["email"]),
    ),
    ("POST /auth/email/verify", 400, Caller.verify_own_code),
    ("GET /auth/providers", 200, lambda caller: caller.http.get("/auth/providers")),
    ("GET /auth/social/{provider}/start", 303, lambda caller: start_flow(caller.http, "google")),
    (
        "GET /auth/social/{provider}/callback",
        400,
        lambda caller: caller.sign_in_with_provider("google"),
    ),
    (
        "POST /auth/social/{provider}/callback",
        400,
        lambda caller: caller.sign_in_with_provider("apple", email_verified=False),
    ),
    ("POST /auth/social", 400, lambda caller: redeem_code(caller.http, caller.foreign_user["id"])),
    ("GET /unsubscribe", 404, lambda caller: caller.unsubscribe("GET")),
    ("POST /unsubscribe", 404, lambda caller: caller.unsubscribe("POST")),
    ("GET /health", 200, lambda caller: caller.http.get("/health")),
]


@pytest.fixture(scope="module")
def owner(social_server):
    phone = social_server.sign_in()
    return SimpleNamespace(phone=phone, rows=populate_account(phone, PRIVATE_TEXT))


@pytest.fixture
def caller(social_server, owner):
    return Caller(social_server, owner)


def read_account(owner):
    attachment = owner.rows["attachments"]
    files = [owner.phone.download_file(attachment, size=size) for size in ("full", "thumbnail")]
    return owner.phone.pull_page(), files


def test_every_route_has_a_case():
    served_routes = {
        f"{method} {route.path}"
        for router in ROUTERS
        for route in router.routes
        for method in getattr(route, "methods", ["WEBSOCKET"])
    }

    assert served_routes | set(OPERATIONS) == {WEBSOCKET_ROUTE, *(case[0] for case in CASES)}


def test_every_referenced_id_has_a_case():
    referenced_ids = {
        (route, name)
        for route in ROUTES_WITH_BODY
        for name, schema in get_body_fields(route).items()
        # A batch's lists hold the PUT bodies.
        if name not in ("id", *COLLECTIONS) and '"uuid"' in json.dumps(schema)
    }

    assert referenced_ids == {(f"PUT /{child}/{{id}}", name) for child, name, _ in REFERENCES}


@pytest.mark.parametrize(
    ("expected_status", "send_request"),
    [pytest.param(status, send_request, id=route) for route, status, send_request in CASES],
)
def test_request_does_not_reach_another_account(owner, caller, expected_status, send_request):
    account_before_request = read_account(owner)

    response = send_request(caller)

    assert response.status_code == expected_status
    assert read_account(owner) == account_before_request
    visible_text = f"{response.headers}{response.text}{caller.phone.request('GET', '/sync').text}"
    private_values = (PRIVATE_TEXT, owner.phone.user["id"], owner.phone.user["email"])
    assert [value for value in private_values if value in visible_text] == []


@pytest.mark.parametrize(("collection", "field_name", "parent_collection"), REFERENCES)
def test_put_treats_a_foreign_reference_as_an_unused_id(
    owner, caller, collection, field_name, parent_collection
):
    foreign_id, unused_id = owner.rows[parent_collection]["id"], create_id()
    row = caller.rows[collection]

    response, expected_response = (
        caller.phone.send_row(collection, edit_row(row, LATER, **{field_name: parent_id}))
        for parent_id in (foreign_id, unused_id)
    )

    assert get_error(response) == (409, "parent_missing")
    assert response.text.replace(foreign_id, unused_id) == expected_response.text


@pytest.mark.parametrize(("collection", "field_name", "parent_collection"), REFERENCES)
def test_batch_rejects_a_foreign_reference(
    owner, caller, collection, field_name, parent_collection
):
    foreign_id = owner.rows[parent_collection]["id"]
    row = caller.rows[collection] | {"id": create_id(), field_name: foreign_id}

    result = caller.phone.push_rows(**{collection: [row]})

    assert [error["code"] for error in result["errors"]] == ["parent_missing"]


def test_tombstone_of_another_account_is_invisible(owner, caller):
    unit = owner.phone.create_row("units")
    owner.phone.delete_row("units", unit)

    assert caller.phone.put_row("units", unit) == unit


@pytest.mark.parametrize(
    "route", [route for route, operation in OPERATIONS.items() if "security" in operation]
)
def test_route_requires_a_token(social_server, route):
    method, path = route.format(id=create_id()).split()

    assert get_error(social_server.http.request(method, path)) == (401, "unauthorized")


def test_websocket_signals_only_the_callers_changes(social_server, owner, caller):
    with (
        social_server.open_socket() as websocket,
        social_server.subscribe_to_updates(owner.phone) as owner_websocket,
    ):
        websocket.send(json.dumps({"token": caller.phone.token, **owner.phone.user}))
        websocket.recv(TIMEOUT_SECONDS)
        for _ in range(3):
            owner.phone.create_row("units")
            owner_websocket.recv(TIMEOUT_SECONDS)

        # Signing out sends one signal and closes the socket.
        caller.phone.request("POST", "/auth/signout")

        assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"type": "pull"}
        assert receive_close_code(websocket) == 4401
