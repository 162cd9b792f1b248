"""What a ticket's notices say. They show on a locked screen, so they hold no customer's name."""

from chamae.notifications.models import Language
from chamae.notifications.services import NoticeText
from chamae.queues.models import Ticket

# Indexed by position: nobody ahead, one person, and any greater number.
PORTUGUESE_POSITIONS = ("Você é o próximo", "Falta 1 pessoa", "Faltam {} pessoas")
ENGLISH_POSITIONS = ("You're next", "1 person is ahead of you", "{} people are ahead of you")


def build_near_turn_texts(ticket: Ticket, position: int) -> dict[Language, NoticeText]:
    index = min(position, 2)
    business_name = ticket.queue.business.name
    return {
        Language.PORTUGUESE: NoticeText(
            f"Sua vez está chegando · {ticket.code}",
            f"{business_name}: {PORTUGUESE_POSITIONS[index].format(position)}. Fique por perto.",
        ),
        Language.ENGLISH: NoticeText(
            f"Your turn is near · {ticket.code}",
            f"{business_name}: {ENGLISH_POSITIONS[index].format(position)}. Stay close.",
        ),
    }


def build_call_texts(ticket: Ticket) -> dict[Language, NoticeText]:
    assert ticket.service_point, "ticket_called_has_service_point guarantees it."
    business_name, point_name = ticket.queue.business.name, ticket.service_point.name
    return {
        Language.PORTUGUESE: NoticeText(
            f"É a sua vez! · {ticket.code}", f"{business_name}: Vá até {point_name}."
        ),
        Language.ENGLISH: NoticeText(
            f"It's your turn! · {ticket.code}", f"{business_name}: Go to {point_name}."
        ),
    }
