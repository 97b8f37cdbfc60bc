from dev.seed.homework.types import DemoPage, DemoQuestion, DemoSolution, DemoStep
from leklek.core.locale import LocalizedText
from leklek.marking.types import NotMarkedReason


def create_past_tense_question(text: str, verb: str, past_form: str, student_answer: str) -> DemoQuestion:
    steps = (
        DemoStep(
            LocalizedText("The time words show that this is in the past.", "句中的時間詞表示事情已經過去。"),
            LocalizedText("Is this in the past, present or future?", "這件事發生在過去、現在還是將來？"),
            LocalizedText("Find the words that say when it happens.", "找找句子中表示時間的詞語。"),
            accepted_answers=("past", "the past", "in the past", "past tense", "過去", "過去式"),
        ),
        DemoStep(
            LocalizedText(
                f"“{verb}” is irregular: it does not take -ed.", f"{verb} 是不規則動詞，過去式不加 ed。"
            ),
            LocalizedText(f"What is the past form of “{verb}”?", f"{verb} 的過去式是甚麼？"),
            LocalizedText("The whole word changes its spelling.", "整個字的串法都會改變。"),
            accepted_answers=(past_form,),
            calculation=f"{verb} → {past_form}",
        ),
    )
    mistake_explanation = LocalizedText(
        "Not every verb takes -ed in the past.", "不是每個動詞的過去式都加 ed。"
    )
    has_regular_ending = student_answer != past_form and student_answer.endswith("ed")
    solution = DemoSolution(
        past_form, "english.simple_past", steps, mistake_explanation if has_regular_ending else None
    )
    return DemoQuestion(text.replace("_", f"_ ({verb})"), student_answer, solution)


def create_measure_word_question(
    text: str, noun: str, measure_word: str, student_answer: str
) -> DemoQuestion:
    steps = (
        DemoStep(
            LocalizedText(f"The thing being counted is {noun}.", f"要數的東西是「{noun}」。"),
            LocalizedText("What is being counted in this sentence?", "句子中要數的是甚麼東西？"),
            LocalizedText("Look just after the blank.", "看看空格後面的詞語。"),
            accepted_answers=(noun,),
        ),
        DemoStep(
            LocalizedText(
                f"{noun} is counted with {measure_word}.", f"「{noun}」要配量詞「{measure_word}」。"
            ),
            LocalizedText(f"Which measure word goes with {noun}?", f"「{noun}」應該配哪一個量詞？"),
            LocalizedText(
                "Think of its shape, and of things like it.", "想想它的形狀，同類的東西用甚麼量詞？"
            ),
            accepted_answers=(measure_word, f"一{measure_word}", f"一{measure_word}{noun}"),
            calculation=f"一{measure_word}{noun}",
        ),
    )
    mistake_explanation = LocalizedText(
        f"{student_answer} counts a different kind of thing.", f"「{student_answer}」是用來數另一類東西的。"
    )
    is_wrong = student_answer not in ("", measure_word)
    solution = DemoSolution(
        measure_word, "chinese.measure_words", steps, mistake_explanation if is_wrong else None
    )
    return DemoQuestion(text, student_answer, solution)


PAST_TENSE = DemoPage(
    "P3 English: the simple past",
    (
        create_past_tense_question("Tom _ noodles last night.", "eat", "ate", "ate"),
        create_past_tense_question("Last Sunday, we _ to Ocean Park.", "go", "went", "goed"),
        create_past_tense_question("I _ a panda yesterday.", "see", "saw", "saw"),
        create_past_tense_question("Mum _ a cake two days ago.", "buy", "bought", "buyed"),
        create_past_tense_question("They _ in the sea last summer.", "swim", "swam", "swam"),
        create_past_tense_question("Ann _ a letter last week.", "write", "wrote", "wrote"),
    ),
    instruction="Fill in the blanks with the past tense of the verbs.",
    font_size_px=40,
)

MEASURE_WORDS = DemoPage(
    "中文工作紙：量詞",
    (
        create_measure_word_question("書包裏有一_故事書。", "故事書", "本", "本"),
        create_measure_word_question("放學後，媽媽帶我到文具店買了一_鉛筆。", "鉛筆", "枝", "張"),
        create_measure_word_question("公園裏有一_大樹。", "大樹", "棵", "棵"),
        create_measure_word_question("魚缸裏有一_金魚。", "金魚", "條", "條"),
        create_measure_word_question("天上飄着一_白雲。", "白雲", "朵", "朵"),
    ),
    instruction="在橫線上填上適當的量詞。",
)

DOUBTFUL_PLURALS = DemoPage(
    "P3 English: plurals",
    (
        DemoQuestion(
            "one knife, two _", "knives", DemoSolution("knives", "english.plurals"), doubtful_reading="knires"
        ),
        DemoQuestion("one box, two _", "boxes", DemoSolution("boxes", "english.plurals")),
        DemoQuestion("one baby, two _", "babies", DemoSolution("babies", "english.plurals")),
    ),
    instruction="Write the plurals.",
)

SENTENCE_WRITING = DemoPage(
    "中文工作紙：造句",
    (
        DemoQuestion(
            "用「高興」造句。", "收到禮物，我很高興。", not_marked_reason=NotMarkedReason.OPEN_ENDED
        ),
        DemoQuestion("你最喜歡哪個節日？", "我最喜歡中秋節。", not_marked_reason=NotMarkedReason.OPEN_ENDED),
        DemoQuestion(
            "課文中的小明去了哪裏？", "他去了公園。", not_marked_reason=NotMarkedReason.MISSING_CONTEXT
        ),
    ),
)
