"""A request to every route, sent with the ids and the address of another account."""

from uuid import UUID

from mendbook.controllers.unsubscribe import create_token
from tests.support.accounts import populate_account
from tests.support.media import PDF_FILE
from tests.support.rows import COLLECTIONS, build_row
from tests.support.social_sign_in import SocialFlow, create_claims, redeem_code, start_flow

LATEST = "9999-01-01T00:00:00.000Z"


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
        """Create rows with the owner's ids and links, to expose a statement without owner_id."""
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
