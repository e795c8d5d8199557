import math
from collections.abc import Sequence
from io import BytesIO
from pathlib import Path
from random import Random

from PIL import Image, ImageDraw, ImageFont, ImageOps

Point = tuple[float, float]

# Scenes use a 400 by 300 grid, drawn oversized and reduced for smooth edges.
WIDTH, HEIGHT = 400, 300
PIXELS_PER_UNIT = 6
FONT_DIRECTORY = Path(__file__).parents[3] / "src" / "assets" / "fonts"


def to_pixels(*values: float) -> tuple[int, ...]:
    return tuple(round(value * PIXELS_PER_UNIT) for value in values)


class Canvas:
    def __init__(self, top_color: str, middle_color: str, bottom_color: str) -> None:
        gradient = Image.linear_gradient("L")
        background = ImageOps.colorize(gradient, top_color, bottom_color, middle_color)
        self.image = background.resize((WIDTH * PIXELS_PER_UNIT, HEIGHT * PIXELS_PER_UNIT))
        self.draw = ImageDraw.Draw(self.image, "RGBA")

    def fill_rectangle(
        self, x: float, y: float, width: float, height: float, color: str, radius: float = 0
    ) -> None:
        box = to_pixels(x, y, x + width, y + height)
        self.draw.rounded_rectangle(box, round(radius * PIXELS_PER_UNIT), color)

    def fill_ellipse(
        self, x: float, y: float, x_radius: float, y_radius: float, color: str
    ) -> None:
        self.draw.ellipse(to_pixels(x - x_radius, y - y_radius, x + x_radius, y + y_radius), color)

    def fill_polygon(self, points: Sequence[Point], color: str) -> None:
        self.draw.polygon([to_pixels(*point) for point in points], color)

    def draw_line(self, points: Sequence[Point], color: str, width: float = 1) -> None:
        pixels = [to_pixels(*point) for point in points]
        self.draw.line(pixels, color, round(width * PIXELS_PER_UNIT), joint="curve")

    def draw_text(
        self, x: float, y: float, text: str, size: float, color: str, style: str = "SemiBold"
    ) -> None:
        font = ImageFont.truetype(FONT_DIRECTORY / f"Literata-{style}.ttf", size * PIXELS_PER_UNIT)
        self.draw.text((x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT), text, color, font, anchor="mm")

    def draw_glow(self, x: float, y: float, radius: float, color: str) -> None:
        for scale in (2.6, 2, 1.45):
            self.fill_ellipse(x, y, radius * scale, radius * scale, f"{color}1c")
        self.fill_ellipse(x, y, radius, radius, color)

    def draw_ridge(self, y: float, amplitude: float, color: str) -> None:
        """Fill everything below a hill line whose shape depends on `y`."""
        random = Random(y)
        waves = [(frequency, random.uniform(0, math.tau)) for frequency in (1, 2.3, 5.1, 11)]
        heights = [
            sum(math.sin(x * frequency / 55 + phase) / frequency for frequency, phase in waves)
            for x in range(WIDTH + 1)
        ]
        outline = [(x, y + amplitude * height) for x, height in enumerate(heights)]
        self.fill_polygon([*outline, (WIDTH, HEIGHT), (0, HEIGHT)], color)

    def encode_jpeg(self) -> bytes:
        buffer = BytesIO()
        self.image.reduce(2).save(buffer, "JPEG", quality=92)
        return buffer.getvalue()
