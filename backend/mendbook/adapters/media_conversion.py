"""Decides an upload's type from its content and converts it to the stored form."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from mendbook.adapters.media_storage import FileSize
from mendbook.errors import TooLargeError, UnsupportedFileError
from mendbook.limits import MAX_IMAGE_PIXEL_COUNT

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 80
MAX_JPEG_EDGE = 65_500
THUMBNAIL_EDGE = 400
PDF_SIGNATURE = b"%PDF-"
# PDF readers accept the signature anywhere in this many leading bytes.
PDF_HEADER_BYTES = 1024

# A decoded image takes 4 bytes per pixel, so the worker count bounds the memory of a process.
conversion_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media")


@dataclass(frozen=True)
class Media:
    content_type: str
    files: dict[FileSize, bytes]
    width: int = 0
    height: int = 0


async def convert_upload(file: BinaryIO) -> Media:
    """Return a PDF unchanged, or an image as an upright JPEG without metadata."""
    return await asyncio.get_running_loop().run_in_executor(conversion_executor, convert_file, file)


def convert_file(file: BinaryIO) -> Media:
    try:
        return convert_image(Image.open(file, formats=IMAGE_FORMATS))
    except UnidentifiedImageError:
        return read_pdf(file)
    except Image.DecompressionBombError as error:
        raise TooLargeError(f"pixel_count exceeds {MAX_IMAGE_PIXEL_COUNT}") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedFileError("file is a damaged or incomplete image") from error


def read_pdf(file: BinaryIO) -> Media:
    file.seek(0)
    content = file.read()
    if PDF_SIGNATURE not in content[:PDF_HEADER_BYTES]:
        raise UnsupportedFileError("file is not a JPEG, PNG, WebP or PDF")
    return Media("application/pdf", {"full": content})


def convert_image(image: Image.Image) -> Media:
    # Only the header has been read so far.
    pixel_count = image.width * image.height
    if pixel_count > MAX_IMAGE_PIXEL_COUNT:
        raise TooLargeError(f"pixel_count={pixel_count} exceeds {MAX_IMAGE_PIXEL_COUNT}")
    if max(image.size) > MAX_JPEG_EDGE:
        raise TooLargeError(f"size={image.size} has an edge over {MAX_JPEG_EDGE} pixels")

    apply_orientation(image)
    color_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    image = convert_to_rgb(image)
    image.info.clear()
    width, height = image.size
    files: dict[FileSize, bytes] = {"full": encode_jpeg(image, color_profile)}
    # reducing_gap=1 shrinks by averaging whole pixel blocks first, which is several times faster.
    image.thumbnail((THUMBNAIL_EDGE, THUMBNAIL_EDGE), reducing_gap=1)
    files["thumbnail"] = encode_jpeg(image, color_profile)
    return Media("image/jpeg", files, width, height)


def apply_orientation(image: Image.Image) -> None:
    # exif_transpose serialises the other tags again, and raises if one of them is malformed.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples, which would turn a greyscale scan white.
        return image.point(lambda sample: sample / 256).convert("RGB")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode == "RGB" else image.convert("RGB")


def encode_jpeg(image: Image.Image, color_profile: bytes | None) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=color_profile)
    return output.getvalue()
