"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # Lets the exclusion constraint compare lawyer_id in a GiST index.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "lawyers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("approval_status", sa.String(40), nullable=False),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("licence_number", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("practice_areas", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("languages", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("locale", sa.String(40), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lawyers")),
        sa.UniqueConstraint("email", name=op.f("uq_lawyers_email")),
    )
    op.create_table(
        "availability_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_minute", sa.Integer(), nullable=False),
        sa.Column("end_minute", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "0 <= start_minute AND start_minute < end_minute AND end_minute <= 1440",
            name=op.f("ck_availability_rules_minute_range"),
        ),
        sa.CheckConstraint(
            "weekday BETWEEN 0 AND 6", name=op.f("ck_availability_rules_weekday_range")
        ),
        sa.ForeignKeyConstraint(
            ["lawyer_id"],
            ["lawyers.id"],
            name=op.f("fk_availability_rules_lawyer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_availability_rules")),
    )
    op.create_index(op.f("ix_availability_rules_lawyer_id"), "availability_rules", ["lawyer_id"])
    op.create_table(
        "clients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("directory_client_id", sa.Text(), nullable=True),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("payload_hash", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["lawyer_id"], ["lawyers.id"], name=op.f("fk_clients_lawyer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clients")),
        sa.UniqueConstraint(
            "directory_client_id",
            "lawyer_id",
            name=op.f("uq_clients_directory_client_id_lawyer_id"),
        ),
    )
    op.create_index(op.f("ix_clients_lawyer_id"), "clients", ["lawyer_id"])
    op.create_table(
        "schedule_settings",
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("slot_minutes", sa.Integer(), nullable=False),
        sa.Column("fee_centavos", sa.Integer(), nullable=False),
        sa.Column("modes", sa.ARRAY(sa.String(40)), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "fee_centavos BETWEEN 0 AND 10000000", name=op.f("ck_schedule_settings_fee_range")
        ),
        sa.CheckConstraint(
            "slot_minutes BETWEEN 15 AND 180", name=op.f("ck_schedule_settings_slot_minutes_range")
        ),
        sa.ForeignKeyConstraint(
            ["lawyer_id"],
            ["lawyers.id"],
            name=op.f("fk_schedule_settings_lawyer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("lawyer_id", name=op.f("pk_schedule_settings")),
    )
    op.create_table(
        "time_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("payload_hash", sa.LargeBinary(), nullable=True),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_time_blocks_ends_after_start")),
        sa.ForeignKeyConstraint(
            ["lawyer_id"], ["lawyers.id"], name=op.f("fk_time_blocks_lawyer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_blocks")),
    )
    op.create_index(
        op.f("ix_time_blocks_lawyer_id_ends_at"), "time_blocks", ["lawyer_id", "ends_at"]
    )
    op.create_table(
        "case_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("payload_hash", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_case_files_client_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["lawyer_id"], ["lawyers.id"], name=op.f("fk_case_files_lawyer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_case_files")),
    )
    op.create_index(op.f("ix_case_files_client_id"), "case_files", ["client_id"])
    op.create_index(
        op.f("ix_case_files_lawyer_id_created_at_id"),
        "case_files",
        ["lawyer_id", "created_at", "id"],
    )
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("fee_centavos", sa.Integer(), nullable=False),
        sa.Column("mode", sa.String(40), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("canceled_by", sa.String(40), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("client_note", sa.Text(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("payload_hash", sa.LargeBinary(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("lawyer_id"), "="),
            (sa.text("tstzrange(starts_at, ends_at)"), "&&"),
            where=sa.text("status <> 'canceled'"),
            using="gist",
            name="ex_appointments_overlap",
        ),
        sa.CheckConstraint(
            "(status = 'canceled') = (canceled_by IS NOT NULL)",
            name=op.f("ck_appointments_canceled_by"),
        ),
        sa.CheckConstraint(
            "(status = 'completed') = (completed_at IS NOT NULL)",
            name=op.f("ck_appointments_completed_at"),
        ),
        sa.CheckConstraint(
            "duration_minutes BETWEEN 1 AND 720", name=op.f("ck_appointments_duration_range")
        ),
        sa.CheckConstraint(
            "ends_at - starts_at = make_interval(mins => duration_minutes)",
            name=op.f("ck_appointments_ends_after_duration"),
        ),
        sa.CheckConstraint(
            "fee_centavos BETWEEN 0 AND 10000000", name=op.f("ck_appointments_fee_range")
        ),
        sa.ForeignKeyConstraint(
            ["case_id"],
            ["case_files.id"],
            name=op.f("fk_appointments_case_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["clients.id"],
            name=op.f("fk_appointments_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lawyer_id"],
            ["lawyers.id"],
            name=op.f("fk_appointments_lawyer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointments")),
    )
    op.create_index(
        op.f("ix_appointments_case_id_starts_at"), "appointments", ["case_id", "starts_at"]
    )
    op.create_index(
        op.f("ix_appointments_client_id_starts_at"), "appointments", ["client_id", "starts_at"]
    )
    op.create_index(
        op.f("ix_appointments_lawyer_id_completed_at_id"),
        "appointments",
        ["lawyer_id", "completed_at", "id"],
        postgresql_include=["fee_centavos"],
        postgresql_where=sa.text("completed_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_appointments_lawyer_id_status_starts_at_id"),
        "appointments",
        ["lawyer_id", "status", "starts_at", "id"],
    )
    op.create_table(
        "appointment_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("actor", sa.String(40), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["appointment_id"],
            ["appointments.id"],
            name=op.f("fk_appointment_events_appointment_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointment_events")),
    )
    op.create_index(
        op.f("ix_appointment_events_appointment_id"), "appointment_events", ["appointment_id"]
    )
    op.create_table(
        "reschedule_proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("proposed_starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("proposed_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "proposed_ends_at > proposed_starts_at",
            name=op.f("ck_reschedule_proposals_ends_after_start"),
        ),
        sa.ForeignKeyConstraint(
            ["appointment_id"],
            ["appointments.id"],
            name=op.f("fk_reschedule_proposals_appointment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lawyer_id"],
            ["lawyers.id"],
            name=op.f("fk_reschedule_proposals_lawyer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reschedule_proposals")),
    )
    op.create_index(
        op.f("ix_reschedule_proposals_appointment_id"), "reschedule_proposals", ["appointment_id"]
    )
    op.create_index(
        op.f("ix_reschedule_proposals_expires_at"),
        "reschedule_proposals",
        ["expires_at"],
        postgresql_where=sa.text("status = 'awaiting'"),
    )
    op.create_index(
        op.f("ix_reschedule_proposals_lawyer_id_status"),
        "reschedule_proposals",
        ["lawyer_id", "status"],
    )
    op.create_index(
        "uq_reschedule_proposals_awaiting",
        "reschedule_proposals",
        ["appointment_id"],
        unique=True,
        postgresql_where=sa.text("status = 'awaiting'"),
    )
    op.create_table(
        "user_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.String(40), nullable=False),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("payload_hash", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["appointment_id"],
            ["appointments.id"],
            name=op.f("fk_user_reports_appointment_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["clients.id"],
            name=op.f("fk_user_reports_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lawyer_id"],
            ["lawyers.id"],
            name=op.f("fk_user_reports_lawyer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_reports")),
    )
    op.create_index(op.f("ix_user_reports_appointment_id"), "user_reports", ["appointment_id"])
    op.create_index(op.f("ix_user_reports_client_id"), "user_reports", ["client_id"])
    op.create_index(op.f("ix_user_reports_created_at_id"), "user_reports", ["created_at", "id"])
    op.create_index(op.f("ix_user_reports_lawyer_id"), "user_reports", ["lawyer_id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_user_reports_lawyer_id"), table_name="user_reports")
    op.drop_index(op.f("ix_user_reports_created_at_id"), table_name="user_reports")
    op.drop_index(op.f("ix_user_reports_client_id"), table_name="user_reports")
    op.drop_index(op.f("ix_user_reports_appointment_id"), table_name="user_reports")
    op.drop_table("user_reports")
    op.drop_index(
        "uq_reschedule_proposals_awaiting",
        table_name="reschedule_proposals",
        postgresql_where=sa.text("status = 'awaiting'"),
    )
    op.drop_index(
        op.f("ix_reschedule_proposals_lawyer_id_status"), table_name="reschedule_proposals"
    )
    op.drop_index(
        op.f("ix_reschedule_proposals_expires_at"),
        table_name="reschedule_proposals",
        postgresql_where=sa.text("status = 'awaiting'"),
    )
    op.drop_index(op.f("ix_reschedule_proposals_appointment_id"), table_name="reschedule_proposals")
    op.drop_table("reschedule_proposals")
    op.drop_index(op.f("ix_appointment_events_appointment_id"), table_name="appointment_events")
    op.drop_table("appointment_events")
    op.drop_index(op.f("ix_appointments_lawyer_id_status_starts_at_id"), table_name="appointments")
    op.drop_index(
        op.f("ix_appointments_lawyer_id_completed_at_id"),
        table_name="appointments",
        postgresql_include=["fee_centavos"],
        postgresql_where=sa.text("completed_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_appointments_client_id_starts_at"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_case_id_starts_at"), table_name="appointments")
    op.drop_table("appointments")
    op.drop_index(op.f("ix_case_files_lawyer_id_created_at_id"), table_name="case_files")
    op.drop_index(op.f("ix_case_files_client_id"), table_name="case_files")
    op.drop_table("case_files")
    op.drop_index(op.f("ix_time_blocks_lawyer_id_ends_at"), table_name="time_blocks")
    op.drop_table("time_blocks")
    op.drop_table("schedule_settings")
    op.drop_index(op.f("ix_clients_lawyer_id"), table_name="clients")
    op.drop_table("clients")
    op.drop_index(op.f("ix_availability_rules_lawyer_id"), table_name="availability_rules")
    op.drop_table("availability_rules")
    op.drop_table("lawyers")
