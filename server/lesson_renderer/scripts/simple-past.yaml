title:
  en: Verbs travel to the past
  zh: 動詞的過去式
topics: [english.simple_past, english.irregular_verbs]
sections:
  idea:
    - caption:
        en: A verb shows when something happens.
        zh: 英文的動詞會告訴我們，事情在甚麼時候發生。
      scene: number_line
      ticks: [last week, yesterday, today]
      stops: [today]
      card: "[play|blue]"
      headline: I [play|blue] football.
    - caption:
        en: Hop back in time, and most verbs add -ed.
        zh: 回到過去，大部分動詞要加 -ed。
      stops: [today, yesterday]
    - card: "[play|blue][ed]"
      headline: I [play|blue][ed] football.
      mood: cheer
      is_poster: true
    - caption:
        en: After a consonant, y becomes i first.
        zh: 結尾是輔音字母加 y，就先把 y 變成 i。
      card: "[cr|blue][y|purple]"
      headline: The baby [cr|blue][y|purple]
    - card: "[cr|blue][i|purple][ed]"
      headline: The baby [cr|blue][i|purple][ed].
  example:
    - caption:
        en: Some verbs are special. Let’s take “go” to last week.
        zh: 有些動詞很特別。帶 go 回到上星期看看。
      stops: [today]
      card: "[go|blue]"
      headline: We [go|blue] to the park.
    - stops: [today, last week]
    - caption:
        en: "It changes into a new word: “went”!"
        zh: 它變成了另一個字：went！
      card: "[went]"
      headline: We [went] to the park.
      mood: cheer
  mistake:
    - caption:
        en: Don’t add -ed to a special verb. “Goed” is not a word.
        zh: 不規則動詞不能加 -ed，英文沒有 goed 這個字。
      scene: tiles
      rows: ["go → [goed|coral] ✗"]
    - caption:
        en: These irregular verbs change in their own way. Learn them!
        zh: 它們各有自己的變化，要逐個記住！
      rows: ["go → [went]"]
      mood: smile
    - rows: ["go → [went]", "eat → [ate]", "see → [saw]", "take → [took]"]
  recap:
    - caption:
        en: Look for time words like yesterday, last and ago.
        zh: 留意表示過去的字詞：yesterday、last、ago。
      scene: tiles
      rows: ["[Yesterday|purple]", "I [visit|blue] Grandma."]
      mood: smile
    - caption:
        en: Then put the verb in the past!
        zh: 見到它們，動詞就用過去式！
      rows: ["[Yesterday|purple]", "I [visit|blue][ed] Grandma."]
      mood: cheer
