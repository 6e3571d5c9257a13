"""Converts an image. As a program, it reads standard input and prints the pickled result.

A small file can make a decoder allocate gigabytes, through its pixels or its metadata. In a
process of its own, the decoder has a hard memory limit and cannot crash the server.
"""

import pickle
import resource
import sys
from io import BytesIO
from typing import BinaryIO, TypedDict

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from mendbook.errors import ApiError, TooLargeError, UnsupportedFileError
from mendbook.limits import MAX_IMAGE_PIXEL_COUNT

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 80
MAX_JPEG_EDGE = 65_500
THUMBNAIL_EDGE = 400
MAX_HEAP_BYTES = 230_000_000
# A decoded pixel takes 4 bytes, and a rotation copies the image.
MAX_FULL_SCALE_PIXEL_COUNT = 20_000_000


class ConvertedImage(TypedDict):
    width: int
    height: int
    full: bytes
    thumbnail: bytes


def convert_file(file: BinaryIO) -> ConvertedImage | ApiError | None:
    """Return None if `file` has none of IMAGE_FORMATS."""
    try:
        return convert_image(Image.open(file, formats=IMAGE_FORMATS))
    except UnidentifiedImageError:
        return None
    except TooLargeError as error:
        return error
    except Image.DecompressionBombError:
        return TooLargeError(f"pixel_count exceeds {MAX_IMAGE_PIXEL_COUNT}")
    except MemoryError:
        return TooLargeError(f"file needs more than {MAX_HEAP_BYTES} bytes of memory to convert")
    except Exception:
        # The JPEG and WebP decoders report a failed allocation as they report invalid data.
        return UnsupportedFileError("file is a damaged image, or needs too much memory to decode")


def convert_image(image: Image.Image) -> ConvertedImage:
    # Only the header has been read so far.
    pixel_count = image.width * image.height
    if pixel_count > MAX_IMAGE_PIXEL_COUNT:
        raise TooLargeError(f"pixel_count={pixel_count} exceeds {MAX_IMAGE_PIXEL_COUNT}")
    if max(image.size) > MAX_JPEG_EDGE:
        raise TooLargeError(f"size={image.size} has an edge over {MAX_JPEG_EDGE} pixels")
    if pixel_count > MAX_FULL_SCALE_PIXEL_COUNT:
        # Only the JPEG decoder can scale while it reads; the others ignore this call.
        image.draft(None, (image.width // 2, image.height // 2))

    apply_orientation(image)
    color_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    image = convert_to_rgb(image)
    image.info.clear()
    width, height = image.size
    full = encode_jpeg(image, color_profile)
    # reducing_gap=1 shrinks by averaging whole pixel blocks first, which is several times faster.
    image.thumbnail((THUMBNAIL_EDGE, THUMBNAIL_EDGE), reducing_gap=1)
    thumbnail = encode_jpeg(image, color_profile)
    return ConvertedImage(width=width, height=height, full=full, thumbnail=thumbnail)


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
        foreground = image if image.mode == "RGBA" else image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode == "RGB" else image.convert("RGB")


def encode_jpeg(image: Image.Image, color_profile: bytes | None) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=color_profile)
    return output.getvalue()


def main() -> None:
    # Only Linux counts mapped memory against this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_HEAP_BYTES, MAX_HEAP_BYTES))
    pickle.dump(convert_file(sys.stdin.buffer), sys.stdout.buffer)


if __name__ == "__main__":
    main()
