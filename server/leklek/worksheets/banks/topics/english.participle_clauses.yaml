instruction:
  en: Write the present or past participle of the verb (one word).
  zh: 寫出動詞的現在分詞或過去分詞（一個字）。
clue_question:
  en: Find the noun that the clause describes. Is its role active or passive?
  zh: 找出子句所描述的名詞。它和動作的關係是主動還是被動？
clue_hint:
  en: Rewrite the clause as a full sentence with that noun as its subject.
  zh: 以那個名詞作主語，把子句改寫成完整句子。
answer_question:
  en: So which participle of “{keyword}” do we need?
  zh: 那麼要用「{keyword}」的哪一種分詞？請寫出來。
cases:
  active:
    clue_answers: [does, does it, active, 做, 主動, 做動作]
    finding:
      en: The noun does the action, so the meaning is active.
      zh: 名詞是做動作的一方，意思是主動的。
    hint:
      en: An active meaning takes the -ing form.
      zh: 主動的意思要用 -ing 形式。
  passive:
    clue_answers: [receives, receives it, passive, 承受, 被動, 承受動作]
    finding:
      en: The noun receives the action, so the meaning is passive.
      zh: 名詞是承受動作的一方，意思是被動的。
    hint:
      en: A passive meaning takes the past participle, the form that follows “has been”.
      zh: 被動的意思要用過去分詞，即「has been」後面的形式。
questions_by_first_grade:
  S4:
    - text: _ along the harbour, we saw the light show. (walk)
      answers: [Walking]
      case: active
      keyword: walk
    - text: _ tired, she went to bed early. (feel)
      answers: [Feeling]
      case: active
      keyword: feel
    - text: The man _ at the gate is our principal. (stand)
      answers: [standing]
      case: active
      keyword: stand
    - text: Not _ what to say, he kept silent. (know)
      answers: [knowing]
      case: active
      keyword: know
    - text: Students _ to join should sign up today. (wish)
      answers: [wishing]
      case: active
      keyword: wish
    - text: _ finished the exam, they went out to celebrate. (have)
      answers: [Having]
      case: active
      keyword: have
    - text: The typhoon hit the city, _ serious flooding. (cause)
      answers: [causing]
      case: active
      keyword: cause
    - text: People _ in subdivided flats need more support. (live)
      answers: [living]
      case: active
      keyword: live
    - text: _ in 1915, the Clock Tower is now a monument. (build)
      answers: [Built]
      case: passive
      keyword: build
    - text: Most of the goods _ in this shop are imported. (sell)
      answers: [sold]
      case: passive
      keyword: sell
    - text: _ from the Peak, the city looks stunning. (see)
      answers: [Seen]
      case: passive
      keyword: see
    - text: Essays _ in pencil will not be accepted. (write)
      answers: [written]
      case: passive
      keyword: write
    - text: _ by the news, nobody said a word. (shock)
      answers: [Shocked]
      case: passive
      keyword: shock
    - text: The money _ at the fair will go to charity. (raise)
      answers: [raised]
      case: passive
      keyword: raise
    - text: _ more time, we could have done better. (give)
      answers: [Given]
      case: passive
      keyword: give
