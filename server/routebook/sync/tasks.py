from celery import shared_task
from django.utils import timezone

from routebook.sync.retention import purge_tombstones


@shared_task
def purge_expired_tombstones() -> None:
    purge_tombstones(now=timezone.now())
