"""Ends all access to a business at once, in a time that doesn't depend on its history."""

from django.db import transaction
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
    _wait_for_writes(business)
    now = timezone.now()
    # The booking tasks skip a business whose agenda is off.
    business.save_changes(deleted_at=now, agenda_enabled=False)
    business.queues.filter_active().update(archived_at=now)
    # Before the members, so that an invite being accepted has added its member by then.
    business.invites.all().delete()
    delete_member_subscriptions(members=business.members.all())
    business.members.filter_active().update(user=None, archived_at=now)
    business.displays.all().delete()
    delete_logo_on_commit(business)
    publish_change(business.id)
    enqueue_on_commit(purge_business, str(business.id))


def _wait_for_writes(business: Business) -> None:
    """Take the locks of writes in progress, in their lock order, to avoid deadlocks with them."""
    lock_business(business)
    for rows in (business.queues.filter_active(), business.registers.filter(closed_at=None)):
        list(rows.order_by("id").select_for_update(no_key=True).values_list("id"))
