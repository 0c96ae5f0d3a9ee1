from routebook.accounts.models import Company, Role, User


def get_seller_scope(user: User) -> list[str]:
    """Return the sorted codes of the sellers whose data the user may read."""
    seller_codes = [user.seller_code] if user.role == Role.SELLER else user.managed_seller_codes
    # The empty code marks unassigned customers and ERP incidents, which belong to nobody.
    return sorted(set(seller_codes) - {""})


def get_company() -> Company:
    """Return the company, or an unsaved blank one before the first import."""
    return Company.objects.first() or Company()
