instruction:
  en: Write the verb in the simple present tense.
  zh: 用簡單現在式寫出括號內的動詞。
clue_question:
  en: 'Who does the action: one person or thing, or more than one?'
  zh: 做動作的是一個，還是多於一個？
clue_hint:
  en: Look at the words before the gap.
  zh: 看看空格前面的字。
answer_question:
  en: So which form of the verb do we need?
  zh: 那麼動詞應該怎樣寫？
cases:
  add_s:
    clue_answers: [one, singular, 一個, 單數]
    finding:
      en: The subject is singular, like he, she or it, so the verb changes.
      zh: 主語是單數，和 he、she、it 一樣，動詞要變化。
    hint:
      en: Most verbs just add -s.
      zh: 大部分動詞只要加 -s。
  add_es:
    clue_answers: [one, singular, 一個, 單數]
    finding:
      en: The subject is singular, like he, she or it, so the verb changes.
      zh: 主語是單數，和 he、she、it 一樣，動詞要變化。
    hint:
      en: After s, ch, sh or o, add -es.
      zh: 以 s、ch、sh 或 o 結尾的動詞要加 -es。
  y_to_ies:
    clue_answers: [one, singular, 一個, 單數]
    finding:
      en: The subject is singular, like he, she or it, so the verb changes.
      zh: 主語是單數，和 he、she、it 一樣，動詞要變化。
    hint:
      en: After a consonant, change y to i and add -es.
      zh: 輔音後面的 y 要改成 i，再加 -es。
  plural:
    clue_answers: [more than one, more, many, plural, 多於一個, 多個, 眾數]
    finding:
      en: The subject is plural, like “they”.
      zh: 主語是眾數，和「they」一樣。
    hint:
      en: With a plural subject, the verb takes no ending.
      zh: 主語是眾數時，動詞不用加字尾。
questions_by_first_grade:
  P1:
    - text: Amy _ to school every day. (walk)
      answers: [walks]
      case: add_s
      keyword: walk
    - text: My brother _ noodles. (like)
      answers: [likes]
      case: add_s
      keyword: like
    - text: The shop _ at nine every morning. (open)
      answers: [opens]
      case: add_s
      keyword: open
    - text: Ken _ football on Sundays. (play)
      answers: [plays]
      case: add_s
      keyword: play
    - text: A panda _ bamboo. (eat)
      answers: [eats]
      case: add_s
      keyword: eat
    - text: Dad _ the news every night. (watch)
      answers: [watches]
      case: add_es
      keyword: watch
    - text: She _ her hands before meals. (wash)
      answers: [washes]
      case: add_es
      keyword: wash
    - text: Mum _ to work by MTR. (go)
      answers: [goes]
      case: add_es
      keyword: go
    - text: Miss Chan _ us English. (teach)
      answers: [teaches]
      case: add_es
      keyword: teach
    - text: The baby often _ at night. (cry)
      answers: [cries]
      case: y_to_ies
      keyword: cry
    - text: My sister _ hard every day. (study)
      answers: [studies]
      case: y_to_ies
      keyword: study
    - text: We _ in Sha Tin. (live)
      answers: [live]
      case: plural
      keyword: live
    - text: My parents _ tea every morning. (drink)
      answers: [drink]
      case: plural
      keyword: drink
    - text: Birds _ in the sky. (fly)
      answers: [fly]
      case: plural
      keyword: fly
    - text: Sam and Joe _ every Saturday. (swim)
      answers: [swim]
      case: plural
      keyword: swim
