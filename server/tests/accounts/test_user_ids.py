import pytest

from routebook.accounts.models import User

pytestmark = pytest.mark.django_db


def create_seller(email):
    return User.objects.create_user(email, name="Marta", seller_code="S1")


def test_a_user_added_again_after_a_restore_has_the_same_id():
    original_id = create_seller("marta@routebook.test").pk
    User.objects.all().delete()

    assert create_seller(" Marta@Routebook.test").pk == original_id


def test_a_reused_address_does_not_take_the_id_of_its_former_user():
    former_user = create_seller("north@routebook.test")
    former_user.email = "marta@routebook.test"
    former_user.save()

    assert create_seller("north@routebook.test").pk != former_user.pk
