"""Last-write-wins per field. Instants are normalised strings, so they compare as text."""

from mendbook.database.collections import Row


def merge_row(stored: Row | None, incoming: Row, field_names: list[str]) -> Row:
    """Return the row with the newest value of each field. A tie keeps the stored value."""
    base = stored or incoming
    created_at = base["createdAt"] or base["updatedAt"]
    merged = dict(base)
    field_times = get_field_times(base, field_names, created_at)
    if stored:
        for name, incoming_time in get_field_times(incoming, field_names, created_at).items():
            if incoming_time > field_times[name]:
                merged[name] = incoming[name]
                field_times[name] = incoming_time

    merged["createdAt"] = created_at
    merged["updatedAt"] = max(base["updatedAt"], incoming["updatedAt"], *field_times.values())
    merged["fieldUpdatedAt"] = {
        name: time for name, time in field_times.items() if time != created_at
    }
    return merged


def get_field_times(row: Row, field_names: list[str], default_created_at: str) -> dict[str, str]:
    if row["fieldUpdatedAt"] is None:
        return dict.fromkeys(field_names, str(row["updatedAt"]))
    created_at = row["createdAt"] or default_created_at
    return {**dict.fromkeys(field_names, created_at), **row["fieldUpdatedAt"]}
