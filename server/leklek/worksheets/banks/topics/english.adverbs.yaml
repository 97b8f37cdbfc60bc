instruction:
  en: Change the adjective into an adverb.
  zh: 把括號內的形容詞改成副詞。
clue_question:
  en: Does the missing word describe a thing or an action?
  zh: 漏掉的字形容事物，還是動作？
clue_hint:
  en: Ask “how?” about the sentence. Which word does the answer belong to?
  zh: 試試問「怎樣？」，答案在說明句子中的哪個字？
answer_question:
  en: So what is the adverb?
  zh: 那麼副詞應該怎樣寫？
cases:
  add_ly:
    clue_answers: [action, an action, verb, 動作, 動詞]
    finding:
      en: The word tells us how an action is done, so we need an adverb.
      zh: 這個字說明動作怎樣進行，要用副詞。
    hint:
      en: Most adjectives just add -ly.
      zh: 大部分形容詞只要加 -ly。
  y_to_ily:
    clue_answers: [action, an action, verb, 動作, 動詞]
    finding:
      en: The word tells us how an action is done, so we need an adverb.
      zh: 這個字說明動作怎樣進行，要用副詞。
    hint:
      en: Change y to i and add -ly.
      zh: 把 y 改成 i，再加 -ly。
  le_to_ly:
    clue_answers: [action, an action, verb, 動作, 動詞]
    finding:
      en: The word tells us how an action is done, so we need an adverb.
      zh: 這個字說明動作怎樣進行，要用副詞。
    hint:
      en: Change the final e to y.
      zh: 把最後的 e 改成 y。
  unchanged:
    clue_answers: [action, an action, verb, 動作, 動詞]
    finding:
      en: The word tells us how an action is done, so we need an adverb.
      zh: 這個字說明動作怎樣進行，要用副詞。
    hint:
      en: 'This one is irregular: it takes no ending.'
      zh: 這個字不規則，不用加字尾。
questions_by_first_grade:
  P4:
    - text: The tortoise walks _. (slow)
      answers: [slowly]
      case: add_ly
      keyword: slow
    - text: Please talk _ in the library. (quiet)
      answers: [quietly]
      case: add_ly
      keyword: quiet
    - text: Cross the road _. (careful)
      answers: [carefully]
      case: add_ly
      keyword: careful
    - text: She sings _. (beautiful)
      answers: [beautifully]
      case: add_ly
      keyword: beautiful
    - text: He answered the teacher _. (polite)
      answers: [politely]
      case: add_ly
      keyword: polite
    - text: The plane landed _. (safe)
      answers: [safely]
      case: add_ly
      keyword: safe
    - text: The firefighters fought the fire _. (brave)
      answers: [bravely]
      case: add_ly
      keyword: brave
    - text: The children played _. (happy)
      answers: [happily]
      case: y_to_ily
      keyword: happy
    - text: It is raining _. (heavy)
      answers: [heavily]
      case: y_to_ily
      keyword: heavy
    - text: We won the match _. (easy)
      answers: [easily]
      case: y_to_ily
      keyword: easy
    - text: The man shouted _. (angry)
      answers: [angrily]
      case: y_to_ily
      keyword: angry
    - text: Hold the kitten _. (gentle)
      answers: [gently]
      case: le_to_ly
      keyword: gentle
    - text: Grandma sat _ on the sofa. (comfortable)
      answers: [comfortably]
      case: le_to_ly
      keyword: comfortable
    - text: A cheetah runs very _. (fast)
      answers: [fast]
      case: unchanged
      keyword: fast
    - text: Amy swims very _. (good)
      answers: [well]
      case: unchanged
      keyword: good
      hint:
        en: This one is irregular. The adverb rhymes with “bell”.
        zh: 這個字不規則，副詞和「bell」押韻。
