"""E-mails to the administrators: one for each outage, recovery and held snapshot."""

from collections.abc import Mapping
from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone

from routebook.accounts.models import User
from routebook.erp.health import get_link_failures
from routebook.erp.locks import Lock, hold_lock
from routebook.erp.models import HeldSnapshot, LinkState

FAILURE_NOTICE_DELAY = timedelta(minutes=15)


def notify_link_status() -> None:
    """Send the notices that are due. One that the mail server refuses stays due."""
    with hold_lock(Lock.NOTIFICATION, timeout_seconds=0):
        _notify_failure_or_recovery()
        _notify_held_snapshots()


def _notify_failure_or_recovery() -> None:
    now = timezone.now()
    failures = get_link_failures()
    is_notified = LinkState.load().failure_notified_at is not None
    if failures and not is_notified and now - failures[0].since >= FAILURE_NOTICE_DELAY:
        if _send_notice("The ERP link is failing", "link_failed", {"failures": failures}):
            LinkState.update(failure_notified_at=now)
    elif is_notified and not failures:
        _send_notice("The ERP link works again", "link_recovered", {})
        LinkState.update(failure_notified_at=None)


def _notify_held_snapshots() -> None:
    snapshots = HeldSnapshot.objects.filter(notified_at__isnull=True, approved_at__isnull=True)
    for snapshot in snapshots:
        context = {"snapshot": snapshot, "row_count": snapshot.rows.count()}
        if _send_notice("Deletions from the ERP need your approval", "snapshot_held", context):
            snapshots.filter(pk=snapshot.pk).update(notified_at=timezone.now())


def _send_notice(subject: str, template_name: str, context: Mapping[str, object]) -> bool:
    """Return False if there is no administrator to write to."""
    administrators = User.objects.filter(is_active=True, is_staff=True).order_by("email")
    url = settings.PUBLIC_URL + reverse("admin:index")
    body = render_to_string(f"erp/{template_name}_email.txt", {**context, "url": url})
    recipients = list(administrators.values_list("email", flat=True))
    return bool(send_mail(f"Routebook: {subject}", body, None, recipients))
