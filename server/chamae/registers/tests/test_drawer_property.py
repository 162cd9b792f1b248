from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from chamae.registers.selectors import get_register_detail
from chamae.registers.services import cash_moves, registers, service_records

DRAWER_SIGN_BY_KIND = {
    "cash": 1,
    "pix": 0,
    "debit": 0,
    "credit": 0,
    "withdrawal": -1,
    "advance": -1,
}

amounts = st.integers(1, 1_000_000_00)
methods = st.sampled_from(["cash", "pix", "debit", "credit"])
move_types = st.sampled_from(["withdrawal", "advance"])
actions = st.sampled_from(
    ["sell", "move", "edit_sale", "edit_move", "delete_sale", "delete_move", "edit_float", "close"]
)
steps = st.tuples(actions, amounts, methods, move_types, st.integers(0, 9))


class DrawerModel:
    """Applies each step to the database, and to plain dictionaries of (kind, cents) by id."""

    def __init__(self, owner, register, add_sale):
        self.owner, self.register, self.add_sale = owner, register, add_sale
        self.float_cents, self.counted_cents = 10000, None
        self.sales, self.moves = {}, {}

    def apply_step(self, action, cents, method, move_type, index):
        author, register_id = self.owner, self.register.id
        record_id = list(self.sales)[index % len(self.sales)] if self.sales else None
        move_id = list(self.moves)[index % len(self.moves)] if self.moves else None
        if action == "sell" and self.counted_cents is None:
            self.sales[self.add_sale(price_cents=cents, method=method).id] = (method, cents)
        elif action == "move":
            move = cash_moves.create_cash_move(
                author=author, register_id=register_id, type=move_type, amount_cents=cents
            )
            self.moves[move.id] = (move_type, cents)
        elif action == "edit_sale" and record_id:
            service_records.update_service_record(
                author=author, record_id=record_id, method=method, price_cents=cents
            )
            self.sales[record_id] = (method, cents)
        elif action == "edit_move" and move_id:
            cash_moves.update_cash_move(
                author=author, move_id=move_id, type=move_type, amount_cents=cents
            )
            self.moves[move_id] = (move_type, cents)
        elif action == "delete_sale" and record_id:
            service_records.delete_service_record(author=author, record_id=record_id)
            del self.sales[record_id]
        elif action == "delete_move" and move_id:
            cash_moves.delete_cash_move(author=author, move_id=move_id)
            del self.moves[move_id]
        elif action == "edit_float":
            registers.correct_register(
                author=author, register_id=register_id, opening_float_cents=cents
            )
            self.float_cents = cents
        elif action == "close" and self.counted_cents is None:
            registers.close_register(
                business=author.business, register_id=register_id, counted_cents=cents
            )
            self.counted_cents = cents

    def compute_totals(self):
        entries = [*self.sales.values(), *self.moves.values()]
        expected = self.float_cents + sum(
            DRAWER_SIGN_BY_KIND[kind] * cents for kind, cents in entries
        )
        return expected, None if self.counted_cents is None else self.counted_cents - expected


@settings(
    max_examples=30,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(st.lists(steps, min_size=8, max_size=20))
def test_drawer_follows_the_formula_after_any_entries_edits_and_deletions(
    owner, register, add_sale, step_list
):
    model = DrawerModel(owner, register, add_sale)
    with transaction.atomic():
        for step in step_list:
            model.apply_step(*step)
        detail = get_register_detail(owner.business, register.id)
        transaction.set_rollback(True)

    assert (detail.expected_cents, detail.difference_cents) == model.compute_totals()
