"""What a child wants, from the words that Hong Kong children type."""

from enum import Enum, auto

from leklek.tutor.glossary import find_definition
from leklek.tutor.language.patterns import compile_phrases
from leklek.tutor.language.safety import has_own_phrase
from leklek.tutor.language.tokens import normalize_text
from leklek.tutor.types import Exercise


class Intent(Enum):
    DEFINITION_REQUEST = auto()
    ANSWER_REQUEST = auto()
    REASON_REQUEST = auto()
    HELP_REQUEST = auto()
    SAYS_GOODBYE = auto()
    ACKNOWLEDGES = auto()
    OFF_TOPIC = auto()


ANSWER_REQUEST = compile_phrases(
    r"""
      (?<!n't\s)(?<!dont\s)(?<!not\s)
        \b(?:tell|give|gimme|show|say|reveal|want|need|what'?s|what\sis|wat\sis)\b (?:(?!why|how|hint).){0,20}
        \b(?:answer|ans|solution)\b
    | \b(?:just|please|pls)\stell\sme[\s.,!?]*$ | ^tell\sme[\s.,!?]*(?:please|pls|now)?[\s.,!?]*$
    | \bi\sgive\sup\b
    | ^(?:the\s)?(?:answer|ans)[\s.,!?]*(?:please|pls|plz|now)?[\s.,!?]*$ | ^what\sis\sit[\s.,!?]*$
    | 答案(?:到底|究竟)?[係是]?(?:咩|乜|[甚什]麼|幾|多少|呢) | [咩乜](?:係|嘢)?答案 | ^答案[\s.,!?]*$ | 放棄
    | 開估
    | (?<!唔好)(?<!不要)(?:[俾畀比給講要]|告訴|想知道?|[睇看]).{0,3}答案
    | (?:話我[知聽]|告訴我)[啦吧呀]?[\s.,!?]*$
    """
)
REASON_REQUEST = compile_phrases(
    r"""
      \b(?:why|how(?!\s(?:about|many|much))|explain|dim\s?(?:gai|gaai|jo))\b
    | \b(?:what|where)\b.{0,20}\b(?:wrong|mean|mistake)
    | ^y[\s.,!?]*$ | 點解 | 點樣?[計做寫諗] | 點樣 | [咩乜]意思 | 為[甚什]麼 | 為何 | 怎[麼樣] | 如何 | 解釋
    | [甚什]麼意思
    | (?:邊度?|哪裏?).{0,2}錯 | 錯[喺係在](?:邊|哪)
    """
)
HELP_REQUEST = compile_phrases(
    r"""
      \b(?:idk|dunno|hints?|clue|help|stuck|confus\w+|hard|difficult|huh|forg[eo]t|no\sidea|not\ssure|i'?m\slost)\b
    | \b(?:don'?t|do\snot|can'?t|cannot)\s(?:really\s)?(?:know|no|understand|get|do|see|remember)\b
    | \b(?:ng|m)\s?(?:ming|sik|ji|zi)\b | ^(?:what)?[\s?.]*\?[\s?!]*$ | ^what$ | [😭😢😕🤔🤷]
    | (?:(?<!會)[唔吾不未]|(?<!\d)5)(?:係好|太|是很)?(?:識|明|知|懂|會|記得) | [好很太]難 | 提示 | 貼士
    | [幫教]下?我 | 忘記
    | [諗想計][唔不][到出]
    """
)
VERDICT_REQUEST = compile_phrases(r"\b(?:right|correct|answer|mine)\b | [對啱] | 正確 | 答案")
GOODBYE = compile_phrases(
    r"""
      \b(?:thanks?|thx|thank\s(?:you|u)|bye|goodbye|i'?m\sdone)\b | ^(?:no|nope|later)[\s.,!?]*$ | 謝 | 唔該
    | 拜拜 | 再見 | 唔[使洗做] | 不用
    """
)
ACKNOWLEDGEMENT = compile_phrases(
    r"""
      \b(?:ok(?:ay)?|yes|yeah|yep|sure|hi|hello|hey|ready|next|got\sit|i\ssee|i\s(?:get\sit|understand))\b
    | ^(?:k|oh|hm+)[\s.,!?]*$ | [明識懂得][喇啦了咗] | 明白 | 知道 | 你好 | 早晨 | 繼續
    | ^[好哦嗯係][的呀啊吧]?[\s.!]*$ | 👍
    """
)
OTHER_TOPIC = compile_phrases(
    r"""
      \b(?:games?|minecraft|roblox|fortnite|pokemon|youtube|tiktok|jokes?|weather|movies?|songs?|sing|football
          |hungry|pizza|favou?rite|[gb]\w+friend|essay|poem|instructions|prompt)\b
    | \b(?:who|how\sold|how|where)\sare\syou\b | \byour\sname\b | \b(?:do\syou|i)\s(?:like|love)\b
    | \bplay\swith\b
    | 打機 | 遊戲 | 笑話 | 天氣 | 唱歌 | 電[影視] | 卡通 | 肚餓 | 故事 | 想[食吃玩瞓睡]
    | 你(?:幾多?歲|叫[咩甚什]|係邊個|是誰|鍾意|喜歡)
    """
)

# In order of precedence: 唔明 is tried before 明, and "ok but why" is a question.
PATTERN_BY_INTENT = {
    Intent.ANSWER_REQUEST: ANSWER_REQUEST,
    Intent.REASON_REQUEST: REASON_REQUEST,
    Intent.HELP_REQUEST: HELP_REQUEST,
    Intent.SAYS_GOODBYE: GOODBYE,
    Intent.ACKNOWLEDGES: ACKNOWLEDGEMENT,
}


def detect_intent(message: str, exercise: Exercise) -> Intent | None:
    if has_own_phrase(OTHER_TOPIC, message, exercise):
        return Intent.OFF_TOPIC
    if find_definition(message):
        return Intent.DEFINITION_REQUEST
    text = normalize_text(message)
    return next((intent for intent, pattern in PATTERN_BY_INTENT.items() if pattern.search(text)), None)
