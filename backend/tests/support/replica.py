from tests.support.rows import COLLECTIONS


class Replica:
    """The rows and tombstones, by id, that a client has received through its cursor."""

    def __init__(self, phone):
        self.rows = {}
        self._phone = phone
        self._last_page = {"cursor": ""}

    def pull_page(self):
        """Apply the next page and return its rows."""
        self._last_page = self._phone.pull_page(self._last_page["cursor"])
        changes = list_rows(self._last_page)
        self.rows |= {row["id"]: row for row in changes}
        return changes

    def pull_changes(self):
        """Apply all remaining pages and return their rows."""
        changes = self.pull_page()
        while self._last_page["hasMore"]:
            changes += self.pull_page()
        return changes


def list_rows(page):
    return [row for name in (*COLLECTIONS, "attachments") for row in page[name]]


def pull_all_rows(phone):
    replica = Replica(phone)
    replica.pull_changes()
    return replica.rows
