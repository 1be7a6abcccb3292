"""Write a video for browser tests and benchmarks: `python -m dev.sample_video --help`."""

from argparse import ArgumentParser
from fractions import Fraction
from pathlib import Path
from typing import Any

import av
from PIL import Image

from dev.seed.artwork import draw_mat_artwork
from dev.seed.media import mux_packet_at

FRAME_RATE = 30
AUDIO_SAMPLE_RATE = 48_000
AUDIO_PACKET_DURATION = Fraction(1024, AUDIO_SAMPLE_RATE)
LOOP_DURATION_SEC = 2
# Noise stands in for camera detail, so that the encoder spends the whole bit rate.
NOISE_OPACITY = 0.15


def encode_video_loop(stream: av.VideoStream) -> "list[av.Packet[Any]]":
    size = (stream.codec_context.width, stream.codec_context.height)
    noise = Image.effect_noise((size[0] * 2, size[1]), 64).convert("RGB")
    packets = []
    for index in range(LOOP_DURATION_SEC * FRAME_RATE):
        shifted_noise = noise.crop((index * 3, 0, index * 3 + size[0], size[1]))
        image = Image.blend(draw_mat_artwork(218, size), shifted_noise, NOISE_OPACITY)
        packets += stream.encode(av.VideoFrame.from_image(image))
    return packets + stream.encode(None)


def encode_silence(stream: av.AudioStream) -> "av.Packet[Any]":
    frame = av.AudioFrame(format="s16", layout="mono", samples=AUDIO_SAMPLE_RATE)
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = AUDIO_SAMPLE_RATE
    return stream.encode(frame)[-1]


def write_sample_video(
    path: Path, duration_sec: int, height: int, bit_rate: int, rotation: int = 0
) -> None:
    """Write H.264 and AAC by repeating the packets of a short loop, which is fast at any length."""
    with av.open(path, "w") as output:
        options = {
            "preset": "veryfast",
            "bf": "0",
            "maxrate": str(bit_rate),
            "bufsize": str(bit_rate),
        }
        video = output.add_stream("libx264", FRAME_RATE, options, bit_rate=bit_rate)
        video.codec_context.width, video.codec_context.height = height * 16 // 9, height
        video.set_display_rotation(rotation)
        audio = output.add_stream("aac", AUDIO_SAMPLE_RATE, layout="mono")
        video_packets, audio_packet = encode_video_loop(video), encode_silence(audio)

        audio_index = 0
        for frame_index in range(duration_sec * FRAME_RATE):
            video_packet = video_packets[frame_index % len(video_packets)]
            mux_packet_at(output, video_packet, frame_index, Fraction(1, FRAME_RATE))
            while audio_index * AUDIO_PACKET_DURATION * FRAME_RATE <= frame_index:
                mux_packet_at(output, audio_packet, audio_index, AUDIO_PACKET_DURATION)
                audio_index += 1


if __name__ == "__main__":
    parser = ArgumentParser()
    parser.add_argument("path", type=Path)
    parser.add_argument("duration_sec", type=int)
    parser.add_argument("height", type=int)
    parser.add_argument("bit_rate", type=int)
    write_sample_video(**vars(parser.parse_args()))
