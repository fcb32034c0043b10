from io import BytesIO

from httpx import AsyncClient, Response
from PIL import Image


def encode_image(image: Image.Image, image_format: str, **options: object) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


PNG = encode_image(Image.new("RGB", (64, 64), "red"), "PNG")


async def post_photo(lawyer_api: AsyncClient, content: bytes = PNG) -> Response:
    """Upload with the name and the nonstandard type that the phone's picker always reports."""
    return await lawyer_api.post("/me/photo", files={"file": ("photo.jpg", content, "image/jpg")})
