from datetime import timedelta

import pytest

from leklek.scans.polling import compute_interval_seconds


@pytest.mark.parametrize(("elapsed_seconds", "expected_seconds"), [(0, 0.05), (10, 0.5), (3600, 2)])
def test_interval_grows_with_the_wait_within_bounds(elapsed_seconds, expected_seconds):
    assert compute_interval_seconds(timedelta(seconds=elapsed_seconds)) == expected_seconds
