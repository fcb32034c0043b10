"""Index lawyers by city."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column(
        "lawyers",
        sa.Column(
            "search_city",
            sa.Text(),
            sa.Computed("fold_text(VARIADIC ARRAY[city])", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        op.f("ix_lawyers_search_city_created_at_id"), "lawyers", ["search_city", "created_at", "id"]
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_lawyers_search_city_created_at_id"), table_name="lawyers")
    op.drop_column("lawyers", "search_city")
