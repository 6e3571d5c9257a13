from uuid import uuid4

CREATED_AT = "2027-01-01T09:00:00.000Z"
EARLIER = "2027-01-02T09:00:00.000Z"
LATER = "2027-01-03T09:00:00.000Z"

REQUIRED_FIELDS = {
    "units": {"name": "Unit 2B"},
    "contractors": {"name": "Ortiz Plumbing"},
    "reminders": {"title": "Air filter", "nextDue": "2027-03-01"},
    "records": {"title": "Leaking faucet", "date": "2026-12-31"},
}
COLLECTIONS = list(REQUIRED_FIELDS)
OPTIONAL_LINKS = [("contractors", "contractorId"), ("reminders", "reminderId")]


def create_id():
    return str(uuid4())


def create_email():
    return f"{uuid4().hex}@example.com"


def build_row(collection, **fields):
    """Build a new row as a phone sends it. Reminders and records also need `unitId`."""
    return {
        "id": create_id(),
        "createdAt": CREATED_AT,
        "updatedAt": CREATED_AT,
        "fieldUpdatedAt": {},
        **REQUIRED_FIELDS[collection],
        **fields,
    }


def edit_row(row, edited_at, **fields):
    edit_times = row["fieldUpdatedAt"] | dict.fromkeys(fields, edited_at)
    return {**row, **fields, "updatedAt": edited_at, "fieldUpdatedAt": edit_times}


def build_tombstone(row):
    return {"id": row["id"], "deleted": True}


def get_ids(rows):
    return sorted(row["id"] for row in rows)
