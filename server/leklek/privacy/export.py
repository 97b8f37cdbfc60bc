"""The entries of a family's data export."""

from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryFile
from uuid import UUID

from leklek.context import AppContext
from leklek.core.media import MediaStore, get_account_prefix
from leklek.privacy.records import list_exported_tables, write_records
from leklek.privacy.zip_stream import ArchiveEntry

README_PATH = Path(__file__).with_name("export_readme.txt")


def generate_entries(context: AppContext, account_id: UUID) -> Iterator[ArchiveEntry]:
    """Yield each entry with its content open until the next one is requested."""
    with README_PATH.open("rb") as readme_file:
        yield ArchiveEntry("README.txt", readme_file, is_compressible=True)
    yield from generate_record_entries(context, account_id)
    yield from generate_media_entries(context.media, account_id)


def generate_record_entries(context: AppContext, account_id: UUID) -> Iterator[ArchiveEntry]:
    for table in list_exported_tables():
        # Spooled to disk, so that a slow download holds no database connection.
        with TemporaryFile() as records_file:
            with context.create_session() as session:
                write_records(session, table, account_id, records_file)
            records_file.seek(0)
            yield ArchiveEntry(f"records/{table.name}.json", records_file, is_compressible=True)


def generate_media_entries(media: MediaStore, account_id: UUID) -> Iterator[ArchiveEntry]:
    for path in sorted(media.get_path(get_account_prefix(account_id)).rglob("*.*")):
        try:
            media_file = path.open("rb")
        except FileNotFoundError:
            # Its scan or child was deleted during the download.
            continue
        with media_file:
            key = path.relative_to(media.root_directory).as_posix()
            yield ArchiveEntry(f"files/{key}", media_file, is_compressible=False)
