import pytest

from tests.factories import ManagerFactory


@pytest.fixture
def administrator(db):
    return ManagerFactory(email="office@example.com", is_staff=True, is_superuser=True)


@pytest.fixture
def office(client, administrator):
    """A browser in which an administrator is signed in."""
    client.force_login(administrator)
    return client
