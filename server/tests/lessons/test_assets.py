import av
import pytest

from leklek.lessons.manifest import ASSET_DIRECTORY, read_manifest

VIDEOS = [video for lesson in read_manifest(ASSET_DIRECTORY) for video in lesson.videos.values()]


@pytest.fixture(params=VIDEOS, ids=lambda video: video.video_key)
def video(request):
    return request.param


def test_a_video_has_the_format_and_duration_that_the_player_expects(video):
    with av.open(ASSET_DIRECTORY / video.video_key) as container:
        [stream] = container.streams

        assert (stream.cctx.name, stream.cctx.pix_fmt) == ("h264", "yuv420p")
        assert (stream.cctx.width, stream.cctx.height, stream.average_rate) == (720, 720, 24)
        assert container.duration / av.time_base == pytest.approx(video.duration_seconds, abs=0.05)


def test_a_video_has_its_index_before_its_frames(video):
    content = (ASSET_DIRECTORY / video.video_key).read_bytes()

    assert content.index(b"moov") < content.index(b"mdat")


def test_the_assets_total_under_25_mb():
    assert sum(path.stat().st_size for path in ASSET_DIRECTORY.iterdir()) < 25_000_000
