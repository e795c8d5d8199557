"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "chat_channels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_channels")),
    )
    op.create_table(
        "flagged_terms",
        sa.Column("term", sa.Text(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("term", name=op.f("pk_flagged_terms")),
    )
    op.create_table(
        "search_lexemes",
        sa.Column("lexeme", sa.Text(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("lexeme", name=op.f("pk_search_lexemes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("handle", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column(
            "city",
            sa.Enum(
                "Adana",
                "Adıyaman",
                "Afyonkarahisar",
                "Ağrı",
                "Amasya",
                "Ankara",
                "Antalya",
                "Artvin",
                "Aydın",
                "Balıkesir",
                "Bilecik",
                "Bingöl",
                "Bitlis",
                "Bolu",
                "Burdur",
                "Bursa",
                "Çanakkale",
                "Çankırı",
                "Çorum",
                "Denizli",
                "Diyarbakır",
                "Edirne",
                "Elazığ",
                "Erzincan",
                "Erzurum",
                "Eskişehir",
                "Gaziantep",
                "Giresun",
                "Gümüşhane",
                "Hakkari",
                "Hatay",
                "Isparta",
                "Mersin",
                "İstanbul",
                "İzmir",
                "Kars",
                "Kastamonu",
                "Kayseri",
                "Kırklareli",
                "Kırşehir",
                "Kocaeli",
                "Konya",
                "Kütahya",
                "Malatya",
                "Manisa",
                "Kahramanmaraş",
                "Mardin",
                "Muğla",
                "Muş",
                "Nevşehir",
                "Niğde",
                "Ordu",
                "Rize",
                "Sakarya",
                "Samsun",
                "Siirt",
                "Sinop",
                "Sivas",
                "Tekirdağ",
                "Tokat",
                "Trabzon",
                "Tunceli",
                "Şanlıurfa",
                "Uşak",
                "Van",
                "Yozgat",
                "Zonguldak",
                "Aksaray",
                "Bayburt",
                "Karaman",
                "Kırıkkale",
                "Batman",
                "Şırnak",
                "Bartın",
                "Ardahan",
                "Iğdır",
                "Yalova",
                "Karabük",
                "Kilis",
                "Osmaniye",
                "Düzce",
                name="city",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("avatar_key", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("reader", "moderator", name="userrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active", "suspended", "deleted", name="userstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("suspended_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rules_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "locale",
            sa.Enum("tr", "en", name="locale", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("follower_count", sa.Integer(), nullable=False),
        sa.Column("following_count", sa.Integer(), nullable=False),
        sa.Column("search_lexemes", postgresql.TSVECTOR(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(email IS NULL) = (status = 'deleted')", name=op.f("ck_users_email_unless_deleted")
        ),
        sa.CheckConstraint("handle ~ '^[a-z0-9_]{3,20}$'", name=op.f("ck_users_handle_format")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("handle", name=op.f("uq_users_handle")),
    )
    op.create_index(op.f("ix_users_avatar_key"), "users", ["avatar_key"], unique=False)
    op.create_index(
        "ix_users_city_created_at_id",
        "users",
        [sa.literal_column("coalesce(city::text, '')"), "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_users_created_at_id"), "users", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_users_search_lexemes"),
        "users",
        ["search_lexemes"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "account_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "password_reset",
                "email_verification",
                "email_change",
                name="codepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_account_codes_user_id")),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_account_codes")),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "channel_user_states",
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["chat_channels.id"], name=op.f("fk_channel_user_states_channel_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_channel_user_states_user_id")
        ),
        sa.PrimaryKeyConstraint("channel_id", "user_id", name=op.f("pk_channel_user_states")),
    )
    op.create_index(
        op.f("ix_channel_user_states_user_id"), "channel_user_states", ["user_id"], unique=False
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("first_user_id", sa.Uuid(), nullable=False),
        sa.Column("second_user_id", sa.Uuid(), nullable=False),
        sa.Column("chat_channel_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "first_user_id < second_user_id", name=op.f("ck_conversations_ordered_participants")
        ),
        sa.ForeignKeyConstraint(
            ["chat_channel_id"], ["chat_channels.id"], name=op.f("fk_conversations_chat_channel_id")
        ),
        sa.ForeignKeyConstraint(
            ["first_user_id"], ["users.id"], name=op.f("fk_conversations_first_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["second_user_id"], ["users.id"], name=op.f("fk_conversations_second_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("chat_channel_id", name=op.f("uq_conversations_chat_channel_id")),
        sa.UniqueConstraint(
            "first_user_id",
            "second_user_id",
            name=op.f("uq_conversations_first_user_id_second_user_id"),
        ),
    )
    op.create_index(
        op.f("ix_conversations_second_user_id"), "conversations", ["second_user_id"], unique=False
    )
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("follower_id <> followee_id", name=op.f("ck_follows_distinct_users")),
        sa.ForeignKeyConstraint(["followee_id"], ["users.id"], name=op.f("fk_follows_followee_id")),
        sa.ForeignKeyConstraint(["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id")),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follows")),
    )
    op.create_index(
        op.f("ix_follows_followee_id_created_at_follower_id"),
        "follows",
        ["followee_id", "created_at", "follower_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_follows_follower_id_created_at_followee_id"),
        "follows",
        ["follower_id", "created_at", "followee_id"],
        unique=False,
    )
    op.create_table(
        "media",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("is_restricted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "notification_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "likes",
                "comments",
                "mentions",
                "follows",
                "messages",
                "clubs",
                "events",
                "readings",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_mail_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_settings_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "category", name=op.f("pk_notification_settings")),
    )
    op.create_table(
        "outgoing_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_outgoing_mails_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mails")),
    )
    op.create_index(op.f("ix_outgoing_mails_due_at"), "outgoing_mails", ["due_at"], unique=False)
    op.create_index(op.f("ix_outgoing_mails_user_id"), "outgoing_mails", ["user_id"], unique=False)
    op.create_table(
        "report_groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "post",
                "comment",
                "user",
                "message",
                "club",
                "note",
                "note_reply",
                "event",
                "join_note",
                name="targettype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "bullying",
                "racism",
                "homophobia",
                "misogyny",
                "spam",
                "other",
                "flagged_term",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open", "dismissed", "actioned", name="reportstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "decision",
            sa.Enum(
                "dismiss",
                "remove",
                "suspend_temporarily",
                "suspend_permanently",
                name="reportdecision",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("handled_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(decision IS NULL) = (state = 'open')",
            name=op.f("ck_report_groups_decision_unless_open"),
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_report_groups_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["handled_by_id"], ["users.id"], name=op.f("fk_report_groups_handled_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_groups")),
    )
    op.create_index(
        op.f("ix_report_groups_author_id"), "report_groups", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_report_groups_priority_created_at_id"),
        "report_groups",
        ["priority", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        "uq_report_groups_open",
        "report_groups",
        ["target_id", "target_type", "author_id"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "shelf_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "matching",
                "awaiting_confirmation",
                "applying",
                "completed",
                "failed",
                name="shelfimportstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("advanced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_shelf_imports_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shelf_imports")),
    )
    op.create_index(
        op.f("ix_shelf_imports_advanced_at"),
        "shelf_imports",
        ["advanced_at"],
        unique=False,
        postgresql_where=sa.text("state IN ('matching', 'applying')"),
    )
    op.create_index(op.f("ix_shelf_imports_user_id"), "shelf_imports", ["user_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        "ix_user_sessions_by_user",
        "user_sessions",
        ["user_id"],
        unique=False,
        postgresql_include=["id", "last_used_at"],
    )
    op.create_table(
        "books",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("isbn13", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("original_title", sa.Text(), nullable=True),
        sa.Column("authors", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("translators", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("publisher", sa.Text(), nullable=True),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("pages", sa.Integer(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("cover_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "published", "pending", "rejected", name="bookstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("suggested_by_id", sa.Uuid(), nullable=True),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("shelf_count", sa.Integer(), nullable=False),
        sa.Column("rating_sum", sa.Double(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("rating_distribution", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column(
            "weighted_rating",
            sa.Double(),
            sa.Computed("(rating_sum + 15) / (rating_count + 5)", persisted=True),
            nullable=False,
        ),
        sa.Column("work_id", sa.Uuid(), nullable=False),
        sa.Column("title_key", sa.Text(collation="C"), nullable=False),
        sa.Column("work_key", sa.Text(collation="C"), nullable=True),
        sa.Column("original_work_key", sa.Text(collation="C"), nullable=True),
        sa.Column("is_work_locked", sa.Boolean(), nullable=False),
        sa.CheckConstraint("isbn13 ~ '^[0-9]{13}$'", name=op.f("ck_books_isbn13_format")),
        sa.CheckConstraint("rating_count >= 0", name=op.f("ck_books_rating_count_not_negative")),
        sa.CheckConstraint("shelf_count >= 0", name=op.f("ck_books_shelf_count_not_negative")),
        sa.ForeignKeyConstraint(["cover_key"], ["media.key"], name=op.f("fk_books_cover_key")),
        sa.ForeignKeyConstraint(
            ["merged_into_id"], ["books.id"], name=op.f("fk_books_merged_into_id")
        ),
        sa.ForeignKeyConstraint(
            ["suggested_by_id"], ["users.id"], name=op.f("fk_books_suggested_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_books")),
        sa.UniqueConstraint("isbn13", name=op.f("uq_books_isbn13")),
    )
    op.create_index(op.f("ix_books_cover_key"), "books", ["cover_key"], unique=False)
    op.create_index(op.f("ix_books_created_at_id"), "books", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_books_merged_into_id"),
        "books",
        ["merged_into_id"],
        unique=False,
        postgresql_where=sa.text("merged_into_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_books_original_work_key"),
        "books",
        ["original_work_key"],
        unique=False,
        postgresql_where=sa.text("original_work_key IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_books_shelf_count_created_at_id"),
        "books",
        ["shelf_count", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending' AND merged_into_id IS NULL"),
    )
    op.create_index(op.f("ix_books_shelf_count_id"), "books", ["shelf_count", "id"], unique=False)
    op.create_index(op.f("ix_books_suggested_by_id"), "books", ["suggested_by_id"], unique=False)
    op.create_index(op.f("ix_books_title_key"), "books", ["title_key"], unique=False)
    op.create_index(
        op.f("ix_books_weighted_rating_id"),
        "books",
        ["weighted_rating", "id"],
        unique=False,
        postgresql_where=sa.text("rating_count > 0"),
    )
    op.create_index(
        op.f("ix_books_work_id_id"),
        "books",
        ["work_id", "id"],
        unique=False,
        postgresql_include=["status", "merged_into_id"],
    )
    op.create_index(op.f("ix_books_work_key"), "books", ["work_key"], unique=False)
    op.create_table(
        "clubs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "city",
            sa.Enum(
                "Adana",
                "Adıyaman",
                "Afyonkarahisar",
                "Ağrı",
                "Amasya",
                "Ankara",
                "Antalya",
                "Artvin",
                "Aydın",
                "Balıkesir",
                "Bilecik",
                "Bingöl",
                "Bitlis",
                "Bolu",
                "Burdur",
                "Bursa",
                "Çanakkale",
                "Çankırı",
                "Çorum",
                "Denizli",
                "Diyarbakır",
                "Edirne",
                "Elazığ",
                "Erzincan",
                "Erzurum",
                "Eskişehir",
                "Gaziantep",
                "Giresun",
                "Gümüşhane",
                "Hakkari",
                "Hatay",
                "Isparta",
                "Mersin",
                "İstanbul",
                "İzmir",
                "Kars",
                "Kastamonu",
                "Kayseri",
                "Kırklareli",
                "Kırşehir",
                "Kocaeli",
                "Konya",
                "Kütahya",
                "Malatya",
                "Manisa",
                "Kahramanmaraş",
                "Mardin",
                "Muğla",
                "Muş",
                "Nevşehir",
                "Niğde",
                "Ordu",
                "Rize",
                "Sakarya",
                "Samsun",
                "Siirt",
                "Sinop",
                "Sivas",
                "Tekirdağ",
                "Tokat",
                "Trabzon",
                "Tunceli",
                "Şanlıurfa",
                "Uşak",
                "Van",
                "Yozgat",
                "Zonguldak",
                "Aksaray",
                "Bayburt",
                "Karaman",
                "Kırıkkale",
                "Batman",
                "Şırnak",
                "Bartın",
                "Ardahan",
                "Iğdır",
                "Yalova",
                "Karabük",
                "Kilis",
                "Osmaniye",
                "Düzce",
                name="city",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("cover_key", sa.Text(), nullable=True),
        sa.Column(
            "visibility",
            sa.Enum("open", "approval", name="clubvisibility", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "format",
            sa.Enum("online", "in_person", "both", name="clubformat", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("rules", sa.Text(), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("chat_channel_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("visible", "removed", name="contentstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("invitation_code", sa.Text(), nullable=True),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("member_count >= 0", name=op.f("ck_clubs_member_count_not_negative")),
        sa.ForeignKeyConstraint(
            ["chat_channel_id"], ["chat_channels.id"], name=op.f("fk_clubs_chat_channel_id")
        ),
        sa.ForeignKeyConstraint(["cover_key"], ["media.key"], name=op.f("fk_clubs_cover_key")),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"], name=op.f("fk_clubs_creator_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_clubs_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clubs")),
        sa.UniqueConstraint("chat_channel_id", name=op.f("uq_clubs_chat_channel_id")),
        sa.UniqueConstraint(
            "creator_id", "idempotency_key", name=op.f("uq_clubs_creator_id_idempotency_key")
        ),
        sa.UniqueConstraint("invitation_code", name=op.f("uq_clubs_invitation_code")),
    )
    op.create_index(op.f("ix_clubs_cover_key"), "clubs", ["cover_key"], unique=False)
    op.create_index(op.f("ix_clubs_owner_id"), "clubs", ["owner_id"], unique=False)
    op.create_table(
        "conversation_participants",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("peer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "unlisted",
                "requested",
                "accepted",
                name="conversationstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("cleared_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_participants_conversation_id"),
        ),
        sa.ForeignKeyConstraint(
            ["peer_id"], ["users.id"], name=op.f("fk_conversation_participants_peer_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversation_participants_user_id")
        ),
        sa.PrimaryKeyConstraint(
            "conversation_id", "user_id", name=op.f("pk_conversation_participants")
        ),
    )
    op.create_index(
        op.f("ix_conversation_participants_user_id_state"),
        "conversation_participants",
        ["user_id", "state"],
        unique=False,
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_device_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id")),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(
        op.f("ix_device_tokens_session_id"), "device_tokens", ["session_id"], unique=False
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_socket_connections_user_id")
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_index(
        op.f("ix_socket_connections_user_id"), "socket_connections", ["user_id"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum(
                "post",
                "comment",
                "user",
                "message",
                "club",
                "note",
                "note_reply",
                "event",
                "join_note",
                name="targettype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "bullying",
                "racism",
                "homophobia",
                "misogyny",
                "spam",
                "other",
                "flagged_term",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(reporter_id IS NULL) = (reason = 'flagged_term')",
            name=op.f("ck_reports_reporter_unless_flagged"),
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["report_groups.id"], name=op.f("fk_reports_group_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_id",
            "target_type",
            "target_id",
            name=op.f("uq_reports_reporter_id_target_type_target_id"),
        ),
    )
    op.create_index(
        op.f("ix_reports_group_id_created_at_id"),
        "reports",
        ["group_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "sanctions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("removal", "suspension", name="sanctionkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("suspended_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("replaced_texts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("removed_avatar_key", sa.Text(), nullable=True),
        sa.Column(
            "appeal_state",
            sa.Enum(
                "open", "accepted", "rejected", name="appealstate", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("appeal_text", sa.Text(), nullable=True),
        sa.Column("appealed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "num_nulls(appeal_state, appeal_text, appealed_at) IN (0, 3)",
            name=op.f("ck_sanctions_complete_appeal"),
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["report_groups.id"], name=op.f("fk_sanctions_group_id")
        ),
        sa.ForeignKeyConstraint(
            ["removed_avatar_key"], ["media.key"], name=op.f("fk_sanctions_removed_avatar_key")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sanctions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sanctions")),
    )
    op.create_index(
        op.f("ix_sanctions_appealed_at_id"),
        "sanctions",
        ["appealed_at", "id"],
        unique=False,
        postgresql_where=sa.text("appeal_state = 'open'"),
    )
    op.create_index(
        op.f("ix_sanctions_removed_avatar_key"), "sanctions", ["removed_avatar_key"], unique=False
    )
    op.create_index(
        op.f("ix_sanctions_user_id_created_at_id"),
        "sanctions",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "reports_dismissed",
                "content_removed",
                "content_restored",
                "user_suspended",
                "suspension_lifted",
                "appeal_rejected",
                "term_added",
                "term_deleted",
                "book_created",
                "book_edited",
                "book_approved",
                "book_rejected",
                "books_merged",
                "editions_joined",
                "edition_split",
                "correction_applied",
                "correction_dismissed",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("sanction_id", sa.Uuid(), nullable=True),
        sa.Column("book_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["book_id"], ["books.id"], name=op.f("fk_audit_entries_book_id")),
        sa.ForeignKeyConstraint(
            ["group_id"], ["report_groups.id"], name=op.f("fk_audit_entries_group_id")
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_audit_entries_moderator_id")
        ),
        sa.ForeignKeyConstraint(
            ["sanction_id"], ["sanctions.id"], name=op.f("fk_audit_entries_sanction_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_book_id"), "audit_entries", ["book_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_table(
        "book_corrections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("book_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_book_corrections_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["book_id"], ["books.id"], name=op.f("fk_book_corrections_book_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_book_corrections")),
    )
    op.create_index(
        op.f("ix_book_corrections_author_id"), "book_corrections", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_book_corrections_book_id"), "book_corrections", ["book_id"], unique=False
    )
    op.create_index(
        op.f("ix_book_corrections_created_at_id"),
        "book_corrections",
        ["created_at", "id"],
        unique=False,
    )
    op.create_table(
        "contributions",
        sa.Column("name_key", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "role",
            sa.Enum("author", "translator", name="contributorrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("title_sort_key", sa.Text(collation="C"), nullable=False),
        sa.Column("book_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["book_id"], ["books.id"], name=op.f("fk_contributions_book_id")),
        sa.PrimaryKeyConstraint(
            "name_key", "role", "title_sort_key", "book_id", name=op.f("pk_contributions")
        ),
    )
    op.create_index(op.f("ix_contributions_book_id"), "contributions", ["book_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("meetup", "online", "workshop", name="eventkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_online", sa.Boolean(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("capacity", sa.Integer(), nullable=True),
        sa.Column("book_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("scheduled", "cancelled", name="eventstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("going_count", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_events_ends_after_start")),
        sa.CheckConstraint("going_count <= capacity", name=op.f("ck_events_going_within_capacity")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_events_author_id")),
        sa.ForeignKeyConstraint(["book_id"], ["books.id"], name=op.f("fk_events_book_id")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_events_club_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint(
            "club_id", "idempotency_key", name=op.f("uq_events_club_id_idempotency_key")
        ),
    )
    op.create_index(op.f("ix_events_author_id"), "events", ["author_id"], unique=False)
    op.create_index(op.f("ix_events_book_id"), "events", ["book_id"], unique=False)
    op.create_index(
        op.f("ix_events_club_id_ends_at"), "events", ["club_id", "ends_at"], unique=False
    )
    op.create_index(op.f("ix_events_reminder_due_at"), "events", ["reminder_due_at"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner", "admin", "member", name="membershiprole", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "requested",
                "active",
                "left",
                "removed",
                name="membershipstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("left_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "role_rank",
            sa.Integer(),
            sa.Computed(
                "CASE role WHEN 'owner' THEN 0 WHEN 'admin' THEN 1 ELSE 2 END", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("request_note", sa.Text(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_memberships_club_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("club_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(
        "ix_memberships_listing",
        "memberships",
        ["club_id", "state", "role_rank", "changed_at", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_memberships_user_id_state"), "memberships", ["user_id", "state"], unique=False
    )
    op.create_table(
        "polls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("book", "date", name="pollkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("allows_nominations", sa.Boolean(), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_result_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_polls_club_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_polls")),
    )
    op.create_index(
        op.f("ix_polls_closes_at"),
        "polls",
        ["closes_at"],
        unique=False,
        postgresql_where=sa.text("is_result_pending"),
    )
    op.create_index(
        op.f("ix_polls_club_id_closes_at"), "polls", ["club_id", "closes_at"], unique=False
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("thought", "review", name="postkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("is_spoiler", sa.Boolean(), nullable=False),
        sa.Column("book_id", sa.Uuid(), nullable=True),
        sa.Column("rating", sa.Double(), nullable=True),
        sa.Column("club_id", sa.Uuid(), nullable=True),
        sa.Column("is_members_only", sa.Boolean(), nullable=False),
        sa.Column("like_count", sa.Integer(), nullable=False),
        sa.Column("comment_count", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("visible", "removed", name="contentstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "kind <> 'review' OR book_id IS NOT NULL", name=op.f("ck_posts_review_has_book")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_posts_author_id")),
        sa.ForeignKeyConstraint(["book_id"], ["books.id"], name=op.f("fk_posts_book_id")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_posts_club_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint(
            "author_id", "idempotency_key", name=op.f("uq_posts_author_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_posts_book_id_created_at_id"),
        "posts",
        ["book_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_posts_by_author",
        "posts",
        ["author_id", "created_at", "id"],
        unique=False,
        postgresql_include=["club_id", "state", "is_members_only", "deleted_at"],
    )
    op.create_index(
        "ix_posts_by_club",
        "posts",
        ["club_id", "created_at", "id"],
        unique=False,
        postgresql_include=["author_id", "state", "is_members_only", "deleted_at"],
        postgresql_where="club_id IS NOT NULL",
    )
    op.create_index(
        "ix_posts_by_time",
        "posts",
        ["created_at", "id"],
        unique=False,
        postgresql_include=["author_id", "club_id"],
    )
    op.create_table(
        "readings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("book_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "deleted_at IS NULL OR finished_at IS NOT NULL",
            name=op.f("ck_readings_deleted_is_finished"),
        ),
        sa.ForeignKeyConstraint(["book_id"], ["books.id"], name=op.f("fk_readings_book_id")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_readings_club_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_readings")),
    )
    op.create_index(op.f("ix_readings_book_id"), "readings", ["book_id"], unique=False)
    op.create_index(
        op.f("ix_readings_club_id_started_at_id"),
        "readings",
        ["club_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_readings_current",
        "readings",
        ["club_id"],
        unique=True,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_table(
        "search_documents",
        sa.Column("book_id", sa.Uuid(), nullable=False),
        sa.Column("work_id", sa.Uuid(), nullable=False),
        sa.Column("title_key", sa.Text(collation="C"), nullable=False),
        sa.Column("lexemes", postgresql.TSVECTOR(), nullable=False),
        sa.Column("completeness", sa.SmallInteger(), nullable=False),
        sa.Column("popularity", sa.Integer(), nullable=False),
        sa.Column("tier", sa.SmallInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["book_id"], ["books.id"], name=op.f("fk_search_documents_book_id")
        ),
        sa.PrimaryKeyConstraint("book_id", name=op.f("pk_search_documents")),
    )
    op.create_index(
        "ix_search_documents_lexemes_default",
        "search_documents",
        ["lexemes"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("tier = 2"),
    )
    op.create_index(
        "ix_search_documents_lexemes_popular",
        "search_documents",
        ["lexemes"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("tier = 1"),
    )
    op.create_index(
        "ix_search_documents_lexemes_top",
        "search_documents",
        ["lexemes"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("tier = 0"),
    )
    op.create_index(
        op.f("ix_search_documents_title_key_popularity"),
        "search_documents",
        ["title_key", "popularity"],
        unique=False,
    )
    op.create_table(
        "shelf_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("book_id", sa.Uuid(), nullable=False),
        sa.Column(
            "shelf",
            sa.Enum("read", "reading", "want", name="shelf", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("rating", sa.Double(), nullable=True),
        sa.Column("finished_at", sa.Date(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("current_page", sa.Integer(), nullable=True),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "finish_sort_key",
            sa.Date(),
            sa.Computed("coalesce(finished_at, DATE '0001-01-01')", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "rating_sort_key",
            sa.Double(),
            sa.Computed("coalesce(rating, 0)", persisted=True),
            nullable=False,
        ),
        sa.Column("title_sort_key", sa.Text(collation="C"), nullable=False),
        sa.Column("author_sort_key", sa.Text(collation="C"), nullable=False),
        sa.Column("search_text", sa.Text(collation="C"), nullable=False),
        sa.Column("is_book_rejected", sa.Boolean(), nullable=False),
        sa.CheckConstraint("rating BETWEEN 0.5 AND 5", name=op.f("ck_shelf_entries_rating_range")),
        sa.ForeignKeyConstraint(["book_id"], ["books.id"], name=op.f("fk_shelf_entries_book_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_shelf_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shelf_entries")),
        sa.UniqueConstraint("user_id", "book_id", name=op.f("uq_shelf_entries_user_id_book_id")),
    )
    op.create_index(
        "ix_shelf_entries_by_author",
        "shelf_entries",
        ["user_id", "shelf", "author_sort_key", "title_sort_key", "book_id"],
        unique=False,
    )
    op.create_index(
        "ix_shelf_entries_by_book",
        "shelf_entries",
        ["book_id"],
        unique=False,
        postgresql_include=["user_id", "shelf", "rating", "current_page", "page_count"],
    )
    op.create_index(
        "ix_shelf_entries_by_finish_date",
        "shelf_entries",
        ["user_id", "shelf", "finish_sort_key", "updated_at", "book_id"],
        unique=False,
    )
    op.create_index(
        "ix_shelf_entries_by_rating",
        "shelf_entries",
        ["user_id", "shelf", "rating_sort_key", "updated_at", "book_id"],
        unique=False,
    )
    op.create_index(
        "ix_shelf_entries_by_title",
        "shelf_entries",
        ["user_id", "shelf", "title_sort_key", "book_id"],
        unique=False,
    )
    op.create_index(
        "ix_shelf_entries_by_update_time",
        "shelf_entries",
        ["user_id", "shelf", "updated_at", "book_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shelf_entries_user_id_shelf_is_book_rejected"),
        "shelf_entries",
        ["user_id", "shelf", "is_book_rejected"],
        unique=False,
    )
    op.create_table(
        "shelf_entry_versions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("book_id", sa.Uuid(), nullable=False),
        sa.Column("timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["book_id"], ["books.id"], name=op.f("fk_shelf_entry_versions_book_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_shelf_entry_versions_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "book_id", name=op.f("pk_shelf_entry_versions")),
    )
    op.create_table(
        "shelf_import_rows",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("line_number", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "matched",
                "uncertain",
                "new",
                "unreadable",
                name="shelfimportrowstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "outcome",
            sa.Enum(
                "added",
                "updated",
                "unchanged",
                "skipped",
                name="shelfimportrowoutcome",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "error_code",
            sa.Enum(
                "malformed_row",
                "missing_title",
                "missing_author",
                "text_too_long",
                "invalid_isbn",
                "rounded_isbn",
                "unknown_isbn",
                "duplicate_row",
                "invalid_number",
                "invalid_rating",
                "invalid_date",
                "ambiguous_date",
                "partial_date",
                "rejected_book",
                "unmapped_shelf",
                "note_kept",
                name="rowerrorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("book_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("book_id", sa.Uuid(), nullable=True),
        sa.Column("exported_book_id", sa.Uuid(), nullable=True),
        sa.Column("candidate_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "shelf",
            sa.Enum("read", "reading", "want", name="shelf", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("custom_shelf", sa.Text(), nullable=True),
        sa.Column("rating", sa.Double(), nullable=True),
        sa.Column("finished_at", sa.Date(), nullable=True),
        sa.Column("current_page", sa.Integer(), nullable=True),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("last_activity_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["book_id"], ["books.id"], name=op.f("fk_shelf_import_rows_book_id")
        ),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["shelf_imports.id"],
            name=op.f("fk_shelf_import_rows_import_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shelf_import_rows")),
    )
    op.create_index(
        op.f("ix_shelf_import_rows_book_id"), "shelf_import_rows", ["book_id"], unique=False
    )
    op.create_index(
        op.f("ix_shelf_import_rows_import_id_line_number_id"),
        "shelf_import_rows",
        ["import_id", "line_number", "id"],
        unique=False,
    )
    op.create_table(
        "snapshots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("author_handle", sa.Text(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_snapshots_author_id")),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], name=op.f("fk_snapshots_report_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_snapshots")),
        sa.UniqueConstraint("report_id", "position", name=op.f("uq_snapshots_report_id_position")),
    )
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("roster_version", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_calls_club_id")),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_calls_event_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
        sa.UniqueConstraint("event_id", name=op.f("uq_calls_event_id")),
    )
    op.create_index(op.f("ix_calls_club_id"), "calls", ["club_id"], unique=False)
    op.create_index(
        op.f("ix_calls_started_at"),
        "calls",
        ["started_at"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        "uq_calls_active_club_call",
        "calls",
        ["club_id"],
        unique=True,
        postgresql_where=sa.text("event_id IS NULL AND ended_at IS NULL"),
    )
    op.create_table(
        "checkpoints",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reading_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("page", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column(
            "position",
            sa.Double(),
            sa.Computed("page::double precision / page_count", persisted=True),
            nullable=False,
        ),
        sa.Column("counted_position", sa.Double(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("due_on", sa.Date(), nullable=False),
        sa.Column("is_reminder_pending", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "page BETWEEN 1 AND page_count", name=op.f("ck_checkpoints_page_within_edition")
        ),
        sa.ForeignKeyConstraint(
            ["reading_id"], ["readings.id"], name=op.f("fk_checkpoints_reading_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checkpoints")),
        sa.UniqueConstraint(
            "reading_id", "idempotency_key", name=op.f("uq_checkpoints_reading_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_checkpoints_due_on"),
        "checkpoints",
        ["due_on"],
        unique=False,
        postgresql_where=sa.text("is_reminder_pending"),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("visible", "removed", name="contentstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_comments_post_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint(
            "author_id", "idempotency_key", name=op.f("uq_comments_author_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_comments_post_id_created_at_id"),
        "comments",
        ["post_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "count_thresholds",
        sa.Column("reading_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["reading_id"], ["readings.id"], name=op.f("fk_count_thresholds_reading_id")
        ),
        sa.PrimaryKeyConstraint("reading_id", "position", name=op.f("pk_count_thresholds")),
    )
    op.create_table(
        "likes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_likes_post_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_likes_user_id")),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_likes")),
    )
    op.create_index(op.f("ix_likes_user_id"), "likes", ["user_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_message_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text", "photo", "book", "poll", name="messagekind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("book_id", sa.Uuid(), nullable=True),
        sa.Column("poll_id", sa.Uuid(), nullable=True),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("is_spoiler", sa.Boolean(), nullable=False),
        sa.Column("spoiler_page", sa.Integer(), nullable=True),
        sa.Column("spoiler_book_id", sa.Uuid(), nullable=True),
        sa.Column("spoiler_page_count", sa.Integer(), nullable=True),
        sa.Column("is_pinned", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("visible", "removed", name="contentstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "is_spoiler OR spoiler_page IS NULL", name=op.f("ck_messages_page_only_on_spoiler")
        ),
        sa.ForeignKeyConstraint(["book_id"], ["books.id"], name=op.f("fk_messages_book_id")),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["chat_channels.id"], name=op.f("fk_messages_channel_id")
        ),
        sa.ForeignKeyConstraint(["photo_key"], ["media.key"], name=op.f("fk_messages_photo_key")),
        sa.ForeignKeyConstraint(
            ["poll_id"], ["polls.id"], name=op.f("fk_messages_poll_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["reply_to_id"], ["messages.id"], name=op.f("fk_messages_reply_to_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(
            ["spoiler_book_id"], ["books.id"], name=op.f("fk_messages_spoiler_book_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("channel_id", "sequence", name=op.f("uq_messages_channel_id_sequence")),
        sa.UniqueConstraint(
            "sender_id",
            "channel_id",
            "client_message_id",
            name=op.f("uq_messages_sender_id_channel_id_client_message_id"),
        ),
    )
    op.create_index(
        op.f("ix_messages_book_id"),
        "messages",
        ["book_id"],
        unique=False,
        postgresql_where=sa.text("book_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_messages_photo_key"), "messages", ["photo_key"], unique=False)
    op.create_index(
        op.f("ix_messages_poll_id"),
        "messages",
        ["poll_id"],
        unique=False,
        postgresql_where=sa.text("poll_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_spoiler_book_id"),
        "messages",
        ["spoiler_book_id"],
        unique=False,
        postgresql_where=sa.text("spoiler_book_id IS NOT NULL"),
    )
    op.create_index(
        "uq_messages_pinned", "messages", ["channel_id"], unique=True, postgresql_where="is_pinned"
    )
    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reading_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("page", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column(
            "position",
            sa.Double(),
            sa.Computed("page::double precision / page_count", persisted=True),
            nullable=False,
        ),
        sa.Column("quotation", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("visible", "removed", name="contentstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "page BETWEEN 1 AND page_count", name=op.f("ck_notes_page_within_edition")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_notes_author_id")),
        sa.ForeignKeyConstraint(["reading_id"], ["readings.id"], name=op.f("fk_notes_reading_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
        sa.UniqueConstraint(
            "author_id",
            "reading_id",
            "idempotency_key",
            name=op.f("uq_notes_author_id_reading_id_idempotency_key"),
        ),
    )
    op.create_index(
        "ix_notes_by_position",
        "notes",
        ["reading_id", "position", "created_at", "id"],
        unique=False,
        postgresql_include=["author_id", "state", "deleted_at", "page", "page_count"],
    )
    op.create_table(
        "poll_options",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("poll_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("book_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("nominator_id", sa.Uuid(), nullable=True),
        sa.Column("is_winner", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(book_id IS NULL) <> (starts_at IS NULL)", name=op.f("ck_poll_options_book_or_date")
        ),
        sa.ForeignKeyConstraint(["book_id"], ["books.id"], name=op.f("fk_poll_options_book_id")),
        sa.ForeignKeyConstraint(
            ["nominator_id"], ["users.id"], name=op.f("fk_poll_options_nominator_id")
        ),
        sa.ForeignKeyConstraint(
            ["poll_id"], ["polls.id"], name=op.f("fk_poll_options_poll_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_poll_options")),
        sa.UniqueConstraint("poll_id", "book_id", name=op.f("uq_poll_options_poll_id_book_id")),
        sa.UniqueConstraint("poll_id", "starts_at", name=op.f("uq_poll_options_poll_id_starts_at")),
    )
    op.create_index(op.f("ix_poll_options_book_id"), "poll_options", ["book_id"], unique=False)
    op.create_index(
        op.f("ix_poll_options_nominator_id"), "poll_options", ["nominator_id"], unique=False
    )
    op.create_index(
        "uq_poll_options_winner",
        "poll_options",
        ["poll_id"],
        unique=True,
        postgresql_where=sa.text("is_winner"),
    )
    op.create_table(
        "post_photos",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.CheckConstraint("position BETWEEN 0 AND 3", name=op.f("ck_post_photos_position_range")),
        sa.ForeignKeyConstraint(
            ["media_key"], ["media.key"], name=op.f("fk_post_photos_media_key")
        ),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_post_photos_post_id")),
        sa.PrimaryKeyConstraint("post_id", "position", name=op.f("pk_post_photos")),
    )
    op.create_index(op.f("ix_post_photos_media_key"), "post_photos", ["media_key"], unique=False)
    op.create_table(
        "rsvps",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "answer",
            sa.Enum("going", "not_going", name="rsvpanswer", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_rsvps_event_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_rsvps_user_id")),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_rsvps")),
    )
    op.create_index(
        op.f("ix_rsvps_event_id_answer_created_at_user_id"),
        "rsvps",
        ["event_id", "answer", "created_at", "user_id"],
        unique=False,
    )
    op.create_index(op.f("ix_rsvps_user_id"), "rsvps", ["user_id"], unique=False)
    op.create_table(
        "snapshot_photos",
        sa.Column("snapshot_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_key"], ["media.key"], name=op.f("fk_snapshot_photos_media_key")
        ),
        sa.ForeignKeyConstraint(
            ["snapshot_id"], ["snapshots.id"], name=op.f("fk_snapshot_photos_snapshot_id")
        ),
        sa.PrimaryKeyConstraint("snapshot_id", "position", name=op.f("pk_snapshot_photos")),
    )
    op.create_index(
        op.f("ix_snapshot_photos_media_key"), "snapshot_photos", ["media_key"], unique=False
    )
    op.create_table(
        "waitlist_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_waitlist_entries_event_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_waitlist_entries_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waitlist_entries")),
        sa.UniqueConstraint(
            "event_id", "user_id", name=op.f("uq_waitlist_entries_event_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_waitlist_entries_user_id"), "waitlist_entries", ["user_id"], unique=False
    )
    op.create_table(
        "call_participants",
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("feed_id", sa.Uuid(), nullable=False),
        sa.Column("is_microphone_on", sa.Boolean(), nullable=False),
        sa.Column("is_camera_on", sa.Boolean(), nullable=False),
        sa.Column("hand_raised_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_call_participants_call_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_call_participants_user_id")
        ),
        sa.PrimaryKeyConstraint("call_id", "user_id", name=op.f("pk_call_participants")),
    )
    op.create_index(
        op.f("ix_call_participants_last_seen_at"),
        "call_participants",
        ["last_seen_at"],
        unique=False,
        postgresql_where=sa.text("socket_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_call_participants_user_id"), "call_participants", ["user_id"], unique=False
    )
    op.create_table(
        "message_reactions",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "heart",
                "thumbs_up",
                "laugh",
                "surprise",
                "sad",
                "thanks",
                name="reactionkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_message_reactions_message_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_message_reactions_user_id")
        ),
        sa.PrimaryKeyConstraint("message_id", "user_id", name=op.f("pk_message_reactions")),
    )
    op.create_index(
        op.f("ix_message_reactions_user_id"), "message_reactions", ["user_id"], unique=False
    )
    op.create_table(
        "note_replies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("visible", "removed", name="contentstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_note_replies_author_id")
        ),
        sa.ForeignKeyConstraint(["note_id"], ["notes.id"], name=op.f("fk_note_replies_note_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_note_replies")),
        sa.UniqueConstraint(
            "author_id",
            "note_id",
            "idempotency_key",
            name=op.f("uq_note_replies_author_id_note_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_note_replies_note_id_created_at_id"),
        "note_replies",
        ["note_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "post_liked",
                "post_commented",
                "mentioned",
                "followed",
                "direct_message",
                "club_message",
                "join_requested",
                "join_accepted",
                "join_declined",
                "admin_appointed",
                "ownership_transferred",
                "announcement_pinned",
                "call_started",
                "event_created",
                "event_changed",
                "event_cancelled",
                "event_day_reminder",
                "event_hour_reminder",
                "waitlist_promoted",
                "poll_opened",
                "poll_closed",
                "poll_tied",
                "reading_started",
                "checkpoint_reminder",
                "note_replied",
                "report_actioned",
                "report_dismissed",
                "content_removed",
                "content_restored",
                "account_suspended",
                "suspension_lifted",
                "appeal_rejected",
                "suggestion_approved",
                "suggestion_rejected",
                "correction_applied",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("link", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column("occurs_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("group_key", sa.Text(), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_notifications_comment_id")
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_notifications_message_id")
        ),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_notifications_post_id")),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_notifications_recipient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "recipient_id",
            "deduplication_key",
            name=op.f("uq_notifications_recipient_id_deduplication_key"),
        ),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_recipient_id_created_at_id"),
        "notifications",
        ["recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_recipient_id_group_key_created_at_id"),
        "notifications",
        ["recipient_id", "group_key", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["recipient_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "poll_votes",
        sa.Column("option_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["option_id"],
            ["poll_options.id"],
            name=op.f("fk_poll_votes_option_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_poll_votes_user_id")),
        sa.PrimaryKeyConstraint("option_id", "user_id", name=op.f("pk_poll_votes")),
    )
    op.create_index(op.f("ix_poll_votes_user_id"), "poll_votes", ["user_id"], unique=False)
    op.create_table(
        "video_tickets",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["call_id"], ["calls.id"], name=op.f("fk_video_tickets_call_id")),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_video_tickets_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_video_tickets")),
    )
    op.create_index(
        op.f("ix_video_tickets_session_id"), "video_tickets", ["session_id"], unique=False
    )
    op.create_foreign_key(op.f("fk_users_avatar_key"), "users", "media", ["avatar_key"], ["key"])


def downgrade() -> None:
    op.drop_constraint(op.f("fk_users_avatar_key"), "users", type_="foreignkey")
    op.drop_table("video_tickets")
    op.drop_table("poll_votes")
    op.drop_table("notifications")
    op.drop_table("note_replies")
    op.drop_table("message_reactions")
    op.drop_table("call_participants")
    op.drop_table("waitlist_entries")
    op.drop_table("snapshot_photos")
    op.drop_table("rsvps")
    op.drop_table("post_photos")
    op.drop_table("poll_options")
    op.drop_table("notes")
    op.drop_table("messages")
    op.drop_table("likes")
    op.drop_table("count_thresholds")
    op.drop_table("comments")
    op.drop_table("checkpoints")
    op.drop_table("calls")
    op.drop_table("snapshots")
    op.drop_table("shelf_import_rows")
    op.drop_table("shelf_entry_versions")
    op.drop_table("shelf_entries")
    op.drop_table("search_documents")
    op.drop_table("readings")
    op.drop_table("posts")
    op.drop_table("polls")
    op.drop_table("memberships")
    op.drop_table("events")
    op.drop_table("contributions")
    op.drop_table("book_corrections")
    op.drop_table("audit_entries")
    op.drop_table("sanctions")
    op.drop_table("reports")
    op.drop_table("socket_connections")
    op.drop_table("device_tokens")
    op.drop_table("conversation_participants")
    op.drop_table("clubs")
    op.drop_table("books")
    op.drop_table("user_sessions")
    op.drop_table("shelf_imports")
    op.drop_table("report_groups")
    op.drop_table("outgoing_mails")
    op.drop_table("notification_settings")
    op.drop_table("media")
    op.drop_table("follows")
    op.drop_table("conversations")
    op.drop_table("channel_user_states")
    op.drop_table("blocks")
    op.drop_table("account_codes")
    op.drop_table("users")
    op.drop_table("search_lexemes")
    op.drop_table("flagged_terms")
    op.drop_table("chat_channels")
