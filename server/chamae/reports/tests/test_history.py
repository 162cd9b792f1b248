def get_history(client, query=""):
    page = client.get(f"/stats/history?{query}").json()
    return [(day["date"], day["servedCount"]) for day in page["results"]], page["nextCursor"]


def test_history_lists_earlier_days_with_tickets_newest_first(owner_client, add_ticket):
    for day in ("2027-01-05", "2027-01-08", "2027-01-08", "2027-01-09"):
        add_ticket(f"{day} 09:00")

    assert get_history(owner_client) == ([("2027-01-08", 2), ("2027-01-05", 1)], None)


def test_page_spans_30_days_and_its_cursor_leads_to_the_rest(owner_client, add_ticket):
    for day in ("2027-01-08", "2026-12-10", "2026-12-09"):
        add_ticket(f"{day} 09:00")

    assert get_history(owner_client) == ([("2027-01-08", 1), ("2026-12-10", 1)], "2026-12-09")
    assert get_history(owner_client, "cursor=2026-12-09") == ([("2026-12-09", 1)], None)


def test_first_page_skips_a_long_gap(owner_client, add_ticket):
    add_ticket("2025-03-01 09:00")

    assert get_history(owner_client) == ([("2025-03-01", 1)], None)


def test_day_with_only_cancelled_tickets_is_not_listed(owner_client, add_ticket):
    add_ticket("2027-01-08 09:00", state="cancelled", wait_minutes=None)

    assert get_history(owner_client) == ([], None)


def test_leftover_ticket_counts_as_gave_up_with_no_worker(owner_client, add_ticket):
    add_ticket("2027-01-08 15:00", state="waiting", wait_minutes=None)

    assert owner_client.get("/stats/history").json()["results"][0]["gaveUpCount"] == 1
