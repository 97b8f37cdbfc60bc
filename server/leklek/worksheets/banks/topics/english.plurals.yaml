instruction:
  en: Write the plural of the word in brackets.
  zh: 寫出括號內名詞的眾數。
clue_question:
  en: Does “{keyword}” take an ending in the plural, or does the whole word change?
  zh: 「{keyword}」變成眾數時，是加上字尾，還是整個字改變？
clue_hint:
  en: Say “one {keyword}, two …” aloud and listen.
  zh: 試試讀「one {keyword}, two …」，留心聽。
answer_question:
  en: So how do you spell more than one {keyword}?
  zh: 那麼「{keyword}」的眾數怎樣串？
cases:
  add_s:
    clue_answers: [ending, an ending, add, 字尾, 加上字尾, 加字尾]
    finding:
      en: “{keyword}” is a regular noun, so it takes an ending.
      zh: 「{keyword}」是規則名詞，要加上字尾。
    hint:
      en: Most nouns just add -s.
      zh: 大部分名詞只要加 -s。
  add_es:
    clue_answers: [ending, an ending, add, 字尾, 加上字尾, 加字尾]
    finding:
      en: “{keyword}” is a regular noun, so it takes an ending.
      zh: 「{keyword}」是規則名詞，要加上字尾。
    hint:
      en: After s, x, ch or sh, add -es.
      zh: 以 s、x、ch 或 sh 結尾的名詞要加 -es。
  y_to_ies:
    clue_answers: [ending, an ending, add, 字尾, 加上字尾, 加字尾]
    finding:
      en: “{keyword}” is a regular noun, so it takes an ending.
      zh: 「{keyword}」是規則名詞，要加上字尾。
    hint:
      en: After a consonant, change y to i and add -es.
      zh: 輔音後面的 y 要改成 i，再加 -es。
  f_to_ves:
    clue_answers: [ending, an ending, add, 字尾, 加上字尾, 加字尾]
    finding:
      en: “{keyword}” is a regular noun, so it takes an ending.
      zh: 「{keyword}」是規則名詞，要加上字尾。
    hint:
      en: Change f or fe to v and add -es.
      zh: 把 f 或 fe 改成 v，再加 -es。
  irregular:
    clue_answers: [change, changes, whole word, 改變, 整個字改變]
    finding:
      en: “{keyword}” is irregular, so the word itself changes.
      zh: 「{keyword}」是不規則名詞，字的本身會改變。
    hint:
      en: Change the two vowels in the middle to “ee”.
      zh: 把中間的兩個元音字母改成「ee」。
questions_by_first_grade:
  P1:
    - text: I have two _. (book)
      answers: [books]
      case: add_s
      keyword: book
    - text: There are five _ in the park. (dog)
      answers: [dogs]
      case: add_s
      keyword: dog
    - text: Mum bought six _. (apple)
      answers: [apples]
      case: add_s
      keyword: apple
    - text: We need three _. (chair)
      answers: [chairs]
      case: add_s
      keyword: chair
    - text: Two _ are playing. (boy)
      answers: [boys]
      case: add_s
      keyword: boy
    - text: Here come two _. (bus)
      answers: [buses]
      case: add_es
      keyword: bus
    - text: Dad carried four _. (box)
      answers: [boxes]
      case: add_es
      keyword: box
    - text: I ate two _. (peach)
      answers: [peaches]
      case: add_es
      keyword: peach
    - text: Please wash these _. (dish)
      answers: [dishes]
      case: add_es
      keyword: dish
    - text: The _ are sleeping. (baby)
      answers: [babies]
      case: y_to_ies
      keyword: baby
    - text: Grandma told us two _. (story)
      answers: [stories]
      case: y_to_ies
      keyword: story
    - text: The _ are green. (leaf)
      answers: [leaves]
      case: f_to_ves
      keyword: leaf
    - text: These _ are sharp. (knife)
      answers: [knives]
      case: f_to_ves
      keyword: knife
    - text: I have two _. (foot)
      answers: [feet]
      case: irregular
      keyword: foot
    - text: Brush all your _. (tooth)
      answers: [teeth]
      case: irregular
      keyword: tooth
