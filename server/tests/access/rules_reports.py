from tests.access.rule import Rule, allow_owner


def arrange_query(shop):
    return {"query": {"month": "2027-01", "table": "takings"}}


RULES = [
    Rule("GET", route, allow_owner(200, other_owner=200), arrange_query)
    for route in ("/stats", "/stats/history", "/month-summary", "/export")
]
