"""Add photos, reset links and reminders."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "password_reset_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lawyer_id"],
            ["lawyers.id"],
            name=op.f("fk_password_reset_tokens_lawyer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_password_reset_tokens")),
    )
    op.create_index(
        op.f("ix_password_reset_tokens_lawyer_id"), "password_reset_tokens", ["lawyer_id"]
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lawyer_id"], ["lawyers.id"], name=op.f("fk_photos_lawyer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("lawyer_id", name=op.f("uq_photos_lawyer_id")),
    )
    op.add_column(
        "appointments", sa.Column("reminded_starts_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.create_index(
        op.f("ix_appointments_starts_at"),
        "appointments",
        ["starts_at"],
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_lawyers_deletion_requested_at"),
        "lawyers",
        ["deletion_requested_at"],
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_lawyers_deletion_requested_at"),
        table_name="lawyers",
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_appointments_starts_at"),
        table_name="appointments",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_column("appointments", "reminded_starts_at")
    op.drop_table("photos")
    op.drop_index(op.f("ix_password_reset_tokens_lawyer_id"), table_name="password_reset_tokens")
    op.drop_table("password_reset_tokens")
