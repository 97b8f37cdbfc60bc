"""The homework of the `pro` family. Every child improves, and the sixth week is mostly a holiday."""

from dev.seed.term.types import Course, Section
from leklek.core.school import Grade, Subject

P3_MATHS = Course(
    Grade.P3,
    Subject.MATHS,
    "三年級 數學每週練習",
    (
        Section("maths.times_tables", 2, mistake_weight=4),
        Section("maths.addition_carrying", 3, mistake_weight=9),
        Section("maths.subtraction_borrowing", 3, mistake_weight=10),
        Section("maths.multiplication", 2),
        Section("maths.division_facts", 2),
    ),
    weekly_mistake_counts=((5,), (5, 4), (5,), (4,), (4, 3), (3,), (3,), (3, 2)),
)
P3_ENGLISH = Course(
    Grade.P3,
    Subject.ENGLISH,
    "P3 English: weekly grammar",
    (
        Section("english.simple_past", 4, mistake_weight=5),
        Section("english.plurals", 3, mistake_weight=3),
        Section("english.be_have_can", 3),
    ),
    weekly_mistake_counts=((2,), (3, 2), (2, 1), (2, 1), (1,), (), (2, 1), (1,)),
)
P3_CHINESE = Course(
    Grade.P3,
    Subject.CHINESE,
    "三年級 中文語文練習",
    (
        Section("chinese.measure_words", 3, mistake_weight=12),
        Section("chinese.connectives", 3, mistake_weight=8),
        Section("chinese.confusable_characters", 3, mistake_weight=5),
    ),
    weekly_mistake_counts=((3,), (3, 2), (3,), (4, 3), (3,), (), (3,), (3, 2)),
)

S1_COURSES = (
    Course(
        Grade.S1,
        Subject.MATHS,
        "S1 Mathematics: weekly exercise",
        (
            Section("maths.directed_numbers", 4, mistake_weight=8),
            Section("maths.powers_roots", 4, mistake_weight=3),
        ),
        weekly_mistake_counts=((3,), (3,), (3, 2), (2,), (), (), (2,), (2, 1)),
    ),
    Course(
        Grade.S1,
        Subject.ENGLISH,
        "S1 English: grammar revision",
        (
            Section("english.passive_voice", 3, mistake_weight=3),
            Section("english.gerunds_infinitives", 3, mistake_weight=2),
        ),
        weekly_mistake_counts=((3,), (3, 2), (3, 2), (2,), (2,), (), (2,), (2, 1)),
    ),
    Course(
        Grade.S1,
        Subject.CHINESE,
        "中一 中國語文練習",
        (Section("chinese.idioms", 4), Section("chinese.rhetoric", 3)),
        weekly_mistake_counts=((2,), (2,), (2, 1), (1,), (2, 1), (), (1,), (1,)),
    ),
)

K2_COURSES = (
    Course(
        Grade.K2,
        Subject.MATHS,
        "低班 數一數，算一算",
        (Section("maths.addition_within_10", 3), Section("maths.number_order", 3)),
        weekly_mistake_counts=((2,), (2,), (), (2, 1), (1,), (), (1,), (1,)),
    ),
    Course(
        Grade.K2,
        Subject.ENGLISH,
        "K2 English: letters and words",
        (Section("english.alphabet", 3), Section("english.first_words", 2, mistake_weight=5)),
        weekly_mistake_counts=((1,), (1,), (1,), (1, 0), (), (), (1, 0), (0,)),
    ),
    Course(
        Grade.K2,
        Subject.CHINESE,
        "低班 認字練習",
        (Section("chinese.first_characters", 2), Section("chinese.opposites", 2)),
        weekly_mistake_counts=((2,), (2,), (2, 1), (2, 1), (1,), (), (1,), (1,)),
    ),
)
