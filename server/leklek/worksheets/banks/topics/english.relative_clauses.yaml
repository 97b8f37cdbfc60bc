instruction:
  en: Write “who”, “which”, “whose” or “where”.
  zh: 填上「who」、「which」、「whose」或「where」。
clue_question:
  en: 'What does the missing word stand for: a person, a thing, an owner, or “in that place”?'
  zh: 漏掉的字代表人、事物、物主，還是地點？
clue_hint:
  en: Make the clause a sentence of its own. Does it need he or she, it, his or her, or there?
  zh: 把子句改成獨立的句子，它需要 he／she、it、his／her，還是 there？
answer_question:
  en: So which relative word do we need?
  zh: 那麼應該用哪一個關係詞？
cases:
  person:
    clue_answers: [person, a person, people, 人]
    finding:
      en: 'It stands for a person: “{keyword}”.'
      zh: 它代表人：「{keyword}」。
    hint:
      en: Use the word that also asks about a person.
      zh: 用那個也可以用來問「誰」的字。
  thing:
    clue_answers: [thing, a thing, 事物, 物]
    finding:
      en: 'It stands for a thing: “{keyword}”.'
      zh: 它代表事物：「{keyword}」。
    hint:
      en: Use the word that also asks someone to choose between things.
      zh: 用那個也可以用來問「哪一個」的字。
  owner:
    clue_answers: [owner, an owner, 物主]
    finding:
      en: The noun after the gap belongs to the {keyword}.
      zh: 空格後面的名詞屬於「{keyword}」。
    hint:
      en: Use the word that replaces his, her or their.
      zh: 用那個可以代替 his、her 或 their 的字。
  place:
    clue_answers: [place, a place, in that place, 地點, 地方]
    finding:
      en: 'The clause tells us what happens in that place: the {keyword}.'
      zh: 子句說明在「{keyword}」這個地點發生的事。
    hint:
      en: Use the word that also asks about a place.
      zh: 用那個也可以用來問「哪裏」的字。
questions_by_first_grade:
  S1:
    - text: The girl _ sits next to me is from Macau.
      answers: [who]
      case: person
      keyword: girl
    - text: A vet is a doctor _ treats animals.
      answers: [who]
      case: person
      keyword: doctor
    - text: My uncle, _ lives in Canada, is visiting us.
      answers: [who]
      case: person
      keyword: uncle
    - text: Students _ arrive late must report to the office.
      answers: [who]
      case: person
      keyword: Students
    - text: This is the bus _ goes to Stanley.
      answers: [which]
      case: thing
      keyword: bus
    - text: The phone _ I bought last week is broken.
      answers: [which]
      case: thing
      keyword: phone
    - text: The Peak Tram, _ opened in 1888, is still running.
      answers: [which]
      case: thing
      keyword: Tram
    - text: We visited a museum _ has a dinosaur skeleton.
      answers: [which]
      case: thing
      keyword: museum
    - text: That is the boy _ father is a pilot.
      answers: [whose]
      case: owner
      keyword: boy
    - text: I met a writer _ books are very popular.
      answers: [whose]
      case: owner
      keyword: writer
    - text: The woman _ bag was stolen called the police.
      answers: [whose]
      case: owner
      keyword: woman
    - text: This is the village _ my grandmother was born.
      answers: [where]
      case: place
      keyword: village
    - text: The restaurant _ we had lunch was crowded.
      answers: [where]
      case: place
      keyword: restaurant
    - text: Is there a shop _ I can buy stamps?
      answers: [where]
      case: place
      keyword: shop
    - text: We went back to the beach _ we first met.
      answers: [where]
      case: place
      keyword: beach
