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
  add_ed:
    clue_answers: [past, in the past, finished, 過去, 已經過去]
    finding:
      en: The time words show that it happened in the past.
      zh: 時間詞顯示事情在過去發生。
    hint:
      en: Most verbs just add -ed.
      zh: 大部分動詞只要加 -ed。
  add_d:
    clue_answers: [past, in the past, finished, 過去, 已經過去]
    finding:
      en: The time words show that it happened in the past.
      zh: 時間詞顯示事情在過去發生。
    hint:
      en: The verb already ends in e, so add only -d.
      zh: 動詞已經以 e 結尾，只要加 -d。
  y_to_ied:
    clue_answers: [past, in the past, finished, 過去, 已經過去]
    finding:
      en: The time words show that it happened in the past.
      zh: 時間詞顯示事情在過去發生。
    hint:
      en: After a consonant, change y to i and add -ed.
      zh: 輔音後面的 y 要改成 i，再加 -ed。
  double:
    clue_answers: [past, in the past, finished, 過去, 已經過去]
    finding:
      en: The time words show that it happened in the past.
      zh: 時間詞顯示事情在過去發生。
    hint:
      en: After one short vowel, double the last letter and add -ed.
      zh: 短元音後面的最後一個字母要重複，再加 -ed。
questions_by_first_grade:
  P2:
    - text: We _ Grandma last Sunday. (visit)
      answers: [visited]
      case: add_ed
      keyword: visit
    - text: Ben _ basketball yesterday. (play)
      answers: [played]
      case: add_ed
      keyword: play
    - text: I _ a film last night. (watch)
      answers: [watched]
      case: add_ed
      keyword: watch
    - text: Mum _ fish yesterday evening. (cook)
      answers: [cooked]
      case: add_ed
      keyword: cook
    - text: It _ heavily two days ago. (rain)
      answers: [rained]
      case: add_ed
      keyword: rain
    - text: She _ her room last weekend. (clean)
      answers: [cleaned]
      case: add_ed
      keyword: clean
    - text: They _ in Tai Po three years ago. (live)
      answers: [lived]
      case: add_d
      keyword: live
    - text: Amy _ at the party last week. (dance)
      answers: [danced]
      case: add_d
      keyword: dance
    - text: We _ a cake yesterday. (bake)
      answers: [baked]
      case: add_d
      keyword: bake
    - text: The baby _ last night. (cry)
      answers: [cried]
      case: y_to_ied
      keyword: cry
    - text: Dad _ my bag yesterday. (carry)
      answers: [carried]
      case: y_to_ied
      keyword: carry
    - text: I _ for the test last night. (study)
      answers: [studied]
      case: y_to_ied
      keyword: study
    - text: The bus _ here a minute ago. (stop)
      answers: [stopped]
      case: double
      keyword: stop
    - text: Tom _ his cup yesterday. (drop)
      answers: [dropped]
      case: double
      keyword: drop
    - text: We all _ after the show last Friday. (clap)
      answers: [clapped]
      case: double
      keyword: clap
