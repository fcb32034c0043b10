"""Converts an upload to the stored photo: an upright sRGB square, as a JPEG with no metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, ImageOps, PngImagePlugin

from foja.errors import FieldErrorCode, FieldValidationError

PHOTO_SIDE_PIXELS = 512
PHOTO_SIZE = (PHOTO_SIDE_PIXELS, PHOTO_SIDE_PIXELS)
MAX_PIXEL_COUNT = 4096**2
# Pillow also allocates for each row and column, which MAX_PIXEL_COUNT alone does not bound enough.
MAX_SIDE_PIXELS = 16_384
STRIP_HEIGHT_PIXELS = 32
JPEG_QUALITY = 85

# With Pillow's default, the compressed text chunks of a 64 KB PNG can inflate to 245 MiB.
PngImagePlugin.MAX_TEXT_MEMORY = 2 * 1024 * 1024

# One image at a time bounds the process's memory: a decoded PNG takes up to 64 MiB.
executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo")


async def convert_upload(upload: bytes) -> bytes:
    try:
        return await asyncio.get_running_loop().run_in_executor(executor, convert_image, upload)
    except Image.DecompressionBombError as error:
        message = f"file must have at most {MAX_PIXEL_COUNT} pixels, {MAX_SIDE_PIXELS} per side"
        raise FieldValidationError("file", FieldErrorCode.TOO_LARGE, message) from error
    # Pillow's decoders report corrupt data with many unrelated exception types.
    except Exception as error:
        message = "file must be a complete JPEG or PNG image"
        raise FieldValidationError("file", FieldErrorCode.INVALID_IMAGE, message) from error


def convert_image(upload: bytes) -> bytes:
    # Opening reads only the header. The format comes from the bytes, not from the file name.
    with Image.open(BytesIO(upload), formats=("JPEG", "PNG")) as source:
        if source.width * source.height > MAX_PIXEL_COUNT or max(source.size) > MAX_SIDE_PIXELS:
            raise Image.DecompressionBombError
        # Lets the JPEG decoder scale down while it decodes.
        source.draft(None, PHOTO_SIZE)
        square = resize_central_square(source)
        orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
        icc_profile = source.info.get("icc_profile")

    # Rotating `source` instead would copy it at full size.
    square.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(square, in_place=True)

    # A new image has none of the source's metadata.
    photo = Image.new("RGB", PHOTO_SIZE)
    photo.paste(convert_to_srgb(square, icc_profile) if icc_profile else square)
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def resize_central_square(source: Image.Image) -> Image.Image:
    """Flatten and resize in horizontal strips, so that no second full-size image is allocated."""
    side = min(source.size)
    left, top = (source.width - side) // 2, (source.height - side) // 2
    flattened_mode = flatten_image(source.crop((0, 0, 1, 1))).mode

    narrowed = Image.new(flattened_mode, (PHOTO_SIDE_PIXELS, side))
    for offset in range(0, side, STRIP_HEIGHT_PIXELS):
        height = min(STRIP_HEIGHT_PIXELS, side - offset)
        strip = flatten_image(source.crop((left, top + offset, left + side, top + offset + height)))
        strip = strip.resize((PHOTO_SIDE_PIXELS, height), Image.Resampling.LANCZOS)
        narrowed.paste(strip, (0, offset))
    return narrowed.resize(PHOTO_SIZE, Image.Resampling.LANCZOS)


def flatten_image(image: Image.Image) -> Image.Image:
    """Return `image` with 8-bit channels, no palette, and white behind its transparency."""
    if image.mode == "I;16":
        # convert() alone would clip the values to 255.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        foreground = image if image.mode == "RGBA" else image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image.convert("RGB") if image.mode in ("1", "P") else image


def convert_to_srgb(image: Image.Image, icc_profile: bytes) -> Image.Image:
    """Apply the embedded profile. Phone cameras use Display P3, which looks dull without it."""
    srgb_profile = ImageCms.createProfile("sRGB")
    try:
        result = ImageCms.profileToProfile(
            image, BytesIO(icc_profile), srgb_profile, outputMode="RGB"
        )
    except ImageCms.PyCMSError:
        # Image viewers also ignore a profile that is corrupt or for another color space.
        return image
    return result or image
