import pytest
from django.core.cache import caches
from hypothesis import settings as hypothesis_settings

from tests.factories import CustomerFactory, ManagerFactory, UserFactory

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def _isolate_cache_and_media(settings, tmp_path):
    for cache in caches.all():
        cache.clear()
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def seller(db):
    return UserFactory(seller_code="S1")


@pytest.fixture
def other_seller(db):
    return UserFactory(seller_code="S2")


@pytest.fixture
def manager(db):
    return ManagerFactory(managed_seller_codes=["S1"])


@pytest.fixture
def customer(db):
    return CustomerFactory(id="C1", erp_seller_code="S1")
