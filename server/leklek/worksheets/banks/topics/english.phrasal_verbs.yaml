instruction:
  en: Choose the word that completes the phrasal verb.
  zh: 選出適當的字，完成短語動詞。
clue_question:
  en: Which verb does the missing word belong to?
  zh: 漏掉的字和哪一個動詞配搭？
clue_hint:
  en: Look at the verb before the gap.
  zh: 看看空格前面的動詞。
answer_question:
  en: Which option gives “{keyword}” the meaning that the sentence needs?
  zh: 哪個選項和「{keyword}」配搭後切合句意？
cases:
  default:
    clue_answers: ['{keyword}']
    finding:
      en: The phrasal verb is built on “{keyword}”, and the next word changes its meaning.
      zh: 短語動詞由「{keyword}」組成，後面的字會改變它的意思。
questions_by_first_grade:
  S3:
    - text: The match was called _ because of the typhoon.
      answers: ['off']
      distractors: [up, in]
      keyword: called
      hint:
        en: We need the phrasal verb that means “cancel”.
        zh: 要找的短語動詞，意思是「取消」。
    - text: My father gave _ smoking last year.
      answers: [up]
      distractors: [out, away]
      keyword: gave
      hint:
        en: We need the phrasal verb that means “stop a habit”.
        zh: 要找的短語動詞，意思是「戒掉」。
    - text: She turned _ the job offer because the pay was low.
      answers: [down]
      distractors: ['on', up]
      keyword: turned
      hint:
        en: We need the phrasal verb that means “reject”.
        zh: 要找的短語動詞，意思是「拒絕」。
    - text: The police are looking _ the cause of the fire.
      answers: [into]
      distractors: [after, up]
      keyword: looking
      hint:
        en: We need the phrasal verb that means “investigate”.
        zh: 要找的短語動詞，意思是「調查」。
    - text: Researchers carried _ a survey on screen time.
      answers: [out]
      distractors: ['off', over]
      keyword: carried
      hint:
        en: We need the phrasal verb that means “conduct”.
        zh: 要找的短語動詞，意思是「進行」。
    - text: The minibus broke _ in the tunnel.
      answers: [down]
      distractors: [out, in]
      keyword: broke
      hint:
        en: We need the phrasal verb that means “stop working”.
        zh: 要找的短語動詞，意思是「發生故障」。
    - text: 'He takes _ his mother: both are very patient.'
      answers: [after]
      distractors: [over, 'off']
      keyword: takes
      hint:
        en: We need the phrasal verb that means “resemble a relative”.
        zh: 要找的短語動詞，意思是「與長輩相似」。
    - text: I came _ an old photo while tidying my desk.
      answers: [across]
      distractors: [along, round]
      keyword: came
      hint:
        en: We need the phrasal verb that means “find by chance”.
        zh: 要找的短語動詞，意思是「偶然發現」。
    - text: The internet has brought _ huge changes.
      answers: [about]
      distractors: [up, down]
      keyword: brought
      hint:
        en: We need the phrasal verb that means “cause”.
        zh: 要找的短語動詞，意思是「導致」。
    - text: We have run _ of printer paper.
      answers: [out]
      distractors: ['off', away]
      keyword: run
      hint:
        en: We need the phrasal verb that means “have none left”.
        zh: 要找的短語動詞，意思是「用完」。
    - text: They set _ a charity to help the elderly.
      answers: [up]
      distractors: ['off', back]
      keyword: set
      hint:
        en: We need the phrasal verb that means “establish”.
        zh: 要找的短語動詞，意思是「成立」。
    - text: Stop putting _ your revision until the last minute.
      answers: ['off']
      distractors: [out, 'on']
      keyword: putting
      hint:
        en: We need the phrasal verb that means “postpone”.
        zh: 要找的短語動詞，意思是「拖延」。
    - text: Food waste accounts _ about a third of our rubbish.
      answers: [for]
      distractors: [to, with]
      keyword: accounts
      hint:
        en: We need the phrasal verb that means “form a share of”.
        zh: 要找的短語動詞，意思是「佔」。
    - text: How do you cope _ exam stress?
      answers: [with]
      distractors: [for, at]
      keyword: cope
      hint:
        en: We need the phrasal verb that means “manage something difficult”.
        zh: 要找的短語動詞，意思是「應付」。
    - text: The manager will take _ the company when the owner retires.
      answers: [over]
      distractors: [after, 'off']
      keyword: take
      hint:
        en: We need the phrasal verb that means “gain control of”.
        zh: 要找的短語動詞，意思是「接管」。
