instruction:
  en: Choose the right connective and write it.
  zh: 選出正確的關聯詞，寫在空格內。
clue_question:
  en: 'How are the two halves related: cause, contrast, condition, supposition, addition or choice?'
  zh: 前後兩句是甚麼關係：因果、轉折、條件、假設、遞進，還是選擇？
clue_hint:
  en: Read both halves. Does the second follow from the first, or surprise you?
  zh: 讀一讀前後兩句：後句是順着前句說，還是出乎意料？
answer_question:
  en: Which connective pairs with “{keyword}”?
  zh: 哪一個關聯詞和「{keyword}」配成一對？
cases:
  cause:
    clue_answers: [cause, 因果, 因果關係]
    finding:
      en: The halves show a cause and its result.
      zh: 前後兩句是因果關係。
    hint:
      en: One connective gives the reason and its partner gives the result. “{keyword}” is one of them.
      zh: 一個關聯詞交代原因，另一個交代結果，「{keyword}」是其中之一。
  contrast:
    clue_answers: [contrast, 轉折, 轉折關係]
    finding:
      en: The halves show a contrast.
      zh: 前後兩句是轉折關係。
    hint:
      en: With “{keyword}”, choose the word that shows that the outcome goes against what we expect.
      zh: 選出和「{keyword}」配合，表示結果與預期相反的詞。
  condition:
    clue_answers: [condition, 條件, 條件關係]
    finding:
      en: The halves show a condition and its outcome.
      zh: 前後兩句是條件關係。
    hint:
      en: Read each option with “{keyword}”. Only one makes a fixed pair.
      zh: 把每個選項和「{keyword}」連起來讀，只得一個是固定配搭。
  supposition:
    clue_answers: [supposition, condition, 假設, 假設關係]
    finding:
      en: The first half supposes something that may not happen.
      zh: 前後兩句是假設關係。
    hint:
      en: With “{keyword}”, choose the word that links an imagined situation to its outcome.
      zh: 選出和「{keyword}」配合，把假設的情況和結果連起來的詞。
  addition:
    clue_answers: [addition, 遞進, 遞進關係]
    finding:
      en: The halves show one point and then a further one.
      zh: 前後兩句是遞進關係。
    hint:
      en: With “{keyword}”, choose the word that takes the idea a step further.
      zh: 選出和「{keyword}」配合，表示意思更進一步的詞。
  choice:
    clue_answers: [choice, 選擇, 選擇關係]
    finding:
      en: The halves show a choice.
      zh: 前後兩句是選擇關係。
    hint:
      en: With “{keyword}”, choose the word that weighs one option against another.
      zh: 選出和「{keyword}」配合，表示在兩者之間取捨的詞。
questions_by_first_grade:
  P2:
    - text: 因為下大雨，_旅行取消了。
      answers: [所以]
      distractors: [但是, 而且]
      case: cause
      keyword: 因為
    - text: _他生病了，所以沒有上學。
      answers: [因為]
      distractors: [雖然, 如果]
      case: cause
      keyword: 所以
    - text: 既然你答應了，_應該做到。
      answers: [就]
      distractors: [卻, 才]
      case: cause
      keyword: 既然
    - text: 雖然天氣很冷，_爺爺仍去晨運。
      answers: [但是]
      distractors: [所以, 而且]
      case: contrast
      keyword: 雖然
    - text: _弟弟年紀小，但是很懂事。
      answers: [雖然]
      distractors: [因為, 不但]
      case: contrast
      keyword: 但是
    - text: 即使遇到困難，我們_不會放棄。
      answers: [也]
      distractors: [才, 就]
      case: supposition
      keyword: 即使
    - text: _明天天晴，我們就去遠足。
      answers: [如果]
      distractors: [雖然, 不但]
      case: supposition
      keyword: 就
    - text: 只有不斷練習，_能彈好鋼琴。
      answers: [才]
      distractors: [卻, 也]
      case: condition
      keyword: 只有
    - text: 只要大家合作，_能完成任務。
      answers: [就]
      distractors: [才, 卻]
      case: condition
      keyword: 只要
    - text: 無論天氣怎樣，他_準時上學。
      answers: [都]
      distractors: [才, 卻]
      case: condition
      keyword: 無論
    - text: 姐姐不但成績好，_樂於助人。
      answers: [而且]
      distractors: [但是, 所以]
      case: addition
      keyword: 不但
    - text: 運動_能強身健體，還能減輕壓力。
      answers: [不僅]
      distractors: [雖然, 如果]
      case: addition
      keyword: 還
    - text: 你是想喝果汁，_想喝牛奶？
      answers: [還是]
      distractors: [而且, 所以]
      case: choice
      keyword: 是
    - text: 與其在這裏等車，_走路回家。
      answers: [不如]
      distractors: [而且, 但是]
      case: choice
      keyword: 與其
    - text: 他_自己吃虧，也不願欺騙別人。
      answers: [寧可]
      distractors: [因為, 只要]
      case: choice
      keyword: 也不
