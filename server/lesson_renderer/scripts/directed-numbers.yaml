title:
  en: Moving past zero
  zh: 有向數的加減
topics: [maths.directed_numbers]
sections:
  idea:
    - caption:
        en: Negative numbers lie to the left of zero.
        zh: 在數線上，負數在 0 的左邊。
      scene: number_line
      ticks: [−5, −4, −3, −2, −1, 0, 1, 2, 3, 4, 5]
      stops: [−3]
      headline: −3 + 5 = ?
    - caption:
        en: Adding a positive number moves you to the right.
        zh: 加上正數，就向右移。
      stops: [−3, 2]
      headline: −3 [+ 5|green] = ?
    - headline: −3 [+ 5|green] = [2]
      is_poster: true
  example:
    - caption:
        en: Subtracting moves you left, even past zero.
        zh: 減去正數，就向左移，可以越過 0。
      stops: [2]
      headline: 2 [− 6|coral] = ?
    - stops: [2, −4]
    - headline: 2 [− 6|coral] = [−4]
    - caption:
        en: A negative number reverses the direction.
        zh: 遇上負數，方向就相反。
      stops: [−4]
      headline: −4 [− (−3)|green] = ?
    - caption:
        en: So subtracting −3 moves you 3 to the right!
        zh: 所以減去 −3，就是向右移 3 格！
      stops: [−4, −1]
    - headline: −4 [− (−3)|green] = [−1]
      mood: cheer
  mistake:
    - caption:
        en: Don’t treat two minus signs as one.
        zh: 不要把兩個負號當作一個。
      scene: tiles
      rows: ["−4 [− (−3)|coral] = −7 ✗"]
    - caption:
        en: Subtracting a negative is the same as adding.
        zh: 減去負數，等於加上它的相反數。
      rows: ["−4 [− (−3)|coral] = −7 ✗", "−4 [+ 3|green] = −1 ✓"]
      mood: smile
  recap:
    - caption:
        en: Two signs side by side? If they match, move right.
        zh: 兩個符號相連：同號得正，向右移。
      scene: tiles
      rows: ["1 [− (−2)|green] = 1 [+ 2|green]"]
    - caption:
        en: If the signs differ, move left!
        zh: 異號得負，向左移！
      rows: ["1 [− (−2)|green] = 1 [+ 2|green]", "1 [+ (−2)|coral] = 1 [− 2|coral]"]
