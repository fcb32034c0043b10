"""Add booking limits and locations."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("appointments", sa.Column("cancellation_type", sa.String(40), nullable=True))
    op.execute("UPDATE appointments SET cancellation_type = 'ordinary' WHERE status = 'canceled'")
    op.add_column("appointments", sa.Column("address_override", sa.Text(), nullable=True))
    op.add_column("appointments", sa.Column("video_url_override", sa.Text(), nullable=True))
    op.add_column(
        "schedule_settings",
        sa.Column("minimum_notice_minutes", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column(
        "schedule_settings",
        sa.Column("buffer_minutes", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column(
        "schedule_settings",
        sa.Column("max_advance_days", sa.Integer(), server_default="90", nullable=False),
    )
    op.add_column(
        "schedule_settings",
        sa.Column("is_booking_paused", sa.Boolean(), server_default="false", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("schedule_settings", "is_booking_paused")
    op.drop_column("schedule_settings", "max_advance_days")
    op.drop_column("schedule_settings", "buffer_minutes")
    op.drop_column("schedule_settings", "minimum_notice_minutes")
    op.drop_column("appointments", "video_url_override")
    op.drop_column("appointments", "address_override")
    op.drop_column("appointments", "cancellation_type")
