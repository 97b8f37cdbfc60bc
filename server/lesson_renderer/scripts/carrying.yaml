title:
  en: Ten ones make a ten
  zh: 進位加法
topics: [maths.addition_carrying, maths.addition]
sections:
  idea:
    - caption:
        en: Each rod is a ten. Each small cube is a one.
        zh: 一條長條是 10，一粒方塊是 1。
      scene: blocks
      tens_heading: {en: Tens, zh: 十位}
      ones_heading: {en: Ones, zh: 個位}
      top: 36
      operator: +
      bottom: 47
      rows: [{tens: 3, ones: 6}, {tens: 4, ones: 7}]
      is_poster: true
    - caption:
        en: Add ones to ones, and tens to tens. Start with the ones.
        zh: 個位加個位，十位加十位。由個位開始。
      active_column: 0
  example:
    - caption:
        en: 6 + 7 = 13. That is too many for the ones column!
        zh: 6 + 7 = 13，個位放不下了！
      rows: [{tens: 3, ones: 13}, {tens: 4, ones: 0}]
    - caption:
        en: Ten ones join up to make one ten.
        zh: 10 個一合起來，變成 1 個十。
      rows: [{tens: 3, ones: 3}, {tens: 4, ones: 0, has_rod_in_ones: true}]
    - caption:
        en: Carry it to the tens. Write a small 1. 3 ones stay behind.
        zh: 把它進到十位，寫一個小小的 1。個位剩下 3。
      rows: [{tens: 3, ones: 3}, {tens: 5, ones: 0}]
    - notes: {1: 1}
      answer: 3
    - caption:
        en: "Now add the tens: 1 + 3 + 4 = 8. The answer is 83!"
        zh: 再加十位：1 + 3 + 4 = 8。答案是 83！
      active_column: 1
      rows: [{tens: 8, ones: 3}]
    - answer: 83
      mood: cheer
  mistake:
    - caption:
        en: Forget the small 1, and a whole ten goes missing.
        zh: 忘記加進位的 1，就會少了 1 個十。
      notes: {}
      answer: 73
      is_wrong: true
      rows: [{tens: 8, ones: 3, removed_tens: 1}]
    - caption:
        en: Always write the carry, so you remember to add it.
        zh: 把進位寫下來，就不會忘記了。
      notes: {1: 1}
      answer: 83
      is_wrong: false
      rows: [{tens: 8, ones: 3}]
      mood: smile
  recap:
    - caption:
        en: Ten or more in a column? Carry 1 to the next column!
        zh: 哪一位滿十，就向前一位進 1！
      scene: column
      headline: 58 + 27 = ?
      top: 58
      operator: +
      bottom: 27
      active_column: 0
    - {answer: 5, notes: {1: 1}}
    - {answer: 85, active_column: 1, headline: "58 + 27 = [85|green]"}
