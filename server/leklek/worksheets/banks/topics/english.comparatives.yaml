instruction:
  en: Write the comparative or superlative of the adjective.
  zh: 寫出形容詞的比較級或最高級。
clue_question:
  en: Does the sentence compare two, or a whole group?
  zh: 句子在比較兩者，還是一整組？
clue_hint:
  en: Look for “than” after the gap, or “the” before it.
  zh: 看看空格後面有沒有「than」，或前面有沒有「the」。
answer_question:
  en: So which form of “{keyword}” do we need?
  zh: 那麼「{keyword}」應該怎樣寫？
cases:
  add_er:
    clue_answers: [two, '2', 兩個, 兩者, 兩]
    finding:
      en: “Than” shows that two are compared, so we need the comparative.
      zh: 「than」表示比較兩者，要用比較級。
    hint:
      en: A short adjective adds -er.
      zh: 短的形容詞加 -er。
  double_er:
    clue_answers: [two, '2', 兩個, 兩者, 兩]
    finding:
      en: “Than” shows that two are compared, so we need the comparative.
      zh: 「than」表示比較兩者，要用比較級。
    hint:
      en: Double the last letter and add -er.
      zh: 重複最後一個字母，再加 -er。
  y_to_ier:
    clue_answers: [two, '2', 兩個, 兩者, 兩]
    finding:
      en: “Than” shows that two are compared, so we need the comparative.
      zh: 「than」表示比較兩者，要用比較級。
    hint:
      en: Change y to i and add -er.
      zh: 把 y 改成 i，再加 -er。
  more:
    clue_answers: [two, '2', 兩個, 兩者, 兩]
    finding:
      en: “Than” shows that two are compared, so we need the comparative.
      zh: 「than」表示比較兩者，要用比較級。
    hint:
      en: A long adjective stays the same, with “more” before it.
      zh: 長的形容詞不變，在前面加「more」。
  add_est:
    clue_answers: [group, a group, whole group, a whole group, 整組, 一整組]
    finding:
      en: “The” before the gap picks one out of a group, so we need the superlative.
      zh: 空格前的「the」表示在一整組中選出一個，要用最高級。
    hint:
      en: A short adjective adds -est.
      zh: 短的形容詞加 -est。
  double_est:
    clue_answers: [group, a group, whole group, a whole group, 整組, 一整組]
    finding:
      en: “The” before the gap picks one out of a group, so we need the superlative.
      zh: 空格前的「the」表示在一整組中選出一個，要用最高級。
    hint:
      en: Double the last letter and add -est.
      zh: 重複最後一個字母，再加 -est。
  y_to_iest:
    clue_answers: [group, a group, whole group, a whole group, 整組, 一整組]
    finding:
      en: “The” before the gap picks one out of a group, so we need the superlative.
      zh: 空格前的「the」表示在一整組中選出一個，要用最高級。
    hint:
      en: Change y to i and add -est.
      zh: 把 y 改成 i，再加 -est。
  most:
    clue_answers: [group, a group, whole group, a whole group, 整組, 一整組]
    finding:
      en: “The” before the gap picks one out of a group, so we need the superlative.
      zh: 空格前的「the」表示在一整組中選出一個，要用最高級。
    hint:
      en: A long adjective stays the same, with “most” before it.
      zh: 長的形容詞不變，在前面加「most」。
questions_by_first_grade:
  P4:
    - text: Ben is _ than Tom. (tall)
      answers: [taller]
      case: add_er
      keyword: tall
    - text: The MTR is _ than the tram. (fast)
      answers: [faster]
      case: add_er
      keyword: fast
    - text: Lantau is _ than Lamma. (big)
      answers: [bigger]
      case: double_er
      keyword: big
    - text: July is _ than March. (hot)
      answers: [hotter]
      case: double_er
      keyword: hot
    - text: My bag is _ than yours. (heavy)
      answers: [heavier]
      case: y_to_ier
      keyword: heavy
    - text: This test is _ than the last one. (easy)
      answers: [easier]
      case: y_to_ier
      keyword: easy
    - text: A taxi is _ than a bus. (expensive)
      answers: [more expensive]
      case: more
      keyword: expensive
    - text: Tigers are _ than cats. (dangerous)
      answers: [more dangerous]
      case: more
      keyword: dangerous
    - text: Her English is _ than mine. (good)
      answers: [better]
      case: add_er
      keyword: good
      hint:
        en: This adjective is irregular. Its comparative rhymes with “letter”.
        zh: 這個形容詞不規則，它的比較級和「letter」押韻。
    - text: Tai Mo Shan is the _ mountain in Hong Kong. (high)
      answers: [highest]
      case: add_est
      keyword: high
    - text: Joe is the _ of the three brothers. (young)
      answers: [youngest]
      case: add_est
      keyword: young
    - text: June was the _ month of the year. (wet)
      answers: [wettest]
      case: double_est
      keyword: wet
    - text: Sam is the _ boy in our class. (funny)
      answers: [funniest]
      case: y_to_iest
      keyword: funny
    - text: Everyone loves it. It is the _ game in our school. (popular)
      answers: [most popular]
      case: most
      keyword: popular
    - text: Mum is the _ cook in our family. (good)
      answers: [best]
      case: add_est
      keyword: good
      hint:
        en: This adjective is irregular. Its superlative rhymes with “test”.
        zh: 這個形容詞不規則，它的最高級和「test」押韻。
