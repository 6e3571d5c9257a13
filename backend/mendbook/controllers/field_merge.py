"""Last-write-wins per field. Instants are normalised strings, so they compare as text."""

from mendbook.database.collections import Row


def merge_row(stored: Row | None, incoming: Row, field_names: list[str]) -> Row:
    """Return the row with the newest value of each field. A tie keeps the stored value."""
    base = stored or incoming
    created_at: str = base["createdAt"] or base["updatedAt"]
    merged = dict(base)
    field_times = get_field_times(base, field_names, created_at)
    if stored:
        incoming_times = get_field_times(incoming, field_names, created_at)
        for name in field_times | incoming_times:
            incoming_time = incoming_times.get(name, created_at)
            if incoming_time > field_times.get(name, created_at):
                merged[name] = incoming[name]
                field_times[name] = incoming_time

    merged["createdAt"] = created_at
    merged["updatedAt"] = max(
        created_at, base["updatedAt"], incoming["updatedAt"], *field_times.values()
    )
    merged["fieldUpdatedAt"] = {
        name: time for name, time in field_times.items() if time != created_at
    }
    return merged


def get_field_times(row: Row, field_names: list[str], created_at: str) -> dict[str, str]:
    """Return when each field of `row` was set. An omitted field dates from `created_at`."""
    if row["fieldUpdatedAt"] is None:
        return dict.fromkeys(field_names, str(row["updatedAt"]))
    if row["createdAt"] in (None, created_at):
        return dict(row["fieldUpdatedAt"])
    return {**dict.fromkeys(field_names, row["createdAt"]), **row["fieldUpdatedAt"]}
