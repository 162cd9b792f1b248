from uuid import UUID

from celery import shared_task

from chamae.businesses.services.purge import filter_deleted_businesses, purge_next_batch
from chamae.core.jobs import enqueue_on_commit


@shared_task
def purge_business(business_id: str) -> None:
    while purge_next_batch(business_id=UUID(business_id)):
        pass


@shared_task
def purge_deleted_businesses() -> None:
    """Cover lost task messages, and resume interrupted purges."""
    for business_id in filter_deleted_businesses().values_list("id", flat=True):
        enqueue_on_commit(purge_business, str(business_id))
