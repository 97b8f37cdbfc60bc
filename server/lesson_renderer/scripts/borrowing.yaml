title:
  en: Borrow a ten
  zh: 退位減法
topics: [maths.subtraction_borrowing, maths.subtraction]
sections:
  idea:
    - caption:
        en: 52 is 5 tens and 2 ones. Let’s take away 18.
        zh: 52 是 5 個十和 2 個一。現在要減去 18。
      scene: blocks
      tens_heading: {en: Tens, zh: 十位}
      ones_heading: {en: Ones, zh: 個位}
      top: 52
      operator: −
      bottom: 18
      rows: [{tens: 5, ones: 2}]
      zoom: 1.65
      is_poster: true
    - caption:
        en: We can’t take 8 ones from 2. So we borrow a ten.
        zh: 個位的 2 不夠減 8，要向十位借 1。
      active_column: 0
      rows: [{tens: 4, ones: 2, has_rod_in_ones: true}]
  example:
    - caption:
        en: The ten breaks into ten ones.
        zh: 1 個十拆開，變成 10 個一。
      rows: [{tens: 4, ones: 12}]
    - caption:
        en: 4 tens and 12 ones. That is still 52!
        zh: 現在有 4 個十和 12 個一，仍然是 52！
      crossed_columns: [0, 1]
      notes: {0: 12, 1: 4}
    - caption:
        en: "Take away the ones: 12 − 8 = 4."
        zh: 先減個位：12 − 8 = 4。
      rows: [{tens: 4, ones: 12, removed_ones: 8}]
    - answer: 4
    - caption:
        en: "Then the tens: 4 − 1 = 3. The answer is 34!"
        zh: 再減十位：4 − 1 = 3。答案是 34！
      active_column: 1
      rows: [{tens: 4, ones: 12, removed_ones: 8, removed_tens: 1}]
    - answer: 34
      mood: cheer
  mistake:
    - caption:
        en: Don’t turn the ones upside down and work out 8 − 2.
        zh: 個位不夠減，不可以倒轉計 8 − 2。
      scene: column
      headline: 52 − 18 = [46|coral] ✗
      top: 52
      operator: −
      bottom: 18
      answer: 46
      active_column: 0
      is_wrong: true
  recap:
    - caption:
        en: Not enough ones? Borrow a ten.
        zh: 個位不夠減，就借 1 當 10。
      headline: 52 − 18 = ?
      answer: 4
      is_wrong: false
      crossed_columns: [0, 1]
      notes: {0: 12, 1: 4}
      mood: smile
    - caption:
        en: Then the tens column has one less!
        zh: 借了之後，十位要少 1！
      headline: 52 − 18 = [34|green] ✓
      active_column: 1
      answer: 34
      mood: cheer
