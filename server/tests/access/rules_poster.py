from tests.access.rule import Rule, allow_staff
from tests.access.rules_board import arrange_queue

RULES = [Rule("GET", "/queues/{queue_id}/poster", allow_staff(200), arrange_queue())]
