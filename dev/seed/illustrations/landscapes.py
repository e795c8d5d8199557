import math
from random import Random

from .canvas import HEIGHT, WIDTH, Canvas


def draw_ferry() -> Canvas:
    canvas = Canvas("#45397a", "#f7a073", "#ffe9b0")
    canvas.draw_glow(272, 150, 24, "#fff1c9")
    canvas.draw_ridge(182, 4, "#b5657a")
    draw_mosque(canvas, 92, 182, 1.25, "#6e3f68")
    draw_mosque(canvas, 196, 186, 0.75, "#6e3f68")
    canvas.draw_ridge(188, 3, "#6e3f68")
    draw_sea(canvas, 200, "#2f3566", 272, "#ffc48a")

    canvas.fill_rectangle(142, 196, 11, 20, "#f4ead8")
    canvas.fill_rectangle(142, 199, 11, 4, "#e6a92e")
    for x, y, width in [(108, 214, 84), (88, 228, 122)]:
        canvas.fill_rectangle(x, y, width, 15, "#f4ead8")
        canvas.fill_rectangle(x - 4, y - 1, width + 8, 2.5, "#d9c6a8", 1)
        for window_x in range(x + 5, x + width - 6, 10):
            canvas.fill_rectangle(window_x, y + 4.5, 6, 6, "#3a3a6b", 1)
    canvas.fill_polygon([(70, 242), (232, 240), (218, 258), (80, 258)], "#fff8ea")
    canvas.draw_line([(75, 249), (225, 248)], "#e6a92e", 2.5)
    canvas.fill_rectangle(72, 257, 154, 4, "#1f2350", 2)
    for x, y, size in [(300, 62, 13), (338, 88, 9), (256, 44, 7), (40, 56, 8)]:
        draw_bird(canvas, x, y, size, "#fff4e2")
    return canvas


def draw_lighthouse() -> Canvas:
    canvas = Canvas("#0a1633", "#1f4a73", "#5b9bb0")
    random = Random(1)
    for _ in range(90):
        radius = random.uniform(0.3, 0.9)
        canvas.fill_ellipse(
            random.uniform(0, WIDTH), random.uniform(0, 170), radius, radius, "#dfe9ff"
        )
    canvas.draw_glow(86, 150, 13, "#f5f0dc")
    draw_sea(canvas, 212, "#0f2947", 86, "#dfe9f2")
    for spread in (14, 26, 38):
        canvas.fill_polygon([(290, 92), (0, 62 - spread), (0, 62 + spread)], "#ffe9a326")

    canvas.fill_polygon([(279, 104), (301, 104), (309, 212), (271, 212)], "#f3ead3")
    canvas.fill_polygon([(277.4, 126), (302.6, 126), (304.1, 146), (275.9, 146)], "#c4473a")
    canvas.fill_polygon([(274.3, 168), (305.7, 168), (307.2, 188), (272.8, 188)], "#c4473a")
    canvas.draw_glow(290, 92, 9, "#ffe9a3")
    canvas.fill_rectangle(274, 100, 32, 5, "#16233b", 1)
    canvas.fill_polygon([(277, 85), (290, 70), (303, 85)], "#c4473a")
    cliff = [(176, 300), (204, 258), (232, 244), (254, 210), (330, 206), (400, 226), (400, 300)]
    canvas.fill_polygon(cliff, "#081426")
    return canvas


def draw_highlands() -> Canvas:
    canvas = Canvas("#9cc9d6", "#f6ecd0", "#f6ecd0")
    canvas.draw_glow(104, 74, 18, "#fffbea")
    for index, color in enumerate(["#b4cfc9", "#8db8ae", "#5f9b8a", "#3c7c63"]):
        canvas.draw_ridge(118 + index * 32, 22 - index * 4, color)
    canvas.fill_ellipse(270, 330, 290, 92, "#275c41")
    canvas.fill_rectangle(240, 218, 46, 28, "#8a5634")
    canvas.fill_polygon([(232, 220), (263, 196), (294, 220)], "#b8432f")
    canvas.fill_rectangle(247, 226, 10, 9, "#ffdf91")
    canvas.fill_rectangle(267, 227, 11, 19, "#452917")
    for x, y, height in [
        (28, 304, 120),
        (72, 308, 86),
        (108, 310, 60),
        (338, 262, 54),
        (374, 290, 92),
    ]:
        for tier in range(4):
            base, half_width = y - tier * height / 5, height * (0.28 - tier * 0.05)
            tip = (x, base - height * 0.4)
            canvas.fill_polygon([(x - half_width, base), tip, (x + half_width, base)], "#133a2e")
    draw_bird(canvas, 280, 56, 9, "#3f6470")
    return canvas


