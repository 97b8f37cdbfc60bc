from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from leklek.core.clock import HONG_KONG_TIMEZONE, get_utc_now

CHUNK_SIZE_BYTES = 256 * 1024


@dataclass(frozen=True)
class ArchiveEntry:
    name: str
    content: IO[bytes]
    is_compressible: bool


class ChunkBuffer:
    """An output that cannot seek, so `ZipFile` never returns to bytes that were already sent."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: bytes, /) -> int:
        self._chunks.append(chunk)
        return len(chunk)

    def flush(self) -> None: ...

    def close(self) -> None: ...

    def pop_content(self) -> bytes:
        content = b"".join(self._chunks)
        self._chunks.clear()
        return content


def stream_zip(entries: Iterable[ArchiveEntry]) -> Iterator[bytes]:
    buffer = ChunkBuffer()
    modified_at = get_utc_now().astimezone(HONG_KONG_TIMEZONE).timetuple()[:6]
    with ZipFile(buffer, "w") as archive:
        for entry in entries:
            info = ZipInfo(entry.name, modified_at)
            info.compress_type = ZIP_DEFLATED if entry.is_compressible else ZIP_STORED
            with archive.open(info, "w") as member:
                while chunk := entry.content.read(CHUNK_SIZE_BYTES):
                    member.write(chunk)
                    yield buffer.pop_content()
    yield buffer.pop_content()
