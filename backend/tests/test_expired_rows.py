from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from mendbook.jobs.expired_rows import remove_expired_rows
from tests.support.jobs import execute_job
from tests.support.rows import create_email
from tests.support.social_sign_in import create_claims, run_browser_flow, start_flow


@pytest.mark.parametrize(
    ("table", "lifetime"),
    [
        ("social_codes", timedelta(seconds=60)),
        ("sign_in_codes", timedelta(minutes=10)),
        ("oauth_states", timedelta(minutes=15)),
        ("rate_limits", timedelta(days=1)),
        ("sessions", timedelta(days=365)),
    ],
)
def test_rows_are_removed_only_after_their_lifetime(social_server, table, lifetime):
    started_at = datetime.now(UTC)
    social_server.sign_in()
    social_server.request_code(create_email())
    start_flow(social_server.http, "google")
    run_browser_flow(social_server, "google", create_claims())
    finished_at = datetime.now(UTC)

    def count_remaining_rows(instant):
        with time_machine.travel(instant, tick=False):
            execute_job(social_server, remove_expired_rows)
        return len(social_server.execute_sql(f"SELECT FROM {table}"))

    assert count_remaining_rows(started_at + lifetime) > 0
    assert count_remaining_rows(finished_at + lifetime) == 0
