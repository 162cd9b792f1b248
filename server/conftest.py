import pytest
import time_machine
from django.core.cache import cache

from chamae.queues.services.queues import create_queue
from dev.fake_push import FakePushSender
from tests.support import factories
from tests.support.clients import ApiClient, create_client
from tests.support.clock import sao_paulo_time
from tests.support.live_server import run_live_server


@pytest.fixture(autouse=True)
def isolate_storage(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    cache.clear()


@pytest.fixture
def clock():
    """Freezes time on Saturday 9 January 2027, at 10:00 in São Paulo."""
    with time_machine.travel(sao_paulo_time("2027-01-09 10:00"), tick=False) as traveller:
        yield traveller


@pytest.fixture
def business(db, request):
    """A business with no opening hours. Time is frozen unless the test uses `uvicorn_server`."""
    if "uvicorn_server" not in request.fixturenames:
        request.getfixturevalue("clock")
    return factories.BusinessFactory()


@pytest.fixture
def owner(business):
    return factories.MemberFactory(business=business, role="owner", display_name="Diego")


@pytest.fixture
def attendant(business):
    return factories.MemberFactory(business=business, role="attendant", display_name="Paula")


@pytest.fixture
def queue(business):
    return create_queue(business=business, name="Corte")


@pytest.fixture
def service_point(business):
    return factories.ServicePointFactory(business=business, name="Cadeira 1")


@pytest.fixture
def service(business):
    return factories.ServiceFactory(business=business, name="Corte")


@pytest.fixture
def anonymous_client(db):
    return ApiClient()


@pytest.fixture
def owner_client(owner):
    return create_client(owner.user)


@pytest.fixture
def attendant_client(attendant):
    return create_client(attendant.user)


@pytest.fixture
def push_sender():
    FakePushSender.reset()
    yield FakePushSender
    FakePushSender.reset()


@pytest.fixture
def uvicorn_server(transactional_db):
    """A real uvicorn process on the test database."""
    with run_live_server() as server:
        yield server
