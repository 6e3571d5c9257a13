from mendbook.database.collections import REFERENCES, Row, is_tombstone
from mendbook.database.row_store import RowIndex
from mendbook.errors import ParentDeletedError, ParentMissingError


def resolve_references(collection: str, row: Row, known_rows: RowIndex) -> None:
    """Check the references that `row` changes, and clear optional ones to deleted rows."""
    stored = known_rows[collection].get(row["id"], {})
    for reference in REFERENCES[collection]:
        name = reference.field_name
        if row[name] in (None, stored.get(name)):
            continue
        parent = known_rows[reference.parent_collection].get(row[name])
        if parent is None:
            raise ParentMissingError(f"{name}={row[name]} does not exist")
        if is_tombstone(parent):
            if not reference.is_optional:
                raise ParentDeletedError(f"{name}={row[name]} was deleted")
            row[name] = None
