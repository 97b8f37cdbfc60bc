instruction:
  en: Choose the right character and write it.
  zh: 選出正確的字，寫在空格內。
clue_question:
  en: Do the two options mean the same, or are their meanings different?
  zh: 兩個選項的意思相同，還是不同？
clue_hint:
  en: Make a word with each one and compare.
  zh: 試用每個字各配一個詞，再比較一下。
answer_question:
  en: Which one has the meaning that the sentence needs?
  zh: 哪一個字切合句子的意思？
cases:
  default:
    clue_answers: [different, 不同, 唔同, 不一樣]
    finding:
      en: They look or sound alike, but their meanings differ, so choose by meaning.
      zh: 兩個字的字形或讀音相近，意思卻不同，要按句意選擇。
questions_by_first_grade:
  P1:
    - text: 媽媽_廚房做飯。
      answers: [在]
      distractors: [再]
      hint:
        en: We need the character that means “at a place”.
        zh: 要找的字表示「位於某處」。
    - text: 請你_說一次。
      answers: [再]
      distractors: [在]
      hint:
        en: We need the character that means “again”.
        zh: 要找的字表示「又一次」。
    - text: 我_經做完功課了。
      answers: [已]
      distractors: [己]
      hint:
        en: We need the character that means “already”.
        zh: 要找的字表示「事情完成了」。
    - text: 我會自_收拾書包。
      answers: [己]
      distractors: [已]
      hint:
        en: We need the character that means “oneself”.
        zh: 要找的字表示「本人」。
    - text: 請大家_下。
      answers: [坐]
      distractors: [座]
      hint:
        en: We need the character that means “to sit”.
        zh: 要找的字表示「把身體放到椅子上的動作」。
    - text: 這是我的_位。
      answers: [座]
      distractors: [坐]
      hint:
        en: We need the character that means “a seat”.
        zh: 要找的字表示「給人坐的地方」。
    - text: 今天天氣_朗。
      answers: [晴]
      distractors: [睛]
      hint:
        en: We need the character that means “sunny”.
        zh: 要找的字表示「有陽光」。
    - text: 河水很_澈。
      answers: [清]
      distractors: [情]
      hint:
        en: We need the character that means “clear, like water”.
        zh: 要找的字表示「水很乾淨」。
    - text: 我很口_，想喝水。
      answers: [渴]
      distractors: [喝]
      hint:
        en: We need the character that means “thirsty”.
        zh: 要找的字表示「缺少水分」。
    - text: 我們在操場上_步。
      answers: [跑]
      distractors: [抱]
      hint:
        en: We need the character that means “to run”.
        zh: 要找的字表示「用腳快速前進」。
    - text: 哥哥喜歡打_球。
      answers: [籃]
      distractors: [藍]
      hint:
        en: We need the character that means “basket”.
        zh: 要找的字表示「用竹等編成的器具」。
    - text: 爸爸_着眼鏡看報紙。
      answers: [戴]
      distractors: [帶]
      hint:
        en: We need the character that means “to wear”.
        zh: 要找的字表示「把東西放在頭上或臉上」。
    - text: 我們要想_法解決問題。
      answers: [辦]
      distractors: [辨]
      hint:
        en: We need the character that means “to handle”.
        zh: 要找的字表示「出力處理事情」。
    - text: _蜂在花間飛舞。
      answers: [蜜]
      distractors: [密]
      hint:
        en: We need the character that means “honey”.
        zh: 要找的字表示「昆蟲採花釀成的甜漿」。
    - text: 我的成_進步了。
      answers: [績]
      distractors: [積]
      hint:
        en: We need the character that means “achievement”.
        zh: 要找的字表示「功業、成果」。
