title:
  en: A or an?
  zh: 用 a 還是 an？
topics: [english.articles]
sections:
  idea:
    - caption:
        en: We put “a” before one thing.
        zh: 說「一個」東西，前面通常用 a。
      scene: tiles
      rows: ["@cat", "[a|blue]  [c|purple]at"]
    - caption:
        en: “A apple” is hard to say. The two sounds bump!
        zh: a apple 很難讀，兩個元音撞在一起了！
      rows: ["@apple", "[a|blue]    [a|coral]pple"]
      mood: worried
    - rows: ["@apple", "[a|blue][a|coral]pple"]
    - caption:
        en: So before a vowel sound, an n jumps in to help.
        zh: 所以在元音前面，要加 n 把它們分開。
      rows: ["@apple", "[a|blue][n]  [a|coral]pple"]
      mood: cheer
      is_poster: true
  example:
    - caption:
        en: Say “egg”. Does it start with a vowel sound?
        zh: 讀一讀 egg。第一個音是元音嗎？
      scene: tiles
      headline: "[a|coral] [e|coral] [i|coral] [o|coral] [u|coral]"
      rows: ["@egg", "[?|blue]  [e|coral]gg"]
    - caption:
        en: Yes! So we say “an egg”.
        zh: 是！所以要說 an egg。
      rows: ["@egg", "[a|blue][n]  [e|coral]gg"]
      mood: cheer
    - caption:
        en: “Book” does not. So we say “a book”.
        zh: book 的第一個音不是，所以要說 a book。
      rows: ["@book", "[a|blue]  [b|purple]ook"]
      mood: smile
  mistake:
    - caption:
        en: Don’t go by the first letter alone.
        zh: 不要只看第一個字母。
      scene: tiles
      rows: ["[a|coral] hour ✗", "[an|coral] uniform ✗"]
    - caption:
        en: The h in “hour” is silent. “Uniform” starts like “you”.
        zh: hour 的 h 不發音；uniform 的開頭讀作 you。
      rows: ["[an|green] hour ✓", "[a|green] uniform ✓"]
      mood: smile
  recap:
    - caption:
        en: Say the word and listen. A vowel sound takes “an”!
        zh: 讀出來，聽一聽。元音開頭就用 an！
      scene: tiles
      rows: ["@fish [a|blue] fish", "@umbrella [a|blue][n] umbrella"]
