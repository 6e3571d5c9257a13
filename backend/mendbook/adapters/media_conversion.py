"""Decides an upload's type from its content and converts it to the stored form."""

import asyncio
import os
import pickle
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from threading import Lock
from typing import BinaryIO

from PIL import JpegImagePlugin

from mendbook.adapters import image_converter
from mendbook.adapters.image_converter import ConvertedImage
from mendbook.adapters.media_storage import FileSize
from mendbook.errors import ApiError, UnsupportedFileError

CONVERTER_TIMEOUT_SECONDS = 60
MAX_CONVERTER_COUNT = 2
# The app's own photos are within these two bounds.
MAX_SMALL_JPEG_HEADER_BYTES = 8 * 1024
MAX_SMALL_JPEG_PIXEL_COUNT = 2000 * 2000
PDF_SIGNATURE = b"%PDF-"
# PDF readers accept the signature anywhere in this many leading bytes.
PDF_HEADER_BYTES = 1024

conversion_executor = ThreadPoolExecutor(MAX_CONVERTER_COUNT, "media")
# A child process can take as much memory as the server, so only one runs at a time.
child_process_lock = Lock()


@dataclass(frozen=True)
class Media:
    content_type: str
    files: dict[FileSize, BinaryIO]
    byte_count: int
    width: int = 0
    height: int = 0


async def convert_upload(file: BinaryIO) -> Media:
    """Return a PDF unchanged, or an image as an upright JPEG without metadata."""
    return await asyncio.get_running_loop().run_in_executor(conversion_executor, convert_file, file)


def convert_file(file: BinaryIO) -> Media:
    header = file.read(PDF_HEADER_BYTES)
    if not header.startswith(PDF_SIGNATURE) and (image := convert_image(file)):
        return Media(
            content_type="image/jpeg",
            files={"full": BytesIO(image["full"]), "thumbnail": BytesIO(image["thumbnail"])},
            byte_count=len(image["full"]),
            width=image["width"],
            height=image["height"],
        )
    if PDF_SIGNATURE not in header:
        raise UnsupportedFileError("file is not a JPEG, PNG, WebP or PDF")
    return Media("application/pdf", {"full": file}, byte_count=file.seek(0, os.SEEK_END))


def convert_image(file: BinaryIO) -> ConvertedImage | None:
    # Starting a process takes longer than converting a small JPEG.
    convert = image_converter.convert_file if is_small_jpeg(file) else convert_in_child_process
    result = convert(file)
    if isinstance(result, ApiError):
        raise result
    return result


def is_small_jpeg(file: BinaryIO) -> bool:
    """Return whether both the metadata and the pixels are small enough to decode without limits."""
    file.seek(0)
    try:
        image = JpegImagePlugin.JpegImageFile(BytesIO(file.read(MAX_SMALL_JPEG_HEADER_BYTES)))
    except Exception:
        return False
    pixel_count = image.width * image.height
    return pixel_count <= MAX_SMALL_JPEG_PIXEL_COUNT and "progressive" not in image.info


def convert_in_child_process(file: BinaryIO) -> ConvertedImage | ApiError | None:
    # fileno() moves a spooled file to disk, so it precedes flush().
    descriptor = file.fileno()
    file.flush()
    with child_process_lock:
        output = subprocess.check_output(
            [sys.executable, "-m", image_converter.__name__],
            stdin=descriptor,
            # A decoder's warnings can quote the file's metadata.
            stderr=subprocess.DEVNULL,
            env=os.environ | {"PYTHONPATH": os.pathsep.join(sys.path)},
            timeout=CONVERTER_TIMEOUT_SECONDS,
        )
    result: ConvertedImage | ApiError | None = pickle.loads(output)
    return result
