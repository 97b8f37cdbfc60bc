import shutil
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4


def get_account_prefix(account_id: UUID) -> str:
    return str(account_id)


def get_child_prefix(account_id: UUID, child_id: UUID) -> str:
    """Return the prefix of all of a child's keys, so that one `delete_prefix` removes their files."""
    return f"{get_account_prefix(account_id)}/{child_id}"


@dataclass(frozen=True)
class MediaStore:
    """Page images and PDFs on disk. A key is a relative path built from ids, never from user text."""

    root_directory: Path

    def get_path(self, key: str) -> Path:
        return self.root_directory / key

    def write_file(self, key: str, content: bytes) -> None:
        """Write atomically: a concurrent reader sees the whole file or none."""
        path = self.get_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_name(f"{uuid4()}.tmp")
        temporary_path.write_bytes(content)
        temporary_path.replace(path)

    def delete_prefix(self, prefix: str) -> None:
        directory = self.get_path(prefix)
        if directory.exists():
            shutil.rmtree(directory)
