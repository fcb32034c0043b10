from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from foja.photos.processing import convert_image
from tests.photos.images import encode_image

SIZE = (64, 64)
RED = (255, 0, 0)
BLUE = (0, 0, 255)
WHITE = (255, 255, 255)
GRAY = (128, 128, 128)
RED_IMAGE = Image.new("RGB", SIZE, RED)


def convert_and_open(upload):
    return Image.open(BytesIO(convert_image(upload)))


def approximate_color(color):
    return pytest.approx(color, abs=4)


def build_profile_with_red_and_blue_swapped():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"tXYZ").replace(b"bXYZ", b"rXYZ").replace(b"tXYZ", b"bXYZ")


@pytest.mark.parametrize("size", [(1, 1), (8, 8), (1200, 1800), (4000, 2)])
def test_photo_is_512_pixel_square_jpeg(size):
    photo = convert_and_open(encode_image(Image.new("RGB", size), "JPEG"))

    assert (photo.format, photo.mode, photo.size) == ("JPEG", "RGB", (512, 512))


def test_photo_is_central_square():
    image = Image.new("RGB", (300, 100), BLUE)
    image.paste(RED, (90, 0, 210, 100))

    photo = convert_and_open(encode_image(image, "PNG"))

    assert photo.getpixel((0, 0)) == approximate_color(RED)
    assert photo.getpixel((511, 511)) == approximate_color(RED)


@pytest.mark.parametrize(
    ("orientation", "stored_corner"),
    [(1, (0, 0)), (2, (32, 0)), (3, (32, 32)), (6, (0, 32)), (8, (32, 0))],
)
def test_photo_is_upright(orientation, stored_corner):
    image = Image.new("RGB", SIZE, BLUE)
    image.paste(Image.new("RGB", (32, 32), RED), stored_corner)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    photo = convert_and_open(encode_image(image, "JPEG", exif=exif))

    assert photo.getpixel((64, 64)) == approximate_color(RED)


@pytest.mark.parametrize(
    ("upload", "expected_color"),
    [
        pytest.param(encode_image(RED_IMAGE.convert("CMYK"), "JPEG"), RED, id="CMYK"),
        pytest.param(encode_image(RED_IMAGE.convert("P"), "PNG"), RED, id="palette"),
        pytest.param(encode_image(Image.new("L", SIZE, 128), "JPEG"), GRAY, id="8-bit gray"),
        pytest.param(encode_image(Image.new("I;16", SIZE, 0x8080), "PNG"), GRAY, id="16-bit gray"),
        pytest.param(encode_image(Image.new("RGBA", SIZE), "PNG"), WHITE, id="alpha"),
        pytest.param(
            encode_image(Image.new("P", SIZE), "PNG", transparency=0), WHITE, id="palette alpha"
        ),
        pytest.param(
            encode_image(RED_IMAGE, "MPO", save_all=True, append_images=[Image.new("RGB", SIZE)]),
            RED,
            id="camera MPO",
        ),
        pytest.param(
            encode_image(RED_IMAGE, "PNG", icc_profile=build_profile_with_red_and_blue_swapped()),
            BLUE,
            id="color profile",
        ),
        pytest.param(
            encode_image(RED_IMAGE, "JPEG", icc_profile=b"corrupt"), RED, id="corrupt profile"
        ),
    ],
)
def test_photo_has_displayed_color_of_upload(upload, expected_color):
    assert convert_and_open(upload).getpixel((256, 256)) == approximate_color(expected_color)


def test_photo_has_no_metadata():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (19, 25, 57)}
    upload = encode_image(RED_IMAGE, "JPEG", exif=exif, comment="private", xmp=b"<private/>")

    photo = convert_and_open(upload)

    assert [marker for marker, _ in photo.applist] == ["APP0"]
