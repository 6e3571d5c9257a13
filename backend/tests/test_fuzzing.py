"""No request gets a 5xx response. `--hypothesis-profile=thorough` runs more examples."""

import json
from urllib.parse import urlencode

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.accounts import populate_account
from tests.support.media import PDF_FILE, create_image_file
from tests.support.openapi import (
    OPERATIONS,
    ROUTES_WITH_BODY,
    get_body_fields,
    get_body_type,
    get_query_fields,
)
from tests.support.replica import Replica
from tests.support.responses import get_invalid_fields
from tests.support.rows import COLLECTIONS, LATER, create_email, create_id
from tests.support.social_sign_in import CODE_VERIFIER
from tests.support.strategies import (
    UNSTORABLE_TEXTS,
    generate_values,
    json_values,
    mutate_bytes,
    mutate_fields,
    scalars,
)

JSON_TYPE = "application/json"
MULTIPART_TYPE = "multipart/form-data"
UPLOAD_ROUTE = "POST /records/{id}/attachments"
JSON_ROUTES = [route for route in ROUTES_WITH_BODY if get_body_type(route) == JSON_TYPE]


@pytest.fixture(scope="module")
def phone(server):
    return server.sign_in()


@pytest.fixture(scope="module")
def rows(phone):
    return populate_account(phone)


@pytest.fixture(scope="module")
def replica(phone):
    return Replica(phone)


def build_valid_bodies(rows):
    return {
        **{f"PUT /{name}/{{id}}": rows[name] | {"id": None} for name in COLLECTIONS},
        "POST /sync": {name: [rows[name] | {"id": create_id()}] for name in COLLECTIONS},
        UPLOAD_ROUTE: {"id": create_id(), "kind": "receipt", "file": PDF_FILE},
        "PUT /attachments/{id}": {"kind": "receipt", "updatedAt": LATER},
        "PUT /account": {"currency": "EUR"},
        "POST /auth/email/start": {"email": create_email()},
        "POST /auth/email/verify": {"email": create_email(), "code": "123456"},
        "POST /auth/social": {"code": "code", "codeVerifier": CODE_VERIFIER},
        "POST /auth/social/{provider}/callback": {"state": "state", "code": "code"},
    }


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


def encode_form_part(name, value):
    header = f'--boundary\r\nContent-Disposition: form-data; name="{name}"'.encode()
    if isinstance(value, bytes):
        return b'%b; filename="upload"\r\n\r\n%b\r\n' % (header, value)
    return b"%b\r\n\r\n%b\r\n" % (header, encode_text(value))


def encode_body(route, body):
    """Encode by hand, because the HTTP client refuses lone surrogates and NaN."""
    if get_body_type(route) == JSON_TYPE:
        return json.dumps(body).encode()
    if get_body_type(route) == MULTIPART_TYPE:
        return b"".join(encode_form_part(*field) for field in body.items()) + b"--boundary--\r\n"
    return urlencode({name: encode_text(value) for name, value in body.items()}).encode()


@pytest.fixture(scope="module")
def send_content(phone, rows):
    def choose_path_id(route):
        if route == UPLOAD_ROUTE:
            # A new record is below the attachment limit.
            return phone.create_row("records", unitId=rows["units"]["id"])["id"]
        return rows["attachments"]["id"] if "/attachments/" in route else create_id()

    def send_to_route(route, content, charset="utf-8"):
        method, path = route.format(id=choose_path_id(route), provider="apple").split()
        content_type = f"{get_body_type(route)}; boundary=boundary; charset={charset}"
        return phone.request(method, path, {"Content-Type": content_type}, content=content)

    return send_to_route


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
def test_every_route_with_a_body_has_a_valid_example(send_content, rows, route):
    response = send_content(route, encode_body(route, build_valid_bodies(rows)[route]))

    assert not response.is_error or response.json()["code"] == "invalid_code"


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize("route", JSON_ROUTES)
def test_every_json_field_rejects_unstorable_text(send_content, route, text):
    field_names = set(get_body_fields(route))

    response = send_content(route, encode_body(route, dict.fromkeys(field_names, text)))

    assert set(get_invalid_fields(response)) == field_names


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
@given(data=st.data())
def test_mutated_fields_give_no_server_error(send_content, rows, route, data):
    body = data.draw(mutate_fields(build_valid_bodies(rows)[route], get_body_fields(route)))

    assert not send_content(route, encode_body(route, body)).is_server_error


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
@given(data=st.data(), charset=st.sampled_from(["utf-8", "utf-7", "utf-16", "unknown"]))
def test_mutated_bytes_give_no_server_error(send_content, rows, route, data, charset):
    content = data.draw(mutate_bytes(encode_body(route, build_valid_bodies(rows)[route])))

    assert not send_content(route, content, charset).is_server_error


@pytest.mark.parametrize("collection", COLLECTIONS)
@given(data=st.data())
def test_batch_reports_an_outcome_for_every_mutated_row(phone, rows, collection, data):
    field_schemas = get_body_fields(f"PUT /{collection}/{{id}}")
    mutated_rows = mutate_fields(rows[collection] | {"id": create_id()}, field_schemas)
    batch = [*data.draw(st.lists(mutated_rows, min_size=1, max_size=3)), data.draw(json_values)]

    result = phone.push_rows(**{collection: batch})

    assert len(result[collection]) + len(result["errors"]) == len(batch)


@pytest.mark.parametrize("collection", COLLECTIONS)
@given(data=st.data())
def test_pull_returns_exactly_the_accepted_row(replica, send_content, rows, collection, data):
    route = f"PUT /{collection}/{{id}}"
    body = data.draw(mutate_fields(build_valid_bodies(rows)[route], get_body_fields(route)))
    replica.pull_changes()

    response = send_content(route, encode_body(route, body))

    assert replica.pull_changes() == ([response.json()] if response.is_success else [])


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
# Most of these examples start a process.
@settings(max_examples=settings().max_examples // 4)
@given(data=st.data())
def test_damaged_image_is_stored_or_refused(phone, rows, image_format, data):
    content = data.draw(mutate_bytes(create_image_file((8, 8), image_format)))
    record = phone.create_row("records", unitId=rows["units"]["id"])

    assert phone.send_upload(record, content).status_code in (200, 413, 415)


@pytest.mark.parametrize("route", [route for route in OPERATIONS if get_query_fields(route)])
@given(data=st.data())
def test_query_parameters_give_no_server_error(phone, rows, route, data):
    query = {
        name: encode_text(data.draw(generate_values(schema) | scalars))
        for name, schema in get_query_fields(route).items()
    }
    method, path = route.format(id=rows["attachments"]["id"], provider="google").split()

    assert not phone.request(method, f"{path}?{urlencode(query)}").is_server_error
