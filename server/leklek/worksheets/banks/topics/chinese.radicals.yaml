instruction:
  en: Write the radical of the character.
  zh: 寫出這個字的部首。
clue_question:
  en: 'Which part of “{keyword}” shows its meaning: left, right, top or bottom?'
  zh: 「{keyword}」字哪一部分表示意思：左、右、上，還是下？
clue_hint:
  en: Split the character in two. One part often gives only the sound.
  zh: 把字拆成兩部分，其中一部分通常只表示讀音。
answer_question:
  en: That part is the radical. What is it?
  zh: 那部分就是部首。它是甚麼？
cases:
  left:
    clue_answers: [left, 左, 左邊, 左面]
    finding:
      en: The left part shows the meaning.
      zh: 左面的部分表示意思。
  right:
    clue_answers: [right, 右, 右邊, 右面]
    finding:
      en: The right part shows the meaning.
      zh: 右面的部分表示意思。
  top:
    clue_answers: [top, 上, 上邊, 上面]
    finding:
      en: The top part shows the meaning.
      zh: 上面的部分表示意思。
  bottom:
    clue_answers: [bottom, 下, 下邊, 下面]
    finding:
      en: The bottom part shows the meaning.
      zh: 下面的部分表示意思。
questions_by_first_grade:
  P1:
    - text: 「樹」字的部首是_。
      answers: [木, 木部]
      case: left
      keyword: 樹
      hint:
        en: This radical is found in characters about trees and wood.
        zh: 這個部首的字，大多與樹和植物有關。
    - text: 「梨」字的部首是_。
      answers: [木, 木部]
      case: bottom
      keyword: 梨
      hint:
        en: This radical is found in characters about trees and wood.
        zh: 這個部首的字，大多與樹和植物有關。
    - text: 「唱」字的部首是_。
      answers: [口, 口部]
      case: left
      keyword: 唱
      hint:
        en: This radical is found in characters about the mouth.
        zh: 這個部首的字，大多與嘴巴有關。
    - text: 「吃」字的部首是_。
      answers: [口, 口部]
      case: left
      keyword: 吃
      hint:
        en: This radical is found in characters about the mouth.
        zh: 這個部首的字，大多與嘴巴有關。
    - text: 「妹」字的部首是_。
      answers: [女, 女部]
      case: left
      keyword: 妹
      hint:
        en: This radical is found in characters about women.
        zh: 這個部首的字，大多與媽媽、姐姐這類人有關。
    - text: 「晴」字的部首是_。
      answers: [日, 日部]
      case: left
      keyword: 晴
      hint:
        en: This radical is found in characters about the sun and time.
        zh: 這個部首的字，大多與太陽和時間有關。
    - text: 「星」字的部首是_。
      answers: [日, 日部]
      case: top
      keyword: 星
      hint:
        en: This radical is found in characters about the sun and time.
        zh: 這個部首的字，大多與太陽和時間有關。
    - text: 「睛」字的部首是_。
      answers: [目, 目部]
      case: left
      keyword: 睛
      hint:
        en: This radical is found in characters about the eyes.
        zh: 這個部首的字，大多與眼睛有關。
    - text: 「燈」字的部首是_。
      answers: [火, 火部]
      case: left
      keyword: 燈
      hint:
        en: This radical is found in characters about heat and burning.
        zh: 這個部首的字，大多與燃燒有關。
    - text: 「蝦」字的部首是_。
      answers: [虫, 虫部]
      case: left
      keyword: 蝦
      hint:
        en: This radical is found in characters about insects and small creatures.
        zh: 這個部首的字，大多與昆蟲和小動物有關。
    - text: 「雪」字的部首是_。
      answers: [雨, 雨部]
      case: top
      keyword: 雪
      hint:
        en: This radical is found in characters about the weather.
        zh: 這個部首的字，大多與天氣有關。
    - text: 「想」字的部首是_。
      answers: [心, 心部]
      case: bottom
      keyword: 想
      hint:
        en: This radical is found in characters about thoughts and feelings.
        zh: 這個部首的字，大多與思想感情有關。
    - text: 「忘」字的部首是_。
      answers: [心, 心部]
      case: bottom
      keyword: 忘
      hint:
        en: This radical is found in characters about thoughts and feelings.
        zh: 這個部首的字，大多與思想感情有關。
    - text: 「鴨」字的部首是_。
      answers: [鳥, 鳥部]
      case: right
      keyword: 鴨
      hint:
        en: This radical is found in characters about birds.
        zh: 這個部首的字，大多與有羽毛的動物有關。
    - text: 「岩」字的部首是_。
      answers: [山, 山部]
      case: top
      keyword: 岩
      hint:
        en: This radical is found in characters about hills.
        zh: 這個部首的字，大多與高峯有關。
