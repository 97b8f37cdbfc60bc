instruction:
  en: Choose the word that completes the inverted sentence.
  zh: 選出適當的字，完成倒裝句。
clue_question:
  en: 'Why is the word order inverted: is there a negative or limiting opening, or a condition without “if”?'
  zh: 句子為甚麼倒裝：以否定或限制詞開頭，還是省略了「if」的條件句？
clue_hint:
  en: Try starting the sentence with “If”. Does it still make sense?
  zh: 試試在句首加上「If」，意思通順嗎？
answer_question:
  en: Say the sentence in normal word order. Which helping verb moves in front of the subject?
  zh: 把句子還原成正常語序，哪個助動詞要移到主語前面？
cases:
  simple_past:
    clue_answers: [negative, limiting, opening, 否定, 限制, 否定詞, 限制詞]
    finding:
      en: “{keyword}” opens the sentence, so a helping verb comes before the subject.
      zh: 句子以「{keyword}」開頭，助動詞要放在主語前面。
    hint:
      en: The main verb is in its base form and the event is over, so the helping verb carries the past tense.
      zh: 主要動詞是原形，而事情已過去，助動詞要表示過去式。
  simple_present:
    clue_answers: [negative, limiting, opening, 否定, 限制, 否定詞, 限制詞]
    finding:
      en: “{keyword}” opens the sentence, so a helping verb comes before the subject.
      zh: 句子以「{keyword}」開頭，助動詞要放在主語前面。
    hint:
      en: The main verb is in its base form, so use the helping verb of simple present questions, matched to the subject.
      zh: 主要動詞是原形，要用簡單現在式問句的助動詞，並配合主語。
  perfect:
    clue_answers: [negative, limiting, opening, 否定, 限制, 否定詞, 限制詞]
    finding:
      en: “{keyword}” opens the sentence, so a helping verb comes before the subject.
      zh: 句子以「{keyword}」開頭，助動詞要放在主語前面。
    hint:
      en: The main verb is a past participle, so use the helping verb of a perfect tense, matched to the subject and time.
      zh: 主要動詞是過去分詞，要用完成式的助動詞，並配合主語和時間。
  modal:
    clue_answers: [negative, limiting, opening, 否定, 限制, 否定詞, 限制詞]
    finding:
      en: “{keyword}” opens the sentence, so a helping verb comes before the subject.
      zh: 句子以「{keyword}」開頭，助動詞要放在主語前面。
    hint:
      en: The sentence states a rule or a possibility, so it needs a modal verb.
      zh: 句子表達規則或可能性，要用情態動詞。
  condition:
    clue_answers: [condition, a condition, conditional, if, 條件, 條件句]
    finding:
      en: It is a condition with “if” left out, so its helping verb comes first.
      zh: 這是省略了「if」的條件句，助動詞要放在句首。
    hint:
      en: Put “If” back before the subject, and see which option fits after the subject.
      zh: 在主語前補回「If」，看看哪個選項可以放在主語後面。
questions_by_first_grade:
  S4:
    - text: Never _ I seen such a beautiful sunset.
      answers: [have]
      distractors: [did, am]
      case: perfect
      keyword: Never
    - text: Hardly _ we left when it began to rain.
      answers: [had]
      distractors: [did, were]
      case: perfect
      keyword: Hardly
    - text: No sooner _ she sat down than the phone rang.
      answers: [had]
      distractors: [did, has]
      case: perfect
      keyword: No sooner
    - text: Never before _ the city faced such a challenge.
      answers: [has]
      distractors: [did, is]
      case: perfect
      keyword: Never before
    - text: Little _ he know that he was being watched.
      answers: [did]
      distractors: [had, was]
      case: simple_past
      keyword: Little
    - text: Not until midnight _ they get home last night.
      answers: [did]
      distractors: [had, were]
      case: simple_past
      keyword: Not until
    - text: Only then _ I realise my mistake.
      answers: [did]
      distractors: [had, was]
      case: simple_past
      keyword: Only then
    - text: Not only _ she sing well, but she also dances.
      answers: [does]
      distractors: [is, has]
      case: simple_present
      keyword: Not only
    - text: Rarely _ we see stars in the city.
      answers: [do]
      distractors: [are, have]
      case: simple_present
      keyword: Rarely
    - text: Seldom _ it snow in southern China.
      answers: [does]
      distractors: [is, has]
      case: simple_present
      keyword: Seldom
    - text: Under no circumstances _ you share your password.
      answers: [should]
      distractors: [are, have]
      case: modal
      keyword: Under no circumstances
    - text: Only by working together _ we solve the problem.
      answers: [can]
      distractors: [are, have]
      case: modal
      keyword: Only by
    - text: _ I known earlier, I would have helped.
      answers: [Had]
      distractors: [Did, Were]
      case: condition
    - text: _ you need any help, please call me.
      answers: [Should]
      distractors: [Had, Were]
      case: condition
    - text: _ I in your position, I would accept the offer.
      answers: [Were]
      distractors: [Had, Should]
      case: condition
