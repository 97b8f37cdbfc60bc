"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_uid", sa.String(), nullable=False),
        sa.Column(
            "locale", sa.Enum("en", "zh-Hant", name="locale", native_enum=False, length=40), nullable=False
        ),
        sa.Column("parent_pin_hash", sa.String(), nullable=True),
        sa.Column(
            "tier",
            sa.Enum("free", "basic", "pro", "ultra", name="tier", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("tier_expires_at", sa.DateTime(), nullable=True),
        sa.Column("ai_consent_at", sa.DateTime(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("auth_uid", name=op.f("uq_accounts_auth_uid")),
    )
    with op.batch_alter_table("accounts", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_accounts_deletion_requested_at"), ["deletion_requested_at"], unique=False
        )

    op.create_table(
        "pending_media_purges",
        sa.Column("media_prefix", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("media_prefix", name=op.f("pk_pending_media_purges")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("contact", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("contact", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_auth_sessions_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    with op.batch_alter_table("auth_sessions", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_auth_sessions_account_id"), ["account_id"], unique=False)

    op.create_table(
        "children",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "grade",
            sa.Enum(
                "K1",
                "K2",
                "K3",
                "P1",
                "P2",
                "P3",
                "P4",
                "P5",
                "P6",
                "S1",
                "S2",
                "S3",
                "S4",
                "S5",
                "S6",
                name="grade",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "avatar_color",
            sa.Enum(
                "blue",
                "green",
                "yellow",
                "coral",
                "purple",
                "pink",
                name="avatarcolor",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("has_priority", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_children_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_children")),
    )
    with op.batch_alter_table("children", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_children_account_id"), ["account_id"], unique=False)

    op.create_table(
        "pin_lockouts",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_pin_lockouts_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_pin_lockouts")),
    )
    op.create_table(
        "subscriptions",
        sa.Column(
            "store", sa.Enum("apple", "google", name="store", native_enum=False, length=40), nullable=False
        ),
        sa.Column("subscription_id", sa.String(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("purchase_token", sa.String(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("free", "basic", "pro", "ultra", name="tier", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active", "grace_period", "inactive", name="subscriptionstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(), nullable=True),
        sa.Column(
            "renewal_tier",
            sa.Enum("free", "basic", "pro", "ultra", name="tier", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("replaced_subscription_id", sa.String(), nullable=True),
        sa.Column("checked_at", sa.DateTime(), nullable=False),
        sa.Column("next_check_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_subscriptions_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "subscription_id", name=op.f("pk_subscriptions")),
    )
    with op.batch_alter_table("subscriptions", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_subscriptions_account_id"), ["account_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_subscriptions_next_check_at"), ["next_check_at"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_subscriptions_replaced_subscription_id"),
            ["replaced_subscription_id"],
            unique=False,
        )

    op.create_table(
        "usage_months",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("year_month", sa.String(), nullable=False),
        sa.Column("scans_used", sa.Integer(), nullable=False),
        sa.Column("tutor_turns_used", sa.Integer(), nullable=False),
        sa.Column("worksheets_used", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_usage_months_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "year_month", name=op.f("pk_usage_months")),
    )
    op.create_table(
        "scans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column(
            "subject",
            sa.Enum("maths", "english", "chinese", name="subject", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("pages", sa.JSON(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "processing",
                "marked",
                "failed",
                "unreadable",
                name="scanstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum("model_unavailable", "server_error", name="failurereason", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("score_earned", sa.Double(), nullable=False),
        sa.Column("score_available", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("marked_at", sa.DateTime(), nullable=True),
        sa.Column("accepted_at", sa.DateTime(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_id", sa.Uuid(), nullable=True),
        sa.Column("requeue_at", sa.DateTime(), nullable=True),
        sa.Column("needs_model_slot", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_scans_child_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scans")),
    )
    with op.batch_alter_table("scans", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_scans_child_id_created_at_id"), ["child_id", "created_at", "id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_scans_status_child_id"), ["status", "child_id"], unique=False)

    op.create_table(
        "topic_masteries",
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("topic_code", sa.String(), nullable=False),
        sa.Column("attempts", sa.Integer(), nullable=False),
        sa.Column("correct", sa.Integer(), nullable=False),
        sa.Column("mastery", sa.Double(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_topic_masteries_child_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("child_id", "topic_code", name=op.f("pk_topic_masteries")),
    )
    op.create_table(
        "worksheets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column(
            "subject",
            sa.Enum("maths", "english", "chinese", name="subject", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "grade",
            sa.Enum(
                "K1",
                "K2",
                "K3",
                "P1",
                "P2",
                "P3",
                "P4",
                "P5",
                "P6",
                "S1",
                "S2",
                "S3",
                "S4",
                "S5",
                "S6",
                name="grade",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("topic_codes", sa.JSON(), nullable=False),
        sa.Column("questions", sa.JSON(), nullable=False),
        sa.Column("pages", sa.JSON(), nullable=False),
        sa.Column("pdf_key", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_worksheets_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_worksheets_child_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_worksheets")),
        sa.UniqueConstraint("account_id", "code", name=op.f("uq_worksheets_account_id_code")),
    )
    with op.batch_alter_table("worksheets", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_worksheets_child_id_created_at"), ["child_id", "created_at"], unique=False
        )

    op.create_table(
        "answered_pages",
        sa.Column("scan_id", sa.Uuid(), nullable=False),
        sa.Column("scan_page_index", sa.Integer(), nullable=False),
        sa.Column("worksheet_id", sa.Uuid(), nullable=False),
        sa.Column("worksheet_page_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["scans.id"], name=op.f("fk_answered_pages_scan_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["worksheet_id"],
            ["worksheets.id"],
            name=op.f("fk_answered_pages_worksheet_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("scan_id", "scan_page_index", name=op.f("pk_answered_pages")),
    )
    with op.batch_alter_table("answered_pages", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_answered_pages_worksheet_id"), ["worksheet_id"], unique=False)

    op.create_table(
        "question_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scan_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("page_index", sa.Integer(), nullable=False),
        sa.Column("bbox", sa.JSON(), nullable=False),
        sa.Column("number_label", sa.String(), nullable=True),
        sa.Column("instruction", sa.String(), nullable=True),
        sa.Column("question_text", sa.String(), nullable=False),
        sa.Column("student_answer", sa.String(), nullable=False),
        sa.Column("correct_answer", sa.String(), nullable=False),
        sa.Column("accepted_answers", sa.JSON(), nullable=False),
        sa.Column(
            "verdict",
            sa.Enum(
                "correct",
                "partial",
                "incorrect",
                "unanswered",
                "unsure",
                "not_marked",
                name="verdict",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "verdict_source",
            sa.Enum(
                "maths", "answer_key", "model", "parent", name="verdictsource", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("marks_earned", sa.Double(), nullable=False),
        sa.Column("marks_available", sa.Double(), nullable=False),
        sa.Column("topic_code", sa.String(), nullable=True),
        sa.Column("steps", sa.JSON(), nullable=False),
        sa.Column(
            "mistake_cause",
            sa.Enum(
                "carry_dropped",
                "borrow_not_deducted",
                "smaller_from_larger",
                "denominators_added",
                "not_simplified",
                "left_to_right",
                "decimal_point",
                "sign",
                "wrong_operation",
                "times_table",
                "place_value",
                "remainder",
                "divisor_not_inverted",
                "unit_conversion",
                "brackets",
                name="mistakecause",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("mistake_explanation", sa.String(), nullable=True),
        sa.Column(
            "not_marked_reason",
            sa.Enum(
                "no_model",
                "open_ended",
                "missing_context",
                "out_of_range",
                "illegible",
                name="notmarkedreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("flagged_wrong", sa.Boolean(), nullable=False),
        sa.Column(
            "flag_reason",
            sa.Enum(
                "answer_misread",
                "question_misread",
                "answer_is_right",
                "answer_is_wrong",
                "other",
                name="flagreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("corrected_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["scans.id"], name=op.f("fk_question_items_scan_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_question_items")),
    )
    with op.batch_alter_table("question_items", schema=None) as batch_op:
        batch_op.create_index(
            "ix_question_items_mistakes",
            ["scan_id", "corrected_at", "topic_code", "position", "id", "verdict"],
            unique=False,
            sqlite_where=sa.text("verdict IN ('partial', 'incorrect', 'unanswered')"),
            postgresql_where=sa.text("verdict IN ('partial', 'incorrect', 'unanswered')"),
        )
        batch_op.create_index(
            "ix_question_items_review",
            ["scan_id", "position", "id", "flagged_wrong", "verdict"],
            unique=False,
            sqlite_where=sa.text("flagged_wrong = true OR verdict = 'not_marked'"),
            postgresql_where=sa.text("flagged_wrong = true OR verdict = 'not_marked'"),
        )
        batch_op.create_index(
            batch_op.f("ix_question_items_scan_id_topic_code_verdict"),
            ["scan_id", "topic_code", "verdict"],
            unique=False,
        )

    op.create_table(
        "tutor_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("question_item_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "role", sa.Enum("child", "tutor", name="tutorrole", native_enum=False, length=40), nullable=False
        ),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("is_complete", sa.Boolean(), nullable=False),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("progress", sa.JSON(), nullable=True),
        sa.Column("stream_count", sa.Integer(), nullable=False),
        sa.Column("charged_at", sa.DateTime(), nullable=True),
        sa.Column(
            "report_reason",
            sa.Enum(
                "incorrect",
                "confusing",
                "inappropriate",
                name="replyreportreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["question_item_id"],
            ["question_items.id"],
            name=op.f("fk_tutor_messages_question_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reply_to_id"],
            ["tutor_messages.id"],
            name=op.f("fk_tutor_messages_reply_to_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tutor_messages")),
        sa.UniqueConstraint(
            "question_item_id", "position", name=op.f("uq_tutor_messages_question_item_id_position")
        ),
        sa.UniqueConstraint("reply_to_id", name=op.f("uq_tutor_messages_reply_to_id")),
    )


def downgrade() -> None:
    op.drop_table("tutor_messages")
    with op.batch_alter_table("question_items", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_question_items_scan_id_topic_code_verdict"))
        batch_op.drop_index(
            "ix_question_items_review",
            sqlite_where=sa.text("flagged_wrong = true OR verdict = 'not_marked'"),
            postgresql_where=sa.text("flagged_wrong = true OR verdict = 'not_marked'"),
        )
        batch_op.drop_index(
            "ix_question_items_mistakes",
            sqlite_where=sa.text("verdict IN ('partial', 'incorrect', 'unanswered')"),
            postgresql_where=sa.text("verdict IN ('partial', 'incorrect', 'unanswered')"),
        )

    op.drop_table("question_items")
    with op.batch_alter_table("answered_pages", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_answered_pages_worksheet_id"))

    op.drop_table("answered_pages")
    with op.batch_alter_table("worksheets", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_worksheets_child_id_created_at"))

    op.drop_table("worksheets")
    op.drop_table("topic_masteries")
    with op.batch_alter_table("scans", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_scans_status_child_id"))
        batch_op.drop_index(batch_op.f("ix_scans_child_id_created_at_id"))

    op.drop_table("scans")
    op.drop_table("usage_months")
    with op.batch_alter_table("subscriptions", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_subscriptions_replaced_subscription_id"))
        batch_op.drop_index(batch_op.f("ix_subscriptions_next_check_at"))
        batch_op.drop_index(batch_op.f("ix_subscriptions_account_id"))

    op.drop_table("subscriptions")
    op.drop_table("pin_lockouts")
    with op.batch_alter_table("children", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_children_account_id"))

    op.drop_table("children")
    with op.batch_alter_table("auth_sessions", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_auth_sessions_account_id"))

    op.drop_table("auth_sessions")
    op.drop_table("sign_in_codes")
    op.drop_table("pending_media_purges")
    with op.batch_alter_table("accounts", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_accounts_deletion_requested_at"))

    op.drop_table("accounts")
