from typing import Any

from rest_framework import serializers

from chamae.board.recent_events import ANNOUNCED_EVENT_TYPES
from chamae.board.serializers.tickets import (
    PublicTicketSerializer,
    TicketSerializer,
    WaitEstimateSerializer,
)
from chamae.businesses.serializers import (
    AvailabilitySerializer,
    BusinessSerializer,
    PublicBusinessSerializer,
    ServicePointSerializer,
)
from chamae.core.serializers import RowSerializer
from chamae.queues.models import TicketSource


# The fields of a `QueueState` that every audience gets.
class QueueSummarySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="queue.id")
    name = serializers.CharField(source="queue.name")
    public_slug = serializers.CharField(source="queue.public_slug")
    public_url = serializers.CharField(source="queue.public_url")
    availability = AvailabilitySerializer()
    waiting_count = serializers.IntegerField()
    estimate = WaitEstimateSerializer(allow_null=True, help_text="For somebody who joins now.")


class PublicQueueSerializer(QueueSummarySerializer):
    business = PublicBusinessSerializer(source="queue.business")
    accepts_bookings = serializers.BooleanField(
        source="queue.business.agenda_enabled", required=False
    )


class BoardQueueSerializer(QueueSummarySerializer):
    letter = serializers.CharField(source="queue.letter")
    is_paused = serializers.BooleanField(source="queue.is_paused")
    tickets = TicketSerializer(
        many=True, help_text="Called and in-service tickets, then waiting ones in call order."
    )


class RecentEventSerializer(RowSerializer):
    sequence = serializers.IntegerField()
    type = serializers.ChoiceField(ANNOUNCED_EVENT_TYPES)
    occurred_at = serializers.DateTimeField()
    queue_id = serializers.UUIDField()
    queue_name = serializers.CharField()
    name = serializers.CharField()
    source = serializers.ChoiceField(TicketSource.choices)  # type: ignore[assignment]
    ticket_id = serializers.UUIDField(allow_null=True)
    code = serializers.CharField(allow_null=True)
    service_point_name = serializers.CharField(allow_null=True)
    start = serializers.DateTimeField(
        required=False, allow_null=True, help_text="For a booking event, the booked time."
    )


class SnapshotSerializer(serializers.Serializer[Any]):
    version = serializers.IntegerField(help_text="Never decreases. Time alone doesn't raise it.")
    server_time = serializers.DateTimeField()


class StaffSnapshotSerializer(SnapshotSerializer):
    day_key = serializers.DateField()
    business = BusinessSerializer()
    availability = AvailabilitySerializer()
    service_points = ServicePointSerializer(many=True)
    queues = BoardQueueSerializer(many=True)
    recent_events = RecentEventSerializer(many=True, help_text="Oldest first.")


class PublicSnapshotSerializer(SnapshotSerializer):
    queue = PublicQueueSerializer(source="only_queue")
    tickets = PublicTicketSerializer(source="only_queue.tickets", many=True)
