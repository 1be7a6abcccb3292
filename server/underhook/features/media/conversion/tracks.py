"""Writers that copy or encode the packets of one source stream into an output container."""

from typing import Any, Protocol

import av
from av.container import OutputContainer
from av.video.frame import PictureType
from av.video.reformatter import ColorPrimaries, ColorRange, Colorspace, ColorTrc

from underhook.features.media.conversion.filters import build_filter_graph, filter_frame

KEYFRAME_INTERVAL_SEC = 2
# Halves 50 and 60 fps, and keeps every frame of 30 fps despite timestamp jitter.
MIN_FRAME_INTERVAL_SEC = 1 / 40
VIDEO_OPTIONS = {"preset": "veryfast", "crf": "23", "maxrate": "3M", "bufsize": "6M"}
AUDIO_SAMPLE_RATE = 48_000
AUDIO_BIT_RATE = 128_000


class TrackWriter(Protocol):
    def write_packet(self, packet: "av.Packet[Any]") -> None: ...

    def flush(self) -> None: ...


class TrackCopier:
    def __init__(self, output: OutputContainer, source: av.VideoStream | av.AudioStream) -> None:
        self.output = output
        self.stream = output.add_stream_from_template(source)

    def write_packet(self, packet: "av.Packet[Any]") -> None:
        # The demuxer ends each stream with an empty packet.
        if packet.dts is not None:
            packet.stream = self.stream
            self.output.mux(packet)

    def flush(self) -> None:
        """A copy buffers nothing."""


class AudioEncoder:
    def __init__(self, output: OutputContainer) -> None:
        self.output = output
        self.stream = output.add_stream(
            "aac", AUDIO_SAMPLE_RATE, layout="stereo", bit_rate=AUDIO_BIT_RATE
        )

    def write_packet(self, packet: "av.Packet[av.AudioStream]") -> None:
        for frame in packet.decode():
            self.output.mux(self.stream.encode(frame))

    def flush(self) -> None:
        self.output.mux(self.stream.encode(None))


class VideoEncoder:
    def __init__(
        self, output: OutputContainer, source: av.VideoStream, sample_frame: av.VideoFrame
    ) -> None:
        source.codec_context.thread_type = "AUTO"
        self.output = output
        self.graph = build_filter_graph(source, sample_frame)
        self.next_frame_sec = float("-inf")
        self.next_keyframe_sec = float("-inf")

        [filtered_frame] = filter_frame(self.graph, sample_frame)
        self.stream = output.add_stream("libx264", source.guessed_rate or 30, VIDEO_OPTIONS)
        encoder = self.stream.codec_context
        encoder.width = filtered_frame.width
        encoder.height = filtered_frame.height
        encoder.pix_fmt = "yuv420p"
        encoder.time_base = source.time_base
        encoder.thread_type = "AUTO"
        encoder.colorspace = Colorspace.ITU709
        encoder.color_primaries = ColorPrimaries.BT709
        encoder.color_trc = ColorTrc.BT709
        encoder.color_range = ColorRange.MPEG

    def write_packet(self, packet: "av.Packet[av.VideoStream]") -> None:
        for frame in packet.decode():
            frame.pts = frame.best_effort_timestamp
            if frame.time is not None and frame.time >= self.next_frame_sec:
                self.next_frame_sec = frame.time + MIN_FRAME_INTERVAL_SEC
                self.encode_frame(frame, frame.time)

    def encode_frame(self, frame: av.VideoFrame, time_sec: float) -> None:
        is_keyframe = time_sec >= self.next_keyframe_sec
        if is_keyframe:
            self.next_keyframe_sec = time_sec + KEYFRAME_INTERVAL_SEC
        for filtered_frame in filter_frame(self.graph, frame):
            filtered_frame.pict_type = PictureType.I if is_keyframe else PictureType.NONE
            self.output.mux(self.stream.encode(filtered_frame))

    def flush(self) -> None:
        self.output.mux(self.stream.encode(None))
