title:
  en: Make ten first
  zh: 湊十法
topics: [maths.making_ten]
sections:
  idea:
    - caption:
        en: A full frame holds ten. This one has 9.
        zh: 十格框放滿就是 10。這裏有 9 粒。
      scene: counters
      headline: "[9|coral] + [4|blue] = ?"
      colors: {coral: 9, blue: 4}
      groups: [[{container: ten_frame, ones: 9, label: 9}, {container: ten_frame, ones: 4, label: 4}]]
    - caption:
        en: Move 1 across to fill it. Adding to ten is easy!
        zh: 移 1 粒過去湊成 10，就容易計算了！
      groups: [[{container: ten_frame, ones: 10, label: 10}, {container: ten_frame, ones: 3, label: 3}]]
    - headline: 10 + 3 = [13|green]
      mood: cheer
  example:
    - caption:
        en: Try 8 + 5. How many more does 8 need to make ten?
        zh: 試試 8 + 5。8 還差多少才是 10？
      scene: counters
      headline: "[8|coral] + [5|blue] = ?"
      colors: {coral: 8, blue: 5}
      groups: [[{container: ten_frame, ones: 8, label: 8}, {container: ten_frame, ones: 5, label: 5}]]
      is_poster: true
    - caption:
        en: It needs 2. So split 5 into 2 and 3.
        zh: 還差 2。把 5 分成 2 和 3。
      headline: "[8|coral] + [2|blue] + [3|blue] = ?"
    - groups: [[{container: ten_frame, ones: 10, label: 10}, {container: ten_frame, ones: 3, label: 3}]]
    - caption:
        en: Ten and 3 more make 13.
        zh: 10 再加 3，就是 13。
      headline: "[10] + [3|blue] = ?"
    - headline: "[10] + [3|blue] = [13|green]"
      mood: cheer
  mistake:
    - caption:
        en: Don’t add all 5 again after you make ten.
        zh: 湊成 10 之後，不要再加 5。
      headline: 8 + 5 = 10 + [5|coral] ✗
    - caption:
        en: Two have already moved. Only 3 are left.
        zh: 2 粒已經移走，只剩下 3 粒。
      headline: 8 + 5 = 10 + [3|green] ✓
      mood: smile
  recap:
    - caption:
        en: Split the smaller number.
        zh: 先把較小的數分開。
      scene: tiles
      rows: ["[7|coral] + [5|blue]"]
    - rows: ["[7|coral] + [3|blue] + [2|blue]"]
    - caption:
        en: Make ten. Then add what is left!
        zh: 湊成 10，再加剩下的數！
      rows: ["[10] + [2|blue]"]
    - rows: ["[10] + [2|blue] = [12|green]"]
