title:
  en: Adding pieces of the same size
  zh: 同分母分數加減
topics: [maths.fraction_basics, maths.like_fractions]
sections:
  idea:
    - caption:
        en: Cut one bar into 7 equal pieces. Each is one seventh.
        zh: 把一條紙條分成 7 等份，每份是七分之一。
      scene: bars
      headline: {en: One whole, zh: 一個整體}
      bars: [{parts: 1}]
    - headline: {en: 7 equal pieces, zh: 7 等份}
      bars: [{parts: 7}]
    - caption:
        en: The bottom number names the pieces. The top counts them.
        zh: 分母表示分成多少份，分子表示取了多少份。
      headline: {en: "[2|coral] of 7 equal pieces", zh: "7 等份 中的 [2|coral] 份"}
      bars: [{parts: 7, shaded: {coral: 2}, label: 2/7}]
  example:
    - caption:
        en: Let’s add 3 more sevenths. The pieces are the same size.
        zh: 再加七分之三。每一份都一樣大。
      headline: "[2/7|coral] + [3/7|blue] = ?"
      bars: [{parts: 7, shaded: {coral: 2}, label: 2/7}, {parts: 7, shaded: {blue: 3}, label: 3/7}]
      is_poster: true
    - caption:
        en: "Slide them together and count: 2 + 3 = 5 pieces."
        zh: 合起來數一數：2 + 3 = 5，共有 5 份。
      bars: [&sum {parts: 7, shaded: {coral: 2, blue: 3}, label: 5/7}, {parts: 7}]
    - headline: "[2/7|coral] + [3/7|blue] = [5/7|green]"
      mood: cheer
  mistake:
    - caption:
        en: Don’t add the bottom numbers too.
        zh: 不要把分母也加起來。
      headline: "[2/7|coral] + [3/7|blue] = [5/14] ✗"
      bars: [*sum, {parts: 14, shaded: {yellow: 5}, label: 5/14}]
    - caption:
        en: That makes every piece smaller. Half has gone!
        zh: 這樣每份都變小了，答案少了一半！
  recap:
    - caption:
        en: Same bottom number? Keep it, and add the tops.
        zh: 分母相同時，分母不變，分子相加。
      scene: tiles
      rows: ["2/7 + 3/7 = [5/7|green]"]
    - caption:
        en: Subtracting works the same way!
        zh: 減法也一樣，只把分子相減！
      rows: ["2/7 + 3/7 = [5/7|green]", "8/9 − 4/9 = [4/9|green]"]
