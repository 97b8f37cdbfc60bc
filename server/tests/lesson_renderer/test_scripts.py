from collections import Counter
from itertools import pairwise

import pytest

from leklek.core.locale import Locale
from leklek.core.school import Subject
from leklek.curriculum.catalog import find_topic, get_topic
from leklek.lessons.manifest import LessonSection
from lesson_renderer.script import list_script_paths, load_script
from lesson_renderer.storyboard import Storyboard, compute_reading_seconds

ENGLISH_SCRIPTS = [load_script(path, Locale.EN) for path in list_script_paths()]
TOPIC_CODES = [code for script in ENGLISH_SCRIPTS for code in script.topic_codes]


@pytest.fixture(scope="module")
def storyboards():
    """Building a storyboard raises LayoutError on overflow, overlap, small text or a missing glyph."""
    return {
        f"{path.stem}.{locale}": Storyboard(load_script(path, locale))
        for path in list_script_paths()
        for locale in Locale
    }


@pytest.mark.parametrize(
    ("subject", "minimum_count"), [(Subject.MATHS, 16), (Subject.ENGLISH, 4), (Subject.CHINESE, 4)]
)
def test_each_subject_has_enough_lessons(subject, minimum_count):
    counts = Counter(get_topic(script.topic_codes[0]).subject for script in ENGLISH_SCRIPTS)

    assert counts[subject] >= minimum_count


def test_every_topic_is_in_the_catalog():
    assert [code for code in TOPIC_CODES if find_topic(code) is None] == []


def test_no_topic_has_two_lessons():
    assert [code for code, count in Counter(TOPIC_CODES).items() if count > 1] == []


def test_a_lesson_has_an_idea_an_example_a_mistake_and_a_recap(storyboards):
    for name, storyboard in storyboards.items():
        sections = dict.fromkeys(caption.section for caption in storyboard.captions)

        assert list(sections) == list(LessonSection), name


def test_a_lesson_lasts_40_to_90_seconds(storyboards):
    for name, storyboard in storyboards.items():
        assert 40 <= storyboard.duration_seconds <= 90, name


def test_a_caption_stays_for_longer_than_its_reading_time(storyboards):
    for storyboard in storyboards.values():
        boundaries = [caption.start_seconds for caption in storyboard.captions] + [
            storyboard.duration_seconds
        ]

        for caption, (start, end) in zip(storyboard.captions, pairwise(boundaries), strict=True):
            assert end - start > compute_reading_seconds(caption.text), caption


@pytest.mark.parametrize(
    ("text", "expected_seconds"),
    [("Let’s make ten first!", 2), ("6 + 7 = 13", 2.5), ("先乘除，後加減。", 2), ("動詞加 -ed", 1.5)],
)
def test_reading_time_counts_words_signs_and_characters(text, expected_seconds):
    assert compute_reading_seconds(text) == pytest.approx(expected_seconds)


def test_the_mascot_never_cheers_at_a_mistake(storyboards):
    for name, storyboard in storyboards.items():
        for keyframe in (shot.keyframe for shot in storyboard.shots if shot.keyframe.mood == "cheer"):
            assert "section:mistake" not in [actor.key for actor in keyframe.heading], name
