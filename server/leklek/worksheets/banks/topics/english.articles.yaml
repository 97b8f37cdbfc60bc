instruction:
  en: Write “a” or “an”.
  zh: 填上「a」或「an」。
clue_question:
  en: Say “{keyword}”. Is its first sound a vowel or a consonant?
  zh: 讀一讀「{keyword}」，它的第一個音是元音還是輔音？
clue_hint:
  en: “Apple” and “egg” start with vowel sounds. “Ball” and “cat” do not.
  zh: 「apple」和「egg」以元音開頭，「ball」和「cat」就不是。
answer_question:
  en: Which little word goes before that kind of sound?
  zh: 這種音的前面要用哪一個冠詞？
cases:
  vowel:
    clue_answers: [vowel, a vowel, 元音, 母音]
    finding:
      en: “{keyword}” starts with a vowel sound.
      zh: 「{keyword}」以元音開頭。
    hint:
      en: Before vowel sounds, use the article with two letters.
      zh: 元音前面要用有兩個字母的冠詞。
  consonant:
    clue_answers: [consonant, a consonant, 輔音, 子音]
    finding:
      en: The first sound of “{keyword}” is one of the consonants.
      zh: 「{keyword}」以輔音開頭。
    hint:
      en: Before consonant sounds, use the shorter article.
      zh: 輔音前面要用較短的冠詞。
questions_by_first_grade:
  P1:
    - text: I have _ orange.
      answers: [an]
      case: vowel
      keyword: orange
    - text: This is _ ruler.
      answers: [a]
      case: consonant
      keyword: ruler
    - text: Look at the rain! Take _ umbrella.
      answers: [an]
      case: vowel
      keyword: umbrella
    - text: Dad is _ doctor.
      answers: [a]
      case: consonant
      keyword: doctor
    - text: We saw _ elephant.
      answers: [an]
      case: vowel
      keyword: elephant
    - text: Tom has _ kite.
      answers: [a]
      case: consonant
      keyword: kite
    - text: May I have _ ice cream?
      answers: [an]
      case: vowel
      keyword: ice
    - text: There is _ tram in the street.
      answers: [a]
      case: consonant
      keyword: tram
    - text: Grandpa is _ old man.
      answers: [an]
      case: vowel
      keyword: old
    - text: She has _ red apple.
      answers: [a]
      case: consonant
      keyword: red
    - text: There is _ ant on my desk.
      answers: [an]
      case: vowel
      keyword: ant
    - text: Mum bought _ mango.
      answers: [a]
      case: consonant
      keyword: mango
    - text: We waited for _ hour.
      answers: [an]
      case: vowel
      keyword: hour
    - text: Ben wears _ uniform.
      answers: [a]
      case: consonant
      keyword: uniform
    - text: Lantau is _ island.
      answers: [an]
      case: vowel
      keyword: island
    - text: It is _ big egg.
      answers: [a]
      case: consonant
      keyword: big
