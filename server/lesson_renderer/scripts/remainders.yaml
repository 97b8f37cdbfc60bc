title:
  en: Sharing and remainders
  zh: 平均分和餘數
topics: [maths.division_facts, maths.division_remainders]
sections:
  idea:
    - caption:
        en: Dividing means sharing equally. Share 12 sweets on 3 plates.
        zh: 除法就是平均分。把 12 粒糖分成 3 碟。
      scene: counters
      headline: 12 ÷ 3 = ?
      pitch: 52
      colors: {coral: 12}
      groups:
        - [&empty {columns: 2}, *empty, *empty]
        - [{container: none, ones: 12, columns: 6}]
    - groups:
        - [&full {columns: 2, ones: 4, label: 4}, *full, *full]
        - [{container: none}]
    - caption:
        en: Each plate gets 4, because 3 × 4 = 12.
        zh: 每碟有 4 粒，因為 3 × 4 = 12。
      headline: 12 ÷ 3 = [4|green]
      mood: cheer
  example:
    - caption:
        en: Now share 14 sweets on 3 plates.
        zh: 現在把 14 粒糖分成 3 碟。
      scene: counters
      headline: 14 ÷ 3 = ?
      pitch: 52
      colors: {coral: 14}
      groups:
        - [*empty, *empty, *empty]
        - [{container: none, ones: 14, columns: 7}]
    - groups: &shared
        - [*full, *full, *full]
        - [{container: none, ones: 2, columns: 2}]
    - caption:
        en: 2 are left, too few to go round. They are the remainder.
        zh: 剩下 2 粒不夠再分，這就是餘數。
      colors: {coral: 12, yellow: 2}
      headline: 14 ÷ 3 = [4|green]…[2]
      mood: cheer
      is_poster: true
  mistake:
    - caption:
        en: Stop too soon, and the remainder is too big.
        zh: 太早停下來，餘數就會太大。
      headline: 14 ÷ 3 = [3|coral]…[5] ✗
      colors: {coral: 9, yellow: 5}
      groups:
        - [&short {columns: 2, ones: 3, label: 3}, *short, *short]
        - [{container: none, ones: 5}]
    - caption:
        en: With 5 left, every plate can have one more!
        zh: 剩下 5 粒，每碟還可以多分 1 粒！
      headline: 14 ÷ 3 = [4|green]…[2] ✓
      colors: {coral: 12, yellow: 2}
      groups: *shared
      mood: smile
  recap:
    - caption:
        en: The remainder is always less than the number you divide by.
        zh: 餘數一定要比除數小。
      scene: tiles
      rows: ["14 ÷ [3|blue] = [4|green]…[2]"]
    - caption:
        en: To check, multiply and add the remainder.
        zh: 驗算時先乘，再加上餘數。
      rows: ["14 ÷ [3|blue] = [4|green]…[2]", "[3|blue] × [4|green] + [2] = 14 ✓"]
