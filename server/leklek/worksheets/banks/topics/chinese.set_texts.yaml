instruction:
  en: Choose the meaning of the word and write it.
  zh: 選出字詞在句中的意思，寫在空格內。
clue_question:
  en: Which set text is this line from? Give its title or author.
  zh: 這句出自哪一篇範文？說出篇名或作者都可以。
clue_hint:
  en: 'Think about the topic of the line: learning, government, war, conduct or scenery.'
  zh: 想想句子談的是學習、治國、戰爭、品德，還是山水。
answer_question:
  en: In that passage, what does “{keyword}” mean?
  zh: 聯繫上文下理，「{keyword}」是甚麼意思？
cases:
  xunzi:
    clue_answers: [勸學, 荀子]
    finding:
      en: The line is from 《勸學》 by 荀子.
      zh: 這句出自荀子的《勸學》。
  han_yu:
    clue_answers: [師說, 韓愈]
    finding:
      en: The line is from 《師說》 by 韓愈.
      zh: 這句出自韓愈的《師說》。
  zhuge_liang:
    clue_answers: [出師表, 諸葛亮]
    finding:
      en: The line is from 《出師表》 by 諸葛亮.
      zh: 這句出自諸葛亮的《出師表》。
  fan_zhongyan:
    clue_answers: [岳陽樓記, 范仲淹]
    finding:
      en: The line is from 《岳陽樓記》 by 范仲淹.
      zh: 這句出自范仲淹的《岳陽樓記》。
  su_xun:
    clue_answers: [六國論, 蘇洵]
    finding:
      en: The line is from 《六國論》 by 蘇洵.
      zh: 這句出自蘇洵的《六國論》。
  mencius:
    clue_answers: [魚我所欲也, 孟子]
    finding:
      en: The line is from 《魚我所欲也》 by 孟子.
      zh: 這句出自孟子的《魚我所欲也》。
  sima_qian:
    clue_answers: [廉頗藺相如列傳, 司馬遷]
    finding:
      en: The line is from 《廉頗藺相如列傳》 by 司馬遷.
      zh: 這句出自司馬遷的《廉頗藺相如列傳》。
  liu_zongyuan:
    clue_answers: [始得西山宴遊記, 柳宗元]
    finding:
      en: The line is from 《始得西山宴遊記》 by 柳宗元.
      zh: 這句出自柳宗元的《始得西山宴遊記》。
questions_by_first_grade:
  S4:
    - text: 「善假於物也」的「假」解作_。
      answers: [借助]
      distractors: [虛假, 假如]
      case: xunzi
      keyword: 假
      hint:
        en: The passage is about using carriages and boats.
        zh: 上文以乘車、坐船為例，說明人如何利用外物。
    - text: 「而絕江河」的「絕」解作_。
      answers: [橫渡]
      distractors: [斷絕, 極其]
      case: xunzi
      keyword: 絕
      hint:
        en: Think what a boat lets a non-swimmer do.
        zh: 想想不懂游泳的人坐船可以做到甚麼。
    - text: 「聲非加疾也」的「疾」解作_。
      answers: [洪亮]
      distractors: [疾病, 痛恨]
      case: xunzi
      keyword: 疾
      hint:
        en: It describes a voice that is heard clearly.
        zh: 它形容聲音，令人聽得清楚。
    - text: 「吾從而師之」的「師」解作_。
      answers: [學習]
      distractors: [軍隊, 樂師]
      case: han_yu
      keyword: 師
      hint:
        en: It is used as a verb here.
        zh: 這個字在句中用作動詞。
    - text: 「君子不齒」的「不齒」解作_。
      answers: [鄙視]
      distractors: [羨慕, 沉默]
      case: han_yu
      keyword: 不齒
      hint:
        en: It is the gentry’s attitude to craftsmen.
        zh: 這是士大夫不屑與工匠同列的態度。
    - text: 「先帝不以臣卑鄙」的「卑鄙」解作_。
      answers: [出身低微]
      distractors: [品行惡劣, 膽小怕事]
      case: zhuge_liang
      keyword: 卑鄙
      hint:
        en: He has just said that he was a commoner who farmed.
        zh: 上文說他本是平民，在南陽耕田。
    - text: 「以光先帝遺德」的「光」解作_。
      answers: [發揚]
      distractors: [光線, 用盡]
      case: zhuge_liang
      keyword: 光
      hint:
        en: It is a verb whose object is the late emperor’s virtue.
        zh: 它用作動詞，對象是先帝留下的美德。
    - text: 「屬予作文以記之」的「屬」解作_。
      answers: [囑咐]
      distractors: [屬於, 親屬]
      case: fan_zhongyan
      keyword: 屬
      hint:
        en: It stands for a similar character with the mouth radical.
        zh: 這是通假字，本字多一個口字旁。
    - text: 「微斯人，吾誰與歸」的「微」解作_。
      answers: [沒有]
      distractors: [微小, 稍微]
      case: fan_zhongyan
      keyword: 微
      hint:
        en: He imagines such people being absent.
        zh: 作者假設世上缺少了這種人。
    - text: 「至若春和景明」的「景」解作_。
      answers: [日光]
      distractors: [景仰, 情況]
      case: fan_zhongyan
      keyword: 景
      hint:
        en: It is what makes a spring day bright.
        zh: 它是令春天明媚的東西，可從部首推想。
    - text: 「率賂秦耶」的「率」解作_。
      answers: [全都]
      distractors: [率領, 輕率]
      case: su_xun
      keyword: 率
      hint:
        en: The objector asks whether every one of the six states did so.
        zh: 提問的人質疑六國是否無一例外。
    - text: 「始速禍焉」的「速」解作_。
      answers: [招致]
      distractors: [迅速, 躲避]
      case: su_xun
      keyword: 速
      hint:
        en: It is a verb whose object is disaster.
        zh: 它用作動詞，說明行刺帶來的後果。
    - text: 「故患有所不辟也」的「辟」解作_。
      answers: [躲避]
      distractors: [開闢, 偏僻]
      case: mencius
      keyword: 辟
      hint:
        en: It stands for a similar character about moving away.
        zh: 這是通假字，本字有離開、走開的意思。
    - text: 「秦貪，負其強」的「負」解作_。
      answers: [倚仗]
      distractors: [背負, 辜負]
      case: sima_qian
      keyword: 負
      hint:
        en: Qin makes demands because it is strong.
        zh: 秦國因為強大，才敢以空話求璧。
    - text: 「窮山之高而止」的「窮」解作_。
      answers: [走到盡頭]
      distractors: [貧困, 缺乏]
      case: liu_zongyuan
      keyword: 窮
      hint:
        en: They stop only at the summit.
        zh: 他們一直登上山頂才停下。
