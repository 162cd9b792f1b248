"""What a TV or a station receives. A customer's name appears only through `FirstNameField`."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from chamae.board.serializers.snapshots import QueueSummarySerializer, SnapshotSerializer
from chamae.board.state import QueueState
from chamae.board.tv_panel import TvPanel
from chamae.businesses.serializers import PublicBusinessSerializer
from chamae.core.names import extract_first_name
from chamae.queues.models import TicketState


@extend_schema_field(serializers.CharField(allow_null=True))
class FirstNameField(serializers.Field[str, Any, str | None, Any]):
    """The first name, or None when the business shows codes only."""

    def to_representation(self, value: str) -> str | None:
        panel: TvPanel = self.context["panel"]
        return None if panel.board.business.display_codes_only else extract_first_name(value)


class TvBusinessSerializer(PublicBusinessSerializer):
    voice_on = serializers.BooleanField()


class TvTicketSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    code = serializers.CharField()
    name = FirstNameField()


class TvCallSerializer(TvTicketSerializer):
    state = serializers.ChoiceField(TicketState.choices)
    queue_name = serializers.CharField(source="queue.name")
    service_point_name = serializers.CharField(source="service_point.name", allow_null=True)


class TvCallEventSerializer(serializers.Serializer[Any]):
    sequence = serializers.IntegerField()
    occurred_at = serializers.DateTimeField()
    code = serializers.CharField()
    name = FirstNameField()
    queue_name = serializers.CharField()
    service_point_name = serializers.CharField(allow_null=True)


class TvBookingSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    start = serializers.DateTimeField()
    name = FirstNameField(source="customer_name")
    queue_name = serializers.CharField(source="queue.name")


class TvQueueSerializer(QueueSummarySerializer):
    next_tickets = serializers.SerializerMethodField(help_text="At most five, in call order.")

    @extend_schema_field(TvTicketSerializer(many=True))
    def get_next_tickets(self, queue_state: QueueState) -> Any:
        tickets = self.context["panel"].list_next_tickets(queue_state)
        return TvTicketSerializer(tickets, many=True, context=self.context).data


class TvSnapshotSerializer(serializers.Serializer[Any]):
    version = serializers.IntegerField(source="board.version")
    server_time = serializers.DateTimeField(source="board.server_time")
    business = TvBusinessSerializer(source="board.business")
    queues = TvQueueSerializer(source="board.queues", many=True)
    current_call = TvCallSerializer(allow_null=True)
    recent_calls = TvCallSerializer(many=True, help_text="Latest first.")
    bookings = TvBookingSerializer(many=True, help_text="Today's next ones, by start time.")
    recent_events = TvCallEventSerializer(
        source="call_events", many=True, help_text="Oldest first."
    )


class StationQueueSerializer(QueueSummarySerializer):
    public_slug = public_url = None  # type: ignore[assignment]


class StationSnapshotSerializer(SnapshotSerializer):
    business = PublicBusinessSerializer()
    queues = StationQueueSerializer(many=True)
