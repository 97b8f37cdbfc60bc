title:
  en: Which part comes first?
  zh: 先乘除，後加減
topics: [maths.order_of_operations, maths.mixed_addition_subtraction]
sections:
  idea:
    - caption:
        en: Here are 2 loose sweets, and 3 bags of 4.
        zh: 這裏有 2 粒糖，另有 3 包，每包 4 粒。
      scene: counters
      headline: "[2|coral] + [4 × 3|blue]"
      colors: {coral: 2, blue: 12}
      groups: [[&loose {container: none, ones: 2, columns: 1, label: 2}, &bag {ones: 4, columns: 2, label: 4}, *bag, *bag]]
      is_poster: true
    - caption:
        en: Count the bags first. Multiply before you add!
        zh: 先算包裏的糖。先乘，然後才加！
      headline: "[2|coral] + [12|blue]"
      groups: [[*loose, {ones: 12, columns: 6, label: 12}]]
    - headline: "[2|coral] + [12|blue] = [14|green]"
      mood: cheer
  example:
    - caption:
        en: Brackets always go first.
        zh: 有括號，要最先計算。
      scene: tiles
      headline: 20 − (1 + 3) × 2 = ?
      rows: ["20 − [(1 + 3)|purple] × 2"]
    - rows: ["20 − [4|purple] × 2"]
    - caption:
        en: Next, multiply or divide.
        zh: 然後計算乘或除。
      rows: ["20 − [4 × 2|blue]"]
    - rows: ["20 − [8|blue]"]
    - caption:
        en: Add or subtract last. The answer is 12!
        zh: 最後計算加或減。答案是 12！
      rows: ["[20 − 8]"]
    - rows: ["[12|green]"]
      headline: 20 − (1 + 3) × 2 = 12
      mood: cheer
  mistake:
    - caption:
        en: Don’t just start on the left. That puts the loose sweets in every bag!
        zh: 不要一見加號就先加，這樣每包都多了 2 粒！
      scene: tiles
      rows: ["[2 + 4|coral] × 3 = 18 ✗"]
    - rows: ["[2 + 4|coral] × 3 = 18 ✗", "2 + [4 × 3|blue] = 14 ✓"]
  recap:
    - caption:
        en: Brackets first. Then multiply and divide. Then add and subtract.
        zh: 先算括號，再算乘除，最後算加減。
      scene: tiles
      rows: ["[(  )|purple]"]
    - rows: ["[(  )|purple] → [× ÷|blue]"]
    - rows: ["[(  )|purple] → [× ÷|blue] → [+ −]"]
    - caption:
        en: Signs of the same colour? Work from left to right.
        zh: 同一級的運算，由左至右計算。
      rows: ["[(  )|purple] → [× ÷|blue] → [+ −]", "[9 − 4] + 2 = 7"]
