instruction:
  en: Choose the right measure word and write it.
  zh: 選出正確的量詞，寫在空格內。
clue_question:
  en: Which thing is being counted?
  zh: 句子在數甚麼東西？
clue_hint:
  en: Look at the noun after the gap.
  zh: 看看空格後面的名詞。
answer_question:
  en: Think about what it is like. Which measure word suits “{keyword}”?
  zh: 想想它的特點，「{keyword}」要配哪個量詞？
cases:
  default:
    clue_answers: ['{keyword}']
    finding:
      en: The measure word must suit “{keyword}”.
      zh: 量詞要和「{keyword}」配合。
questions_by_first_grade:
  P1:
    - text: 我有一_鉛筆。
      answers: [枝, 支]
      distractors: [本, 張]
      keyword: 鉛筆
      hint:
        en: Use the measure word for thin, stiff things such as a candle.
        zh: 這個量詞用於細長而硬的東西，例如蠟燭。
    - text: 桌上有一_圖書。
      answers: [本]
      distractors: [條, 隻]
      keyword: 圖書
      hint:
        en: Use the measure word for things with pages, such as a dictionary.
        zh: 這個量詞用於釘裝成冊的東西，例如字典。
    - text: 樹下有一_小貓。
      answers: [隻]
      distractors: [朵, 件]
      keyword: 小貓
      hint:
        en: Use the measure word for most animals, such as a rabbit.
        zh: 這個量詞用於大部分動物，例如兔子。
    - text: 池裏有一_金魚。
      answers: [條]
      distractors: [張, 把]
      keyword: 金魚
      hint:
        en: Use the measure word for long, bendy things such as a rope.
        zh: 這個量詞用於長而可彎曲的東西，例如繩子。
    - text: 請給我一_白紙。
      answers: [張]
      distractors: [枝, 棵]
      keyword: 白紙
      hint:
        en: Use the measure word for flat things such as a photo.
        zh: 這個量詞用於平而薄的東西，例如相片。
    - text: 園裏開了一_紅花。
      answers: [朵]
      distractors: [本, 輛]
      keyword: 紅花
      hint:
        en: Use the measure word for blossoms and clouds.
        zh: 這個量詞用於花和雲。
    - text: 門前有一_大樹。
      answers: [棵]
      distractors: [件, 杯]
      keyword: 大樹
      hint:
        en: Use the measure word for whole plants.
        zh: 這個量詞用於整株植物。
    - text: 路上有一_汽車。
      answers: [輛]
      distractors: [朵, 條]
      keyword: 汽車
      hint:
        en: Use the measure word for things on wheels.
        zh: 這個量詞用於有車輪的交通工具。
    - text: 媽媽買了一_外套。
      answers: [件]
      distractors: [棵, 本]
      keyword: 外套
      hint:
        en: Use the measure word for clothes worn on the upper body.
        zh: 這個量詞用於上身的衣服，例如毛衣。
    - text: 我帶了一_雨傘。
      answers: [把]
      distractors: [張, 顆]
      keyword: 雨傘
      hint:
        en: Use the measure word for things with a handle, such as scissors.
        zh: 這個量詞用於有柄的東西，例如剪刀。
    - text: 弟弟喝了一_牛奶。
      answers: [杯]
      distractors: [片, 張]
      keyword: 牛奶
      hint:
        en: Use the measure word for drinks, named after what holds them.
        zh: 這個量詞用於飲品，本身是盛載飲品的器皿。
    - text: 天上有一_星星。
      answers: [顆]
      distractors: [把, 件]
      keyword: 星星
      hint:
        en: Use the measure word for small round things such as a pearl.
        zh: 這個量詞用於細小而圓的東西，例如珍珠。
    - text: 遠處有一_高山。
      answers: [座]
      distractors: [隻, 張]
      keyword: 高山
      hint:
        en: Use the measure word for big things that cannot move, such as a tower.
        zh: 這個量詞用於巨大而固定的東西，例如大廈。
    - text: 我們唱了一_兒歌。
      answers: [首]
      distractors: [本, 輛]
      keyword: 兒歌
      hint:
        en: Use the measure word for songs and poems.
        zh: 這個量詞用於歌曲和詩。
    - text: 我用一_筷子吃飯。
      answers: [雙]
      distractors: [座, 朵]
      keyword: 筷子
      hint:
        en: Use the measure word for things used in pairs.
        zh: 這個量詞用於成對使用的東西。
