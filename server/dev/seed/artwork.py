"""The app's lit-mat artwork (src/components/ui/MatArtwork.tsx), drawn with Pillow."""

from functools import cache

from PIL import Image, ImageDraw, ImageFont, ImageOps

from dev.settings import PROJECT_DIRECTORY

FONT_PATH = (
    PROJECT_DIRECTORY / "node_modules/@expo-google-fonts/oswald/600SemiBold/Oswald_600SemiBold.ttf"
)
# Coordinates are on a canvas of this size, which is scaled down for antialiasing.
WIDTH, HEIGHT = 1920, 1080
LIGHT_X = 1320
LIGHT_RADIUS = 1400
HORIZON_Y = 500
CIRCLE_Y = 770

Size = tuple[int, int]


@cache
def draw_light_mask(size: Size) -> Image.Image:
    """Return each pixel's distance from the light. 181 is LIGHT_RADIUS."""
    scale = 128 / LIGHT_RADIUS
    box = (128 - LIGHT_X * scale, 128, 128 + (WIDTH - LIGHT_X) * scale, 128 + HEIGHT * scale)
    return Image.radial_gradient("L").resize(size, Image.Resampling.BILINEAR, box)


@cache
def draw_line_mask(size: Size) -> Image.Image:
    mask = Image.new("L", (WIDTH, HEIGHT))
    draw = ImageDraw.Draw(mask)
    beam = [(-190, 0), (190, 0), (600, HEIGHT), (-600, HEIGHT)]
    draw.polygon([(LIGHT_X + x, y) for x, y in beam], fill=14)
    for offset in (0, 80, 190, 340, 530):
        draw.line([(0, HORIZON_Y + offset), (WIDTH, HORIZON_Y + offset)], fill=40, width=4)
    for index in range(-4, 5):
        seam = [(WIDTH / 2 + index * 213, HORIZON_Y), (WIDTH / 2 + index * 640, HEIGHT)]
        draw.line(seam, fill=40, width=4)
    for radius_x, radius_y, width in ((470, 136, 12), (140, 38, 9)):
        box = (LIGHT_X - radius_x, CIRCLE_Y - radius_y, LIGHT_X + radius_x, CIRCLE_Y + radius_y)
        draw.ellipse(box, outline=120, width=width)
    return mask.resize(size, Image.Resampling.BILINEAR)


@cache
def draw_mat_artwork(hue: int, size: Size) -> Image.Image:
    image = ImageOps.colorize(
        draw_light_mask(size),
        black=f"hsl({hue}, 86%, 50%)",
        mid=f"hsl({(hue + 10) % 360}, 88%, 20%)",
        white=f"hsl({(hue + 14) % 360}, 70%, 7%)",
        midpoint=85,
        whitepoint=175,
    )
    image.paste("white", mask=draw_line_mask(size))
    return image


@cache
def load_font(size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_PATH, size)


def draw_title_card(artwork: Image.Image, heading: str, title: str) -> Image.Image:
    card = artwork.copy()
    draw = ImageDraw.Draw(card)
    draw.text((28, 22), heading.upper(), fill="#A9D8FF", font=load_font(17))
    draw.text((28, 44), title.upper(), fill="white", font=load_font(34))
    return card
