import asyncio
import logging
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.utils import timezone
from redis import RedisError
from rest_framework import serializers

from routebook.accounts.selectors import get_seller_scope
from routebook.accounts.tokens import authenticate_token
from routebook.revisions.push import CHANGES_GROUP

UNAUTHORIZED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_CLOSE_CODE = 4408
TRY_AGAIN_LATER_CLOSE_CODE = 1013

logger = logging.getLogger(__name__)


class AuthenticateFrameSerializer(serializers.Serializer[None]):
    type = serializers.ChoiceField(["authenticate"])
    token = serializers.CharField(max_length=200)


def authenticate_frame(frame: Any) -> list[str] | None:
    """Return the seller scope of the frame's token, or None if the frame proves no identity."""
    serializer = AuthenticateFrameSerializer(data=frame)
    if not serializer.is_valid():
        return None
    device = authenticate_token(token=serializer.validated_data["token"], now=timezone.now())
    return get_seller_scope(device.user) if device else None


class SyncConsumer(AsyncJsonWebsocketConsumer):  # type: ignore[misc]
    """Tells a phone that changes are available. The token comes in the first frame, not the URL."""

    authentication_timeout_seconds: float = 10
    seller_codes: list[str] | None = None
    timeout_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except RedisError as error:
            logger.warning("Push connection closed: %s", type(error).__name__)
            await self.close(TRY_AGAIN_LATER_CLOSE_CODE)
        finally:
            self._cancel_timeout()

    async def connect(self) -> None:
        await self.accept()
        self.timeout_task = asyncio.create_task(self._close_after_timeout())

    async def disconnect(self, code: int) -> None:
        if self.seller_codes is not None:
            await self.channel_layer.group_discard(CHANGES_GROUP, self.channel_name)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.seller_codes is not None:
            return
        self._cancel_timeout()
        try:
            frame = await self.decode_json(text_data or "")
        except (ValueError, RecursionError):
            frame = None
        self.seller_codes = await database_sync_to_async(authenticate_frame)(frame)
        if self.seller_codes is None:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        await self.channel_layer.group_add(CHANGES_GROUP, self.channel_name)
        await self.send_json({"type": "ready"})

    async def announce_changes(self, message: dict[str, Any]) -> None:
        changed_codes = message["seller_codes"]
        if changed_codes is None or set(changed_codes) & set(self.seller_codes or []):
            await self.send_json({"type": "changes"})

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(self.authentication_timeout_seconds)
        await self.close(AUTHENTICATION_TIMEOUT_CLOSE_CODE)

    def _cancel_timeout(self) -> None:
        if self.timeout_task:
            self.timeout_task.cancel()
