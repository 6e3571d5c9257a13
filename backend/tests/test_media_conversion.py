import pytest
from PIL import ExifTags, Image

from tests.support.media import PDF_FILE, create_image_file, decode_image, encode_image
from tests.support.responses import get_error

RED, BLUE, WHITE = (255, 0, 0), (0, 0, 255), (255, 255, 255)


@pytest.fixture
def convert_file(phone, record):
    """Uploads a file and returns what the server then serves."""
    return lambda content, size="full": phone.download_file(
        phone.upload_file(record, content), size=size
    )


def create_portrait_photo(image_format="JPEG"):
    """Return landscape pixels that EXIF orientation 6 shows as red above blue."""
    image = Image.new("RGB", (80, 60), BLUE)
    image.paste(RED, (0, 0, 40, 60))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitude: (41.0, 52.0, 55.0),
        ExifTags.GPS.GPSMapDatum: "location",
    }
    return encode_image(image, image_format, exif=exif, comment="location", xmp=b"location")


def approximate_color(color):
    return pytest.approx(color, abs=8)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_image_is_stored_as_an_upright_jpeg(convert_file, image_format, size):
    image = decode_image(convert_file(create_portrait_photo(image_format), size))

    assert (image.format, image.size) == ("JPEG", (60, 80))
    assert image.getpixel((30, 10)) == approximate_color(RED)
    assert image.getpixel((30, 70)) == approximate_color(BLUE)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_gps_and_other_metadata_are_removed(convert_file, size):
    content = convert_file(create_portrait_photo(), size)

    assert dict(decode_image(content).getexif()) == {}
    assert b"location" not in content


def test_photo_with_a_malformed_exif_tag_is_stored_upright(convert_file):
    # Gives the text value of GPSMapDatum the number of GPSAltitude, a numeric tag.
    photo = create_portrait_photo().replace(b"\x00\x12\x00\x02", b"\x00\x06\x00\x02")

    assert decode_image(convert_file(photo)).size == (60, 80)


@pytest.mark.parametrize(("size", "expected"), [("full", (800, 600)), ("thumbnail", (400, 300))])
def test_only_the_thumbnail_is_resized(convert_file, size, expected):
    assert decode_image(convert_file(create_image_file((800, 600)), size)).size == expected


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", WHITE),
        ("LA", (0, 0), "PNG", WHITE),
        ("P", RED, "PNG", RED),
        ("I;16", 0x4000, "PNG", (64, 64, 64)),
        ("CMYK", (0, 255, 255, 0), "JPEG", RED),
    ],
)
def test_every_color_mode_keeps_its_appearance(convert_file, mode, color, image_format, expected):
    content = encode_image(Image.new(mode, (16, 16), color), image_format)

    assert decode_image(convert_file(content)).getpixel((8, 8)) == approximate_color(expected)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg></svg>",
        create_image_file(image_format="GIF"),
        create_image_file((800, 600))[:999],
    ],
    ids=["empty", "SVG", "GIF", "truncated JPEG"],
)
def test_type_is_decided_by_content(phone, record, content):
    assert get_error(phone.send_upload(record, content)) == (415, "unsupported_file")


@pytest.mark.parametrize("byte_count", [100, 2 * 1024**2], ids=["in memory", "spooled to disk"])
def test_pdf_with_bytes_before_its_signature_is_stored_unchanged(convert_file, byte_count):
    content = (b"\r\n" + PDF_FILE).ljust(byte_count)

    assert convert_file(content) == content


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 10_000), (70_000, 1)])
def test_image_with_oversized_dimensions_is_refused(phone, record, size):
    content = encode_image(Image.new("1", size), "PNG")

    assert get_error(phone.send_upload(record, content)) == (413, "too_large")
