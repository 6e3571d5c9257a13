def get_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json().get("code")


def get_invalid_fields(response):
    assert get_error(response) == (422, "validation_failed"), response.text
    return list(response.json()["fields"])
