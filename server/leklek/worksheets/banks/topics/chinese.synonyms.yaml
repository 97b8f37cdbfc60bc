instruction:
  en: Choose the word that fits best and write it.
  zh: 選出最恰當的詞語，寫在空格內。
clue_question:
  en: Which word in the sentence must the missing word go with?
  zh: 漏掉的詞語要和句中哪個詞配搭？
clue_hint:
  en: Find what is being described or acted on.
  zh: 找出被形容的事物，或動作的對象。
answer_question:
  en: Which option goes with “{keyword}”?
  zh: 哪一個詞語可以和「{keyword}」配搭？
cases:
  default:
    clue_answers: ['{keyword}']
    finding:
      en: The options are close in meaning, so see which one goes with “{keyword}”.
      zh: 兩個詞意思相近，要看哪一個能和「{keyword}」配搭。
questions_by_first_grade:
  P3:
    - text: 我們要_時間。
      answers: [珍惜]
      distractors: [愛護]
      keyword: 時間
      hint:
        en: We need the word that means “value and not waste”.
        zh: 要找的詞語着重「重視而不浪費」。
    - text: 愛迪生_了留聲機。
      answers: [發明]
      distractors: [發現]
      keyword: 留聲機
      hint:
        en: We need the word that means “create something new”.
        zh: 要找的詞語着重「創造從前沒有的東西」。
    - text: 請大家_安靜。
      answers: [保持]
      distractors: [保護]
      keyword: 安靜
      hint:
        en: We need the word that means “keep a state unchanged”.
        zh: 要找的詞語着重「令狀態不變」。
    - text: 政府努力_環境。
      answers: [改善]
      distractors: [改正]
      keyword: 環境
      hint:
        en: We need the word that means “make better”.
        zh: 要找的詞語着重「令情況變得更好」。
    - text: 我們要及時_錯誤。
      answers: [改正]
      distractors: [改進]
      keyword: 錯誤
      hint:
        en: We need the word that means “put right”.
        zh: 要找的詞語着重「把錯的變成對的」。
    - text: 台下響起_的掌聲。
      answers: [熱烈]
      distractors: [猛烈]
      keyword: 掌聲
      hint:
        en: We need the word that means “warm and excited”.
        zh: 要找的詞語着重「情緒高漲」。
    - text: 他的病情十分_。
      answers: [嚴重]
      distractors: [嚴格]
      keyword: 病情
      hint:
        en: We need the word that means “serious in its effects”.
        zh: 要找的詞語着重「程度深、影響大」。
    - text: 多謝你給我_的意見。
      answers: [寶貴]
      distractors: [昂貴]
      keyword: 意見
      hint:
        en: We need the word that means “of great worth, not price”.
        zh: 要找的詞語着重「很有價值，而非價錢高」。
    - text: 學校下月_運動會。
      answers: [舉行]
      distractors: [實行]
      keyword: 運動會
      hint:
        en: We need the word that means “hold an event”.
        zh: 要找的詞語着重「進行活動」。
    - text: 我們應該_長輩。
      answers: [尊敬]
      distractors: [尊貴]
      keyword: 長輩
      hint:
        en: We need the word that means “respect a person”.
        zh: 要找的詞語着重「對人有禮和重視」。
    - text: 她在比賽中充分_了潛能。
      answers: [發揮]
      distractors: [發揚]
      keyword: 潛能
      hint:
        en: We need the word that means “bring out an ability”.
        zh: 要找的詞語着重「把能力表現出來」。
    - text: 閱讀可以_知識。
      answers: [增長]
      distractors: [增高]
      keyword: 知識
      hint:
        en: We need the word that means “grow in amount”.
        zh: 要找的詞語着重「累積得更多」。
    - text: 這裏的風景十分_。
      answers: [優美]
      distractors: [優秀]
      keyword: 風景
      hint:
        en: We need the word that means “lovely to look at”.
        zh: 要找的詞語着重「好看、令人愉快」。
    - text: 我們要_用水。
      answers: [節約]
      distractors: [簡約]
      keyword: 用水
      hint:
        en: We need the word that means “use less”.
        zh: 要找的詞語着重「減少耗用」。
    - text: 他有_的意志。
      answers: [堅強]
      distractors: [堅固]
      keyword: 意志
      hint:
        en: We need the word that means “strong in spirit”.
        zh: 要找的詞語着重「精神上不動搖」。
