"""Add case data, search and hearings."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

CREATE_FOLD_TEXT = r"""
CREATE FUNCTION fold_text(VARIADIC parts text[]) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN btrim(regexp_replace(
    regexp_replace(
        lower(normalize(array_to_string(parts, ' '), NFKD)), '[\u0300-\u036f\u2019''.]', '', 'g'
    ),
    '[[:punct:][:space:]]+', ' ', 'g'
))
"""

CREATE_EXTRACT_NAME_WORDS = """
CREATE FUNCTION extract_name_words(name text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
    SELECT DISTINCT word FROM string_to_table(fold_text(name), ' ') AS word
    WHERE length(word) > 1 AND word NOT IN (
        'de', 'del', 'el', 'la', 'las', 'los', 'otra', 'otras', 'otro', 'otros',
        'arq', 'dr', 'dra', 'ing', 'lic', 'sr', 'sra', 'srta',
        'ac', 'cv', 'rl', 'sa', 'sab', 'sapi', 'sas', 'sc'
    )
    ORDER BY word
)
"""


def upgrade() -> None:
    op.execute(CREATE_FOLD_TEXT)
    op.execute(CREATE_EXTRACT_NAME_WORDS)
    op.create_table(
        "hearings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lawyer_id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("adjourned_from", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("payload_hash", sa.LargeBinary(), nullable=True),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_hearings_ends_after_start")),
        sa.ForeignKeyConstraint(
            ["case_id"], ["case_files.id"], name=op.f("fk_hearings_case_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["lawyer_id"], ["lawyers.id"], name=op.f("fk_hearings_lawyer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hearings")),
    )
    op.create_index(op.f("ix_hearings_case_id"), "hearings", ["case_id"])
    op.create_index(op.f("ix_hearings_lawyer_id_ends_at"), "hearings", ["lawyer_id", "ends_at"])
    op.create_index(
        op.f("ix_hearings_next_reminder_at"),
        "hearings",
        ["next_reminder_at"],
        postgresql_where=sa.text("next_reminder_at IS NOT NULL"),
    )
    op.add_column("case_files", sa.Column("area_labels", sa.Text(), nullable=True))
    op.add_column("case_files", sa.Column("docket_number", sa.Text(), nullable=True))
    op.add_column("case_files", sa.Column("court", sa.Text(), nullable=True))
    op.add_column("case_files", sa.Column("practice_area", sa.Text(), nullable=True))
    op.add_column("case_files", sa.Column("opposing_party", sa.Text(), nullable=True))
    op.add_column("case_files", sa.Column("agreed_fee_centavos", sa.Integer(), nullable=True))
    op.create_check_constraint(
        "agreed_fee_range", "case_files", "agreed_fee_centavos BETWEEN 0 AND 1000000000"
    )
    op.add_column(
        "case_files",
        sa.Column("paid_centavos", sa.BigInteger(), server_default="0", nullable=False),
    )
    op.add_column(
        "case_files",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text("
                "VARIADIC ARRAY[title, docket_number, court, opposing_party, area_labels])",
                persisted=True,
            ),
            nullable=False,
        ),
    )
    op.add_column(
        "case_files",
        sa.Column(
            "opposing_party_words",
            sa.ARRAY(sa.Text()),
            sa.Computed("extract_name_words(opposing_party)", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        op.f("ix_case_files_lawyer_id_status_created_at_id"),
        "case_files",
        ["lawyer_id", "status", "created_at", "id"],
    )
    op.create_index(
        "ix_case_files_owed",
        "case_files",
        ["lawyer_id"],
        postgresql_where=sa.text("agreed_fee_centavos > paid_centavos"),
    )
    op.add_column(
        "clients",
        sa.Column("is_blocked", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column(
        "clients",
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed("fold_text(VARIADIC ARRAY[full_name])", persisted=True),
            nullable=False,
        ),
    )
    op.add_column(
        "clients",
        sa.Column(
            "name_words",
            sa.ARRAY(sa.Text()),
            sa.Computed("extract_name_words(full_name)", persisted=True),
            nullable=False,
        ),
    )
    op.drop_index(op.f("ix_clients_lawyer_id"), table_name="clients")
    op.create_index(op.f("ix_clients_lawyer_id_phone"), "clients", ["lawyer_id", "phone"])
    op.create_index(
        op.f("ix_clients_lawyer_id_search_name_id"), "clients", ["lawyer_id", "search_name", "id"]
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_clients_lawyer_id_search_name_id"), table_name="clients")
    op.drop_index(op.f("ix_clients_lawyer_id_phone"), table_name="clients")
    op.create_index(op.f("ix_clients_lawyer_id"), "clients", ["lawyer_id"])
    op.drop_column("clients", "name_words")
    op.drop_column("clients", "search_name")
    op.drop_column("clients", "is_blocked")
    op.drop_index(
        "ix_case_files_owed",
        table_name="case_files",
        postgresql_where=sa.text("agreed_fee_centavos > paid_centavos"),
    )
    op.drop_index(op.f("ix_case_files_lawyer_id_status_created_at_id"), table_name="case_files")
    op.drop_column("case_files", "opposing_party_words")
    op.drop_column("case_files", "search_text")
    op.drop_column("case_files", "paid_centavos")
    op.drop_column("case_files", "agreed_fee_centavos")
    op.drop_column("case_files", "opposing_party")
    op.drop_column("case_files", "practice_area")
    op.drop_column("case_files", "court")
    op.drop_column("case_files", "docket_number")
    op.drop_index(
        op.f("ix_hearings_next_reminder_at"),
        table_name="hearings",
        postgresql_where=sa.text("next_reminder_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_hearings_lawyer_id_ends_at"), table_name="hearings")
    op.drop_index(op.f("ix_hearings_case_id"), table_name="hearings")
    op.drop_table("hearings")
    op.drop_column("case_files", "area_labels")
    op.execute("DROP FUNCTION extract_name_words, fold_text")
