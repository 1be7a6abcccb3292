"""Generated video and image files. Each picture is red on its left half and blue on its right."""

from functools import cache
from io import BytesIO

import av
from av.video.reformatter import ColorPrimaries, ColorTrc
from PIL import Image

LOCATION = "+45.5017-073.5673/"
BT2020_NCL_COLORSPACE = 9


def draw_picture(size):
    picture = Image.new("RGB", size, "blue")
    picture.paste("red", (0, 0, size[0] // 2, size[1]))
    return picture


def get_top_left_color(image):
    red, _, blue = image.convert("RGB").getpixel((4, 4))
    return "red" if red > blue else "blue"


def build_image(size=(64, 48), **save_options):
    buffer = BytesIO()
    draw_picture(size).save(buffer, "JPEG", **save_options)
    return buffer.getvalue()


def add_video_stream(container, size, rotation, is_hdr):
    options = {"preset": "ultrafast"} | ({"x265-params": "log-level=none"} if is_hdr else {})
    stream = container.add_stream("libx265" if is_hdr else "libx264", 2, options)
    encoder = stream.codec_context
    encoder.width, encoder.height = size
    if rotation:
        stream.set_display_rotation(rotation)
    if is_hdr:
        encoder.pix_fmt = "yuv420p10le"
        encoder.color_primaries = ColorPrimaries.BT2020
        encoder.color_trc = ColorTrc.ARIB_STD_B67
        encoder.colorspace = BT2020_NCL_COLORSPACE
    return stream


def build_silence(duration_sec):
    frame = av.AudioFrame(format="s16", layout="mono", samples=8000 * duration_sec)
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = 8000
    frame.pts = 0
    return frame


@cache
def build_video(size=(64, 48), rotation=0, is_hdr=False, audio_codec="aac", duration_sec=3):
    """Return a QuickTime file with a location tag."""
    buffer = BytesIO()
    with av.open(buffer, "w", "mov") as container:
        container.metadata["location"] = LOCATION
        video = add_video_stream(container, size, rotation, is_hdr)
        audio = container.add_stream(audio_codec, 8000, layout="mono")
        for _ in range(duration_sec * 2):
            container.mux(video.encode(av.VideoFrame.from_image(draw_picture(size))))
        container.mux(video.encode(None))
        container.mux(audio.encode(build_silence(duration_sec)) + audio.encode(None))
    return buffer.getvalue()
