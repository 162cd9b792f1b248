"""A PushSender for tests. It records each message, and can be set to fail or to be slow."""

from threading import Event
from typing import ClassVar, NamedTuple

from chamae.notifications.senders import PushDeliveryError

MAX_DELAY_SECONDS = 30


class PushMessage(NamedTuple):
    notify_token: str
    title: str
    body: str


class FakePushSender:
    """The state is the class's, because the server creates one sender for each send."""

    messages: ClassVar[list[PushMessage]] = []
    is_failing: ClassVar[bool] = False
    # While `is_delaying`, a send sets `send_started` and then waits for `send_released`.
    is_delaying: ClassVar[bool] = False
    send_started = Event()
    send_released = Event()

    @classmethod
    def reset(cls) -> None:
        cls.messages = []
        cls.is_failing = cls.is_delaying = False
        cls.send_started.clear()
        cls.send_released.clear()

    def send(self, notify_token: str, title: str, body: str) -> None:
        if self.is_delaying:
            self.send_started.set()
            self.send_released.wait(MAX_DELAY_SECONDS)
        if self.is_failing:
            raise PushDeliveryError("FakePushSender.is_failing is set.")
        self.messages.append(PushMessage(notify_token, title, body))
