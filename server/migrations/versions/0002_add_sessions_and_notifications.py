"""Add sessions and notifications."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lawyer_id"],
            ["lawyers.id"],
            name=op.f("fk_auth_sessions_lawyer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_lawyer_id"), "auth_sessions", ["lawyer_id"])
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("target_type", sa.String(40), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lawyer_id"],
            ["lawyers.id"],
            name=op.f("fk_notifications_lawyer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_lawyer_id_created_at_id"),
        "notifications",
        ["lawyer_id", "created_at", "id"],
    )
    op.create_index(
        "ix_notifications_undelivered",
        "notifications",
        ["lawyer_id", "created_at", "id"],
        postgresql_where=sa.text("delivered_at IS NULL"),
    )
    op.create_index(
        "ix_notifications_unmailed",
        "notifications",
        ["created_at"],
        postgresql_where=sa.text("delivered_at IS NULL AND mailed_at IS NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["lawyer_id"],
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "device_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.String(40), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_device_tokens")),
        sa.UniqueConstraint("session_id", name=op.f("uq_device_tokens_session_id")),
    )
    op.add_column("lawyers", sa.Column("office_address", sa.Text(), nullable=True))
    op.add_column("lawyers", sa.Column("video_url", sa.Text(), nullable=True))
    op.add_column("lawyers", sa.Column("payload_hash", sa.LargeBinary(), nullable=True))
    op.create_index(op.f("ix_lawyers_created_at_id"), "lawyers", ["created_at", "id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_lawyers_created_at_id"), table_name="lawyers")
    op.drop_column("lawyers", "payload_hash")
    op.drop_column("lawyers", "video_url")
    op.drop_column("lawyers", "office_address")
    op.drop_table("device_tokens")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(
        "ix_notifications_unmailed",
        table_name="notifications",
        postgresql_where=sa.text("delivered_at IS NULL AND mailed_at IS NULL"),
    )
    op.drop_index(
        "ix_notifications_undelivered",
        table_name="notifications",
        postgresql_where=sa.text("delivered_at IS NULL"),
    )
    op.drop_index(op.f("ix_notifications_lawyer_id_created_at_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_auth_sessions_lawyer_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
