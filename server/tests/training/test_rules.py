import json
from datetime import date, timedelta
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from underhook.features.training import rules
from underhook.features.xp_ledger.rules import calculate_level, calculate_skill_level

# src/lib/trainingRules.test.ts runs the same cases against the app's preview.
CASES = json.loads(Path(__file__).with_name("rule_cases.json").read_text())

log_date_lists = st.lists(st.dates(date(2027, 1, 1), date(2027, 1, 20)), min_size=1)


def parse_dates(case):
    return [date.fromisoformat(text) for text in case["dates"]]


def replay_logs_in_order(log_dates):
    """Return the final streak: +1 after yesterday, unchanged on the same day, else 1."""
    streak, previous_date = 0, None
    for log_date in sorted(log_dates):
        if previous_date == log_date - timedelta(days=1):
            streak += 1
        elif previous_date != log_date:
            streak = 1
        previous_date = log_date
    return streak


@pytest.mark.parametrize("case", CASES["logXp"])
def test_log_xp(case):
    assert rules.calculate_log_xp(case["rollCount"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["level"])
def test_level(case):
    assert calculate_level(case["xp"]) == case["expected"]


@pytest.mark.parametrize(("points", "expected"), [(0, 1), (99, 1), (100, 2), (250, 3)])
def test_skill_level(points, expected):
    assert calculate_skill_level(points) == expected


@pytest.mark.parametrize("case", CASES["streakDays"], ids=lambda case: case["name"])
def test_streak_days(case):
    today = date.fromisoformat(case["today"])

    assert rules.calculate_streak_days(parse_dates(case), today) == case["expected"]


@given(log_date_lists)
def test_streak_equals_the_replay_in_date_order(log_dates):
    expected = replay_logs_in_order(log_dates)

    assert rules.calculate_streak_days(log_dates, max(log_dates)) == expected
