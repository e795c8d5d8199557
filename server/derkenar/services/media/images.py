"""Converts an upload into upright JPEG files that hold pixels and no metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError

from derkenar.errors.media import (
    PhotoCorruptError,
    PhotoFormatUnsupportedError,
    PhotoResolutionTooHighError,
)
from derkenar.utils.media_urls import MediaSize

MAX_PIXEL_COUNT = 50_000_000
LONG_EDGES_PX: dict[MediaSize, int] = {"full": 2048, "feed": 1080, "thumbnail": 320}
JPEG_QUALITY = 85

# Pillow imports its plugins on first use, and gevent can hang a thread on an import lock.
Image.init()


@dataclass(frozen=True)
class ConvertedImage:
    """`width` and `height` are those of the full size."""

    width: int
    height: int
    files: dict[MediaSize, bytes]


def convert_image(content: bytes) -> ConvertedImage:
    image = shrink_image(decode_image(content), LONG_EDGES_PX["full"])
    files = {size: encode_jpeg(shrink_image(image, edge)) for size, edge in LONG_EDGES_PX.items()}
    return ConvertedImage(image.width, image.height, files)


def decode_image(content: bytes) -> Image.Image:
    try:
        # Image.open reads only the header, so the pixel limit applies before any decoding.
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise PhotoResolutionTooHighError
        ImageOps.exif_transpose(image, in_place=True)
        return copy_pixels(image)
    except Image.DecompressionBombError as error:
        raise PhotoResolutionTooHighError from error
    except UnidentifiedImageError as error:
        raise PhotoFormatUnsupportedError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise PhotoCorruptError from error


def copy_pixels(image: Image.Image) -> Image.Image:
    """Draw `image` on a new white RGB canvas, which inherits none of its metadata."""
    if image.mode == "I;16":
        # Pillow clips 16-bit samples at 255 when it converts them.
        image = image.point(lambda sample: sample / 256)
    pixels = image.convert("RGBA")
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    return canvas


def shrink_image(image: Image.Image, long_edge_px: int) -> Image.Image:
    copy = image.copy()
    copy.thumbnail((long_edge_px, long_edge_px))
    return copy


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
