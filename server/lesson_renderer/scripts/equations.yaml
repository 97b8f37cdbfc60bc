title:
  en: Keep the balance level
  zh: 用天平解方程
topics: [maths.simple_equations, maths.linear_equations]
sections:
  idea:
    - caption:
        en: An equation is a balance. Both sides weigh the same.
        zh: 方程就像天平，兩邊一樣重。
      scene: balance
      x: 4
      headline: 2x + 3 = 11
      left: {unknowns: 2, ones: 3}
      right: {ones: 11}
      is_poster: true
    - caption:
        en: To find x, get one box alone and keep the balance level.
        zh: 要找出 x，就要只留下一個盒子，同時保持平衡。
  example:
    - caption:
        en: Take 3 away from both sides. It stays level!
        zh: 兩邊同時減去 3，天平仍然平衡！
      headline: 2x + 3 [− 3|coral] = 11 [− 3|coral]
    - {left: {unknowns: 2, ones: 3, lifted: 3}, right: {ones: 11, lifted: 3}}
    - {left: {unknowns: 2}, right: {ones: 8}, headline: 2x = 8}
    - caption:
        en: Two boxes weigh 8. Divide both sides by 2.
        zh: 兩個盒子重 8。兩邊同時除以 2。
      headline: 2x [÷ 2|coral] = 8 [÷ 2|coral]
    - {left: {unknowns: 2, lifted: 1}, right: {ones: 8, lifted: 4}}
    - {left: {unknowns: 1}, right: {ones: 4}, headline: "x = [4|green]", mood: cheer}
  mistake:
    - caption:
        en: What if you take 3 from one side only?
        zh: 如果只在一邊減去 3，會怎樣呢？
      scene: balance
      x: 4
      headline: 2x + 3 = 11
      left: {unknowns: 2, ones: 3}
      right: {ones: 11}
      mood: think
    - caption:
        en: It tips over! The sides are no longer equal.
        zh: 天平傾側了！兩邊不再相等。
      headline: 2x = 11 ✗
      left: {unknowns: 2, ones: 3, lifted: 3}
      mood: worried
  recap:
    - caption:
        en: Whatever you do to one side, do to the other.
        zh: 一邊做了甚麼運算，另一邊也要照做。
      headline: 2x = 11 [− 3|green] ✓
      right: {ones: 11, lifted: 3}
      mood: smile
    - caption:
        en: Then put your answer back in to check it!
        zh: 最後把答案代入方程，驗算一次！
      scene: tiles
      rows: ["2 × [x|blue] + 3 = 11"]
    - rows: ["2 × [4|green] + 3 = 11"]
    - rows: ["2 × [4|green] + 3 = 11 ✓"]
      mood: cheer
