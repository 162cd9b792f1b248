from chamae.board.serializers.tickets import TicketActionSerializer
from chamae.registers.serializers import ServiceRecordFieldsSerializer

MAX_SERVICE_RECORD_COUNT = 50


class TicketFinishSerializer(TicketActionSerializer):
    service_records = ServiceRecordFieldsSerializer(
        many=True,
        required=False,
        max_length=MAX_SERVICE_RECORD_COUNT,  # type: ignore[call-arg]
    )
