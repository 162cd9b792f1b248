from django.db import transaction

from chamae.businesses.models import Business
from chamae.core.changes import publish_change
from chamae.registers.models import PixAccount
from chamae.registers.pix_keys import normalize_pix_key


@transaction.atomic
def save_pix_account(
    *, business: Business, key_type: str, key: str, merchant_name: str, merchant_city: str
) -> PixAccount:
    account, _ = PixAccount.objects.update_or_create(
        business=business,
        defaults={
            "key_type": key_type,
            "key": normalize_pix_key(key_type, key),
            "merchant_name": merchant_name,
            "merchant_city": merchant_city,
        },
    )
    publish_change(business.id)
    return account


@transaction.atomic
def delete_pix_account(*, business: Business) -> None:
    PixAccount.objects.filter(business=business).delete()
    publish_change(business.id)
