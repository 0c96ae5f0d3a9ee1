import asyncio
import logging
from collections.abc import Collection

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.conf import settings
from redis import RedisError

CHANGES_GROUP = "changes"

logger = logging.getLogger(__name__)


@async_to_sync
async def publish_changes(seller_codes: Collection[str] | None) -> None:
    """Notify the connected phones of seller_codes, or all phones when it is None.

    Sync is correct without the push, so a Redis failure is logged and not raised.
    """
    message = {
        "type": "announce.changes",
        "seller_codes": None if seller_codes is None else list(seller_codes),
    }
    try:
        async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
            await get_channel_layer().group_send(CHANGES_GROUP, message)
    except (RedisError, OSError) as error:
        logger.warning("Push was not published: %s", type(error).__name__)
