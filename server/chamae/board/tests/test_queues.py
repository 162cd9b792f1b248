from chamae.queues.services.queues import create_queue
from tests.support.clients import get_error, get_field_errors
from tests.support.factories import create_ticket


def create_queues(business, queue_count):
    return [create_queue(business=business, name=f"Fila {index}") for index in range(queue_count)]


def test_letters_skip_p(business):
    letters = "".join(queue.letter for queue in create_queues(business, 25))

    assert letters == "ABCDEFGHIJKLMNOQRSTUVWXYZ"


def test_queue_beyond_the_last_letter_is_refused(owner_client, business):
    create_queues(business, 25)

    assert get_error(owner_client.post("/queues", {"name": "Extra"})) == (409, "limit_reached")


def test_deleted_queue_frees_its_letter(owner_client, business):
    first_queue, _ = create_queues(business, 2)

    owner_client.delete(f"/queues/{first_queue.id}")

    assert owner_client.post("/queues", {"name": "Nova"}).json()["letter"] == "A"


def test_rename_keeps_the_letter_and_slug(owner_client, queue):
    renamed_queue = owner_client.patch(f"/queues/{queue.id}", {"name": "Barba"}).json()

    assert (renamed_queue["letter"], renamed_queue["publicSlug"]) == ("A", queue.public_slug)


def test_duplicate_name_is_refused(owner_client, queue):
    response = owner_client.post("/queues", {"name": "corte"})

    assert get_field_errors(response) == {"name": "name_taken"}


def test_reorder_changes_the_list(owner_client, business):
    first, second, third = create_queues(business, 3)

    owner_client.post("/queues/reorder", {"queueIds": [third.id, first.id, second.id]})

    assert [queue["letter"] for queue in owner_client.get("/queues").json()] == ["C", "A", "B"]


def test_reorder_with_a_missing_queue_is_refused(owner_client, business):
    first_queue, _ = create_queues(business, 2)

    response = owner_client.post("/queues/reorder", {"queueIds": [first_queue.id]})

    assert get_error(response) == (409, "queue_list_changed")


def test_queue_with_an_open_ticket_cannot_be_deleted(owner_client, queue):
    create_ticket(queue)

    assert get_error(owner_client.delete(f"/queues/{queue.id}")) == (409, "queue_has_open_tickets")


def test_deleted_queue_keeps_its_history(owner_client, queue):
    owner_client.post(f"/tickets/{create_ticket(queue).id}/gaveup", {})

    response = owner_client.delete(f"/queues/{queue.id}")

    assert (response.status_code, queue.tickets.count()) == (204, 1)


def test_deleted_queue_link_is_gone(owner_client, anonymous_client, queue):
    owner_client.delete(f"/queues/{queue.id}")

    assert anonymous_client.get(f"/public/queues/{queue.public_slug}").status_code == 404
