"""The position of a phone in the revision history. It is signed, and opaque to the phone."""

from dataclasses import astuple, dataclass, field

from django.core import signing

# Change the salt when the fields change: older cursors then fail to verify and cause a reset.
CURSOR_SALT = "routebook.sync.cursor.1"


@dataclass(frozen=True)
class Cursor:
    # Detects a change of scope. The scope itself always comes from the authenticated user.
    seller_codes: list[str]
    history_from: str
    # 0 in a full download.
    since_version: int = 0
    target_version: int = 0
    # The latest revision that any page saw. Later pages can carry rows newer than target_version.
    revision_version: int = 0
    revision_token: str = ""
    visible_ids_hash: str = ""
    # Empty once the download is complete.
    pending_tables: list[str] = field(default_factory=list)
    last_row_key: list[str] = field(default_factory=list)
    done_row_count: int = 0
    total_row_count: int = 0


def encode_cursor(cursor: Cursor) -> str:
    return signing.Signer(salt=CURSOR_SALT).sign_object(astuple(cursor), compress=True)


def decode_cursor(text: str) -> Cursor | None:
    """Return None unless this server signed text."""
    try:
        return Cursor(*signing.Signer(salt=CURSOR_SALT).unsign_object(text))
    except signing.BadSignature:
        return None
