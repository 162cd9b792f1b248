from types import SimpleNamespace

import pytest


@pytest.fixture
def shop(business, owner, attendant, queue, service, service_point):
    return SimpleNamespace(
        business=business,
        owner=owner,
        attendant=attendant,
        queue=queue,
        service=service,
        service_point=service_point,
    )
