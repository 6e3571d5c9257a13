"""Prints the OpenAPI document. It needs no settings and no database."""

import json

from mendbook.app import create_api

print(json.dumps(create_api().openapi(), indent=2))
