import pytest

from leklek.marking.model.cross_check import is_disputed_by_ocr
from tests.fixtures.scan_pages import create_scan_page


@pytest.mark.parametrize(
    ("question_text", "student_answer", "ocr_text", "expected"),
    [
        pytest.param("We _ (go) there.", "went", "2. We goed (go) there.", True, id="repaired"),
        pytest.param("媽媽買了兩_魚。", "條", "3. 媽媽買了兩個魚。", True, id="repaired in Chinese"),
        pytest.param("Dad _ (take) photos.", "took", "5. Dad ___ (take) photos.", True, id="filled in"),
        pytest.param("Dad _ (take) photos.", "", "5. Dad took (take) photos.", True, id="overlooked"),
        pytest.param("We _ (go) there.", "goed", "2. We Goed（go) there.", False, id="same"),
        pytest.param("We _ (go) there.", "goed", "2. We goe (go) there.", False, id="OCR dropped a letter"),
        pytest.param("Dad _ (take) photos.", "", "5. Dad (take) photos.", False, id="blank in both"),
        pytest.param("We _ (go) there.", "went", "Another line", False, id="blank not located"),
    ],
)
def test_confident_ocr_disputes_a_different_reading(question_text, student_answer, ocr_text, expected):
    lines = create_scan_page([ocr_text], confidence=0.99).lines

    assert is_disputed_by_ocr(question_text, student_answer, lines) is expected


def test_uncertain_ocr_disputes_nothing():
    lines = create_scan_page(["2. We goed (go) there."], confidence=0.6).lines

    assert not is_disputed_by_ocr("We _ (go) there.", "went", lines)
