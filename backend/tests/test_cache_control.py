def test_a_pull_is_not_cacheable(phone):
    response = phone.request("GET", "/sync")

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


def test_a_session_token_is_not_cacheable(server):
    email = "cache-control@example.com"

    response = server.verify_code(email, server.request_code(email))

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


def test_an_error_is_not_cacheable(server):
    response = server.http.get("/sync")

    assert (response.status_code, response.headers["Cache-Control"]) == (401, "no-store")


def test_a_download_is_not_cacheable(phone, record):
    response = phone.send_download(phone.upload_file(record))

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
