"""Add deadlines, payments and the calendar feed."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "calendar_feeds",
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=True),
        sa.Column("includes_client_names", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lawyer_id"],
            ["lawyers.id"],
            name=op.f("fk_calendar_feeds_lawyer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("lawyer_id", name=op.f("pk_calendar_feeds")),
        sa.UniqueConstraint("link_id", name=op.f("uq_calendar_feeds_link_id")),
    )
    op.create_table(
        "deadlines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column(
            "calculation", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("calculated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("payload_hash", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["case_id"], ["case_files.id"], name=op.f("fk_deadlines_case_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["lawyer_id"], ["lawyers.id"], name=op.f("fk_deadlines_lawyer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deadlines")),
    )
    op.create_index(op.f("ix_deadlines_case_id"), "deadlines", ["case_id"])
    op.create_index(
        op.f("ix_deadlines_lawyer_id_calculated_at"), "deadlines", ["lawyer_id", "calculated_at"]
    )
    op.create_index(
        op.f("ix_deadlines_lawyer_id_due_date"),
        "deadlines",
        ["lawyer_id", "due_date"],
        postgresql_where=sa.text("completed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_deadlines_next_reminder_at"),
        "deadlines",
        ["next_reminder_at"],
        postgresql_where=sa.text("next_reminder_at IS NOT NULL"),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("case_id", sa.Uuid(), nullable=True),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column("amount_centavos", sa.Integer(), nullable=False),
        sa.Column("method", sa.String(40), nullable=True),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("payload_hash", sa.LargeBinary(), nullable=True),
        sa.CheckConstraint("amount_centavos > 0", name=op.f("ck_payments_positive_amount")),
        sa.CheckConstraint(
            "num_nonnulls(appointment_id, case_id) = 1", name=op.f("ck_payments_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["appointment_id"],
            ["appointments.id"],
            name=op.f("fk_payments_appointment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["case_id"], ["case_files.id"], name=op.f("fk_payments_case_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["lawyer_id"], ["lawyers.id"], name=op.f("fk_payments_lawyer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_appointment_id"), "payments", ["appointment_id"])
    op.create_index(op.f("ix_payments_case_id"), "payments", ["case_id"])
    op.create_index(
        op.f("ix_payments_lawyer_id_paid_on_created_at_id"),
        "payments",
        ["lawyer_id", "paid_on", "created_at", "id"],
        postgresql_include=["amount_centavos"],
    )
    op.add_column(
        "appointments",
        sa.Column("paid_centavos", sa.BigInteger(), server_default="0", nullable=False),
    )
    op.add_column(
        "appointments",
        sa.Column("is_marked_unpaid", sa.Boolean(), server_default="false", nullable=False),
    )
    op.create_index(
        "ix_appointments_owed",
        "appointments",
        ["lawyer_id"],
        postgresql_where=sa.text("is_marked_unpaid AND fee_centavos > paid_centavos"),
    )
    op.add_column(
        "case_files",
        sa.Column(
            "court_key",
            sa.Text(),
            sa.Computed("fold_text(VARIADIC ARRAY[court])", persisted=True),
            nullable=False,
        ),
    )


def downgrade() -> None:
    op.drop_column("case_files", "court_key")
    op.drop_index(
        "ix_appointments_owed",
        table_name="appointments",
        postgresql_where=sa.text("is_marked_unpaid AND fee_centavos > paid_centavos"),
    )
    op.drop_column("appointments", "is_marked_unpaid")
    op.drop_column("appointments", "paid_centavos")
    op.drop_index(
        op.f("ix_payments_lawyer_id_paid_on_created_at_id"),
        table_name="payments",
        postgresql_include=["amount_centavos"],
    )
    op.drop_index(op.f("ix_payments_case_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_appointment_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(
        op.f("ix_deadlines_next_reminder_at"),
        table_name="deadlines",
        postgresql_where=sa.text("next_reminder_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_deadlines_lawyer_id_due_date"),
        table_name="deadlines",
        postgresql_where=sa.text("completed_at IS NULL"),
    )
    op.drop_index(op.f("ix_deadlines_lawyer_id_calculated_at"), table_name="deadlines")
    op.drop_index(op.f("ix_deadlines_case_id"), table_name="deadlines")
    op.drop_table("deadlines")
    op.drop_table("calendar_feeds")
