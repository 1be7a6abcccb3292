from dataclasses import dataclass
from pathlib import Path

import av
from av.container import InputContainer
from av.video.reformatter import ColorPrimaries, ColorTrc

from underhook.features.media.conversion.output import UnreadableMediaError

# Playlist formats such as HLS and concat are excluded: they make FFmpeg open other files and URLs.
SOURCE_OPTIONS = {"format_whitelist": "mov,matroska,avi,mpegts", "protocol_whitelist": "file"}
HDR_TRANSFERS = (ColorTrc.SMPTE2084, ColorTrc.ARIB_STD_B67)
MAX_COPY_BIT_RATE = 6_000_000
MAX_COPY_EDGE = 1920


@dataclass(frozen=True)
class VideoInfo:
    # 0 if the container does not state it.
    duration_sec: float
    can_copy_video: bool
    can_copy_audio: bool


def open_source(path: Path) -> InputContainer:
    return av.open(path, container_options=SOURCE_OPTIONS)


def find_audio_stream(source: InputContainer) -> av.AudioStream | None:
    """Return the first audio stream with a decoder. Phones add spatial audio that has none."""
    return next((stream for stream in source.streams.audio if stream.codec_context), None)


def needs_tone_mapping(frame: av.VideoFrame) -> bool:
    return frame.color_trc in HDR_TRANSFERS or frame.color_primaries == ColorPrimaries.BT2020


def can_copy_video(source: InputContainer, frame: av.VideoFrame) -> bool:
    return (
        source.streams.video[0].codec_context.name == "h264"
        # Only MP4 and QuickTime store the decoding timestamps that a stream copy needs.
        and "mp4" in source.format.name
        and frame.format.name in ("yuv420p", "yuvj420p")
        and frame.rotation == 0
        and not frame.interlaced_frame
        and not needs_tone_mapping(frame)
        and max(frame.width, frame.height) <= MAX_COPY_EDGE
        and source.bit_rate <= MAX_COPY_BIT_RATE
    )


def can_copy_audio(stream: av.AudioStream | None) -> bool:
    if stream is None:
        return False
    return stream.codec_context.name == "aac" and stream.codec_context.channels <= 2


def probe_video(path: Path) -> VideoInfo:
    """Decode the first frame of `path`, or raise UnreadableMediaError."""
    try:
        with open_source(path) as source:
            frame = next(source.decode(video=0), None) if source.streams.video else None
            if frame is None:
                raise UnreadableMediaError("File has no video frames")
            return VideoInfo(
                duration_sec=(source.duration or 0) / av.time_base,
                can_copy_video=can_copy_video(source, frame),
                can_copy_audio=can_copy_audio(find_audio_stream(source)),
            )
    except FileNotFoundError:
        raise
    except (av.FFmpegError, ValueError) as error:
        raise UnreadableMediaError("File is not a video in a supported format") from error
