"""The files in the storage directory of a media item."""

# The upload as received, with its metadata. It is never served, and is deleted after conversion.
SOURCE_NAME = "source"
# The converted image, or the poster of a video.
IMAGE_NAME = "image.jpg"
PLAYLIST_NAME = "stream.m3u8"
INIT_SEGMENT_NAME = "init.mp4"
SEGMENT_NAME_TEMPLATE = "%d.m4s"
STREAM_NAME_PATTERN = r"^(stream\.m3u8|init\.mp4|[0-9]{1,6}\.m4s)$"
