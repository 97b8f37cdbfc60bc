instruction:
  en: Choose the figure of speech and write it.
  zh: 選出句子運用的修辭手法，寫在空格內。
clue_question:
  en: 'What stands out: the sentence pattern, or a meaning that is not literal?'
  zh: 這句的特別之處在於句式，還是不能照字面理解的意思？
clue_hint:
  en: Check for a question mark or repeated structure, then ask whether it could be literally true.
  zh: 先看看有沒有問號或重複的結構，再想想內容會不會真的發生。
answer_question:
  en: Which figure of speech works that way?
  zh: 哪一種修辭手法有這個特點？
cases:
  pattern:
    clue_answers: [pattern, sentence pattern, 句式, 結構]
    finding:
      en: The effect comes from how the sentence is built.
      zh: 這句的效果來自句式。
  meaning:
    clue_answers: [meaning, not literal, 意思, 字面]
    finding:
      en: The words are not meant literally.
      zh: 這句不能照字面理解。
questions_by_first_grade:
  P4:
    - text: 「彎彎的月亮像一條小船。」運用了_。
      answers: [比喻]
      distractors: [擬人, 排比]
      case: meaning
      hint:
        en: One thing is pictured as a different thing that resembles it.
        zh: 用另一種相似的事物來打比方。
    - text: 「妹妹的臉蛋好像紅蘋果。」運用了_。
      answers: [比喻]
      distractors: [反問, 擬人]
      case: meaning
      hint:
        en: One thing is pictured as a different thing that resembles it.
        zh: 用另一種相似的事物來打比方。
    - text: 「書本是知識的寶庫。」運用了_。
      answers: [比喻]
      distractors: [擬人, 反問]
      case: meaning
      hint:
        en: One thing is pictured as a different thing that resembles it.
        zh: 用另一種相似的事物來打比方。
    - text: 「花兒在風中向我們點頭微笑。」運用了_。
      answers: [擬人]
      distractors: [比喻, 排比]
      case: meaning
      hint:
        en: Something that is not human acts or feels like a person.
        zh: 把事物當作人來寫，使它有人的動作或感情。
    - text: 「小鳥在枝頭唱歌。」運用了_。
      answers: [擬人]
      distractors: [誇張, 反問]
      case: meaning
      hint:
        en: Something that is not human acts or feels like a person.
        zh: 把事物當作人來寫，使它有人的動作或感情。
    - text: 「太陽害羞地躲進雲裏。」運用了_。
      answers: [擬人]
      distractors: [比喻, 排比]
      case: meaning
      hint:
        en: Something that is not human acts or feels like a person.
        zh: 把事物當作人來寫，使它有人的動作或感情。
    - text: 「我餓得可以吃下一頭牛。」運用了_。
      answers: [誇張]
      distractors: [擬人, 反問]
      case: meaning
      hint:
        en: The description goes far beyond what could really happen.
        zh: 故意言過其實，遠遠超出事實。
    - text: 「他的喊聲把屋頂都震塌了。」運用了_。
      answers: [誇張]
      distractors: [比喻, 排比]
      case: meaning
      hint:
        en: The description goes far beyond what could really happen.
        zh: 故意言過其實，遠遠超出事實。
    - text: 「這裏擠得連一根針也插不進。」運用了_。
      answers: [誇張]
      distractors: [擬人, 排比]
      case: meaning
      hint:
        en: The description goes far beyond what could really happen.
        zh: 故意言過其實，遠遠超出事實。
    - text: 「同學有的跑步，有的跳繩，有的打球。」運用了_。
      answers: [排比]
      distractors: [比喻, 反問]
      case: pattern
      hint:
        en: Three or more phrases share one pattern.
        zh: 三個或以上結構相似的句子連在一起。
    - text: 「我愛高山，我愛大海，我愛草原。」運用了_。
      answers: [排比]
      distractors: [誇張, 擬人]
      case: pattern
      hint:
        en: Three or more phrases share one pattern.
        zh: 三個或以上結構相似的句子連在一起。
    - text: 「閱讀使人充實，討論使人機智，寫作使人精確。」運用了_。
      answers: [排比]
      distractors: [反問, 誇張]
      case: pattern
      hint:
        en: Three or more phrases share one pattern.
        zh: 三個或以上結構相似的句子連在一起。
    - text: 「難道我們不應該孝順父母嗎？」運用了_。
      answers: [反問]
      distractors: [排比, 比喻]
      case: pattern
      hint:
        en: The question needs no reply, because its answer is already inside it.
        zh: 只問不答，答案已包含在問句之中。
    - text: 「不努力，怎會有好成績呢？」運用了_。
      answers: [反問]
      distractors: [擬人, 排比]
      case: pattern
      hint:
        en: The question needs no reply, because its answer is already inside it.
        zh: 只問不答，答案已包含在問句之中。
    - text: 「這麼美的景色，誰不喜歡呢？」運用了_。
      answers: [反問]
      distractors: [比喻, 擬人]
      case: pattern
      hint:
        en: The question needs no reply, because its answer is already inside it.
        zh: 只問不答，答案已包含在問句之中。
  S1:
    - text: 「白日依山盡，黃河入海流。」運用了_。
      answers: [對偶]
      distractors: [設問, 借代]
      case: pattern
      hint:
        en: Exactly two lines match in length and structure.
        zh: 上下兩句字數相等、結構相同。
    - text: 「兩個黃鸝鳴翠柳，一行白鷺上青天。」運用了_。
      answers: [對偶]
      distractors: [排比, 反問]
      case: pattern
      hint:
        en: Exactly two lines match in length and structure.
        zh: 上下兩句字數相等、結構相同。
    - text: 「明月松間照，清泉石上流。」運用了_。
      answers: [對偶]
      distractors: [反復, 誇張]
      case: pattern
      hint:
        en: Exactly two lines match in length and structure.
        zh: 上下兩句字數相等、結構相同。
    - text: 「孤帆遠影碧空盡。」運用了_。
      answers: [借代]
      distractors: [擬人, 設問]
      case: meaning
      hint:
        en: A feature or part stands in for the thing itself.
        zh: 不直接說出事物，而用它的特徵或部分來稱呼。
    - text: 「巾幗不讓鬚眉。」運用了_。
      answers: [借代]
      distractors: [誇張, 反復]
      case: meaning
      hint:
        en: A feature or part stands in for the thing itself.
        zh: 不直接說出事物，而用它的特徵或部分來稱呼。
    - text: 「何以解憂？唯有杜康。」運用了_。
      answers: [設問]
      distractors: [反問, 排比]
      case: pattern
      hint:
        en: The writer asks a question and then answers it.
        zh: 作者先提出問題，再自己回答。
    - text: 「甚麼是幸福？幸福就是知足。」運用了_。
      answers: [設問]
      distractors: [反問, 借代]
      case: pattern
      hint:
        en: The writer asks a question and then answers it.
        zh: 作者先提出問題，再自己回答。
    - text: 「白髮三千丈。」運用了_。
      answers: [誇張]
      distractors: [擬人, 對偶]
      case: meaning
      hint:
        en: The description goes far beyond what could really happen.
        zh: 故意言過其實，遠遠超出事實。
    - text: 「危樓高百尺，手可摘星辰。」運用了_。
      answers: [誇張]
      distractors: [借代, 設問]
      case: meaning
      hint:
        en: The description goes far beyond what could really happen.
        zh: 故意言過其實，遠遠超出事實。
    - text: 「盼望着，盼望着，東風來了。」運用了_。
      answers: [反復, 反覆]
      distractors: [對偶, 比喻]
      case: pattern
      hint:
        en: The very same words are said again for emphasis.
        zh: 同一詞句一再出現，以加強語氣。
    - text: 「大漠沙如雪。」運用了_。
      answers: [比喻]
      distractors: [借代, 反問]
      case: meaning
      hint:
        en: One thing is pictured as a different thing that resembles it.
        zh: 用另一種相似的事物來打比方。
    - text: 「二月春風似剪刀。」運用了_。
      answers: [比喻]
      distractors: [對偶, 借代]
      case: meaning
      hint:
        en: One thing is pictured as a different thing that resembles it.
        zh: 用另一種相似的事物來打比方。
    - text: 「蠟燭有心還惜別，替人垂淚到天明。」運用了_。
      answers: [擬人]
      distractors: [借代, 排比]
      case: meaning
      hint:
        en: Something that is not human acts or feels like a person.
        zh: 把事物當作人來寫，使它有人的動作或感情。
    - text: 「桃花依舊笑春風。」運用了_。
      answers: [擬人]
      distractors: [對偶, 設問]
      case: meaning
      hint:
        en: Something that is not human acts or feels like a person.
        zh: 把事物當作人來寫，使它有人的動作或感情。
    - text: 「學而時習之，不亦說乎？」運用了_。
      answers: [反問]
      distractors: [設問, 比喻]
      case: pattern
      hint:
        en: The question needs no reply, because its answer is already inside it.
        zh: 只問不答，答案已包含在問句之中。
