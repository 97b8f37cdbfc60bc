title:
  en: How many pieces fit?
  zh: 分數除法
topics: [maths.fraction_division]
sections:
  idea:
    - caption:
        en: Dividing asks how many fit. How many sixths fit in one whole?
        zh: 除法是問「有多少個」。1 裏面有多少個六分之一？
      scene: bars
      headline: 1 ÷ [1/6|blue] = ?
      bars: [{parts: 1, shaded: {coral: 1}, label: 1}, &sixth {parts: 6, shaded: {blue: 1}, label: 1/6}]
    - caption:
        en: Six! So dividing by a sixth is the same as multiplying by 6.
        zh: 有 6 個！所以除以六分之一，就等於乘以 6。
      bars: [{parts: 6, shaded: {coral: 6}, label: 1}, *sixth]
    - headline: 1 ÷ [1/6|blue] = 1 × [6|blue]
  example:
    - caption:
        en: How many sixths fit in two thirds?
        zh: 三分之二裏面，有多少個六分之一？
      headline: "[2/3|coral] ÷ [1/6|blue] = ?"
      bars: [{parts: 3, shaded: {coral: 2}, label: 2/3}, *sixth]
      is_poster: true
    - caption:
        en: Cut it into sixths and count. Four fit!
        zh: 分成 6 等份數一數，有 4 個！
      bars: [{parts: 6, shaded: {coral: 4}, label: 4/6}, *sixth]
    - headline: "[2/3|coral] ÷ [1/6|blue] = [4|green]"
    - caption:
        en: Flip the second fraction and multiply. You get 4 again!
        zh: 把除數上下倒轉再相乘，答案同樣是 4！
      headline: "[2/3|coral] × [6/1|blue] = [4|green]"
      mood: cheer
  mistake:
    - caption:
        en: Never flip the first fraction. Only the one you divide by!
        zh: 不要倒轉被除數，只可以倒轉除數！
      scene: tiles
      rows: ["2/3 ÷ 1/6 = [3/2|coral] × 1/6 ✗"]
  recap:
    - caption:
        en: Keep the first fraction. Change ÷ to ×. Flip the second!
        zh: 被除數不變，除號變乘號，除數上下倒轉！
      scene: tiles
      rows: ["4/9 ÷ [2/3|blue]"]
    - rows: ["4/9 ÷ [2/3|blue] = 4/9 [×] [3/2|blue]"]
