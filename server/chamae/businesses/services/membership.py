"""Sign-up, invites, and leaving a business."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.crypto import get_random_string

from chamae.accounts.models import DeviceToken, User
from chamae.accounts.services import create_token, create_user, verify_password
from chamae.businesses.access import find_member
from chamae.businesses.models import Business, Invite, Member, Role, ServicePoint
from chamae.businesses.services.deletion import delete_business
from chamae.businesses.services.notices import delete_member_subscriptions
from chamae.businesses.subscription import TRIAL_DURATION
from chamae.core.changes import publish_change
from chamae.core.errors import ConflictError, FieldError

FIRST_SERVICE_POINT_NAME = "Balcão"
INVITE_LIFETIME = timedelta(days=7)
MAX_PENDING_INVITE_COUNT = 50
# Crockford's base 32, so ten characters hold 50 bits and look-alike letters read as digits.
INVITE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
INVITE_LOOKALIKES = str.maketrans("OIL", "011")


@transaction.atomic
def sign_up(*, email: str, password: str, display_name: str, invite_code: str = "") -> str:
    """Create the user as an invited attendant or as a new business's owner. Return a token."""
    user = create_user(email=email, password=password, display_name=display_name)
    if invite_code:
        accept_invite(user=user, invite_code=invite_code)
    else:
        create_business(owner=user)
    return create_token(user=user)


@transaction.atomic
def sign_out(*, token: DeviceToken) -> None:
    """Revoke the token. The published change ends its stream."""
    token.delete()
    if member := find_member(token.user):
        publish_change(member.business_id)


@transaction.atomic
def create_business(*, owner: User) -> Business:
    business = Business.objects.create(trial_ends_at=timezone.now() + TRIAL_DURATION)
    Member.objects.create(
        business=business, user=owner, role=Role.OWNER, display_name=owner.display_name
    )
    ServicePoint.objects.create(business=business, name=FIRST_SERVICE_POINT_NAME)
    return business


def filter_pending_invites() -> QuerySet[Invite]:
    return Invite.objects.filter(accepted_at__isnull=True, expires_at__gt=timezone.now())


def create_invite(*, business: Business) -> Invite:
    if filter_pending_invites().filter(business=business).count() >= MAX_PENDING_INVITE_COUNT:
        raise ConflictError(
            "limit_reached", f"A business has at most {MAX_PENDING_INVITE_COUNT} pending invites."
        )
    return Invite.objects.create(
        business=business,
        code=_normalize_invite_code(get_random_string(10, INVITE_ALPHABET)),
        expires_at=timezone.now() + INVITE_LIFETIME,
    )


def revoke_invite(*, business: Business, invite_id: UUID) -> None:
    get_object_or_404(business.invites, id=invite_id).save_changes(expires_at=timezone.now())


@transaction.atomic
def accept_invite(*, user: User, invite_code: str) -> Business:
    user.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))
    if Member.objects.filter(user=user).exists():
        raise ConflictError("already_member", "The user already belongs to a business.")
    invites = filter_pending_invites().filter(code=_normalize_invite_code(invite_code))
    invite = invites.select_for_update().first()
    if invite is None:
        raise FieldError(
            "invite_code", "invalid_invite", "The invite code is unknown, used or expired."
        )
    invite.save_changes(accepted_at=timezone.now())
    Member.objects.create(
        business=invite.business, user=user, role=Role.ATTENDANT, display_name=user.display_name
    )
    publish_change(invite.business_id)
    return invite.business


@transaction.atomic
def remove_member(*, business: Business, member_id: UUID) -> None:
    """Archive an attendant and revoke their tokens. The published change ends their streams."""
    members = Member.objects.filter_active().select_for_update(no_key=True)
    member = get_object_or_404(members, business=business, id=member_id)
    if member.role == Role.OWNER:
        raise ConflictError("owner_not_removable", "The owner can't be removed.")
    if member.user:
        member.user.tokens.all().delete()
    delete_member_subscriptions(members=[member])
    # Clearing the unique `user` blocks the commit of any write that refers to the member. Such a
    # write holds the change counter, so taking the counter second would deadlock.
    publish_change(business.id)
    member.save_changes(user=None, archived_at=timezone.now())


@transaction.atomic
def delete_account(*, user: User, password: str) -> None:
    """Delete the user and, for an owner, the business with all its data."""
    verify_password(user=user, password=password, field_name="password")
    member = find_member(user)
    if member and member.role == Role.OWNER:
        delete_business(business=member.business)
    elif member:
        remove_member(business=member.business, member_id=member.id)
    user.delete()


def _normalize_invite_code(typed_code: str) -> str:
    code = "".join(filter(str.isalnum, typed_code)).upper().translate(INVITE_LOOKALIKES)
    return f"{code[:5]}-{code[5:]}"
