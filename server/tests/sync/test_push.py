import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from routebook.sync.consumers import SyncConsumer
from tests.factories import ProductFactory
from tests.support.changes import TIMEOUT_SECONDS
from tests.support.client import create_token
from tests.support.network import find_closed_port
from tests.support.uploads import build_order

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/ws/sync")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


async def authenticate(socket, user):
    token = await database_sync_to_async(create_token)(user)
    await socket.send_json_to({"type": "authenticate", "token": token})
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}


async def test_a_committed_revision_is_announced(socket, seller):
    await authenticate(socket, seller)

    await database_sync_to_async(ProductFactory)()

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "changes"}


async def test_an_upload_is_announced_to_the_sellers_manager(customer, phone, manager, socket):
    await authenticate(socket, manager)

    await database_sync_to_async(phone.upload)(orders=[build_order()])

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "changes"}


async def test_an_upload_is_not_announced_to_other_sellers(customer, phone, other_seller, socket):
    await authenticate(socket, other_seller)

    await database_sync_to_async(phone.upload)(orders=[build_order()])

    assert await socket.receive_nothing()


@pytest.mark.parametrize(
    "frame",
    [
        {"text_data": '{"type": "authenticate", "token": "unknown"}'},
        {"text_data": '{"type": "authenticate", "token": "\\ud83c"}'},
        {"text_data": "[]"},
        {"text_data": "{"},
        {"bytes_data": b"\xff"},
    ],
)
async def test_a_bad_first_frame_closes_with_4401(socket, frame):
    await socket.send_to(**frame)

    assert (await socket.receive_output(TIMEOUT_SECONDS))["code"] == 4401


async def test_a_silent_client_is_closed(monkeypatch):
    monkeypatch.setattr(SyncConsumer, "authentication_timeout_seconds", 0)
    communicator = WebsocketCommunicator(application, "/ws/sync")
    await communicator.connect(TIMEOUT_SECONDS)

    assert (await communicator.receive_output(TIMEOUT_SECONDS))["code"] == 4408
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


async def test_an_unknown_path_is_refused():
    communicator = WebsocketCommunicator(application, "/ws/other")

    is_connected, _ = await communicator.connect(TIMEOUT_SECONDS)

    assert not is_connected
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
def _stop_channel_layer(settings):
    settings.CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {"hosts": [f"redis://127.0.0.1:{find_closed_port()}"]},
        }
    }


@pytest.mark.usefixtures("_stop_channel_layer")
async def test_a_socket_is_told_to_retry_while_redis_is_down(socket):
    assert (await socket.receive_output(TIMEOUT_SECONDS))["code"] == 1013


@pytest.mark.usefixtures("customer", "_stop_channel_layer")
def test_an_upload_succeeds_while_redis_is_down(phone):
    assert phone.upload_one("orders", build_order())["status"] == "Sent"
