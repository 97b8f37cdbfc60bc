title:
  en: Split it to multiply
  zh: 分拆來乘
topics: [maths.multiplication, maths.long_multiplication]
sections:
  idea:
    - caption:
        en: 6 rows of 14 squares. That is a lot to count!
        zh: 每行 14 格，共有 6 行。逐格數太慢了！
      scene: grid
      headline: 14 × 6 = ?
      columns: 14
      rows: 6
      width: 588
      height: 252
      regions: [{color: purple, columns: 14, rows: 6}]
    - caption:
        en: Split 14 into 10 and 4. Now there are two easy parts.
        zh: 把 14 分成 10 和 4，兩部分都容易計算。
      headline: "[10|blue] × 6 + [4] × 6"
      regions: [&tens {color: blue, columns: 10, rows: 6}, &ones {color: yellow, first_column: 10, columns: 4, rows: 6}]
    - split_after: 10
      is_poster: true
  example:
    - caption:
        en: "Multiply the ones: 4 × 6 = 24."
        zh: 先乘個位：4 × 6 = 24。
      regions: [*tens, {<<: *ones, label: 24}]
      headline: "[10|blue] × 6 + [24]"
    - caption:
        en: "Multiply the ten: 10 × 6 = 60."
        zh: 再乘十位：10 × 6 = 60。
      regions: &both [{<<: *tens, label: 60}, {<<: *ones, label: 24}]
      headline: "[60|blue] + [24]"
    - caption:
        en: Put the parts back together. There are 84 squares!
        zh: 把兩部分合起來，共有 84 格！
      split_after: null
      headline: "[60|blue] + [24] = [84|green]"
      mood: cheer
  mistake:
    - caption:
        en: In columns, it is easy to lose the 2 tens in 24.
        zh: 用直式計算時，很容易漏了 24 的 2 個十。
      scene: column
      headline: 4 × 6 = [24]
      top: 14
      operator: ×
      bottom: 6
      answer: 64
      is_wrong: true
    - caption:
        en: Carry the 2. Multiply first, then add it.
        zh: 記得進 2。十位先乘，再加進位的數。
      headline: 1 × 6 + [2|purple] = 8
      notes: {1: 2}
      active_column: 1
      answer: 84
      is_wrong: false
      mood: smile
  recap:
    - caption:
        en: Bigger numbers work the same way. Split into tens and ones.
        zh: 較大的數也一樣，先分成十位和個位。
      scene: tiles
      headline: 23 × 12
      rows: ["23 × [12|purple]"]
    - rows: ["23 × [10|blue] + 23 × [2]"]
    - caption:
        en: Multiply each part, then add!
        zh: 分別相乘，再加起來！
      rows: ["[230|blue] + [46]"]
    - rows: ["[230|blue] + [46] = [276|green]"]
      headline: 23 × 12 = 276
