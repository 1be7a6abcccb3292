from collections.abc import Iterator

import av
from av.filter import Graph

from underhook.features.media.conversion.probing import needs_tone_mapping

MAX_OUTPUT_EDGE = 1280
TONE_MAPPING_OPTIONS = "out_transfer=bt709:out_primaries=bt709:intent=perceptual"
# Keys are `frame.rotation`, in degrees counterclockwise.
FILTERS_BY_ROTATION: dict[int, list[tuple[str, str | None]]] = {
    90: [("transpose", "cclock")],
    180: [("hflip", None), ("vflip", None)],
    270: [("transpose", "clock")],
}


def calculate_scaled_size(stream: av.VideoStream, frame: av.VideoFrame) -> tuple[int, int]:
    """Return even dimensions with square pixels within MAX_OUTPUT_EDGE, before rotation."""
    display_width = frame.width * float(stream.sample_aspect_ratio or 1)
    scale = min(1, MAX_OUTPUT_EDGE / max(display_width, frame.height))
    return max(2, round(display_width * scale / 2) * 2), max(2, round(frame.height * scale / 2) * 2)


def build_filter_graph(stream: av.VideoStream, frame: av.VideoFrame) -> Graph:
    """Return a graph that makes frames like `frame` upright 8-bit BT.709 of a bounded size."""
    width, height = calculate_scaled_size(stream, frame)
    scale_options = f"w={width}:h={height}:out_color_matrix=bt709:out_range=tv"
    if needs_tone_mapping(frame):
        scale_options += f":{TONE_MAPPING_OPTIONS}"
    filters = [
        ("scale", scale_options),
        ("format", "yuv420p"),
        *FILTERS_BY_ROTATION.get(frame.rotation % 360, []),
        ("setsar", "1"),
        ("buffersink", None),
    ]
    graph = Graph()
    source_node = graph.add_buffer(template=frame, time_base=stream.time_base)
    graph.link_nodes(source_node, *(graph.add(name, options) for name, options in filters))
    graph.configure()
    return graph


def filter_frame(graph: Graph, frame: av.VideoFrame) -> Iterator[av.VideoFrame]:
    graph.vpush(frame)
    while True:
        try:
            yield graph.vpull()
        except BlockingIOError:
            return
