from routebook.revisions.models import Revision


def get_latest_revision() -> Revision | None:
    return Revision.objects.order_by("id").last()


def is_history_intact(*, oldest_version: int, newest_version: int, newest_token: str) -> bool:
    """Whether the revisions between two versions are the ones that a cursor saw, and unpurged."""
    revisions = Revision.objects.filter(id__in=[oldest_version, newest_version])
    tokens = {version: token.hex for version, token in revisions.values_list("id", "token")}
    return oldest_version in tokens and tokens.get(newest_version) == newest_token
