import json
import re
import tracemalloc
from io import BytesIO
from zipfile import ZipFile

from leklek.core.media import get_account_prefix
from leklek.privacy.export import generate_entries
from leklek.privacy.records import EXCLUDED_TABLE_NAMES
from leklek.privacy.zip_stream import stream_zip
from tests.fixtures.households import create_household, read_rows_by_table
from tests.fixtures.parent_pin import create_pin_headers
from tests.fixtures.scans import list_media_files

MEGABYTE = 1024 * 1024


def download_archive(client):
    return ZipFile(BytesIO(client.get("/account/export").raise_for_status().content))


def read_entries(archive):
    return {name: archive.read(name) for name in archive.namelist()}


def read_records(archive):
    return {
        name.removeprefix("records/").removesuffix(".json"): json.loads(content)
        for name, content in read_entries(archive).items()
        if name.startswith("records/")
    }


def test_export_has_every_row_of_every_table(context, household):
    rows_by_table = read_rows_by_table(context)
    expected_counts = {
        name: len(rows) for name, rows in rows_by_table.items() if name not in EXCLUDED_TABLE_NAMES
    }

    records = read_records(download_archive(household.client))

    assert {name: len(rows) for name, rows in records.items()} == expected_counts


def test_export_has_every_file(context, household):
    expected_entries = {
        f"files/{path.relative_to(context.media.root_directory)}": path.read_bytes()
        for path in list_media_files(context)
    }

    assert expected_entries.items() < read_entries(download_archive(household.client)).items()


def test_record_locates_its_file(household):
    archive = download_archive(household.client)

    assert f"files/{read_records(archive)['scans'][0]['pages'][0]['image_key']}" in archive.namelist()


def test_readme_describes_every_record_file(household):
    archive = download_archive(household.client)

    assert set(read_records(archive)) <= set(archive.read("README.txt").decode().split())


def test_export_has_nothing_of_another_household(app, session, household):
    expected_entries = read_entries(download_archive(household.client))

    create_household(app, session)

    assert read_entries(download_archive(household.client)) == expected_entries


def test_no_exported_column_is_named_like_a_secret(household):
    column_names = [
        name for rows in read_records(download_archive(household.client)).values() for name in rows[0]
    ]

    assert [name for name in column_names if re.search("hash|token|secret|password|salt", name)] == []


def test_export_holds_no_credential(context, household):
    rows_by_table = read_rows_by_table(context)
    credentials = [
        household.account.parent_pin_hash,
        rows_by_table["sign_in_codes"][0].code_hash,
        str(rows_by_table["auth_sessions"][0].id),
        "purchase-token",
    ]

    content = b"".join(read_entries(download_archive(household.client)).values())

    assert [credential for credential in credentials if credential.encode() in content] == []


def test_chinese_text_is_readable_without_a_parser(app, session):
    household = create_household(app, session, child_name="晴晴")

    assert '"name": "晴晴"' in download_archive(household.client).read("records/children.json").decode()


def test_account_without_children_exports(client, session, settings, account):
    client.headers.update(create_pin_headers(session, settings, account))

    assert read_records(download_archive(client))["children"] == []


def test_memory_does_not_grow_with_the_archive(context, account):
    for index in range(4):
        context.media.write_file(f"{get_account_prefix(account.id)}/{index}.jpg", bytes(8 * MEGABYTE))

    tracemalloc.start()
    archive_size = sum(len(chunk) for chunk in stream_zip(generate_entries(context, account.id)))
    _, peak_size = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert archive_size > 32 * MEGABYTE
    assert peak_size < 4 * MEGABYTE


def test_download_holds_no_database_connection(context, account):
    connection_counts = {
        context.engine.pool.checkedout() for _ in stream_zip(generate_entries(context, account.id))
    }

    assert connection_counts == {0}


def test_file_deleted_during_the_download_is_skipped(context, household):
    entries = generate_entries(context, household.account.id)
    next(entry for entry in entries if entry.name.startswith("files/"))

    context.media.delete_prefix(get_account_prefix(household.account.id))

    assert list(entries) == []
