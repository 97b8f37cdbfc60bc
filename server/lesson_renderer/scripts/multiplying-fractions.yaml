title:
  en: A part of a part
  zh: 分數乘法
topics: [maths.fraction_multiplication]
sections:
  idea:
    - caption:
        en: This cake is cut into quarters.
        zh: 把一個蛋糕分成 4 等份。
      scene: grid
      columns: 4
      rows: 1
      width: 480
      height: 260
      headline: 3/4 × 1/2 = ?
    - caption:
        en: Three quarters have icing.
        zh: 其中 3 份塗了忌廉。
      regions: [{color: yellow, columns: 3, rows: 1}]
      headline: "[3/4] × 1/2 = ?"
    - caption:
        en: “Times a half” means “take half of it”.
        zh: 乘以二分之一，就是取它的一半。
      headline: "[3/4] × [1/2|green] = ?"
  example:
    - caption:
        en: "Cut the cake in half the other way: 4 × 2 = 8 pieces."
        zh: 再橫切一刀：4 × 2 = 8，共有 8 小塊。
      rows: 2
      regions: [&icing {color: yellow, columns: 3, rows: 2}]
    - caption:
        en: "Take half of the iced part: 3 × 1 = 3 pieces."
        zh: 取忌廉部分的一半：3 × 1 = 3，共有 3 小塊。
      regions: &half [*icing, {color: green, columns: 3, rows: 1}]
    - caption:
        en: That is 3 out of 8. Three eighths!
        zh: 8 塊中的 3 塊，就是八分之三！
      headline: "[3/4] × [1/2|green] = [3/8|green]"
      mood: cheer
      is_poster: true
  mistake:
    - caption:
        en: Don’t keep the bottom number, as you do when adding.
        zh: 乘法和加法不同，分母不可以照抄。
      headline: 3/4 × 1/2 = [3/4|coral] ✗
      regions: [{color: coral, columns: 3, rows: 2}]
    - caption:
        en: Half of something must be smaller than it was!
        zh: 取了一半，答案一定比原來小！
      headline: 3/4 × 1/2 = [3/8|green] ✓
      regions: *half
      mood: smile
  recap:
    - caption:
        en: Top times top. Bottom times bottom. Then simplify!
        zh: 分子乘分子，分母乘分母，最後約簡！
      scene: tiles
      rows: ["2/3 × 3/5"]
    - rows: ["2/3 × 3/5 = [6/15]"]
    - rows: ["2/3 × 3/5 = [6/15] = [2/5|green]"]
