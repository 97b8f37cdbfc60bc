title:
  en: Share the tens first
  zh: 除法由高位開始
topics: [maths.long_division, maths.division_two_digits]
sections:
  idea:
    - caption:
        en: "Four friends share 52 dollars: 5 tens and 2 ones."
        zh: 4 個朋友平分 52 元：5 個十元和 2 個一元。
      scene: counters
      headline: 52 ÷ 4 = ?
      pitch: 56
      colors: {blue: 12}
      groups:
        - [&empty {columns: 2}, *empty, *empty, *empty]
        - [{container: none, tens: 5, ones: 2, columns: 7}]
      is_poster: true
    - caption:
        en: To divide a big number, share the biggest coins first.
        zh: 除較大的數，要由最高位開始分。
  example:
    - caption:
        en: Each friend gets 1 ten. One ten is left over.
        zh: 每人分得 1 個十元，還剩下 1 個。
      headline: 5 ÷ 4 = [1]…1
      groups:
        - &tens [&ten {columns: 2, tens: 1, label: 10}, *ten, *ten, *ten]
        - [{container: none, tens: 1, ones: 2, columns: 3}]
    - caption:
        en: Change it into ten ones. Now there are 12 ones.
        zh: 把它換成 10 個一元，現在共有 12 個一元。
      headline: 10 + 2 = 12
      groups: [*tens, [{container: none, ones: 12, columns: 6}]]
    - caption:
        en: Share the ones. Each friend gets 3 more.
        zh: 再分一元，每人多得 3 個。
      headline: 12 ÷ 4 = [3|blue]
      groups:
        - [&share {columns: 2, tens: 1, ones: 3, label: 13}, *share, *share, *share]
        - [{container: none}]
    - headline: 52 ÷ 4 = [1][3|blue]
      mood: cheer
  mistake:
    - caption:
        en: Don’t drop the ten that was left over.
        zh: 十位餘下的 1，不可以漏掉。
      scene: tiles
      rows: ["52 ÷ 4 = [10…2|coral] ✗"]
    - caption:
        en: Multiply to check. Ten dollars have gone missing!
        zh: 用乘法驗算，就知道少了 10 元！
      rows: ["52 ÷ 4 = [10…2|coral] ✗", "10 × 4 + 2 = [42|coral]"]
  recap:
    - caption:
        en: Divide from the left. Pass what is left over to the next digit!
        zh: 由左至右逐位除，餘數和下一位合起來，再繼續除！
      scene: tiles
      rows: ["5 ÷ 4 = [1]…[1|purple]"]
    - rows: ["5 ÷ 4 = [1]…[1|purple]", "[1|purple]2 ÷ 4 = [3|blue]"]
    - rows: ["5 ÷ 4 = [1]…[1|purple]", "[1|purple]2 ÷ 4 = [3|blue]", "52 ÷ 4 = [1][3|blue] ✓"]
