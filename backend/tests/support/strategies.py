"""Hypothesis strategies for the values and the encoded bytes of a request."""

from hypothesis import strategies as st

UNSTORABLE_TEXTS = ["a\0b", "a\ud83db"]
BOUNDARY_VALUES = [
    *UNSTORABLE_TEXTS,
    *("", " ", "\r\nBcc: dana@example.com", "'; --", "../..", "%s{0}", "\\u0000", "a" * 5000),
    *("0000-01-01", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59.9999-23:59", "2027-02-30"),
    *(-1, 2**31, 2**63, 10**400, 0.5, float("nan"), float("inf")),
]

texts = st.text(st.characters(exclude_categories=()))
scalars = st.one_of(
    st.sampled_from(BOUNDARY_VALUES), st.none(), st.booleans(), st.integers(), st.floats(), texts
)
json_values = st.recursive(
    scalars, lambda values: st.lists(values) | st.dictionaries(texts, values), max_leaves=5
)
offsets = st.sampled_from(["Z", "+14:00", "-23:59", ""])

VALUES_BY_FORMAT = {
    "uuid": st.uuids().map(str),
    "date": st.dates().map(str),
    "date-time": st.builds(lambda time, offset: time.isoformat() + offset, st.datetimes(), offsets),
}


def generate_values(schema):
    """Generate values of the type that `schema` declares, which often pass validation."""
    match schema:
        case {"anyOf": alternatives}:
            return st.one_of([generate_values(alternative) for alternative in alternatives])
        case {"enum": values}:
            return st.sampled_from(values)
        case {"format": name}:
            return VALUES_BY_FORMAT[name]
        case {"title": "Email"}:
            return st.emails() | st.builds("{}@{}.com".format, st.text(), st.text())
        case {"type": "string", "pattern": pattern}:
            return st.from_regex(pattern)
        case {"type": "string"}:
            return st.text(max_size=schema.get("maxLength"))
        case {"type": "integer"}:
            return st.integers(schema.get("minimum"), schema.get("maximum"))
        case {"type": "boolean"}:
            return st.booleans()
        case {"additionalProperties": value_schema}:
            names = st.sampled_from(["name", "title", "unitId"]) | texts
            return st.dictionaries(names, generate_values(value_schema) | json_values, max_size=3)
        case _:
            return json_values


@st.composite
def mutate_fields(draw, body, field_schemas):
    """Replace or remove a few fields of the valid `body`."""
    mutated_body = dict(body)
    for name in draw(st.lists(st.sampled_from(sorted(field_schemas)), min_size=1, max_size=3)):
        match draw(st.sampled_from(["same type", "any type", "absent"])):
            case "same type":
                mutated_body[name] = draw(generate_values(field_schemas[name]))
            case "any type":
                mutated_body[name] = draw(json_values)
            case "absent":
                mutated_body.pop(name, None)
    return mutated_body


@st.composite
def mutate_bytes(draw, content):
    """Overwrite, insert or cut off bytes at one offset of `content`."""
    offset = draw(st.integers(0, len(content)))
    new_bytes = draw(st.binary(max_size=8))
    removed_count = draw(st.sampled_from([len(new_bytes), 0, len(content)]))
    return content[:offset] + new_bytes + content[offset + removed_count :]
