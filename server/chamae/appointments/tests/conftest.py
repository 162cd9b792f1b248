import pytest

from dev.fake_push import FakePushSender
from tests.support.bookings import enable_agenda


@pytest.fixture(autouse=True)
def agenda(business):
    enable_agenda(business)
    FakePushSender.reset()
