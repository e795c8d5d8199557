import math
from itertools import pairwise
from random import Random

from .canvas import WIDTH, Canvas

SPINE_COLORS = ["#7a1f2b", "#14365c", "#e9dcc0", "#1f4a3d", "#d9a531", "#b8502f", "#0f5f6b"]


def draw_bookshelf() -> Canvas:
    canvas = Canvas("#3a2418", "#2e1c13", "#22140d")
    random = Random(4)
    for shelf_y in (92, 192, 292):
        x = 8.0
        while x < WIDTH:
            width, height = random.uniform(11, 21), random.uniform(56, 80)
            canvas.fill_rectangle(
                x, shelf_y - height, width, height, random.choice(SPINE_COLORS), 1
            )
            canvas.fill_rectangle(x, shelf_y - height, 2, height, "#ffffff22")
            for band_y in (shelf_y - height + 7, shelf_y - 10):
                canvas.fill_rectangle(x, band_y, width, 1.6, "#f0c070")
            label_height = random.uniform(10, 28)
            canvas.fill_rectangle(
                x + 3.5, shelf_y - height + 15, width - 7, label_height, "#fff3df66", 1
            )
            x += width + 1
        canvas.fill_rectangle(0, shelf_y, WIDTH, 8, "#a06a3c")
        canvas.fill_rectangle(0, shelf_y + 8, WIDTH, 7, "#00000044")
    for x in (0, WIDTH - 7):
        canvas.fill_rectangle(x, 0, 7, 300, "#8a5830")
    return canvas


def draw_tea_and_books() -> Canvas:
    canvas = Canvas("#123f45", "#1d5f63", "#2a7671")
    canvas.draw_glow(306, 96, 44, "#2f807a")
    canvas.fill_rectangle(0, 226, WIDTH, 74, "#b9804b")
    canvas.fill_ellipse(146, 252, 122, 7, "#00000033")
    books = [
        ("Tutunamayanlar", 38, 210, 42, "#7a1f2b", "#f6e7ce"),
        ("Huzur", 52, 190, 32, "#e9dcc0", "#26211b"),
        ("Aylak Adam", 44, 184, 25, "#d9a531", "#221a0e"),
        ("Parasız Yatılı", 64, 174, 25, "#14365c", "#f3ead3"),
        ("Semaver", 58, 160, 22, "#b8502f", "#fff3df"),
    ]
    y = 252
    for title, x, width, height, color, text_color in books:
        y -= height
        canvas.fill_rectangle(x, y, width, height, color, 3)
        canvas.fill_rectangle(x, y + height - 3, width, 3, "#00000026")
        for band_x in (x + 12, x + 17, x + width - 19, x + width - 14):
            canvas.fill_rectangle(band_x, y, 1.5, height, f"{text_color}99")
        canvas.draw_text(x + width / 2, y + height / 2 - 2, title, 12, text_color)
    draw_tea_glass(canvas, 318, 254)
    return canvas


def draw_tea_glass(canvas: Canvas, x: float, y: float) -> None:
    canvas.fill_ellipse(x, y + 5, 46, 10, "#00000033")
    canvas.fill_ellipse(x, y, 44, 11, "#fbf5e9")
    canvas.fill_ellipse(x, y, 37, 8.5, "#c4473a")
    canvas.fill_ellipse(x, y, 33, 7, "#fbf5e9")
    for height, inset, color in [(88, 0, "#ffffff66"), (72, 1.8, "#a8300f"), (72, 9, "#c94d14")]:
        radii = [20.5 + 4 * math.cos((rise - 16) / 11) - inset for rise in range(height)]
        left = [(x - radius, y - rise) for rise, radius in enumerate(radii)]
        right = [(x + radius, y - rise) for rise, radius in enumerate(radii)]
        canvas.fill_polygon(left + right[::-1], color)
    for dx in (-9, 1, 11):
        steam = [(x + dx + 3.5 * math.sin(rise / 7 + dx), y - 96 - rise) for rise in range(40)]
        canvas.draw_line(steam, "#a9d0c9", 1.4)


def draw_annotated_book() -> Canvas:
    canvas = Canvas("#d9a531", "#d29a2c", "#c48826")
    canvas.fill_rectangle(36, 42, 340, 232, "#00000030", 8)
    canvas.fill_rectangle(30, 34, 340, 232, "#14365c", 6)
    canvas.fill_rectangle(38, 40, 324, 220, "#fbf3df", 3)
    for width in range(2, 30, 3):
        canvas.fill_rectangle(200 - width / 2, 40, width, 220, "#5a3d1409")

    for x, y in [(96, 112), (96, 122), (218, 182), (218, 192), (218, 202)]:
        canvas.fill_rectangle(x - 2, y - 2.5, 90, 7.5, "#ffd75e", 1)
    random = Random(2)
    for left in (96, 218):
        for y in range(62, 243, 10):
            edges = [0, *(edge + random.uniform(-6, 6) for edge in (18, 36, 54, 72)), 89]
            for start, end in pairwise(edges):
                canvas.fill_rectangle(left + start, y, end - start - 3, 2.4, "#6b6152", 1)

    canvas.draw_line([(91, 108), (88, 109), (88, 127), (91, 128)], "#b8432f")
    canvas.draw_text(64, 110, "tam", 12, "#b8432f", "Italic")
    canvas.draw_text(64, 124, "da bu!", 12, "#b8432f", "Italic")
    canvas.draw_line([(309, 178), (312, 179), (312, 207), (309, 208)], "#0f5f6b")
    canvas.draw_text(337, 185, "kulübe", 11, "#0f5f6b", "Italic")
    canvas.draw_text(337, 199, "sor", 11, "#0f5f6b", "Italic")
    canvas.fill_polygon([(196, 34), (205, 34), (207, 288), (202, 282), (197, 288)], "#b8432f")
    return canvas
