title:
  en: Per cent means out of 100
  zh: 認識百分數
topics: [maths.percentages, maths.number_conversion]
sections:
  idea:
    - caption:
        en: Per cent means “out of 100”. Here are 100 squares.
        zh: 把整體分成 100 份，每份就是 1%。
      scene: grid
      columns: 10
      rows: 10
      regions: [{color: blue, columns: 1, rows: 1}]
      headline: "[1%|blue] = 1/100"
    - caption:
        en: Shade 20 of them. That is 20%, or 0.2.
        zh: 把 100 格中的 20 格塗色，就是 20%，即是 0.2。
      regions: [{color: blue, columns: 2, rows: 10}]
      headline: "[20%|blue] = 20/100 = 0.2"
      is_poster: true
    - caption:
        en: Five of these fill the square. So 20% is one fifth.
        zh: 5 個 20% 剛好填滿，所以 20% 是五分之一。
      headline: "[20%|blue] = 20/100 = 1/5"
      regions:
        - {color: blue, columns: 2, rows: 10}
        - {color: green, first_column: 2, columns: 2, rows: 10}
        - {color: yellow, first_column: 4, columns: 2, rows: 10}
        - {color: coral, first_column: 6, columns: 2, rows: 10}
        - {color: purple, first_column: 8, columns: 2, rows: 10}
  example:
    - caption:
        en: What is 20% of 30 marbles?
        zh: 30 粒波子的 20% 是多少？
      scene: counters
      headline: 30 × [20%|blue] = ?
      pitch: 48
      colors: {purple: 30}
      groups: [[{ones: 30, columns: 10}]]
    - caption:
        en: Make 5 equal groups. Each group is 20%.
        zh: 平均分成 5 組，每組佔 20%。
      groups: [[&fifth {ones: 6, columns: 2, label: 20%}, *fifth, *fifth, *fifth, *fifth]]
    - caption:
        en: One group has 6 marbles!
        zh: 一組有 6 粒波子！
      colors: {blue: 6, purple: 24}
      headline: 30 × [20%|blue] = [6|green]
      mood: cheer
  mistake:
    - caption:
        en: 20% is not 20. We only have 30 marbles!
        zh: 20% 不等於 20。波子一共只有 30 粒！
      headline: 30 × [20%|blue] = [600|coral] ✗
  recap:
    - caption:
        en: Write the percentage over 100. Then multiply!
        zh: 先把百分數化成分數，分母是 100，然後相乘！
      scene: tiles
      rows: ["30 × [20%|blue]"]
    - rows: ["30 × [20/100|blue]"]
    - rows: ["30 × [20/100|blue] = [6|green]"]
