instruction:
  en: Write the verb in the present perfect tense.
  zh: 用現在完成式寫出括號內的動詞。
clue_question:
  en: 'Which helping verb goes with this subject: “has” or “have”?'
  zh: 這個主語要配哪個助動詞：「has」還是「have」？
clue_hint:
  en: Could you replace the subject with he, she or it?
  zh: 主語可以換成 he、she 或 it 嗎？
answer_question:
  en: Now add the past participle of “{keyword}”. What goes in the gap?
  zh: 再加上「{keyword}」的過去分詞，空格應該填甚麼？
cases:
  has:
    clue_answers: [has]
    finding:
      en: The subject is he, she or it, so the helping verb ends in s.
      zh: 主語是第三人稱單數，助動詞以 s 結尾。
    hint:
      en: Write the helping verb, then the past participle, which ends in -ed.
      zh: 先寫助動詞，再寫以 -ed 結尾的過去分詞。
  have:
    clue_answers: [have]
    finding:
      en: The subject is not he, she or it, so the helping verb keeps its base form.
      zh: 主語不是第三人稱單數，助動詞用原形。
    hint:
      en: Write the helping verb, then the past participle, which ends in -ed.
      zh: 先寫助動詞，再寫以 -ed 結尾的過去分詞。
questions_by_first_grade:
  P5:
    - text: I _ my homework already. (finish)
      answers: [have finished, ’ve finished]
      case: have
      keyword: finish
    - text: She _ here since 2020. (live)
      answers: [has lived, ’s lived]
      case: has
      keyword: live
    - text: We _ the museum twice. (visit)
      answers: [have visited, ’ve visited]
      case: have
      keyword: visit
    - text: Tom _ the piano for five years. (play)
      answers: [has played]
      case: has
      keyword: play
    - text: The rain _, so we can go out. (stop)
      answers: [has stopped]
      case: has
      keyword: stop
    - text: They _ at the airport. (arrive)
      answers: [have arrived, ’ve arrived]
      case: have
      keyword: arrive
    - text: I _ that film three times. (see)
      answers: [have seen, ’ve seen]
      case: have
      keyword: see
      hint:
        en: Write the helping verb, then the past participle, which rhymes with “green”.
        zh: 先寫助動詞，再寫過去分詞；它和「green」押韻。
    - text: Ken _ all the biscuits. (eat)
      answers: [has eaten]
      case: has
      keyword: eat
      hint:
        en: Write the helping verb, then the past participle, which rhymes with “beaten”.
        zh: 先寫助動詞，再寫過去分詞；它和「beaten」押韻。
    - text: My parents _ to Japan twice. (be)
      answers: [have been]
      case: have
      keyword: be
      hint:
        en: Write the helping verb, then the past participle, which rhymes with “seen”.
        zh: 先寫助動詞，再寫過去分詞；它和「seen」押韻。
    - text: Amy _ her Octopus card. (lose)
      answers: [has lost]
      case: has
      keyword: lose
      hint:
        en: Write the helping verb, then the past participle, which rhymes with “cost”.
        zh: 先寫助動詞，再寫過去分詞；它和「cost」押韻。
    - text: We _ each other for six years. (know)
      answers: [have known, ’ve known]
      case: have
      keyword: know
      hint:
        en: Write the helping verb, then the past participle, which rhymes with “grown”.
        zh: 先寫助動詞，再寫過去分詞；它和「grown」押韻。
    - text: He _ two storybooks so far. (write)
      answers: [has written, ’s written]
      case: has
      keyword: write
      hint:
        en: Write the helping verb, then the past participle, which rhymes with “kitten”.
        zh: 先寫助動詞，再寫過去分詞；它和「kitten」押韻。
    - text: Someone _ the window. (break)
      answers: [has broken]
      case: has
      keyword: break
      hint:
        en: Write the helping verb, then the past participle, which rhymes with “spoken”.
        zh: 先寫助動詞，再寫過去分詞；它和「spoken」押韻。
    - text: You _ a good job. (do)
      answers: [have done, ’ve done]
      case: have
      keyword: do
      hint:
        en: Write the helping verb, then the past participle, which rhymes with “fun”.
        zh: 先寫助動詞，再寫過去分詞；它和「fun」押韻。
    - text: Our team _ four matches this year. (win)
      answers: [has won, have won]
      case: has
      keyword: win
      hint:
        en: Write the helping verb, then the past participle, which rhymes with “sun”.
        zh: 先寫助動詞，再寫過去分詞；它和「sun」押韻。
