title:
  en: Take it from the ten
  zh: 破十法
topics: [maths.subtraction_within_20]
sections:
  idea:
    - caption:
        en: 13 is one full ten and 3 more.
        zh: 13 可以分成 10 和 3。
      scene: counters
      headline: 13 = [10|coral] + [3|blue]
      colors: {coral: 10, blue: 3}
      groups:
        - [{columns: 8, rows: 1, container: none}]
        - [{container: ten_frame, ones: 10}, {container: ten_frame, ones: 3}]
    - caption:
        en: When the 3 are not enough, take from the ten.
        zh: 3 不夠減的時候，就從 10 裏面減。
  example:
    - caption:
        en: Try 13 − 8. We need 8 for the tray.
        zh: 試試 13 − 8。要把 8 粒放到盤子上。
      headline: 13 − 8 = ?
      groups:
        - [{columns: 8, rows: 1}]
        - [{container: ten_frame, ones: 10}, {container: ten_frame, ones: 3}]
      is_poster: true
    - caption:
        en: Take all 8 from the ten. That leaves 2.
        zh: 從 10 裏面拿走 8 粒，剩下 2 粒。
      groups:
        - [{columns: 8, rows: 1, ones: 8, label: {en: 8 taken away, zh: 拿走 8 粒}}]
        - [{container: ten_frame, ones: 2}, {container: ten_frame, ones: 3}]
    - headline: 10 − 8 = [2|coral]
    - caption:
        en: Put the 2 and the 3 together. 5 are left!
        zh: 把 2 和 3 合起來，還有 5 粒！
      groups:
        - [{columns: 8, rows: 1, ones: 8, label: {en: 8 taken away, zh: 拿走 8 粒}}]
        - [{container: ten_frame, ones: 5}, {container: ten_frame}]
    - headline: "[2|coral] + [3|blue] = [5|green]"
      mood: cheer
  mistake:
    - caption:
        en: It is easy to stop at 2 and forget the other 3.
        zh: 算到 2 就停下來，便會漏了另外 3 粒。
      headline: 13 − 8 = [2|coral] ✗
    - caption:
        en: The 3 blue ones are still here. Add them on!
        zh: 3 粒藍色的還在，記得加上去！
      headline: 13 − 8 = [2|coral] + [3|blue] ✓
      mood: smile
  recap:
    - caption:
        en: Split off a ten, and take away from it.
        zh: 先分出一個 10，用 10 去減。
      scene: tiles
      rows: ["15 − 9"]
    - rows: ["[5|blue] + [10|coral] − 9"]
    - rows: ["[5|blue] + [1|coral]"]
    - caption:
        en: Then add what is left!
        zh: 再把剩下的合起來！
      rows: ["[5|blue] + [1|coral] = [6|green]"]
