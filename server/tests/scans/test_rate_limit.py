import pytest
from limits.errors import StorageError

from leklek.scans.models import ScanStatus
from tests.fixtures.factories import create_scan
from tests.fixtures.scans import UNREADABLE_PAGE, upload_scan


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"scan_limit_per_account": "1/hour"})


def test_unreadable_scan_counts_toward_the_limit(client, child, mark_scan):
    mark_scan(UNREADABLE_PAGE)

    assert upload_scan(client, child).json()["code"] == "rate_limited"


def test_retry_counts_toward_the_limit(client, session, child):
    failed_scan = create_scan(session, child, status=ScanStatus.FAILED)
    client.post(f"/scans/{failed_scan.id}/retry")

    assert upload_scan(client, child).json()["code"] == "rate_limited"


def test_repeated_upload_is_answered_past_the_limit(client, child, scan_id):
    assert upload_scan(client, child, scan_id=scan_id).status_code == 202


def test_upload_is_accepted_while_the_limit_cannot_be_checked(client, child, services, monkeypatch):
    def raise_storage_error(*_arguments):
        raise StorageError(ConnectionError())

    monkeypatch.setattr(services.rate_limiter, "hit", raise_storage_error)

    assert upload_scan(client, child).status_code == 202
