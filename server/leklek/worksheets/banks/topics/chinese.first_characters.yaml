instruction:
  en: Choose the right character and write it.
  zh: 選出正確的字，寫在空格內。
clue_question:
  en: Is the missing word an animal, a body part, or something in nature?
  zh: 漏掉的字是動物、身體部分，還是大自然的東西？
clue_hint:
  en: Listen to the sentence again. What is it about?
  zh: 再聽一次句子，它在說甚麼？
answer_question:
  en: Which character fits?
  zh: 哪一個字最合適？
cases:
  animal:
    clue_answers: [animal, an animal, 動物]
    finding:
      en: We need an animal.
      zh: 我們要找一種動物。
  body:
    clue_answers: [body, body part, a body part, 身體, 身體部分]
    finding:
      en: We need a body part.
      zh: 我們要找一個身體部分。
  nature:
    clue_answers: [nature, 大自然, 自然]
    finding:
      en: We need something in nature.
      zh: 我們要找大自然的東西。
questions_by_first_grade:
  K1:
    - text: 口渴了，要喝_。
      answers: [水]
      distractors: [火, 山]
      case: nature
      hint:
        en: It flows from the tap.
        zh: 河裏和海裏都有它。
    - text: 晚上，_亮出來了。
      answers: [月]
      distractors: [木, 田]
      case: nature
      hint:
        en: It shines at night, sometimes round and sometimes curved.
        zh: 它在夜空中，有時圓，有時彎。
    - text: 我和爸爸去爬_。
      answers: [山]
      distractors: [雨, 月]
      case: nature
      hint:
        en: The character looks like three peaks.
        zh: 這個字像三個高高的尖頂。
    - text: 下_了，快撐傘。
      answers: [雨]
      distractors: [日, 木]
      case: nature
      hint:
        en: The character has four little drops inside.
        zh: 這個字裏面有四個小點。
    - text: 消防員來救_。
      answers: [火]
      distractors: [月, 田]
      case: nature
      hint:
        en: It is hot and red. Never touch it.
        zh: 它又紅又熱，不可以摸。
    - text: 這朵_真香。
      answers: [花]
      distractors: [石, 山]
      case: nature
      hint:
        en: Bees and butterflies love it.
        zh: 蜜蜂和蝴蝶最喜歡它。
    - text: 天上有一朵白_。
      answers: [雲]
      distractors: [草, 石]
      case: nature
      hint:
        en: It floats in the sky like cotton wool.
        zh: 它像棉花一樣在空中飄。
    - text: 吃飯前要洗_。
      answers: [手]
      distractors: [耳, 牙]
      case: body
      hint:
        en: You hold your spoon with it.
        zh: 你用它來拿匙羹。
    - text: 我用_朵聽歌。
      answers: [耳]
      distractors: [口, 手]
      case: body
      hint:
        en: There is one on each side of your head.
        zh: 它們長在頭的兩旁。
    - text: 早晚都要刷_。
      answers: [牙]
      distractors: [耳, 目]
      case: body
      hint:
        en: They are white and you chew with them.
        zh: 它們白白的，用來咬東西。
    - text: 張開_，吃東西。
      answers: [口]
      distractors: [足, 耳]
      case: body
      hint:
        en: The character looks like a little box.
        zh: 這個字像一個小方格。
    - text: 小_在天上飛。
      answers: [鳥]
      distractors: [牛, 魚]
      case: animal
      hint:
        en: It has wings and builds a nest.
        zh: 牠有翅膀，會築巢。
    - text: 小_在水裏游。
      answers: [魚]
      distractors: [羊, 馬]
      case: animal
      hint:
        en: It has fins and no legs.
        zh: 牠有鰭，沒有腳。
    - text: 小_咩咩叫。
      answers: [羊]
      distractors: [牛, 鳥]
      case: animal
      hint:
        en: It has curly white wool.
        zh: 牠的毛又白又捲。
    - text: 小_汪汪叫。
      answers: [狗]
      distractors: [馬, 魚]
      case: animal
      hint:
        en: It wags its tail and likes bones.
        zh: 牠會搖尾巴，喜歡咬骨頭。
