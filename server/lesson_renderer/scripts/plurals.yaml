title:
  en: One cat, two cats
  zh: 名詞的眾數
topics: [english.plurals]
sections:
  idea:
    - caption:
        en: Here is one cat.
        zh: 這裏有一隻貓。
      scene: tiles
      rows: ["@cat", "one [cat|blue]"]
    - caption:
        en: More than one? The word grows too. Most nouns add -s.
        zh: 多於一隻，名詞也要變。大部分名詞加 -s。
      rows: ["@cat @cat", "two [cat|blue][s]"]
    - rows: ["@cat @cat @cat", "three [cat|blue][s]"]
      mood: cheer
      is_poster: true
  example:
    - caption:
        en: Look at the end of this word. It ends in x.
        zh: 看看這個字的結尾，是 x。
      scene: tiles
      rows: ["@box", "one bo[x|purple]"]
    - caption:
        en: After s, x, ch or sh, add -es.
        zh: 結尾是 s、x、ch 或 sh，就要加 -es。
      rows: ["@box @box @box", "three bo[x|purple][es]"]
    - caption:
        en: This one ends in a consonant and y.
        zh: 這個字的結尾，是輔音字母加 y。
      scene: tiles
      rows: ["@cherry", "one cherr[y|purple]"]
    - caption:
        en: Change the y to i. Then add -es.
        zh: 先把 y 變成 i，再加 -es。
      rows: ["@cherry @cherry", "two cherr[i|purple]"]
    - rows: ["@cherry @cherry", "two cherr[i|purple][es]"]
      mood: cheer
  mistake:
    - caption:
        en: Don’t add -s to every word. Some have their own plural.
        zh: 不是每個字都只加 -s，有些字的變化很特別。
      scene: tiles
      rows: ["two [knifes|coral] ✗", "two [childs|coral] ✗"]
    - caption:
        en: Learn these ones by heart!
        zh: 這些字要逐個記住！
      rows: ["two [knives|green] ✓", "two [children|green] ✓"]
      mood: smile
  recap:
    - caption:
        en: More than one? Check how the word ends!
        zh: 多於一個，先看結尾，再決定怎樣變！
      scene: tiles
      rows: ["@cat cat[s]", "@box box[es]", "@cherry cherr[ies]"]
