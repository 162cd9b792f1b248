"""Base public views. The URL identifies the business, whose subscription is checked first."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils.functional import cached_property
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from chamae.businesses.subscription import require_subscription
from chamae.core.compiled_queries import compile_model_query, get_first_or_404
from chamae.core.throttles import PublicReadThrottle, PublicWriteThrottle
from chamae.core.views import ApiView
from chamae.queues.models import Queue, Ticket


class AnonymousView(ApiView):
    permission_classes = [AllowAny]

    def get_throttles(self) -> list[BaseThrottle]:
        return [PublicReadThrottle() if self.request.method == "GET" else PublicWriteThrottle()]


class PublicView(AnonymousView):
    @property
    def queue(self) -> Queue:
        """The queue that the URL refers to, with its business loaded."""
        raise NotImplementedError

    def get_idempotency_scope_id(self) -> UUID:
        return self.queue.id

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        require_subscription(self.queue.business)


class PublicQueueView(PublicView):
    """For a URL with the parameter `slug`."""

    @cached_property
    def queue(self) -> Queue:
        return get_first_or_404(_list_queues(self.kwargs["slug"].lower()))


class PublicTicketView(PublicView):
    """For a URL with the parameter `notify_token`, the customer's only credential."""

    @cached_property
    def ticket(self) -> Ticket:
        return get_first_or_404(_list_tickets(self.kwargs["notify_token"]))

    @property
    def queue(self) -> Queue:
        return self.ticket.queue


@compile_model_query(Queue, "business")
def _list_queues(public_slug: str) -> QuerySet[Queue]:
    return Queue.objects.filter_active().filter(public_slug=public_slug)


@compile_model_query(Ticket, "queue__business", "service_point")
def _list_tickets(notify_token: str) -> QuerySet[Ticket]:
    return Ticket.objects.filter(notify_token=notify_token, queue__archived_at__isnull=True)
