title:
  en: Make the pieces match
  zh: 先通分，後加減
topics: [maths.unlike_fractions, maths.equivalent_fractions, maths.comparing_fractions]
sections:
  idea:
    - caption:
        en: Halves and thirds are different sizes, so we can’t count them together.
        zh: 二分之一和三分之一，每份大小不同，不能直接相加。
      scene: bars
      headline: "[1/2|coral] + [1/3|blue] = ?"
      bars: [{parts: 2, shaded: {coral: 1}, label: 1/2}, &third {parts: 3, shaded: {blue: 1}, label: 1/3}]
      is_poster: true
    - caption:
        en: 2 and 3 both go into 6. Let’s cut both bars into sixths!
        zh: 2 和 3 的最小公倍數是 6，就把兩條都分成 6 份！
  example:
    - caption:
        en: Cut each half into 3. The amount stays the same.
        zh: 每份再分成 3 份，塗色部分的大小不變。
      bars: [&half {parts: 6, shaded: {coral: 3}, label: 3/6}, *third]
    - headline: 1/2 = [3/6|coral]
    - caption:
        en: Cut each third into 2. Now all the pieces match!
        zh: 下面每份再分成 2 份。現在每份一樣大了！
      bars: [*half, {parts: 6, shaded: {blue: 2}, label: 2/6}]
    - headline: 1/3 = [2/6|blue]
    - caption:
        en: 3 sixths and 2 sixths make 5 sixths.
        zh: 3 份加 2 份，就是六分之五。
      headline: "[3/6|coral] + [2/6|blue] = [5/6|green]"
      bars: [&sum {parts: 6, shaded: {coral: 3, blue: 2}, label: 5/6}, {parts: 6}]
      mood: cheer
  mistake:
    - caption:
        en: Don’t add the tops and add the bottoms.
        zh: 不可以分子加分子，分母加分母。
      headline: "[1/2|coral] + [1/3|blue] = [2/5] ✗"
      bars: [*sum, {parts: 5, shaded: {yellow: 2}, label: 2/5}]
    - caption:
        en: Look! That is less than the half we started with.
        zh: 看！比原來的一半還要少。
  recap:
    - caption:
        en: Find a common denominator first. Then add the tops!
        zh: 先通分，使分母相同，再把分子相加！
      scene: tiles
      rows: ["[1/2|coral] + [1/3|blue]"]
    - rows: ["[3/6|coral] + [1/3|blue]"]
    - rows: ["[3/6|coral] + [2/6|blue]"]
    - rows: ["[3/6|coral] + [2/6|blue] = [5/6|green]"]