def draw_balloons() -> Canvas:
    canvas = Canvas("#5f9bc9", "#f9d3ae", "#f59f6b")
    canvas.draw_glow(210, 214, 20, "#fff5dc")
    canvas.draw_ridge(226, 7, "#d98f72")
    draw_balloon(canvas, 204, 128, 12, "#d9778f")
    draw_balloon(canvas, 356, 150, 10, "#1f4a3d")
    draw_balloon(canvas, 290, 72, 25, "#0f5f6b")
    draw_balloon(canvas, 106, 88, 44, "#b8432f")
    canvas.draw_ridge(256, 7, "#ad6250")
    for x, top in [(36, 204), (74, 226), (268, 230), (312, 196), (356, 216)]:
        canvas.fill_polygon(
            [(x - 26, HEIGHT), (x - 4, top), (x + 4, top), (x + 26, HEIGHT)], "#7d4139"
        )
        canvas.fill_polygon([(x - 10, top + 2), (x, top - 12), (x + 10, top + 2)], "#552b2c")
        canvas.fill_rectangle(x - 2.5, top + 28, 5, 8, "#ffd58a", 2)
    canvas.draw_ridge(288, 4, "#552b2c")
    return canvas


def draw_balloon(canvas: Canvas, x: float, y: float, radius: float, color: str) -> None:
    cone = [(-0.78, 0.62), (0.78, 0.62), (0.18, 1.3), (-0.18, 1.3)]
    canvas.fill_polygon([(x + dx * radius, y + dy * radius) for dx, dy in cone], color)
    for index, width in enumerate((1, 0.76, 0.5, 0.2)):
        canvas.fill_ellipse(x, y, radius * width, radius, "#fbe9c6" if index % 2 else color)
    ropes = [(-0.17, 1.3), (-0.1, 1.5), (0.1, 1.5), (0.17, 1.3)]
    canvas.draw_line([(x + dx * radius, y + dy * radius) for dx, dy in ropes], "#552b2c", 0.5)
    canvas.fill_rectangle(
        x - radius * 0.13, y + radius * 1.48, radius * 0.26, radius * 0.2, "#552b2c"
    )


def draw_mosque(canvas: Canvas, x: float, y: float, scale: float, color: str) -> None:
    for dx, dy, radius in [(0, 22, 19), (-21, 12, 11), (21, 12, 11)]:
        canvas.fill_ellipse(x + dx * scale, y - dy * scale, radius * scale, radius * scale, color)
    canvas.fill_rectangle(x - 34 * scale, y - 12 * scale, 68 * scale, 30, color)
    for dx, height in [(-50, 52), (-38, 68), (0, 50), (38, 68), (50, 52)]:
        outline = [(-1.8, -12), (-1.5, height - 13), (0, height), (1.5, height - 13), (1.8, -12)]
        canvas.fill_polygon([(x + (dx + px) * scale, y - py * scale) for px, py in outline], color)


def draw_sea(canvas: Canvas, horizon: int, color: str, light_x: float, light_color: str) -> None:
    random = Random(horizon)
    canvas.fill_rectangle(0, horizon, WIDTH, HEIGHT - horizon, color)
    for y in range(horizon + 3, HEIGHT, 5):
        half_width = random.uniform(8, 16) + (y - horizon) / 4
        canvas.fill_ellipse(light_x + random.uniform(-9, 9), y, half_width, 0.8, f"{light_color}b0")
        canvas.fill_ellipse(random.uniform(0, WIDTH), y, half_width, 0.5, "#ffffff22")


def draw_bird(canvas: Canvas, x: float, y: float, size: float, color: str) -> None:
    offsets = [step / 10 for step in range(-10, 11)]
    wings = [
        (x + offset * size, y - abs(math.sin(offset * 2.4)) * size * 0.4) for offset in offsets
    ]
    canvas.draw_line(wings, color, size / 8)
