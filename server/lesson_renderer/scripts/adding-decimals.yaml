title:
  en: Line up the points
  zh: 小數點要對齊
topics: [maths.decimal_addition_subtraction, maths.decimal_basics]
sections:
  idea:
    - caption:
        en: This square is one whole. 0.5 is five tenths of it.
        zh: 整個正方形是 1。0.5 是十分之五。
      scene: grid
      columns: 10
      rows: 10
      headline: 0.[5|blue] = 5/10
    - regions: [{color: blue, columns: 5, rows: 10}]
      is_poster: true
    - caption:
        en: 0.05 is only five hundredths. A digit’s place sets its size!
        zh: 0.05 只是百分之五。位置不同，數值就不同！
      headline: 0.0[5|blue] = 5/100
      regions: [{color: blue, columns: 1, rows: 5}]
  example:
    - caption:
        en: These points are not in line, so the places don’t match.
        zh: 小數點沒有對齊，數位就對不上。
      scene: column
      headline: 2.5 + 1.34 = ?
      top: "2.5"
      operator: +
      bottom: "1.34"
      active_column: 2
    - caption:
        en: Slide until the points line up. Fill the gap with a zero.
        zh: 移一移，對齊小數點，再在空位補 0。
      top: "2.5_"
    - top: "2.50"
    - caption:
        en: Add from the right as usual. The point drops straight down.
        zh: 照常由右至左相加，答案的小數點也要對齊。
      active_column: 0
      answer: "4"
    - {active_column: 1, answer: "84"}
    - {active_column: 3, answer: "3.84", headline: "2.5 + 1.34 = [3.84|green]", mood: cheer}
  mistake:
    - caption:
        en: Line up the last digits, and you add tenths to hundredths.
        zh: 如果只對齊最右的數字，十分位就加到百分位了。
      headline: 2.5 + 1.34 = [1.59|coral] ✗
      top: "2.5"
      answer: "1.59"
      active_column: 0
      is_wrong: true
    - caption:
        en: That answer is even smaller than 2.5!
        zh: 答案竟然比 2.5 還要小！
  recap:
    - caption:
        en: Adding or subtracting? Line up the points first!
        zh: 小數加減，先對齊小數點！
      scene: column
      headline: 4.75 − 1.2 = ?
      top: "4.75"
      operator: −
      bottom: "1.2"
      active_column: 2
    - bottom: "1.2_"
    - {bottom: "1.20", answer: "3.55", headline: "4.75 − 1.2 = [3.55|green]"}
