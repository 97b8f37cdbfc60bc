title:
  en: Choosing a measure word
  zh: 量詞配一配
topics: [chinese.measure_words]
sections:
  idea:
    - caption:
        en: In Chinese, a measure word sits between a number and a thing.
        zh: 數字和事物之間，要放一個量詞。
      scene: tiles
      rows: ["@snake", "一 蛇"]
    - rows: ["@snake", "一 [條] 蛇"]
    - caption:
        en: It often shows the shape. Long, bendy things take 條.
        zh: 量詞常常和形狀有關。長而能彎曲的用「條」。
    - caption:
        en: Flat, thin things take 張.
        zh: 又平又薄的用「張」。
      rows: ["@paper", "一 [張|blue] 紙"]
    - caption:
        en: Long, stiff things take 枝.
        zh: 又長又硬的用「枝」。
      rows: ["@pencil", "一 [枝|purple] 筆"]
  example:
    - caption:
        en: Mum buys two fish. Which measure word fits?
        zh: 媽媽買了魚。應該用哪一個量詞？
      scene: tiles
      rows: ["@fish @fish", "兩 ？ 魚", "[張|blue]  [條]  [枝|purple]"]
      is_poster: true
    - caption:
        en: A fish is long and bendy, like a snake. It takes 條!
        zh: 魚和蛇一樣，長而能彎曲。所以用「條」！
      rows: ["@fish @fish", "兩 [條] 魚", "[張|blue]         [枝|purple]"]
      mood: cheer
  mistake:
    - caption:
        en: Don’t use 個 for everything.
        zh: 不要甚麼都用「個」。
      scene: tiles
      rows: ["@book 一 [個|coral] 書 ✗", "@cat 一 [個|coral] 貓 ✗"]
    - caption:
        en: Books take 本. Many animals take 隻.
        zh: 書本用「本」，很多動物用「隻」。
      rows: ["@book 一 [本|green] 書 ✓", "@cat 一 [隻|green] 貓 ✓"]
      mood: smile
  recap:
    - caption:
        en: Picture the thing first. Then pick its measure word!
        zh: 先想想事物的樣子，再選合適的量詞！
      scene: tiles
      rows: ["@fish 一 [條] 魚", "@photo 一 [張|blue] 相片", "@pencil 一 [枝|purple] 筆"]
