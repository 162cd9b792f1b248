"""Ends all access to a business at once, in a time that doesn't depend on its history."""

from typing import Any

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from chamae.businesses.models import Business
from chamae.businesses.services.notices import delete_member_subscriptions
from chamae.businesses.services.settings import delete_logo_on_commit, lock_business
from chamae.businesses.tasks import purge_business
from chamae.core.changes import publish_change
from chamae.core.jobs import enqueue_on_commit


@transaction.atomic
def delete_business(*, business: Business) -> None:
    """Make the business unreachable, and leave its rows to the `purge_business` task."""
    lock_business(business)
    now = timezone.now()
    # The booking tasks skip a business whose agenda is off.
    business.save_changes(deleted_at=now, agenda_enabled=False)
    _lock_rows(business.queues.filter_active()).update(archived_at=now)
    # Before the members, so that an invite being accepted has added its member by then.
    business.invites.all().delete()
    business.displays.all().delete()
    members = _lock_rows(business.members.filter_active())
    delete_member_subscriptions(members=business.members.all())
    publish_change(business.id)
    # After `publish_change`, for the reason that `remove_member` gives.
    members.update(user=None, archived_at=now)
    delete_logo_on_commit(business)
    enqueue_on_commit(purge_business, str(business.id))


def _lock_rows(rows: QuerySet[Any]) -> QuerySet[Any]:
    """Lock `rows` in id order, as every transaction that locks several does, and return them."""
    list(rows.order_by("id").select_for_update(no_key=True).values_list("id"))
    return rows
