import json
from contextlib import closing
from http.client import HTTPConnection

from tests.support.concurrency import TIMEOUT_SECONDS


def send_unfinished_request(phone, route, headers, partial_body=b""):
    """Return the error that the server gives without waiting for the end of the body."""
    path, content_type = route
    headers = {"Authorization": f"Bearer {phone.token}", "Content-Type": content_type, **headers}
    url = phone.http.base_url
    with closing(HTTPConnection(url.host, url.port, timeout=TIMEOUT_SECONDS)) as connection:
        connection.request("POST", path, partial_body, headers)
        response = connection.getresponse()
        return response.status, json.load(response)["code"]
