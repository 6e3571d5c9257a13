"""On every route, a caller who knows another account's ids can neither read nor change it."""

import json
from types import SimpleNamespace

import pytest

from mendbook.app import ROUTERS
from tests.support.accounts import populate_account
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.isolation_cases import CASES, Caller
from tests.support.openapi import OPERATIONS, ROUTES_WITH_BODY, get_body_fields
from tests.support.responses import get_error, receive_close_code
from tests.support.rows import COLLECTIONS, LATER, create_id, edit_row

PRIVATE_TEXT = "Confidential"
WEBSOCKET_ROUTE = "WEBSOCKET /updates"
REFERENCES = [
    ("reminders", "unitId", "units"),
    ("records", "unitId", "units"),
    ("records", "contractorId", "contractors"),
    ("records", "reminderId", "reminders"),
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
        # Notifications arrive in order, so none for the caller's earlier writes follows this one.
        owner.phone.create_row("units")
        owner_websocket.recv(TIMEOUT_SECONDS)
        websocket.send(json.dumps({"token": caller.phone.token, **owner.phone.user}))
        websocket.recv(TIMEOUT_SECONDS)
        for _ in range(3):
            owner.phone.create_row("units")
            owner_websocket.recv(TIMEOUT_SECONDS)

        # Signing out sends one signal and closes the socket.
        caller.phone.request("POST", "/auth/signout")

        assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"type": "pull"}
        assert receive_close_code(websocket) == 4401
