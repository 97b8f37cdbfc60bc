instruction:
  en: Choose the right word and write it.
  zh: 選出正確的生字，寫在空格內。
clue_question:
  en: Is the missing word an animal, a colour or a body part?
  zh: 漏掉的字是動物、顏色，還是身體部分？
clue_hint:
  en: Listen to the sentence again. What is it about?
  zh: 再聽一次句子，它在說甚麼？
answer_question:
  en: Which of the words fits?
  zh: 哪一個字最合適？
cases:
  animal:
    clue_answers: [animal, an animal, 動物]
    finding:
      en: We need an animal.
      zh: 我們要找一種動物。
  colour:
    clue_answers: [colour, color, a colour, 顏色]
    finding:
      en: We need a colour.
      zh: 我們要找一種顏色。
  body:
    clue_answers: [body, body part, a body part, 身體, 身體部分]
    finding:
      en: We need a body part.
      zh: 我們要找一個身體部分。
questions_by_first_grade:
  K1:
    - text: A _ says miaow.
      answers: [cat]
      distractors: [dog, cow]
      case: animal
      hint:
        en: It has whiskers and chases mice.
        zh: 牠有鬍子，喜歡捉老鼠。
    - text: A _ says woof.
      answers: [dog]
      distractors: [cat, hen]
      case: animal
      hint:
        en: It wags its tail and likes bones.
        zh: 牠會搖尾巴，喜歡咬骨頭。
    - text: A _ says moo.
      answers: [cow]
      distractors: [pig, duck]
      case: animal
      hint:
        en: It eats grass and gives us milk.
        zh: 牠吃草，還給我們奶喝。
    - text: A _ says quack.
      answers: [duck]
      distractors: [fish, cat]
      case: animal
      hint:
        en: It has a flat beak and swims on a pond.
        zh: 牠的嘴扁扁的，喜歡在池塘游泳。
    - text: A _ can fly.
      answers: [bird]
      distractors: [pig, dog]
      case: animal
      hint:
        en: It has wings and builds a nest.
        zh: 牠有翅膀，會築巢。
    - text: A _ lives in water.
      answers: [fish]
      distractors: [hen, cat]
      case: animal
      hint:
        en: It has fins and no legs.
        zh: 牠有鰭，沒有腳。
    - text: A banana is _.
      answers: [yellow]
      distractors: [blue, pink]
      case: colour
      hint:
        en: A lemon is the same colour.
        zh: 檸檬也是這種顏色。
    - text: Grass is _.
      answers: [green]
      distractors: [red, black]
      case: colour
      hint:
        en: Leaves are the same colour.
        zh: 樹葉也是這種顏色。
    - text: Milk is _.
      answers: [white]
      distractors: [green, blue]
      case: colour
      hint:
        en: Snow is the same colour.
        zh: 雪也是這種顏色。
    - text: A strawberry is _.
      answers: [red]
      distractors: [blue, black]
      case: colour
      hint:
        en: The traffic light for “stop” is the same colour.
        zh: 叫我們停下的交通燈也是這種顏色。
    - text: The sunny sky is _.
      answers: [blue]
      distractors: [green, brown]
      case: colour
      hint:
        en: The sea is the same colour.
        zh: 大海也是這種顏色。
    - text: I see with my _.
      answers: [eyes]
      distractors: [ears, feet]
      case: body
      hint:
        en: You close them when you sleep.
        zh: 睡覺時，你會把它們合上。
    - text: I hear with my _.
      answers: [ears]
      distractors: [hands, eyes]
      case: body
      hint:
        en: There is one on each side of your head.
        zh: 它們長在頭的兩旁。
    - text: I smell with my _.
      answers: [nose]
      distractors: [leg, arm]
      case: body
      hint:
        en: It is in the middle of your face.
        zh: 它長在臉的中間。
    - text: I clap my _.
      answers: [hands]
      distractors: [ears, eyes]
      case: body
      hint:
        en: Each one has five fingers.
        zh: 每一隻都有五隻手指。
