"""The tables. Every key of a synced row includes `owner_id`, so ids never cross accounts."""

from typing import Any

from sqlalchemy import (
    BigInteger,
    Boolean,
    Column,
    Date,
    DateTime,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Integer,
    LargeBinary,
    MetaData,
    Table,
    Text,
    Uuid,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.schema import SchemaItem

metadata = MetaData(
    naming_convention={
        "pk": "pk_%(table_name)s",
        "fk": "fk_%(table_name)s_%(referred_table_name)s",
        "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    }
)


def define_instant(name: str) -> Column[Any]:
    return Column(name, DateTime(timezone=True), nullable=False)


def define_synced_table(name: str, *items: SchemaItem) -> Table:
    return Table(
        name,
        metadata,
        Column("owner_id", Uuid, primary_key=True),
        Column("id", Uuid, primary_key=True),
        Column("revision", BigInteger, nullable=False),
        *items,
        # The predicate holds for every row, but limits the index to queries on revision. With stale
        # statistics the planner would otherwise use it for id lookups, and scan the whole account.
        Index(None, "owner_id", "revision", postgresql_where=text("revision IS NOT NULL")),
    )


def define_edit_times() -> list[Column[Any]]:
    return [
        define_instant("created_at"),
        define_instant("updated_at"),
        Column("field_updated_at", JSONB, nullable=False),
    ]


def define_owner_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE")


def define_parent_key(column_name: str, parent_name: str, **options: Any) -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["owner_id", column_name], [f"{parent_name}.owner_id", f"{parent_name}.id"], **options
    )


# Holds exactly one row.
sync_epoch = Table("sync_epoch", metadata, Column("epoch", Uuid, primary_key=True))

# Holds at most one row, by which the file removal job detects a restore.
media_checkpoint = Table(
    "media_checkpoint",
    metadata,
    Column("epoch", Uuid, primary_key=True),
    define_instant("continuous_since"),
    define_instant("last_run_at"),
)

users = Table(
    "users",
    metadata,
    Column("id", Uuid, primary_key=True),
    Column("email", Text, nullable=False, unique=True),
    # False while only a provider that is not authoritative for the address has verified it.
    Column("is_email_confirmed", Boolean, nullable=False, server_default="true"),
    Column("currency", Text, nullable=False),
    Column("overdue_emails_enabled", Boolean, nullable=False, server_default="true"),
    Column("push_token", Text),
    # The latest revision given to any of the user's rows.
    Column("revision", BigInteger, nullable=False, server_default="0"),
    define_instant("created_at"),
    Column("last_signed_out_at", DateTime(timezone=True)),
)

deleted_accounts = Table("deleted_accounts", metadata, Column("id", Uuid, primary_key=True))

sessions = Table(
    "sessions",
    metadata,
    Column("id", Uuid, primary_key=True),
    Column("user_id", Uuid, ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True),
    define_instant("last_used_at"),
)

sign_in_codes = Table(
    "sign_in_codes",
    metadata,
    Column("email_hash", Text, primary_key=True),
    Column("code_hash", Text, nullable=False),
    Column("attempt_count", Integer, nullable=False),
    define_instant("expires_at"),
)

identities = Table(
    "identities",
    metadata,
    Column("provider", Text, primary_key=True),
    Column("subject", Text, primary_key=True),
    Column("user_id", Uuid, ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True),
    # Whether the provider was authoritative for the user's address when the link was made.
    Column("is_authoritative", Boolean, nullable=False),
    Column("encrypted_refresh_token", LargeBinary),
)

# A social sign-in that is waiting for the provider's callback.
oauth_states = Table(
    "oauth_states",
    metadata,
    Column("state_hash", Text, primary_key=True),
    Column("provider", Text, nullable=False),
    Column("nonce", Text, nullable=False),
    Column("provider_code_verifier", Text, nullable=False),
    Column("app_code_challenge", Text, nullable=False),
    define_instant("expires_at"),
)

# A verified identity that is waiting for the app to redeem its code.
social_codes = Table(
    "social_codes",
    metadata,
    Column("code_hash", Text, primary_key=True),
    Column("provider", Text, nullable=False),
    Column("encrypted_identity", LargeBinary, nullable=False),
    # Lets account deletion find the row.
    Column("email_hash", Text, nullable=False),
    Column("app_code_challenge", Text, nullable=False),
    define_instant("expires_at"),
)

rate_limits = Table(
    "rate_limits",
    metadata,
    Column("subject_hash", Text, primary_key=True),
    Column("name", Text, primary_key=True),
    Column("request_count", Integer, nullable=False),
    define_instant("expires_at"),
)

units = define_synced_table(
    "units",
    Column("name", Text, nullable=False),
    Column("address", Text),
    Column("problem_notes", Text, nullable=False),
    Column("archived", Boolean, nullable=False),
    *define_edit_times(),
    define_owner_key(),
)

contractors = define_synced_table(
    "contractors",
    Column("name", Text, nullable=False),
    Column("trade", Text),
    Column("phone", Text),
    Column("email", Text),
    Column("notes", Text),
    *define_edit_times(),
    define_owner_key(),
)

reminders = define_synced_table(
    "reminders",
    Column("unit_id", Uuid, nullable=False, index=True),
    Column("title", Text, nullable=False),
    Column("template", Text, nullable=False),
    Column("interval_count", Integer, nullable=False),
    Column("interval_unit", Text, nullable=False),
    Column("next_due", Date, nullable=False),
    Column("notify_hour", Integer, nullable=False),
    Column("active", Boolean, nullable=False),
    Column("last_done_at", Date),
    *define_edit_times(),
    define_parent_key("unit_id", "units", ondelete="CASCADE"),
)

# The latest due date of each reminder that an overdue email was sent for.
overdue_notices = Table(
    "overdue_notices",
    metadata,
    Column("owner_id", Uuid, primary_key=True),
    Column("reminder_id", Uuid, primary_key=True),
    Column("due_date", Date, nullable=False),
    define_parent_key("reminder_id", "reminders", ondelete="CASCADE"),
)

records = define_synced_table(
    "records",
    Column("unit_id", Uuid, nullable=False, index=True),
    Column("title", Text, nullable=False),
    Column("date", Date, nullable=False),
    Column("category", Text, nullable=False),
    Column("cost_cents", BigInteger, nullable=False),
    Column("contractor_id", Uuid),
    Column("status", Text, nullable=False),
    Column("notes", Text),
    Column("tax_deductible", Boolean, nullable=False),
    Column("reminder_id", Uuid),
    Column("expense_type", Text, nullable=False),
    Column("is_refund", Boolean, nullable=False),
    Column("import_key", Text),
    *define_edit_times(),
    define_parent_key("unit_id", "units", ondelete="CASCADE"),
    Index(None, "contractor_id", postgresql_where=text("contractor_id IS NOT NULL")),
    Index(None, "reminder_id", postgresql_where=text("reminder_id IS NOT NULL")),
    # Checked at commit, because a cascade can reach a contractor or reminder before its records.
    define_parent_key("contractor_id", "contractors", deferrable=True, initially="DEFERRED"),
    define_parent_key("reminder_id", "reminders", deferrable=True, initially="DEFERRED"),
)

attachments = define_synced_table(
    "attachments",
    Column("record_id", Uuid, nullable=False, index=True),
    Column("kind", Text, nullable=False),
    Column("content_type", Text, nullable=False),
    Column("file_name", Text),
    Column("remote_key", Text, nullable=False),
    Column("width", Integer, nullable=False),
    Column("height", Integer, nullable=False),
    Column("bytes", Integer, nullable=False),
    define_instant("created_at"),
    define_instant("updated_at"),
    define_parent_key("record_id", "records", ondelete="CASCADE"),
)

# A deleted row leaves only its id here; `collection` is the name of its former table.
tombstones = define_synced_table(
    "tombstones", Column("collection", Text, primary_key=True), define_owner_key()
)
