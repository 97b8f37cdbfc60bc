instruction:
  en: Write the verb in the passive voice, in the right tense.
  zh: 用被動語態和適當的時態寫出括號內的動詞。
clue_question:
  en: Is the sentence about the past, the present or the future?
  zh: 句子說的是過去、現在，還是將來？
clue_hint:
  en: Look for time words. A habit or general fact counts as now.
  zh: 找找時間詞；習慣和一般事實不屬於已過去或未發生的事。
answer_question:
  en: The passive is a form of “be” plus a past participle. What goes in the gap?
  zh: 被動語態是「be」的適當形式加過去分詞。空格應該填甚麼？
cases:
  present:
    clue_answers: [present, the present, now, 現在]
    finding:
      en: It is a habit or a general fact, so the tense is the simple present.
      zh: 這是習慣或一般事實，要用簡單現在式。
    hint:
      en: Choose “is” or “are” to match the subject, then add the past participle of “{keyword}”.
      zh: 按主語選用「is」或「are」，再加「{keyword}」的過去分詞。
  past:
    clue_answers: [past, the past, 過去]
    finding:
      en: The action is over, so the tense is the simple past.
      zh: 事情已經過去，要用簡單過去式。
    hint:
      en: Choose “was” or “were” to match the subject, then add the past participle of “{keyword}”.
      zh: 按主語選用「was」或「were」，再加「{keyword}」的過去分詞。
  future:
    clue_answers: [future, the future, 將來, 未來]
    finding:
      en: The action has not happened yet, so we need the future.
      zh: 事情還未發生，要用將來式。
    hint:
      en: After “will”, keep “be” in its base form, then add the past participle of “{keyword}”.
      zh: 「will」後面的「be」用原形，再加「{keyword}」的過去分詞。
questions_by_first_grade:
  S1:
    - text: English _ in many countries nowadays. (speak)
      answers: [is spoken]
      case: present
      keyword: speak
    - text: These days the classrooms _ every evening. (clean)
      answers: [are cleaned]
      case: present
      keyword: clean
    - text: Paper _ from wood. (make)
      answers: [is made]
      case: present
      keyword: make
    - text: Nowadays mooncakes _ at every Mid-Autumn Festival. (eat)
      answers: [are eaten]
      case: present
      keyword: eat
    - text: Today rice _ in most parts of Asia. (grow)
      answers: [is grown]
      case: present
      keyword: grow
    - text: The Tsing Ma Bridge _ in the 1990s. (build)
      answers: [was built]
      case: past
      keyword: build
    - text: My wallet _ yesterday. (steal)
      answers: [was stolen]
      case: past
      keyword: steal
    - text: These photos _ last summer. (take)
      answers: [were taken]
      case: past
      keyword: take
    - text: The novel _ in 1950. (write)
      answers: [was written]
      case: past
      keyword: write
    - text: Three hikers _ by helicopter last night. (rescue)
      answers: [were rescued]
      case: past
      keyword: rescue
    - text: All classes _ during last week’s typhoon. (suspend)
      answers: [were suspended]
      case: past
      keyword: suspend
    - text: The thief _ two days ago. (catch)
      answers: [was caught]
      case: past
      keyword: catch
    - text: The results _ next Monday. (will, announce)
      answers: [will be announced]
      case: future
      keyword: announce
    - text: Sports Day _ next month. (will, hold)
      answers: [will be held]
      case: future
      keyword: hold
    - text: Your parcel _ tomorrow. (will, send)
      answers: [will be sent]
      case: future
      keyword: send
