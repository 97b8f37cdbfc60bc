"""Regenerate the sample photographs in the app's dev/samples: `python -m dev.samples`."""

from pathlib import Path
from random import Random

from PIL import Image

from dev.handwriting.photograph import photograph_page, photograph_wall
from dev.handwriting.practice_sheets import fill_in_worksheet
from dev.handwriting.questions import Question
from dev.handwriting.worksheet import RenderedPage, Worksheet, render_worksheet
from dev.handwriting.writers import HandWriter
from dev.seed.practice_sheets import render_sample_worksheet
from leklek.core.school import Subject

SAMPLE_DIRECTORY = Path(__file__).parents[2] / "dev" / "samples"
JPEG_QUALITY = 75

TEN_QUESTIONS = Worksheet(
    title="三年級 數學工作紙（五）",
    column_count=2,
    questions=[
        Question("24 + 35 =", "59"),
        Question("80 − 26 =", "54"),
        Question("36 + 47 =", "73"),
        Question("7 × 8 =", "56"),
        Question("63 ÷ 9 =", "7"),
        Question("125 + 75 =", "200"),
        Question("52 − 18 =", "46"),
        Question("12 × 4 =", "48"),
        Question("29 ÷ 4 =", "7…1"),
        Question("300 − 45 =", "255"),
    ],
)
COLUMN_FORM = Worksheet(
    title="三年級 數學工作紙（六）",
    instruction="用直式計算下列各題。",
    column_count=3,
    questions=[
        Question(text, answer, is_column_form=True)
        for text, answer in [
            ("345 + 278", "623"),
            ("506 + 187", "693"),
            ("468 + 257", "615"),
            ("742 − 318", "424"),
            ("803 − 456", "453"),
            ("950 − 275", "675"),
            ("124 × 3", "372"),
            ("208 × 4", "832"),
            ("67 × 8", "536"),
        ]
    ],
)
FRACTIONS = Worksheet(
    title="P5 Maths: Fractions",
    instruction="Calculate the following.",
    column_count=2,
    questions=[
        Question("2/7 + 3/7 =", "5/7"),
        Question("1/2 + 1/3 =", "2/5"),
        Question("5/6 − 1/3 =", "1/2"),
        Question("3/4 − 1/8 =", "5/8"),
        Question("2/3 × 3/5 =", "2/5"),
        Question("1 1/4 + 2 1/2 =", "3 3/4"),
        Question("4/9 ÷ 2/3 =", "2/3"),
        Question("7/10 − 2/5 =", "3/10"),
    ],
)
WORD_PROBLEMS = Worksheet(
    title="P3 Maths: Word problems",
    instruction="Answer the questions. Show your working.",
    font_size_px=36,
    questions=[
        Question("408 + 156 =", "564"),
        Question(
            "A box holds 6 egg tarts. How many egg tarts are there in 14 boxes? (3 marks)",
            "6 × 14 = 84\nThere are 84 egg tarts.",
        ),
        Question(
            "Ka Ming has 62 stickers. He has 25 more than Mei. How many stickers does Mei have? (3 marks)",
            "62 + 25 = 87\nMei has 87 stickers.",
        ),
    ],
)
PAST_TENSE = Worksheet(
    title="P3 English: Last Sunday",
    instruction="Fill in the blanks with the simple past tense.",
    font_size_px=40,
    questions=[
        Question("We _ (visit) Ocean Park last Sunday.", "visited"),
        Question("We _ (go) there by MTR.", "goed"),
        Question("I _ (see) two pandas.", "saw"),
        Question("My sister _ (eat) an ice cream.", "ate"),
        Question("Dad _ (take) many photos.", ""),
        Question("We _ (have) a great time.", "had"),
    ],
)
MEASURE_WORDS = Worksheet(
    title="二年級 中文工作紙：量詞",
    instruction="在橫線上填上適當的量詞。",
    questions=[
        Question("書包裏有一_鉛筆。", "枝"),
        Question("公園裏有三_小狗在玩耍。", "隻"),
        Question("媽媽買了兩_魚。", "個"),
        Question("我向圖書館借了一_故事書。", "本"),
        Question("校門前有一_大樹。", "棵"),
        Question("馬路上停了一_巴士。", "輛"),
    ],
)


def create_times_table_drill() -> Worksheet:
    """Return 60 multiplications, of which every twentieth is one multiple short."""
    factor_pairs = [(left, right) for left in range(2, 10) for right in range(2, 10)]
    questions = [
        Question(f"{left} × {right} =", str(left * (right - 1 if index % 20 == 13 else right)))
        for index, (left, right) in enumerate(Random(0).sample(factor_pairs, 60))
    ]
    return Worksheet("二年級 乘法速算", questions, column_count=3, font_size_px=32)


def photograph_worksheet(worksheet: Worksheet, seed: int) -> Image.Image:
    return photograph_page(render_worksheet(worksheet, seed), seed).image


def photograph_practice_sheet(subject: Subject, wrong_answers: dict[int, str], seed: int) -> Image.Image:
    """`wrong_answers` is keyed by question number; every other question is answered from the key."""
    worksheet = render_sample_worksheet(subject)
    answers = [
        wrong_answers.get(number, question.answer)
        for number, question in enumerate(worksheet.content.questions, start=1)
    ]
    [page] = fill_in_worksheet(worksheet, answers, HandWriter(seed), Random(seed))
    return photograph_page(RenderedPage(page, []), seed).image


def write_samples() -> None:
    photos = {
        "maths-p3-ten-questions": photograph_worksheet(TEN_QUESTIONS, seed=2),
        "maths-p3-sideways": photograph_worksheet(TEN_QUESTIONS, seed=3).rotate(90, expand=True),
        "maths-p2-times-tables": photograph_worksheet(create_times_table_drill(), seed=6),
        "maths-p3-column-form": photograph_worksheet(COLUMN_FORM, seed=5),
        "maths-p3-word-problems": photograph_worksheet(WORD_PROBLEMS, seed=4),
        "maths-p5-fractions": photograph_worksheet(FRACTIONS, seed=11),
        "english-p3-past-tense": photograph_worksheet(PAST_TENSE, seed=1),
        "chinese-p2-measure-words": photograph_worksheet(MEASURE_WORDS, seed=8),
        "practice-maths": photograph_practice_sheet(Subject.MATHS, {1: "46", 6: "514"}, seed=2),
        "practice-english": photograph_practice_sheet(Subject.ENGLISH, {4: "cryed", 10: "knifes"}, seed=5),
        "practice-chinese": photograph_practice_sheet(Subject.CHINESE, {2: "張"}, seed=8),
        "blank-wall": photograph_wall(seed=0),
    }
    for name, photo in photos.items():
        photo.save(SAMPLE_DIRECTORY / f"{name}.jpg", quality=JPEG_QUALITY, optimize=True)


if __name__ == "__main__":
    write_samples()
