instruction:
  en: How many strokes does the character have? Write a digit.
  zh: 這個字有多少畫？請用阿拉伯數字作答。
clue_question:
  en: 'What is the first stroke of “{keyword}”: horizontal, vertical, a slant or a dot?'
  zh: 「{keyword}」的起筆是橫、豎、撇，還是點？
clue_hint:
  en: Write it in the air, from top to bottom and left to right.
  zh: 在空中寫寫看：先上後下，先左後右。
answer_question:
  en: Keep writing, and count each time you lift your pen. How many strokes are there?
  zh: 繼續寫下去，每次提筆便數一數。共有多少畫？
cases:
  horizontal:
    clue_answers: [橫, horizontal, flat]
    finding:
      en: The first stroke is horizontal (橫).
      zh: 起筆是橫。
  vertical:
    clue_answers: [豎, 直, vertical]
    finding:
      en: The first stroke is vertical (豎).
      zh: 起筆是豎。
  slant:
    clue_answers: [撇, slant, slanting]
    finding:
      en: The first stroke is a slant (撇).
      zh: 起筆是撇。
  dot:
    clue_answers: [點, dot, a dot]
    finding:
      en: The first stroke is a dot (點).
      zh: 起筆是點。
questions_by_first_grade:
  K3:
    - text: 「人」字有_畫。
      answers: ['2', 二, 兩]
      case: slant
      keyword: 人
      hint:
        en: 'Count the strokes in order: 撇、捺.'
        zh: 按筆順數數看：撇、捺。
    - text: 「大」字有_畫。
      answers: ['3', 三]
      case: horizontal
      keyword: 大
      hint:
        en: 'Count the strokes in order: 橫、撇、捺.'
        zh: 按筆順數數看：橫、撇、捺。
    - text: 「口」字有_畫。
      answers: ['3', 三]
      case: vertical
      keyword: 口
      hint:
        en: 'Count the strokes in order: 豎、橫折、橫.'
        zh: 按筆順數數看：豎、橫折、橫。
    - text: 「山」字有_畫。
      answers: ['3', 三]
      case: vertical
      keyword: 山
      hint:
        en: 'Count the strokes in order: 豎、豎折、豎.'
        zh: 按筆順數數看：豎、豎折、豎。
    - text: 「木」字有_畫。
      answers: ['4', 四]
      case: horizontal
      keyword: 木
      hint:
        en: 'Count the strokes in order: 橫、豎、撇、捺.'
        zh: 按筆順數數看：橫、豎、撇、捺。
    - text: 「日」字有_畫。
      answers: ['4', 四]
      case: vertical
      keyword: 日
      hint:
        en: 'Count the strokes in order: 豎、橫折、橫、橫.'
        zh: 按筆順數數看：豎、橫折、橫、橫。
    - text: 「月」字有_畫。
      answers: ['4', 四]
      case: slant
      keyword: 月
      hint:
        en: 'Count the strokes in order: 撇、橫折鈎、橫、橫.'
        zh: 按筆順數數看：撇、橫折鈎、橫、橫。
    - text: 「手」字有_畫。
      answers: ['4', 四]
      case: slant
      keyword: 手
      hint:
        en: 'Count the strokes in order: 撇、橫、橫、豎鈎.'
        zh: 按筆順數數看：撇、橫、橫、豎鈎。
    - text: 「六」字有_畫。
      answers: ['4', 四]
      case: dot
      keyword: 六
      hint:
        en: 'Count the strokes in order: 點、橫、撇、點.'
        zh: 按筆順數數看：點、橫、撇、點。
    - text: 「白」字有_畫。
      answers: ['5', 五]
      case: slant
      keyword: 白
      hint:
        en: 'Count the strokes in order: 撇、豎、橫折、橫、橫.'
        zh: 按筆順數數看：撇、豎、橫折、橫、橫。
    - text: 「目」字有_畫。
      answers: ['5', 五]
      case: vertical
      keyword: 目
      hint:
        en: 'Count the strokes in order: 豎、橫折、橫、橫、橫.'
        zh: 按筆順數數看：豎、橫折、橫、橫、橫。
    - text: 「立」字有_畫。
      answers: ['5', 五]
      case: dot
      keyword: 立
      hint:
        en: 'Count the strokes in order: 點、橫、點、撇、橫.'
        zh: 按筆順數數看：點、橫、點、撇、橫。
    - text: 「早」字有_畫。
      answers: ['6', 六]
      case: vertical
      keyword: 早
      hint:
        en: 'Count the strokes in order: 豎、橫折、橫、橫、橫、豎.'
        zh: 按筆順數數看：豎、橫折、橫、橫、橫、豎。
    - text: 「百」字有_畫。
      answers: ['6', 六]
      case: horizontal
      keyword: 百
      hint:
        en: 'Count the strokes in order: 橫、撇、豎、橫折、橫、橫.'
        zh: 按筆順數數看：橫、撇、豎、橫折、橫、橫。
    - text: 「車」字有_畫。
      answers: ['7', 七]
      case: horizontal
      keyword: 車
      hint:
        en: 'Count the strokes in order: 橫、豎、橫折、橫、橫、橫、豎.'
        zh: 按筆順數數看：橫、豎、橫折、橫、橫、橫、豎。
