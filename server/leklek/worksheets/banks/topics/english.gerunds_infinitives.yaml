instruction:
  en: Write the verb as a gerund or a to-infinitive.
  zh: 用動名詞或帶 to 的不定詞寫出括號內的動詞。
clue_question:
  en: Which word before the gap decides the form of the verb?
  zh: 空格前面哪一個字決定動詞的形式？
clue_hint:
  en: Look for the nearest verb, adjective or preposition.
  zh: 找出最接近空格的動詞、形容詞或介詞。
answer_question:
  en: Which form follows “{keyword}”? Write it.
  zh: 「{keyword}」後面要用哪種形式？請寫出來。
cases:
  gerund:
    clue_answers: ['{keyword}']
    finding:
      en: The form depends on “{keyword}”.
      zh: 動詞的形式取決於「{keyword}」。
    hint:
      en: “{keyword}” is followed by the -ing form.
      zh: 「{keyword}」後面要用 -ing 形式。
  preposition:
    clue_answers: ['{keyword}']
    finding:
      en: The gap follows the preposition “{keyword}”.
      zh: 空格前面是介詞「{keyword}」。
    hint:
      en: A preposition is always followed by the -ing form.
      zh: 介詞後面一定用 -ing 形式。
  infinitive:
    clue_answers: ['{keyword}']
    finding:
      en: The form depends on “{keyword}”.
      zh: 動詞的形式取決於「{keyword}」。
    hint:
      en: “{keyword}” is followed by “to” and the base verb.
      zh: 「{keyword}」後面要用「to」加動詞原形。
questions_by_first_grade:
  S1:
    - text: I enjoy _ in Sai Kung. (hike)
      answers: [hiking]
      case: gerund
      keyword: enjoy
    - text: Have you finished _ the report? (write)
      answers: [writing]
      case: gerund
      keyword: finished
    - text: Would you mind _ the door? (close)
      answers: [closing]
      case: gerund
      keyword: mind
    - text: You should avoid _ too much sugar. (eat)
      answers: [eating]
      case: gerund
      keyword: avoid
    - text: She suggested _ the ferry. (take)
      answers: [taking]
      case: gerund
      keyword: suggested
    - text: He practises _ every morning. (swim)
      answers: [swimming]
      case: gerund
      keyword: practises
    - text: Ken is good at _. (draw)
      answers: [drawing]
      case: preposition
      keyword: at
    - text: She left without _ goodbye. (say)
      answers: [saying]
      case: preposition
      keyword: without
    - text: We decided _ the drama club. (join)
      answers: [to join]
      case: infinitive
      keyword: decided
    - text: I hope _ you again soon. (see)
      answers: [to see]
      case: infinitive
      keyword: hope
    - text: He promised _ me with my project. (help)
      answers: [to help]
      case: infinitive
      keyword: promised
    - text: They cannot afford _ a flat. (buy)
      answers: [to buy]
      case: infinitive
      keyword: afford
    - text: She refused _ the question. (answer)
      answers: [to answer]
      case: infinitive
      keyword: refused
    - text: It is important _ enough sleep. (get)
      answers: [to get]
      case: infinitive
      keyword: important
    - text: We managed _ the last train. (catch)
      answers: [to catch]
      case: infinitive
      keyword: managed
