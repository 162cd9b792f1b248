import pytest

from benchmarks.wait_estimate.backtest import run_backtest, score_samples


@pytest.fixture(scope="module")
def score():
    return score_samples(run_backtest(seeds=[101]))


def test_error_is_at_most_a_third_of_the_last_30_waits_rule(score):
    assert score.estimator_error <= score.recent_mean_error / 3


def test_error_is_below_the_people_ahead_rule(score):
    assert score.estimator_error < score.people_ahead_error


def test_range_holds_75_to_85_percent_of_waits(score):
    assert 0.75 <= score.coverage <= 0.85
