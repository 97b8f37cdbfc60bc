"""Encodes a storyboard as H.264. A frame is drawn and converted only if it differs from the previous one."""

from collections.abc import Iterator
from itertools import groupby
from pathlib import Path
from typing import NamedTuple

import av
import cv2
import numpy as np
from av.video.reformatter import ColorPrimaries, ColorRange, Colorspace, ColorTrc

from lesson_renderer.drawing.actor import Actor
from lesson_renderer.drawing.canvas import Canvas
from lesson_renderer.drawing.geometry import FRAME_SIZE_PX
from lesson_renderer.storyboard import FRAMES_PER_SECOND, Storyboard

ENCODER_OPTIONS = {
    "preset": "veryfast",
    "tune": "animation",
    # Keeps text sharp at about 5 KB a second.
    "crf": "29",
    # Lessons render in parallel processes, so each encoder takes one thread.
    "x264-params": "threads=1:scenecut=0:keyint=360",
}
BLINK_INTERVAL_FRAMES = 60
BLINK_FRAMES = range(30, 33)


class FrameRun(NamedTuple):
    actors: list[Actor]
    frame_count: int


def _generate_frame_runs(storyboard: Storyboard) -> Iterator[FrameRun]:
    for shot in storyboard.shots:
        for index in range(shot.motion_frame_count):
            yield FrameRun(shot.transition.sample_actors(index / FRAMES_PER_SECOND), 1)
        blinks = (index % BLINK_INTERVAL_FRAMES in BLINK_FRAMES for index in range(shot.hold_frame_count))
        for is_blinking, frames in groupby(blinks):
            yield FrameRun(shot.keyframe.list_actors(is_blinking), len(list(frames)))


def _generate_frames(storyboard: Storyboard) -> Iterator[av.VideoFrame]:
    canvas = Canvas(storyboard.background)
    for run in _generate_frame_runs(storyboard):
        canvas.draw_actors(run.actors)
        planes = cv2.cvtColor(np.asarray(canvas.image), cv2.COLOR_RGB2YUV_I420).astype(np.uint8, copy=False)
        yield from [av.VideoFrame.from_ndarray(planes, format="yuv420p")] * run.frame_count


def write_video(storyboard: Storyboard, path: Path) -> None:
    with av.open(path, "w", options={"movflags": "+faststart"}) as container:
        stream = container.add_stream("libx264", FRAMES_PER_SECOND, ENCODER_OPTIONS)
        codec = stream.cctx
        codec.width = codec.height = FRAME_SIZE_PX
        codec.pix_fmt = "yuv420p"
        # OpenCV converts sRGB with the limited-range BT.601 matrix; untagged, players assume BT.709.
        codec.colorspace = Colorspace.ITU601
        codec.color_range = ColorRange.MPEG
        codec.color_primaries = ColorPrimaries.BT709
        codec.color_trc = ColorTrc.IEC61966_2_1
        for index, frame in enumerate(_generate_frames(storyboard)):
            frame.pts = index
            container.mux(stream.encode(frame))
        container.mux(stream.encode())
