title:
  en: He, she and it need an s
  zh: 簡單現在式
topics: [english.simple_present]
sections:
  idea:
    - caption:
        en: The simple present is for things we do again and again.
        zh: 經常做的事，用簡單現在式。
      scene: number_line
      ticks: [Mon, Tue, Wed, Thu]
      stops: [Mon]
      card: "[read|blue]"
      headline: "[I|green] [read|blue] every day."
    - stops: [Mon, Wed]
    - caption:
        en: Is it he, she or it? Then the verb adds -s.
        zh: 主語是 he、she 或 it，動詞要加 -s。
      headline: "[She|purple] [read|blue] every day."
    - card: "[read|blue][s]"
      stops: [Wed]
      headline: "[She|purple] [read|blue][s] every day."
      is_poster: true
  example:
    - caption:
        en: Who likes fish? Two cats. That is “they”, so no -s.
        zh: 誰喜歡魚？兩隻貓是 they，動詞不用加 -s。
      scene: tiles
      rows: ["@cat @cat   @fish", "[The cats|green] [like|blue] fish."]
    - caption:
        en: One cat is “it”. So the verb needs its -s!
        zh: 一隻貓是 it，動詞就要加 -s！
      rows: ["@cat   @fish", "[The cat|purple] [like|blue] fish."]
    - rows: ["@cat   @fish", "[The cat|purple] [like|blue][s] fish."]
      mood: cheer
  mistake:
    - caption:
        en: A name counts as he or she too. Don’t leave the verb bare.
        zh: 人名也等於 he 或 she，動詞不可以不變。
      scene: tiles
      rows: ["@house", "[Tom|purple] [go|coral] home. ✗"]
    - caption:
        en: Ends in o, s, x, ch or sh? Then add -es.
        zh: 結尾是 o、s、x、ch、sh，就要加 -es。
      rows: ["@house", "[Tom|purple] [go|blue][es] home. ✓"]
      mood: smile
  recap:
    - caption:
        en: Ask who does it. He, she and it need an s!
        zh: 先看看主語是誰。he、she、it 要加 -s！
      scene: tiles
      rows: ["[I|green] [you|green] [we|green] [they|green] → play"]
    - rows: ["[I|green] [you|green] [we|green] [they|green] → play", "[he|purple] [she|purple] [it|purple] → play[s]"]
