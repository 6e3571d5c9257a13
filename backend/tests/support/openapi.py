"""The operations of openapi.json, keyed as "PUT /units/{id}"."""

import json

from tests.support.processes import BACKEND_DIRECTORY

DOCUMENT = json.loads((BACKEND_DIRECTORY / "openapi.json").read_bytes())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
ROUTES_WITH_BODY = [route for route, operation in OPERATIONS.items() if "requestBody" in operation]


def get_body_type(route):
    [content_type] = OPERATIONS[route]["requestBody"]["content"]
    return content_type


def get_body_fields(route):
    """Return the JSON Schema of each field of the request body."""
    reference = OPERATIONS[route]["requestBody"]["content"][get_body_type(route)]["schema"]["$ref"]
    return DOCUMENT["components"]["schemas"][reference.rpartition("/")[2]]["properties"]


def get_query_fields(route):
    """Return the JSON Schema of each query parameter."""
    parameters = OPERATIONS[route].get("parameters", [])
    return {item["name"]: item["schema"] for item in parameters if item["in"] == "query"}
