import json

from tests.support.media import create_image_file
from tests.support.rows import build_row, create_id


class Phone:
    """A signed-in API client. `request` and `send_*` return the response; the rest raise."""

    def __init__(self, http, token, user):
        self.http = http
        self.token = token
        self.user = user

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.http.request(method, path, headers=headers, **options)

    def send_json(self, method, path, body):
        # Unlike the client's own encoder, json.dumps escapes lone surrogates as JavaScript does.
        headers = {"Content-Type": "application/json"}
        return self.request(method, path, headers, content=json.dumps(body))

    def send_row(self, collection, row):
        return self.send_json("PUT", f"/{collection}/{row['id']}", row)

    def send_upload(self, record, content=None, **fields):
        content = create_image_file() if content is None else content
        return self.request(
            "POST",
            f"/records/{record['id']}/attachments",
            data={"id": create_id(), "kind": "photo", **fields},
            files={"file": ("upload.jpg", content, "image/jpeg")},
        )

    def put_row(self, collection, row):
        return self.send_row(collection, row).raise_for_status().json()

    def create_row(self, collection, **fields):
        return self.put_row(collection, build_row(collection, **fields))

    def delete_row(self, collection, row):
        self.request("DELETE", f"/{collection}/{row['id']}").raise_for_status()

    def push_rows(self, **rows_by_collection):
        return self.send_json("POST", "/sync", rows_by_collection).raise_for_status().json()

    def pull_page(self, cursor=""):
        return self.request("GET", "/sync", params={"since": cursor}).raise_for_status().json()

    def upload_file(self, record, content=None, **fields):
        return self.send_upload(record, content, **fields).raise_for_status().json()

    def send_download(self, attachment, **parameters):
        return self.request("GET", f"/attachments/{attachment['id']}", params=parameters)

    def download_file(self, attachment, **parameters):
        return self.send_download(attachment, **parameters).raise_for_status().content
