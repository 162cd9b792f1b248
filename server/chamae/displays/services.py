"""Each function publishes a change, which ends the stream of a token that no longer exists."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from chamae.accounts.models import DeviceToken
from chamae.businesses.models import Business, Member
from chamae.businesses.subscription import require_subscription
from chamae.core.changes import publish_change
from chamae.core.tokens import compute_token_digest
from chamae.displays.authentication import generate_display_token
from chamae.displays.models import Display


@transaction.atomic
def revoke_display(*, business: Business, display_id: UUID) -> None:
    get_object_or_404(business.displays, id=display_id).delete()
    publish_change(business.id)


@transaction.atomic
def start_app_display(*, member: Member, device_token: DeviceToken, kind: str) -> str:
    """Return a display token for a signed-in device. It replaces that device's earlier one."""
    require_subscription(member.business)
    token = generate_display_token()
    Display.objects.update_or_create(
        device_token=device_token,
        defaults={
            "business": member.business,
            "kind": kind,
            "name": member.display_name,
            "token_digest": compute_token_digest(token),
        },
    )
    publish_change(member.business_id)
    return token


@transaction.atomic
def stop_app_display(*, business: Business, device_token: DeviceToken) -> None:
    business.displays.filter(device_token=device_token).delete()
    publish_change(business.id)
