instruction:
  en: Choose the meaning of the word and write it.
  zh: 選出文言虛詞的意思，寫在空格內。
clue_question:
  en: 'What does “{keyword}” do here: refer to someone or something, link words, or set the tone?'
  zh: 「{keyword}」在句中的作用是指代、連接，還是表達語氣？
clue_hint:
  en: Put the line into modern Chinese and see what takes its place.
  zh: 把句子語譯一次，看看這個字變成了甚麼。
answer_question:
  en: Try each option in the line. Which one reads correctly?
  zh: 把選項逐一代入句中，哪一個最通順？
cases:
  refers:
    clue_answers: [refer, refers, pronoun, 指代, 代詞]
    finding:
      en: Here “{keyword}” refers to someone or something.
      zh: 這裏的「{keyword}」用來指代人或事物。
  links:
    clue_answers: [link, links, link words, 連接]
    finding:
      en: Here “{keyword}” links the words around it.
      zh: 這裏的「{keyword}」用來連接前後的詞句，交代關係。
  tone:
    clue_answers: [tone, set the tone, 語氣, 表達語氣]
    finding:
      en: Here “{keyword}” sets the tone of the sentence.
      zh: 這裏的「{keyword}」用來表達語氣。
questions_by_first_grade:
  S1:
    - text: 「以子之矛，陷子之盾」的「之」解作_。
      answers: [的]
      distractors: [往, 他]
      case: links
      keyword: 之
      hint:
        en: It joins an owner to what he owns.
        zh: 它連接物主和所擁有之物。
    - text: 「學而時習之」的「之」解作_。
      answers: [它]
      distractors: [的, 往]
      case: refers
      keyword: 之
      hint:
        en: It follows a verb and stands for what was learnt.
        zh: 這個字在動詞後面，代表學過的知識。
    - text: 「人不知而不慍」的「而」解作_。
      answers: [卻]
      distractors: [因此, 或者]
      case: links
      keyword: 而
      hint:
        en: The second part goes against what we expect.
        zh: 後半句和一般人的反應相反。
    - text: 「敏而好學」的「而」解作_。
      answers: [並且]
      distractors: [但是, 如果]
      case: links
      keyword: 而
      hint:
        en: Two good qualities are listed together.
        zh: 前後是同時具備的兩種優點。
    - text: 「出淤泥而不染」的「而」解作_。
      answers: [卻]
      distractors: [因此, 如果]
      case: links
      keyword: 而
      hint:
        en: Mud should stain, yet it does not.
        zh: 從淤泥長出來，結果與預期相反。
    - text: 「以刀劈狼首」的「以」解作_。
      answers: [用]
      distractors: [因為, 認為]
      case: links
      keyword: 以
      hint:
        en: A tool comes after it.
        zh: 後面的「刀」是工具。
    - text: 「不以物喜」的「以」解作_。
      answers: [因為]
      distractors: [用, 認為]
      case: links
      keyword: 以
      hint:
        en: It introduces the reason for a feeling.
        zh: 它帶出高興的緣故。
    - text: 「苛政猛於虎」的「於」解作_。
      answers: [比]
      distractors: [在, 從]
      case: links
      keyword: 於
      hint:
        en: It follows an adjective and weighs two things.
        zh: 它在形容詞後面，衡量兩者的高下。
    - text: 「千里之行，始於足下」的「於」解作_。
      answers: [從]
      distractors: [比, 對]
      case: links
      keyword: 於
      hint:
        en: It introduces a starting point.
        zh: 它帶出起點。
    - text: 「己所不欲，勿施於人」的「於」解作_。
      answers: [給]
      distractors: [比, 從]
      case: links
      keyword: 於
      hint:
        en: It introduces the receiver.
        zh: 它帶出接受的對象。
    - text: 「擇其善者而從之」的「其」解作_。
      answers: [他們的]
      distractors: [難道, 大概]
      case: refers
      keyword: 其
      hint:
        en: It points to the companions just mentioned.
        zh: 它指前文提到的同行者。
    - text: 「其真無馬邪」的「其」解作_。
      answers: [難道]
      distractors: [他的, 其中]
      case: tone
      keyword: 其
      hint:
        en: It opens a rhetorical question.
        zh: 它在句首加強反問。
    - text: 「不亦樂乎」的「乎」解作_。
      answers: [嗎]
      distractors: [在, 比]
      case: tone
      keyword: 乎
      hint:
        en: It ends a question.
        zh: 它在問句的末尾。
    - text: 「吾計決矣」的「矣」解作_。
      answers: [了]
      distractors: [嗎, 呢]
      case: tone
      keyword: 矣
      hint:
        en: It shows that something is settled.
        zh: 它表示事情已成定局。
    - text: 「學而不思則罔」的「則」解作_。
      answers: [就]
      distractors: [卻, 或者]
      case: links
      keyword: 則
      hint:
        en: It introduces the result of a condition.
        zh: 它帶出某個條件下的結果。
  S4:
    - text: 「青，取之於藍」的「於」解作_。
      answers: [從]
      distractors: [比, 被]
      case: links
      keyword: 於
      hint:
        en: It introduces a source.
        zh: 它帶出來源。
    - text: 「冰，水為之，而寒於水」的「於」解作_。
      answers: [比]
      distractors: [從, 在]
      case: links
      keyword: 於
      hint:
        en: It follows an adjective and weighs two things.
        zh: 它在形容詞後面，衡量兩者的高下。
    - text: 「不拘於時」的「於」解作_。
      answers: [被]
      distractors: [比, 從]
      case: links
      keyword: 於
      hint:
        en: The subject receives the action.
        zh: 主語是承受動作的一方。
    - text: 「以勇氣聞於諸侯」的「以」解作_。
      answers: [憑藉]
      distractors: [以致, 認為]
      case: links
      keyword: 以
      hint:
        en: It introduces what his fame rested on.
        zh: 它帶出他賴以成名的條件。
    - text: 「以先國家之急而後私讎也」的「以」解作_。
      answers: [因為]
      distractors: [用來, 憑藉]
      case: links
      keyword: 以
      hint:
        en: It introduces the reason for his conduct.
        zh: 它帶出這樣做的緣故。
    - text: 「作師說以貽之」的「以」解作_。
      answers: [用來]
      distractors: [因為, 憑藉]
      case: links
      keyword: 以
      hint:
        en: What follows is the purpose of writing.
        zh: 後面是寫文章的目的。
    - text: 「作師說以貽之」的「之」解作_。
      answers: [他]
      distractors: [的, 往]
      case: refers
      keyword: 之
      hint:
        en: It stands for the student Li Pan.
        zh: 這個字代表學生李蟠。
    - text: 「古之學者必有師」的「之」解作_。
      answers: [的]
      distractors: [他, 往]
      case: links
      keyword: 之
      hint:
        en: It joins a description to a noun.
        zh: 它連接修飾語和名詞。
    - text: 「惑而不從師」的「而」解作_。
      answers: [卻]
      distractors: [並且, 因而]
      case: links
      keyword: 而
      hint:
        en: The second part goes against what we expect.
        zh: 有疑惑本應求教，後半句與此相反。
    - text: 「君子博學而日參省乎己」的「而」解作_。
      answers: [並且]
      distractors: [但是, 如果]
      case: links
      keyword: 而
      hint:
        en: The second action adds to the first.
        zh: 後一個行為是在前一個之上更進一步。
    - text: 「其皆出於此乎」的「其」解作_。
      answers: [大概]
      distractors: [他們, 其中]
      case: tone
      keyword: 其
      hint:
        en: It marks a guess.
        zh: 它表示推測。
    - text: 「愛其子，擇師而教之」的「其」解作_。
      answers: [自己的]
      distractors: [難道, 大概]
      case: refers
      keyword: 其
      hint:
        en: It points back to the parents, who are the subject.
        zh: 它指回句子主語，即那些父母。
    - text: 「孰能無惑」的「孰」解作_。
      answers: [誰]
      distractors: [怎麼, 哪裏]
      case: refers
      keyword: 孰
      hint:
        en: It asks about a person.
        zh: 它用來問人。
    - text: 「今其智乃反不能及」的「乃」解作_。
      answers: [竟然]
      distractors: [於是, 你的]
      case: tone
      keyword: 乃
      hint:
        en: It shows surprise.
        zh: 它表示出乎意料。
    - text: 「是亦不可以已乎」的「是」解作_。
      answers: [這]
      distractors: [正確, 凡是]
      case: refers
      keyword: 是
      hint:
        en: It points to the conduct just described.
        zh: 它指剛才提到的做法。
