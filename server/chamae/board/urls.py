from django.urls import path

from chamae.board.views import finish, poster, queues, snapshots, tickets
from chamae.queues.services import transitions

TRANSITION_BY_ACTION = {
    "arrived": transitions.start_service,
    "noshow": transitions.mark_no_show,
    "gaveup": transitions.mark_gave_up,
    "skip": transitions.skip_turn,
    "recall": transitions.recall_ticket,
    "undo": transitions.undo_last_action,
}

urlpatterns = [
    path("business/board", snapshots.BoardView.as_view()),
    path("business/events", snapshots.EventStreamView.as_view()),
    path("queues", queues.QueueListView.as_view()),
    path("queues/reorder", queues.QueueOrderView.as_view()),
    path("queues/<uuid:queue_id>", queues.QueueView.as_view()),
    path("queues/<uuid:queue_id>/pause", queues.QueuePauseView.as_view()),
    path("queues/<uuid:queue_id>/poster", poster.PosterView.as_view()),
    path("queues/<uuid:queue_id>/events", snapshots.EventStreamView.as_view()),
    path("queues/<uuid:queue_id>/tickets", tickets.TicketListView.as_view()),
    path("queues/<uuid:queue_id>/call-next", tickets.CallNextView.as_view()),
    path("tickets/<uuid:ticket_id>", tickets.TicketView.as_view()),
    path("tickets/<uuid:ticket_id>/call", tickets.TicketCallView.as_view()),
    path("tickets/<uuid:ticket_id>/finish", finish.TicketFinishView.as_view()),
    *(
        path(
            f"tickets/<uuid:ticket_id>/{action}",
            tickets.TicketActionView.as_view(transition=transition),
        )
        for action, transition in TRANSITION_BY_ACTION.items()
    ),
]
