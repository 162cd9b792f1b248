"""Base public views. The URL identifies the business, whose subscription is checked first."""

from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils.functional import cached_property
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from chamae.businesses.subscription import require_subscription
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
        queues = Queue.objects.filter_active().select_related("business")
        return get_object_or_404(queues, public_slug=self.kwargs["slug"].lower())


class PublicTicketView(PublicView):
    """For a URL with the parameter `notify_token`, the customer's only credential."""

    @cached_property
    def ticket(self) -> Ticket:
        tickets = Ticket.objects.filter(queue__archived_at__isnull=True)
        return get_object_or_404(
            tickets.select_related("queue__business", "service_point"),
            notify_token=self.kwargs["notify_token"],
        )

    @property
    def queue(self) -> Queue:
        return self.ticket.queue
