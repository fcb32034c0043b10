"""Add the mail outbox."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "outbox_mails",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("ordering_key", sa.Uuid(), nullable=True),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lawyer_id"],
            ["lawyers.id"],
            name=op.f("fk_outbox_mails_lawyer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mails")),
    )
    op.create_index(op.f("ix_outbox_mails_lawyer_id"), "outbox_mails", ["lawyer_id"])
    op.create_index(op.f("ix_outbox_mails_next_attempt_at"), "outbox_mails", ["next_attempt_at"])
    op.create_index(op.f("ix_outbox_mails_ordering_key"), "outbox_mails", ["ordering_key"])


def downgrade() -> None:
    op.drop_index(op.f("ix_outbox_mails_ordering_key"), table_name="outbox_mails")
    op.drop_index(op.f("ix_outbox_mails_next_attempt_at"), table_name="outbox_mails")
    op.drop_index(op.f("ix_outbox_mails_lawyer_id"), table_name="outbox_mails")
    op.drop_table("outbox_mails")
