title:
  en: Hop to add and take away
  zh: 跳一跳，學加減
topics: [maths.addition_within_10, maths.subtraction_within_10]
sections:
  idea:
    - caption:
        en: Numbers live on a line. I am standing on 4.
        zh: 數字排成一行。我站在 4 上面。
      scene: number_line
      ticks: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]
      stops: [4]
      headline: 4 + 3 = ?
    - caption:
        en: To add 3, I hop forward 3 times. Count with me!
        zh: 加 3，就向前跳 3 下。一起數吧！
      stops: [4, 7]
      headline: 4 [+ 3|green] = ?
    - caption:
        en: I landed on 7!
        zh: 我跳到 7 了！
      headline: 4 [+ 3|green] = [7]
      mood: cheer
      is_poster: true
  example:
    - caption:
        en: Now let’s take away. I start on 9.
        zh: 現在試試減法。我由 9 開始。
      stops: [9]
      headline: 9 − 4 = ?
    - caption:
        en: To take away 4, I hop back 4 times.
        zh: 減 4，就向後跳 4 下。
      stops: [9, 5]
      headline: 9 [− 4|coral] = ?
    - caption:
        en: I landed on 5!
        zh: 我跳到 5 了！
      headline: 9 [− 4|coral] = [5]
      mood: cheer
  mistake:
    - caption:
        en: Did you count “9, 8, 7, 6”? Then you stop too soon.
        zh: 如果數「9、8、7、6」，就會少跳一下。
      scene: number_line
      ticks: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]
      stops: [9]
      headline: 9 − 4 = ?
    - stops: [9, 6]
    - headline: 9 − 4 = [6|coral] ✗
    - caption:
        en: The number you start on is not a hop. Hop once more!
        zh: 起點不算一下，還要再跳一下！
      stops: [9, 6, 5]
      headline: 9 − 4 = [5|green] ✓
      mood: smile
  recap:
    - caption:
        en: Hop forward to add.
        zh: 加法向前跳。
      scene: tiles
      rows: ["4 [+ 3|green] = 7"]
    - caption:
        en: Hop back to take away. Count only the hops!
        zh: 減法向後跳。跳一下，數一下！
      rows: ["4 [+ 3|green] = 7", "9 [− 4|coral] = 5"]
