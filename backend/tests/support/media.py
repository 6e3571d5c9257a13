from io import BytesIO

from PIL import Image

PDF_FILE = b"%PDF-1.4\n%\xe2\xe3\xcf\xd3\r\n1 0 obj\n<< /Title (Invoice 7) >>\nendobj\n%%EOF\n"


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_image_file(size=(80, 60), image_format="JPEG"):
    return encode_image(Image.new("RGB", size, "teal"), image_format)


def decode_image(content):
    return Image.open(BytesIO(content))
