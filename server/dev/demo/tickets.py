from chamae.businesses.models import Business
from chamae.queues.models import PriorityReason, TicketSource
from chamae.queues.services.joining import join_queue

WAITING_CUSTOMERS = [
    ("Corte", "Rafael Lima", None),
    ("Corte", "Bruno", None),
    ("Corte", "Dona Lúcia", PriorityReason.ELDERLY),
    ("Corte", "Thiago", None),
    ("Corte", "João Pedro", None),
    ("Barba", "Caio", None),
    ("Barba", "Marcos", None),
]


def add_waiting_customers(business: Business) -> None:
    for queue_name, name, priority_reason in WAITING_CUSTOMERS:
        join_queue(
            business=business,
            queue_id=business.queues.get(name=queue_name).id,
            source=TicketSource.COUNTER,
            name=name,
            priority=priority_reason is not None,
            priority_reason=priority_reason,
        )
