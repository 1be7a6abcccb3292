"""Conversion to HLS. Only video and audio packets are carried over, so no metadata survives."""

from collections.abc import Callable
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer

from underhook.features.media import file_names
from underhook.features.media.conversion.filters import build_filter_graph, filter_frame
from underhook.features.media.conversion.images import save_jpeg
from underhook.features.media.conversion.probing import (
    VideoInfo,
    find_audio_stream,
    open_source,
    probe_video,
)
from underhook.features.media.conversion.tracks import (
    AudioEncoder,
    TrackCopier,
    TrackWriter,
    VideoEncoder,
)

# A player downloads whole segments before it shows a frame, so short ones make seeking faster.
SEGMENT_DURATION_SEC = 2
# The opening of a recording usually shows someone walking away from the camera.
POSTER_POSITION_RATIO = 0.1


def open_hls_output(directory: Path) -> OutputContainer:
    options = {
        "hls_time": str(SEGMENT_DURATION_SEC),
        # The "vod" type writes the playlist once, instead of after each segment.
        "hls_playlist_type": "vod",
        "hls_segment_type": "fmp4",
        "hls_fmp4_init_filename": file_names.INIT_SEGMENT_NAME,
        "hls_segment_filename": str(directory / file_names.SEGMENT_NAME_TEMPLATE),
    }
    return av.open(directory / file_names.PLAYLIST_NAME, "w", "hls", container_options=options)


def write_poster(directory: Path, video: VideoInfo) -> av.VideoFrame:
    """Save the poster, and return the source frame that it shows."""
    with open_source(directory / file_names.SOURCE_NAME) as source:
        first_frame = next(source.decode(video=0))
        source.seek(int(video.duration_sec * POSTER_POSITION_RATIO * av.time_base))
        frame = next(source.decode(video=0), first_frame)
        [poster_frame] = filter_frame(build_filter_graph(source.streams.video[0], frame), frame)
    save_jpeg(poster_frame.to_image(), directory)
    return frame


def create_track_writers(
    source: InputContainer, output: OutputContainer, video: VideoInfo, sample_frame: av.VideoFrame
) -> dict[int, TrackWriter]:
    """Return a writer for each source stream to keep, by stream index."""
    video_stream = source.streams.video[0]
    writers: dict[int, TrackWriter] = {}
    if video.can_copy_video:
        writers[video_stream.index] = TrackCopier(output, video_stream)
    else:
        writers[video_stream.index] = VideoEncoder(output, video_stream, sample_frame)
    if audio_stream := find_audio_stream(source):
        writers[audio_stream.index] = (
            TrackCopier(output, audio_stream) if video.can_copy_audio else AudioEncoder(output)
        )
    return writers


def convert_video(directory: Path, report_progress: Callable[[int], None]) -> None:
    """Write the stream and poster beside the source. `report_progress` receives 1 to 99."""
    source_path = directory / file_names.SOURCE_NAME
    video = probe_video(source_path)
    sample_frame = write_poster(directory, video)
    source_size_bytes = source_path.stat().st_size
    reported_pct = 0
    with open_source(source_path) as source, open_hls_output(directory) as output:
        writers = create_track_writers(source, output, video, sample_frame)
        for packet in source.demux(*writers):
            assert packet.stream is not None
            progress_pct = (packet.pos or 0) * 100 // source_size_bytes
            writers[packet.stream.index].write_packet(packet)
            if progress_pct > reported_pct:
                reported_pct = progress_pct
                report_progress(progress_pct)
        for writer in writers.values():
            writer.flush()
