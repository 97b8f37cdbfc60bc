instruction:
  en: Choose the right idiom and write it.
  zh: 選出正確的成語，寫在空格內。
clue_question:
  en: Does the gap describe something positive or negative?
  zh: 空格所說的情況是正面的，還是負面的？
clue_hint:
  en: Would you be pleased if someone said this about you or your work?
  zh: 如果別人這樣形容你或你做的事，你會高興嗎？
answer_question:
  en: Which idiom has exactly that meaning?
  zh: 哪一個成語最切合句意？
cases:
  positive:
    clue_answers: [positive, good, 正面, 正面的, 好, 褒義]
    finding:
      en: The sentence describes something good.
      zh: 句子說的是正面的情況。
  negative:
    clue_answers: [negative, bad, 負面, 負面的, 不好, 貶義]
    finding:
      en: The sentence describes something bad.
      zh: 句子說的是負面的情況。
questions_by_first_grade:
  P4:
    - text: 他學琴只學了一個月便放棄，真是_。
      answers: [半途而廢]
      distractors: [畫蛇添足, 一舉兩得]
      case: negative
      hint:
        en: We need the idiom that means “give up before finishing”.
        zh: 要找的成語，意思是「事情未完成便停止」。
    - text: 文章已很完整，再加這段只是_。
      answers: [畫蛇添足]
      distractors: [守株待兔, 雪中送炭]
      case: negative
      hint:
        en: We need the idiom that means “spoil something by adding to it”.
        zh: 要找的成語，意思是「做了多餘的事，反而不好」。
    - text: 走路上學既省錢又健康，真是_。
      answers: [一舉兩得]
      distractors: [專心致志, 半途而廢]
      case: positive
      hint:
        en: We need the idiom that means “gain twice from one action”.
        zh: 要找的成語，意思是「做一件事有兩種好處」。
    - text: 他在我最困難時幫助我，真是_。
      answers: [雪中送炭]
      distractors: [井井有條, 對牛彈琴]
      case: positive
      hint:
        en: We need the idiom that means “help just when it is needed”.
        zh: 要找的成語，意思是「在別人急需時給予幫助」。
    - text: 姐姐愛整潔，把房間收拾得_。
      answers: [井井有條]
      distractors: [津津有味, 自相矛盾]
      case: positive
      hint:
        en: We need the idiom that means “neat and orderly”.
        zh: 要找的成語，意思是「整齊而有秩序」。
    - text: 故事很有趣，大家聽得_。
      answers: [津津有味]
      distractors: [栩栩如生, 垂頭喪氣]
      case: positive
      hint:
        en: We need the idiom that means “with great enjoyment”.
        zh: 要找的成語，意思是「興趣十分濃厚」。
    - text: 他畫的老虎_，像真的一樣。
      answers: [栩栩如生]
      distractors: [胸有成竹, 粗心大意]
      case: positive
      hint:
        en: We need the idiom that means “true to life”.
        zh: 要找的成語，意思是「非常逼真」。
    - text: 輸了比賽，隊員都_地離開。
      answers: [垂頭喪氣]
      distractors: [自相矛盾, 興高采烈]
      case: negative
      hint:
        en: We need the idiom that means “downcast”.
        zh: 要找的成語，意思是「失望而沒有精神」。
    - text: 他早已準備充足，對比賽_。
      answers: [胸有成竹]
      distractors: [雪中送炭, 手忙腳亂]
      case: positive
      hint:
        en: We need the idiom that means “confident because prepared”.
        zh: 要找的成語，意思是「事前已有把握」。
    - text: 他_，把加號看成了減號。
      answers: [粗心大意]
      distractors: [守株待兔, 一絲不苟]
      case: negative
      hint:
        en: We need the idiom that means “careless”.
        zh: 要找的成語，意思是「做事不仔細」。
    - text: 不努力而只等運氣，就是_。
      answers: [守株待兔]
      distractors: [畫蛇添足, 熟能生巧]
      case: negative
      hint:
        en: We need the idiom that means “wait for luck instead of working”.
        zh: 要找的成語，意思是「妄想不勞而獲」。
    - text: 他的話前後不一，_。
      answers: [自相矛盾]
      distractors: [垂頭喪氣, 井井有條]
      case: negative
      hint:
        en: We need the idiom that means “contradict oneself”.
        zh: 要找的成語，意思是「言行前後抵觸」。
    - text: 多練習幾次，自然_。
      answers: [熟能生巧]
      distractors: [栩栩如生, 半途而廢]
      case: positive
      hint:
        en: We need the idiom that means “practice makes perfect”.
        zh: 要找的成語，意思是「做得多便掌握竅門」。
    - text: 全班_，終於完成了壁報。
      answers: [同心協力]
      distractors: [津津有味, 自相矛盾]
      case: positive
      hint:
        en: We need the idiom that means “work together”.
        zh: 要找的成語，意思是「團結一致，共同努力」。
    - text: 他見識少卻很自大，像_。
      answers: [井底之蛙]
      distractors: [驚弓之鳥, 人中之龍]
      case: negative
      hint:
        en: We need the idiom that means “someone with a narrow view”.
        zh: 要找的成語，意思是「眼界狹小的人」。
  S1:
    - text: 颱風季節前加固窗戶，可說是_。
      answers: [未雨綢繆]
      distractors: [亡羊補牢, 杞人憂天]
      case: positive
      hint:
        en: We need the idiom that means “prepare in advance”.
        zh: 要找的成語，意思是「事先做好準備」。
    - text: 整天擔心隕石撞地球，未免_。
      answers: [杞人憂天]
      distractors: [掩耳盜鈴, 居安思危]
      case: negative
      hint:
        en: We need the idiom that means “worry needlessly”.
        zh: 要找的成語，意思是「作不必要的憂慮」。
    - text: 強迫幼兒學中學課程，無異於_。
      answers: [揠苗助長]
      distractors: [刻舟求劍, 因材施教]
      case: negative
      hint:
        en: We need the idiom that means “ruin things by rushing growth”.
        zh: 要找的成語，意思是「急於求成，反而壞事」。
    - text: 他不懂樂器，在樂隊裏只是_。
      answers: [濫竽充數]
      distractors: [班門弄斧, 精益求精]
      case: negative
      hint:
        en: We need the idiom that means “make up the numbers without skill”.
        zh: 要找的成語，意思是「沒有本領而混在行家之中」。
    - text: 作品已很出色，他仍反覆修改，_。
      answers: [精益求精]
      distractors: [不恥下問, 敷衍了事]
      case: positive
      hint:
        en: We need the idiom that means “keep improving what is good”.
        zh: 要找的成語，意思是「好了還追求更好」。
    - text: 教授常向學生請教電腦問題，真是_。
      answers: [不恥下問]
      distractors: [舉一反三, 好高騖遠]
      case: positive
      hint:
        en: We need the idiom that means “be willing to learn from juniors”.
        zh: 要找的成語，意思是「樂於向地位較低的人請教」。
    - text: 她學會一題便懂得同類題目，能夠_。
      answers: [舉一反三]
      distractors: [未雨綢繆, 囫圇吞棗]
      case: positive
      hint:
        en: We need the idiom that means “infer many things from one”.
        zh: 要找的成語，意思是「由一件事類推其他」。
    - text: 只談理論而不實踐，不過是_。
      answers: [紙上談兵]
      distractors: [濫竽充數, 身體力行]
      case: negative
      hint:
        en: We need the idiom that means “theorise without practice”.
        zh: 要找的成語，意思是「空談而不解決實際問題」。
    - text: 結尾這一句_，令全文主旨更鮮明。
      answers: [畫龍點睛]
      distractors: [胸有成竹, 畫蛇添足]
      case: positive
      hint:
        en: We need the idiom that means “add the touch that brings it to life”.
        zh: 要找的成語，意思是「在關鍵處點明要旨」。
    - text: 他基礎未穩便想挑戰難題，實在_。
      answers: [好高騖遠]
      distractors: [杞人憂天, 腳踏實地]
      case: negative
      hint:
        en: We need the idiom that means “aim unrealistically high”.
        zh: 要找的成語，意思是「不切實際地追求過高目標」。
    - text: 讀書不求理解，_，很難有得着。
      answers: [囫圇吞棗]
      distractors: [揠苗助長, 融會貫通]
      case: negative
      hint:
        en: We need the idiom that means “take in without digesting”.
        zh: 要找的成語，意思是「不加分析便全盤接受」。
    - text: 他失敗多次仍_，終於研究成功。
      answers: [鍥而不捨]
      distractors: [畫龍點睛, 見異思遷]
      case: positive
      hint:
        en: We need the idiom that means “persevere”.
        zh: 要找的成語，意思是「堅持到底」。
    - text: 用對了方法，温習便能_。
      answers: [事半功倍]
      distractors: [不恥下問, 事倍功半]
      case: positive
      hint:
        en: We need the idiom that means “achieve more with less effort”.
        zh: 要找的成語，意思是「費力少而收效大」。
    - text: 把成績表藏起來便當沒事，只是_。
      answers: [掩耳盜鈴]
      distractors: [紙上談兵, 光明磊落]
      case: negative
      hint:
        en: We need the idiom that means “fool only oneself”.
        zh: 要找的成語，意思是「自己欺騙自己」。
    - text: 這次意外並非偶然，若不檢討，只會_。
      answers: [重蹈覆轍]
      distractors: [好高騖遠, 迎刃而解]
      case: negative
      hint:
        en: We need the idiom that means “repeat an old mistake”.
        zh: 要找的成語，意思是「再犯同樣的錯誤」。
  S4:
    - text: 這首詩_，千百年來廣為傳誦。
      answers: [膾炙人口]
      distractors: [曲高和寡, 罄竹難書]
      case: positive
      hint:
        en: We need the idiom that means “widely loved and quoted”.
        zh: 要找的成語，意思是「作品受人喜愛和傳誦」。
    - text: 因怕受傷便取消所有體育課，是_。
      answers: [因噎廢食]
      distractors: [飲鴆止渴, 防微杜漸]
      case: negative
      hint:
        en: We need the idiom that means “give up something vital over a small risk”.
        zh: 要找的成語，意思是「因小問題而放棄要事」。
    - text: 借高利貸還債，無異於_。
      answers: [飲鴆止渴]
      distractors: [因噎廢食, 釜底抽薪]
      case: negative
      hint:
        en: We need the idiom that means “seek relief that brings ruin”.
        zh: 要找的成語，意思是「只顧解決眼前困難而不顧後患」。
    - text: 不温習卻想考第一，簡直是_。
      answers: [緣木求魚]
      distractors: [越俎代庖, 水到渠成]
      case: negative
      hint:
        en: We need the idiom that means “use a method that cannot work”.
        zh: 要找的成語，意思是「方法不對，不可能達到目的」。
    - text: 這點捐款對龐大的重建開支只是_。
      answers: [杯水車薪]
      distractors: [緣木求魚, 綽綽有餘]
      case: negative
      hint:
        en: We need the idiom that means “far too little to help”.
        zh: 要找的成語，意思是「力量太小，無濟於事」。
    - text: 這是班長的職責，你不應_。
      answers: [越俎代庖]
      distractors: [因噎廢食, 當仁不讓]
      case: negative
      hint:
        en: We need the idiom that means “take over someone else’s duty”.
        zh: 要找的成語，意思是「超出本分，替別人辦事」。
    - text: 他_，早在十年前已看準行業的發展。
      answers: [高瞻遠矚]
      distractors: [虛懷若谷, 鼠目寸光]
      case: positive
      hint:
        en: We need the idiom that means “far-sighted”.
        zh: 要找的成語，意思是「眼光長遠」。
    - text: 她成就卓越，卻_，樂於接受批評。
      answers: [虛懷若谷]
      distractors: [高瞻遠矚, 剛愎自用]
      case: positive
      hint:
        en: We need the idiom that means “deeply modest”.
        zh: 要找的成語，意思是「非常謙遜」。
    - text: 他_，從不聽取別人的意見。
      answers: [剛愎自用]
      distractors: [首鼠兩端, 從善如流]
      case: negative
      hint:
        en: We need the idiom that means “stubborn and self-willed”.
        zh: 要找的成語，意思是「固執而自以為是」。
    - text: 只重包裝而忽略品質，是_。
      answers: [本末倒置]
      distractors: [杯水車薪, 相得益彰]
      case: negative
      hint:
        en: We need the idiom that means “get priorities backwards”.
        zh: 要找的成語，意思是「把主次顛倒」。
    - text: 音樂與畫面互相配合，_。
      answers: [相得益彰]
      distractors: [膾炙人口, 喧賓奪主]
      case: positive
      hint:
        en: We need the idiom that means “bring out the best in each other”.
        zh: 要找的成語，意思是「互相襯托，更顯出長處」。
    - text: 父母的言行對子女有_的薰陶作用。
      answers: [潛移默化]
      distractors: [力挽狂瀾, 矯枉過正]
      case: positive
      hint:
        en: We need the idiom that means “influence gradually and unseen”.
        zh: 要找的成語，意思是「在不知不覺中受到感染」。
    - text: 球隊大幅落後，全靠他_，反敗為勝。
      answers: [力挽狂瀾]
      distractors: [潛移默化, 推波助瀾]
      case: positive
      hint:
        en: We need the idiom that means “save a desperate situation”.
        zh: 要找的成語，意思是「盡力扭轉危急的局面」。
    - text: 引用別人的話不應_，歪曲原意。
      answers: [斷章取義]
      distractors: [本末倒置, 旁徵博引]
      case: negative
      hint:
        en: We need the idiom that means “quote out of context”.
        zh: 要找的成語，意思是「只截取片段而不顧全文」。
    - text: 這篇評論_，一句便指出問題的核心。
      answers: [一針見血]
      distractors: [虛懷若谷, 隔靴搔癢]
      case: positive
      hint:
        en: We need the idiom that means “go straight to the point”.
        zh: 要找的成語，意思是「說話簡短而切中要害」。
