instruction:
  en: Write the verb in the simple past tense.
  zh: 用簡單過去式寫出括號內的動詞。
clue_question:
  en: 'When does this happen: in the past, or now?'
  zh: 這件事在過去還是現在發生？
clue_hint:
  en: Find the words that tell you the time.
  zh: 找出表示時間的字詞。
answer_question:
  en: So what is the past form of “{keyword}”?
  zh: 那麼「{keyword}」的過去式是甚麼？
cases:
  default:
    clue_answers: [past, in the past, finished, 過去, 已經過去]
    finding:
      en: The time words show that it happened in the past.
      zh: 時間詞顯示事情在過去發生。
questions_by_first_grade:
  P4:
    - text: We _ to Ocean Park last Sunday. (go)
      answers: [went]
      keyword: go
      hint:
        en: This verb does not add -ed. Its past form rhymes with “tent”.
        zh: 這個動詞不加 -ed，它的過去式和「tent」押韻。
    - text: I _ dim sum yesterday. (eat)
      answers: [ate]
      keyword: eat
      hint:
        en: This verb does not add -ed. Its past form rhymes with “late”.
        zh: 這個動詞不加 -ed，它的過去式和「late」押韻。
    - text: She _ a dolphin last summer. (see)
      answers: [saw]
      keyword: see
      hint:
        en: This verb does not add -ed. Its past form rhymes with “paw”.
        zh: 這個動詞不加 -ed，它的過去式和「paw」押韻。
    - text: Dad _ a new phone last month. (buy)
      answers: [bought]
      keyword: buy
      hint:
        en: This verb does not add -ed. Its past form rhymes with “thought”.
        zh: 這個動詞不加 -ed，它的過去式和「thought」押韻。
    - text: They _ the ferry an hour ago. (take)
      answers: [took]
      keyword: take
      hint:
        en: This verb does not add -ed. Its past form rhymes with “book”.
        zh: 這個動詞不加 -ed，它的過去式和「book」押韻。
    - text: He _ a letter last night. (write)
      answers: [wrote]
      keyword: write
      hint:
        en: This verb does not add -ed. Its past form rhymes with “note”.
        zh: 這個動詞不加 -ed，它的過去式和「note」押韻。
    - text: Ken _ two glasses of milk yesterday. (drink)
      answers: [drank]
      keyword: drink
      hint:
        en: This verb does not add -ed. Its past form rhymes with “bank”.
        zh: 這個動詞不加 -ed，它的過去式和「bank」押韻。
    - text: We _ in the sea last weekend. (swim)
      answers: [swam]
      keyword: swim
      hint:
        en: This verb does not add -ed. Its past form rhymes with “jam”.
        zh: 這個動詞不加 -ed，它的過去式和「jam」押韻。
    - text: Mum _ mooncakes last September. (make)
      answers: [made]
      keyword: make
      hint:
        en: This verb does not add -ed. Its past form rhymes with “shade”.
        zh: 這個動詞不加 -ed，它的過去式和「shade」押韻。
    - text: Grandpa _ me a red packet last week. (give)
      answers: [gave]
      keyword: give
      hint:
        en: This verb does not add -ed. Its past form rhymes with “save”.
        zh: 這個動詞不加 -ed，它的過去式和「save」押韻。
    - text: Mr Lee _ us Maths last year. (teach)
      answers: [taught]
      keyword: teach
      hint:
        en: This verb does not add -ed. Its past form rhymes with “caught”.
        zh: 這個動詞不加 -ed，它的過去式和「caught」押韻。
    - text: I _ my keys a moment ago. (find)
      answers: [found]
      keyword: find
      hint:
        en: This verb does not add -ed. Its past form rhymes with “round”.
        zh: 這個動詞不加 -ed，它的過去式和「round」押韻。
    - text: The choir _ beautifully yesterday. (sing)
      answers: [sang]
      keyword: sing
      hint:
        en: This verb does not add -ed. Its past form rhymes with “bang”.
        zh: 這個動詞不加 -ed，它的過去式和「bang」押韻。
    - text: My aunt _ to London last Monday. (fly)
      answers: [flew]
      keyword: fly
      hint:
        en: This verb does not add -ed. Its past form rhymes with “grew”.
        zh: 這個動詞不加 -ed，它的過去式和「grew」押韻。
    - text: The baby _ well last night. (sleep)
      answers: [slept]
      keyword: sleep
      hint:
        en: This verb does not add -ed. Its past form rhymes with “kept”.
        zh: 這個動詞不加 -ed，它的過去式和「kept」押韻。
