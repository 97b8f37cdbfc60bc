from dev.seed.homework.types import DemoPage, DemoQuestion, DemoSolution, DemoStep
from leklek.core.locale import LocalizedText
from leklek.marking.types import NotMarkedReason


def create_calculations(answer_by_expression: dict[str, str]) -> tuple[DemoQuestion, ...]:
    return tuple(
        DemoQuestion(f"{expression} = _", answer) for expression, answer in answer_by_expression.items()
    )


TEN_QUESTIONS = DemoPage(
    "三年級 數學工作紙（五）",
    create_calculations(
        {"24 + 35": "59", "80 − 26": "54", "36 + 47": "73", "7 × 8": "56", "63 ÷ 9": "7"}
        | {"125 + 75": "200", "52 − 18": "46", "12 × 4": "48", "29 ÷ 4": "7…1", "300 − 45": "255"}
    ),
    column_count=2,
)

ALL_CORRECT = DemoPage(
    "除法練習",
    create_calculations({"18 ÷ 3": "6", "40 ÷ 5": "8", "36 ÷ 4": "9", "56 ÷ 8": "7", "20 ÷ 6": "3…2"}),
    column_count=2,
)

LOW_SCORE = DemoPage(
    "退位減法",
    create_calculations({"61 − 27": "46", "83 − 45": "42", "70 − 36": "44", "95 − 23": "72", "44 − 19": ""}),
    column_count=2,
)

UNANSWERED = DemoPage(
    "乘法練習", create_calculations({f"{factor} × 3": "" for factor in range(12, 60, 8)}), column_count=2
)

NINETY_QUESTIONS = DemoPage(
    "乘數表速算",
    create_calculations(
        {f"{left} × {right}": str(left * right) for left in range(2, 11) for right in range(1, 11)}
        | {"4 × 8": "36", "6 × 7": "48", "7 × 8": "54", "9 × 6": "56"}
    ),
    column_count=4,
    font_size_px=25,
)

DOUBTFUL_READINGS = DemoPage(
    "三年級 數學工作紙（六）",
    (
        DemoQuestion("45 + 38 = _", "83", doubtful_reading="88"),
        DemoQuestion("31 ÷ 4 = _", "7…2", doubtful_reading="7…2"),
        *create_calculations({"9 × 6": "54", "72 − 25": "47", "58 + 16": "64", "48 ÷ 6": "8"}),
    ),
    column_count=2,
)

STICKER_SOLUTION = DemoSolution(
    "119 stickers",
    "maths.order_of_operations",
    steps=(
        DemoStep(
            LocalizedText("Find how many stickers are in 6 packs.", "先求 6 包共有多少張貼紙。"),
            LocalizedText("How many stickers are in 6 packs of 24?", "每包 24 張，6 包共有多少張？"),
            LocalizedText("Work out 20 × 6 and 4 × 6, then add.", "先算 20 × 6 和 4 × 6，再相加。"),
            accepted_answers=("144",),
            calculation="24 × 6 = 144",
        ),
        DemoStep(
            LocalizedText("Take away the 25 that she gives out.", "再減去送出的 25 張。"),
            LocalizedText("What is 144 − 25?", "144 − 25 等於多少？"),
            LocalizedText("You need to borrow a ten.", "個位不夠減，要向十位借 1。"),
            accepted_answers=("119",),
            calculation="144 − 25 = 119",
        ),
    ),
    mistake_explanation=LocalizedText(
        "Your method is right. Check the borrowing in 144 − 25.", "方法正確，請再檢查 144 − 25 的退位。"
    ),
)

WORD_PROBLEMS = DemoPage(
    "Word problems",
    (
        DemoQuestion(
            "Miss Chan buys 6 packs of stickers. Each pack has 24 stickers. "
            "She gives 25 stickers to her class. How many stickers are left?",
            "24 × 6 − 25\n= 129 stickers",
            STICKER_SOLUTION,
            marks_available=3,
            method_marks=2,
        ),
        DemoQuestion(
            "Look at the bar chart on page 12. Which fruit is the most popular?",
            "Mango",
            not_marked_reason=NotMarkedReason.MISSING_CONTEXT,
        ),
    ),
)

SECONDARY_REVISION = DemoPage(
    "S2 Mathematics revision",
    (
        DemoQuestion("1 1/2 + 2/3 = _", "1 3/5", marks_available=2),
        DemoQuestion("√81 − 2^3 = _", "3"),
        DemoQuestion("3x + 5 = 20", "x = 5", marks_available=2),
        DemoQuestion("(x + 2)(x − 3) = _", "x^2 − x − 6", marks_available=2),
        DemoQuestion("−4 × (−6) = _", "24"),
    ),
)

DOUBTFUL_ALGEBRA = DemoPage(
    "Expanding brackets",
    (
        DemoQuestion("(x + 4)(x + 1) = _", "x^2 + 5x + 4", doubtful_reading="x^2 + 5x + 9"),
        *create_calculations({"3(x − 2)": "3x − 6", "x(x + 7)": "x^2 + 7x", "2(4x + 1)": "8x + 2"}),
    ),
)

FIRST_SUMS = DemoPage(
    "10 以內的加法",
    create_calculations({"2 + 1": "3", "3 + 4": "6", "5 + 5": "10", "6 + 2": "8"}),
    font_size_px=72,
)
