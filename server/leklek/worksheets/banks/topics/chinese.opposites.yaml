instruction:
  en: Choose the opposite and write it.
  zh: 選出意思相反的字，寫在空格內。
clue_question:
  en: Which character in the first half needs an opposite?
  zh: 前半句中，哪一個字要配上相反詞？
clue_hint:
  en: Find the character in the same position as the gap.
  zh: 找找前半句中，和空格位置相同的字。
answer_question:
  en: What is the opposite of “{keyword}”?
  zh: 「{keyword}」的相反是甚麼？
cases:
  default:
    clue_answers: ['{keyword}']
    finding:
      en: We need the opposite of “{keyword}”.
      zh: 我們要找「{keyword}」的相反詞。
    hint:
      en: Picture the two things together. Try each option, and keep the one most unlike “{keyword}”.
      zh: 想像兩樣東西放在一起，逐個選項讀一讀，找一個和「{keyword}」剛好相反的字。
questions_by_first_grade:
  K1:
    - text: 大象大，老鼠_。
      answers: [小]
      distractors: [上, 多]
      keyword: 大
    - text: 螞蟻小，老虎_。
      answers: [大]
      distractors: [下, 少]
      keyword: 小
    - text: 巴士大，單車_。
      answers: [小]
      distractors: [左, 下]
      keyword: 大
    - text: 雞蛋小，皮球_。
      answers: [大]
      distractors: [右, 少]
      keyword: 小
    - text: 小鳥在上，小魚在_。
      answers: [下]
      distractors: [大, 左]
      keyword: 上
    - text: 鞋子在下，帽子在_。
      answers: [上]
      distractors: [小, 右]
      keyword: 下
    - text: 哥哥上樓，妹妹_樓。
      answers: [下]
      distractors: [大, 左]
      keyword: 上
    - text: 爸爸下車，媽媽_車。
      answers: [上]
      distractors: [小, 白]
      keyword: 下
    - text: 頭髮多，鼻子_。
      answers: [少]
      distractors: [上, 左]
      keyword: 多
    - text: 太陽少，星星_。
      answers: [多]
      distractors: [下, 右]
      keyword: 少
    - text: 這是左腳，那是_腳。
      answers: [右]
      distractors: [小, 上]
      keyword: 左
    - text: 這是右眼，那是_眼。
      answers: [左]
      distractors: [大, 下]
      keyword: 右
    - text: 小貓出門，小狗_門。
      answers: [入]
      distractors: [大, 多]
      keyword: 出
    - text: 這是入口，那是_口。
      answers: [出]
      distractors: [小, 山]
      keyword: 入
    - text: 烏鴉黑，雪人_。
      answers: [白]
      distractors: [少, 大]
      keyword: 黑
  P1:
    - text: 西瓜大，葡萄_。
      answers: [小]
      distractors: [高, 長]
      keyword: 大
    - text: 飛機在上，汽車在_。
      answers: [下]
      distractors: [大, 左]
      keyword: 上
    - text: 哥哥高，弟弟_。
      answers: [矮]
      distractors: [多, 快]
      keyword: 高
    - text: 兔子快，烏龜_。
      answers: [慢]
      distractors: [白, 小]
      keyword: 快
    - text: 夏天熱，冬天_。
      answers: [冷]
      distractors: [長, 黑]
      keyword: 熱
    - text: 繩子長，火柴_。
      answers: [短]
      distractors: [冷, 多]
      keyword: 長
    - text: 星星多，月亮_。
      answers: [少]
      distractors: [上, 高]
      keyword: 多
    - text: 早上開門，晚上_門。
      answers: [關]
      distractors: [大, 出]
      keyword: 開
    - text: 這是左手，那是_手。
      answers: [右]
      distractors: [小, 上]
      keyword: 左
    - text: 姐姐在前，妹妹在_。
      answers: [後]
      distractors: [左, 下]
      keyword: 前
    - text: 頭髮黑，牙齒_。
      answers: [白]
      distractors: [少, 短]
      keyword: 黑
    - text: 石頭重，羽毛_。
      answers: [輕]
      distractors: [慢, 冷]
      keyword: 重
    - text: 妹妹笑，弟弟_。
      answers: [哭]
      distractors: [走, 吃]
      keyword: 笑
    - text: 這是出口，那是_口。
      answers: [入]
      distractors: [大, 門]
      keyword: 出
    - text: 學校近，機場_。
      answers: [遠]
      distractors: [高, 快]
      keyword: 近
