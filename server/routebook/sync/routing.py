from typing import Any

from channels.generic.websocket import AsyncWebsocketConsumer
from channels.routing import URLRouter
from django.urls import path, re_path

from routebook.sync.consumers import SyncConsumer


class UnknownPathConsumer(AsyncWebsocketConsumer):  # type: ignore[misc]
    async def connect(self) -> None:
        await self.close()


# Native clients send no browser origin, so the token is checked and the origin is not.
websocket_application: Any = URLRouter(
    [path("ws/sync", SyncConsumer.as_asgi()), re_path("", UnknownPathConsumer.as_asgi())]
)
