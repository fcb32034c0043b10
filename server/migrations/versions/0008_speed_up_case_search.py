"""Speed up case search: index opposing parties and copy the client's name to the case."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

CREATE_PAIR_WORDS = """
CREATE FUNCTION pair_words(words text[]) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
    SELECT first_word || ' ' || second_word
    FROM unnest(words) AS first_word, unnest(words) AS second_word
    WHERE first_word < second_word COLLATE "C" OR cardinality(words) = 1
)
"""

# FOR SHARE waits for a concurrent rename, whose trigger cannot see the new case.
CREATE_COPY_CLIENT_NAME = """
CREATE FUNCTION copy_client_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT full_name INTO NEW.client_name FROM clients WHERE id = NEW.client_id FOR SHARE;
    RETURN NEW;
END $$
"""

CREATE_PROPAGATE_CLIENT_NAME = """
CREATE FUNCTION propagate_client_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE case_files SET client_name = NEW.full_name WHERE client_id = NEW.id;
    RETURN NULL;
END $$
"""


def upgrade() -> None:
    op.add_column("case_files", sa.Column("client_name", sa.Text()))
    op.execute(
        "UPDATE case_files SET client_name = full_name FROM clients WHERE clients.id = client_id"
    )
    op.alter_column("case_files", "client_name", nullable=False)
    op.execute(CREATE_COPY_CLIENT_NAME)
    op.execute(
        "CREATE TRIGGER copy_client_name BEFORE INSERT ON case_files"
        " FOR EACH ROW EXECUTE FUNCTION copy_client_name()"
    )
    op.execute(CREATE_PROPAGATE_CLIENT_NAME)
    op.execute(
        "CREATE TRIGGER propagate_client_name AFTER UPDATE OF full_name ON clients"
        " FOR EACH ROW EXECUTE FUNCTION propagate_client_name()"
    )
    folded_name = sa.Computed("fold_text(VARIADIC ARRAY[client_name])", persisted=True)
    op.add_column(
        "case_files", sa.Column("client_search_name", sa.Text(), folded_name, nullable=False)
    )

    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.execute(CREATE_PAIR_WORDS)
    op.add_column(
        "case_files",
        sa.Column(
            "opposing_party_pairs",
            sa.ARRAY(sa.Text()),
            sa.Computed("pair_words(extract_name_words(opposing_party))", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        op.f("ix_case_files_lawyer_id_opposing_party_pairs"),
        "case_files",
        ["lawyer_id", "opposing_party_pairs"],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_case_files_lawyer_id_opposing_party_pairs"),
        table_name="case_files",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_column("case_files", "opposing_party_pairs")
    op.execute("DROP FUNCTION pair_words")

    op.drop_column("case_files", "client_search_name")
    op.execute("DROP FUNCTION copy_client_name, propagate_client_name CASCADE")
    op.drop_column("case_files", "client_name")
