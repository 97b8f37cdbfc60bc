title:
  en: 在 or 再?
  zh: 「在」還是「再」？
topics: [chinese.confusable_characters]
sections:
  idea:
    - caption:
        en: These two sound alike, but their meanings differ.
        zh: 這兩個字讀音相近，意思卻不同。
      scene: tiles
      rows: ["@house    @repeat", "[在|blue]      [再|green]"]
      is_poster: true
    - caption:
        en: 在 tells you where. “I am at home.”
        zh: 「在」表示位置，告訴我們在哪裏。
      rows: ["@house", "我 [在|blue] 家"]
    - caption:
        en: 再 means one more time. “Hop again!”
        zh: 「再」表示又一次，把事情多做一遍。
      scene: number_line
      ticks: [0, 1, 2, 3]
      stops: [0]
      headline: 跳一次
    - stops: [0, 1]
    - {stops: [0, 1, 2], headline: "[再|green] 跳一次"}
    - stops: [0, 1, 2, 3]
  example:
    - caption:
        en: “Please read it again.” Is that a place, or one more time?
        zh: 這句說的是位置，還是又一次？
      scene: tiles
      rows: ["@book", "請 ？ 讀一次", "[在|blue]  [再|green]"]
    - caption:
        en: One more time! So we choose 再.
        zh: 是又一次！所以用「再」。
      rows: ["@book @repeat", "請 [再|green] 讀一次", "[在|blue]"]
      mood: cheer
  mistake:
    - caption:
        en: Don’t pick a character just by its sound.
        zh: 只憑讀音選字，很容易寫別字。
      scene: tiles
      rows: ["[在|coral] 見 ✗"]
    - caption:
        en: Goodbye means “see you again”, so it needs 再.
        zh: 道別是希望又一次見面，所以要寫「再見」。
      rows: ["@repeat", "[再|green] 見 ✓"]
      mood: smile
  recap:
    - caption:
        en: When characters sound alike, let the meaning choose!
        zh: 遇上讀音相近的字，先想意思，然後才下筆！
      scene: tiles
      rows:
        - {en: "@house [在|blue] where", zh: "@house [在|blue] 在哪裏"}
        - {en: "@repeat [再|green] again", zh: "@repeat [再|green] 又一次"}
