import pytest

from tests.factories import DebtFactory
from tests.support.client import SyncClient


@pytest.fixture
def phone(seller):
    return SyncClient(seller)


@pytest.fixture
def other_phone(other_seller):
    return SyncClient(other_seller)


@pytest.fixture
def debt(customer):
    return DebtFactory(customer=customer, id="D1", invoice_no="F-1", amount="100.00")
