title:
  en: Where does the point go?
  zh: 小數乘法
topics: [maths.decimal_multiplication]
sections:
  idea:
    - caption:
        en: This square is one whole. One strip is a tenth.
        zh: 整個正方形是 1，一直行是 0.1。
      scene: grid
      columns: 10
      rows: 1
      headline: "[0.1]"
    - regions: [{color: yellow, columns: 1, rows: 1}]
    - caption:
        en: "A tenth of a tenth is tiny: one hundredth."
        zh: 0.1 的十分之一很小，只有 0.01。
      rows: 10
      regions: [{color: yellow, columns: 1, rows: 10}, {color: green, columns: 1, rows: 1}]
      headline: "[0.1] × 0.1 = [0.01|green]"
  example:
    - caption:
        en: Try 0.3 × 0.2. Start with three tenths.
        zh: 試試 0.3 × 0.2。先塗 3 直行。
      headline: "[0.3] × 0.2 = ?"
      regions: [&strips {color: yellow, columns: 3, rows: 10}]
    - caption:
        en: "Take two tenths of that: 3 × 2 = 6 small squares."
        zh: 再取它的十分之二：3 × 2 = 6，共有 6 小格。
      regions: [*strips, {color: green, columns: 3, rows: 2}]
    - caption:
        en: Six hundredths is 0.06.
        zh: 6 個 0.01，就是 0.06。
      headline: "[0.3] × 0.2 = [0.06|green]"
      mood: cheer
      is_poster: true
  mistake:
    - caption:
        en: 0.6 would be 60 small squares. Ten times too many!
        zh: 0.6 是 60 小格，是正確答案的 10 倍！
      headline: "[0.3] × 0.2 = [0.6|coral] ✗"
      regions: [{color: coral, columns: 6, rows: 10}]
  recap:
    - caption:
        en: Multiply as if there were no points.
        zh: 先當作整數相乘。
      scene: tiles
      rows: ["3 × 2 = 6"]
    - caption:
        en: "Then count the decimal places: one and one make two!"
        zh: 再數小數位：一位加一位，答案有兩位小數！
      rows: ["3 × 2 = 6", "0.[3] × 0.[2|blue] = 0.[0][6|blue]"]
