title:
  en: Times means equal groups
  zh: 乘法就是連加
topics: [maths.times_tables]
sections:
  idea:
    - caption:
        en: Here is a plate of 4 fishballs.
        zh: 一碟有 4 粒魚蛋。
      scene: counters
      headline: "4"
      pitch: 48
      colors: {yellow: 20}
      groups: [[&plate {ones: 4, columns: 2}, &empty {columns: 2}, *empty, *empty, *empty]]
    - caption:
        en: Fill three plates, with 4 on each.
        zh: 放滿 3 碟，每碟都是 4 粒。
      headline: 4 + 4 + 4
      groups: [[*plate, *plate, *plate, *empty, *empty]]
    - caption:
        en: Multiplying is a quick way to add equal groups.
        zh: 相同的數連加，用乘法就更快。
      headline: 4 × [3|blue] = 12
      groups:
        - - &one {<<: *plate, label: 4}
          - &two {<<: *plate, label: 8}
          - &three {<<: *plate, label: 12}
          - *empty
          - *empty
  example:
    - caption:
        en: What is 4 × 5? Each new plate adds 4 more.
        zh: 4 × 5 是多少？每多一碟，就多 4 粒。
      headline: 4 × [5|blue] = ?
    - groups: [[*one, *two, *three, &four {<<: *plate, label: 16}, *empty]]
    - groups: [[*one, *two, *three, *four, &five {<<: *plate, label: 20}]]
    - caption:
        en: 4, 8, 12, 16, 20. Five fours are 20!
        zh: 4、8、12、16、20。四五二十！
      headline: 4 × [5|blue] = [20|green]
      mood: cheer
      is_poster: true
  mistake:
    - caption:
        en: Lose count by one plate, and you are 4 short.
        zh: 數漏了一碟，答案就少了 4。
      headline: 4 × [5|blue] = [16|coral] ✗
      groups: [[*one, *two, *three, *four, {columns: 2, label: "?"}]]
    - caption:
        en: Not sure? Start from a fact you know, and add a group.
        zh: 不肯定的話，由記得的一句開始，再加一組。
      headline: 16 + 4 = [20|green] ✓
      groups: [[*one, *two, *three, *four, *five]]
      mood: smile
  recap:
    - caption:
        en: Every times table grows by one equal group at a time!
        zh: 乘數表每數下一句，就多一組！
      scene: tiles
      rows: ["7 × [5|blue] = 35"]
    - rows: ["7 × [5|blue] = 35", "7 × [6|blue] = 42"]
    - rows: ["7 × [5|blue] = 35", "7 × [6|blue] = 42", "7 × [7|blue] = 49"]
