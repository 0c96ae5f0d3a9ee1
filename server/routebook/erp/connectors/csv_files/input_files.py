"""Finds files by listing a directory, so that no id or mapped name is ever joined to a path."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from urllib.parse import unquote

from routebook.erp.connectors.csv_files.errors import FileError
from routebook.erp.connectors.csv_files.names import normalize_name
from routebook.erp.connectors.csv_files.options import MEGABYTE

PHOTO_DIRECTORY_NAME = "photos"
PHOTO_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp", ".gif"}
CATALOGUE_FILE_NAME = "catalogue.pdf"


@dataclass(frozen=True)
class InputFile:
    """A file as it was when it was listed."""

    path: Path
    size: int
    modified_ns: int

    @classmethod
    def from_path(cls, path: Path) -> "InputFile":
        status = path.lstat()
        return cls(path, status.st_size, status.st_mtime_ns)

    @property
    def version(self) -> str:
        return f"{self.modified_ns}-{self.size}"

    @property
    def modified_at(self) -> datetime:
        return datetime.fromtimestamp(self.modified_ns // 10**9, UTC)

    def check_size(self, max_bytes: int) -> None:
        if self.size > max_bytes:
            problem = f"{self.size} bytes exceed the limit of {max_bytes / MEGABYTE:g} MB."
            raise FileError(self.path.name, problem)

    def check_unchanged(self) -> None:
        if not self.path.exists() or InputFile.from_path(self.path) != self:
            raise FileError(self.path.name, "the file changed while its batch was being read.")


class InputDirectory:
    """One listing. Symbolic links are ignored, since they could lead outside the directory."""

    def __init__(self, path: Path) -> None:
        self.path = path
        self.entries = sorted(entry for entry in path.iterdir() if not entry.is_symlink())

    def find_file(self, name: str) -> InputFile | None:
        path = self._find_entry(name, Path.is_file)
        return InputFile.from_path(path) if path else None

    def list_photos(self) -> dict[str, InputFile]:
        """Return the newest photo of each product id. A name is the id, percent-encoded."""
        directory = self._find_entry(PHOTO_DIRECTORY_NAME, Path.is_dir)
        photos = [
            InputFile.from_path(path)
            for path in (InputDirectory(directory).entries if directory else [])
            if path.suffix.lower() in PHOTO_SUFFIXES and path.is_file()
        ]
        photos.sort(key=lambda photo: photo.modified_ns)
        return {unquote(photo.path.stem): photo for photo in photos}

    def _find_entry(self, name: str, has_type: Callable[[Path], bool]) -> Path | None:
        matches = [
            entry
            for entry in self.entries
            # Editors keep their lock and backup files under such names.
            if not entry.name.startswith((".", "~")) and not entry.name.endswith("~")
            if normalize_name(entry.name) == normalize_name(name) and has_type(entry)
        ]
        if len(matches) > 1:
            raise FileError(matches[0].name, f"{matches[1].name} has the same role. Remove one.")
        return matches[0] if matches else None
