instruction:
  en: Write the missing letter.
  zh: 寫出漏掉的字母。
clue_question:
  en: Which letter comes just before the gap?
  zh: 空格前面是哪一個字母？
clue_hint:
  en: Put your finger on the gap and move one letter to the left.
  zh: 把手指放在空格上，再向左移一格。
answer_question:
  en: Sing the ABC song. What comes after {keyword}?
  zh: 唱一唱字母歌，{keyword} 後面是哪個字母？
cases:
  default:
    clue_answers: ['{keyword}']
    finding:
      en: The letter before the gap is {keyword}.
      zh: 空格前面的字母是 {keyword}。
    hint:
      en: Sing slowly, stop at {keyword}, then sing one more letter.
      zh: 慢慢唱到 {keyword}，再多唱一個字母。
questions_by_first_grade:
  K1:
    - text: B C _ E
      answers: [D]
      keyword: C
    - text: C D _ F
      answers: [E]
      keyword: D
    - text: D E _ G
      answers: [F]
      keyword: E
    - text: E F _ H
      answers: [G]
      keyword: F
    - text: F G _ I
      answers: [H]
      keyword: G
    - text: I J _ L
      answers: [K]
      keyword: J
    - text: K L _ N
      answers: [M]
      keyword: L
    - text: L M _ O
      answers: [N]
      keyword: M
    - text: N O _ Q
      answers: [P]
      keyword: O
    - text: P Q _ S
      answers: [R]
      keyword: Q
    - text: Q R _ T
      answers: [S]
      keyword: R
    - text: R S _ U
      answers: [T]
      keyword: S
    - text: S T _ V
      answers: [U]
      keyword: T
    - text: U V _ X
      answers: [W]
      keyword: V
    - text: W X _ Z
      answers: [Y]
      keyword: X
