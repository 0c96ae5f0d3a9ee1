from celery import shared_task
from django.utils import timezone

from routebook.accounts.emails import send_password_reset_email
from routebook.accounts.models import User, UserManager
from routebook.accounts.tokens import delete_expired_tokens


@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=5)
def deliver_password_reset(email: str) -> None:
    user = User.objects.filter(email=UserManager.normalize_email(email), is_active=True).first()
    if user:
        send_password_reset_email(user=user)


@shared_task
def purge_expired_tokens() -> None:
    delete_expired_tokens(now=timezone.now())
