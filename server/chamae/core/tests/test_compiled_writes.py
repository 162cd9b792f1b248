import uuid

import pytest
from django.db import IntegrityError, transaction
from django.forms import model_to_dict
from django.utils import timezone

from chamae.businesses.models import Business
from chamae.core.compiled_writes import insert_instance, update_instance
from chamae.core.models import IdempotencyRecord

pytestmark = pytest.mark.django_db


@pytest.fixture
def inserted_business():
    business = Business(name="D'Ávila $1", opening_hours=[{"a": 1}], trial_ends_at=timezone.now())
    insert_instance(business)
    return business


def test_insert_stores_every_column(inserted_business):
    assert model_to_dict(Business.objects.get()) == model_to_dict(inserted_business)


def test_inserted_instance_can_be_saved_again(inserted_business):
    inserted_business.name = "Aurora"

    inserted_business.save()

    assert Business.objects.get().name == "Aurora"


def test_duplicate_primary_key_raises_djangos_error():
    fields = {"scope_id": uuid.uuid4(), "key": uuid.uuid4(), "status_code": 200}
    insert_instance(IdempotencyRecord(**fields))

    with pytest.raises(IntegrityError), transaction.atomic():
        insert_instance(IdempotencyRecord(**fields))


def test_update_writes_only_the_named_fields(inserted_business):
    inserted_business.name, inserted_business.voice_on = "Aurora", False

    update_instance(inserted_business, "name")

    assert Business.objects.values_list("name", "voice_on").get() == ("Aurora", True)


def test_update_writes_only_its_own_row(business, inserted_business):
    inserted_business.near_turn_threshold = 9

    update_instance(inserted_business, "near_turn_threshold")

    assert list(Business.objects.filter(near_turn_threshold=9)) == [inserted_business]
