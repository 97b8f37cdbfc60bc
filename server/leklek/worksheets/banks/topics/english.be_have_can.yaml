instruction:
  en: Choose the right word and write it.
  zh: 選出正確的字，寫在空格內。
clue_question:
  en: Does “{keyword}” mean one, or more than one?
  zh: 「{keyword}」指一個，還是多於一個？
clue_hint:
  en: Picture who or what the sentence talks about, and count.
  zh: 想一想句子在說誰或甚麼，再數一數。
answer_question:
  en: Which of the words goes with “{keyword}”?
  zh: 哪一個字和「{keyword}」配合？
cases:
  singular:
    clue_answers: [one, singular, 一個, 單數]
    finding:
      en: “{keyword}” means one, like he, she or it.
      zh: 「{keyword}」是單數，和 he、she、it 一樣。
    hint:
      en: With he, she or it, choose the verb that ends in s.
      zh: he、she、it 要配以 s 結尾的動詞。
  plural:
    clue_answers: [more than one, more, many, plural, 多於一個, 多個, 眾數]
    finding:
      en: “{keyword}” means more than one.
      zh: 「{keyword}」是眾數。
    hint:
      en: Choose the verb that goes with “they”. It does not end in s.
      zh: 選出和「they」配合的動詞，它不以 s 結尾。
  speaker:
    clue_answers: [one, singular, 一個, 單數]
    finding:
      en: '“I” means one person: the speaker.'
      zh: 「I」指說話的人自己。
    hint:
      en: “I” never takes the verb for he or she. Think how you talk about yourself.
      zh: 「I」不會配 he 或 she 的動詞。想想你怎樣介紹自己。
questions_by_first_grade:
  P1:
    - text: I _ seven years old.
      answers: [am]
      distractors: [is, are]
      case: speaker
      keyword: I
    - text: She _ my teacher.
      answers: [is]
      distractors: [am, are]
      case: singular
      keyword: she
    - text: They _ in the playground.
      answers: [are]
      distractors: [am, is]
      case: plural
      keyword: they
    - text: The cat _ under the bed.
      answers: [is]
      distractors: [am, are]
      case: singular
      keyword: the cat
    - text: We _ good friends.
      answers: [are]
      distractors: [am, is]
      case: plural
      keyword: we
    - text: Tom and Ben _ tall.
      answers: [are]
      distractors: [am, is]
      case: plural
      keyword: Tom and Ben
    - text: My bag _ heavy.
      answers: [is]
      distractors: [am, are]
      case: singular
      keyword: my bag
    - text: The apples _ sweet.
      answers: [are]
      distractors: [am, is]
      case: plural
      keyword: the apples
    - text: I _ hungry.
      answers: [am]
      distractors: [is, are]
      case: speaker
      keyword: I
    - text: He _ a new bike.
      answers: [has]
      distractors: [have]
      case: singular
      keyword: he
    - text: I _ two sisters.
      answers: [have]
      distractors: [has]
      case: speaker
      keyword: I
    - text: Rabbits _ long ears.
      answers: [have]
      distractors: [has]
      case: plural
      keyword: rabbits
    - text: Mary _ short hair.
      answers: [has]
      distractors: [have]
      case: singular
      keyword: Mary
    - text: We _ a music lesson today.
      answers: [have]
      distractors: [has]
      case: plural
      keyword: we
    - text: My school _ a big hall.
      answers: [has]
      distractors: [have]
      case: singular
      keyword: my school
