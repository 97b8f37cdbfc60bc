instruction:
  en: Say the word. Write its first letter.
  zh: 讀出生字，寫出它的第一個字母。
clue_question:
  en: Guess the word from the clue and say it aloud. Does it start like {keyword}?
  zh: 看提示猜一猜，再大聲讀出來。它的第一個音像 {keyword}？
clue_hint:
  en: Say each word slowly and listen to its very first sound.
  zh: 慢慢讀每個字，留心聽第一個音。
answer_question:
  en: Which letter makes that sound?
  zh: 哪個字母發這個音？
cases:
  ball:
    clue_answers: [ball]
    finding:
      en: It starts with the same sound as “ball”.
      zh: 它的第一個音和「ball」一樣。
    hint:
      en: Look at the first letter of “ball”.
      zh: 看看「ball」的第一個字母。
  duck:
    clue_answers: [duck]
    finding:
      en: It starts with the same sound as “duck”.
      zh: 它的第一個音和「duck」一樣。
    hint:
      en: Look at the first letter of “duck”.
      zh: 看看「duck」的第一個字母。
  fan:
    clue_answers: [fan]
    finding:
      en: It starts with the same sound as “fan”.
      zh: 它的第一個音和「fan」一樣。
    hint:
      en: Look at the first letter of “fan”.
      zh: 看看「fan」的第一個字母。
  hat:
    clue_answers: [hat]
    finding:
      en: It starts with the same sound as “hat”.
      zh: 它的第一個音和「hat」一樣。
    hint:
      en: Look at the first letter of “hat”.
      zh: 看看「hat」的第一個字母。
  moon:
    clue_answers: [moon]
    finding:
      en: It starts with the same sound as “moon”.
      zh: 它的第一個音和「moon」一樣。
    hint:
      en: Look at the first letter of “moon”.
      zh: 看看「moon」的第一個字母。
  net:
    clue_answers: [net]
    finding:
      en: It starts with the same sound as “net”.
      zh: 它的第一個音和「net」一樣。
    hint:
      en: Look at the first letter of “net”.
      zh: 看看「net」的第一個字母。
  pen:
    clue_answers: [pen]
    finding:
      en: It starts with the same sound as “pen”.
      zh: 它的第一個音和「pen」一樣。
    hint:
      en: Look at the first letter of “pen”.
      zh: 看看「pen」的第一個字母。
  red:
    clue_answers: [red]
    finding:
      en: It starts with the same sound as “red”.
      zh: 它的第一個音和「red」一樣。
    hint:
      en: Look at the first letter of “red”.
      zh: 看看「red」的第一個字母。
  sun:
    clue_answers: [sun]
    finding:
      en: It starts with the same sound as “sun”.
      zh: 它的第一個音和「sun」一樣。
    hint:
      en: Look at the first letter of “sun”.
      zh: 看看「sun」的第一個字母。
  top:
    clue_answers: [top]
    finding:
      en: It starts with the same sound as “top”.
      zh: 它的第一個音和「top」一樣。
    hint:
      en: Look at the first letter of “top”.
      zh: 看看「top」的第一個字母。
  wind:
    clue_answers: [wind]
    finding:
      en: It starts with the same sound as “wind”.
      zh: 它的第一個音和「wind」一樣。
    hint:
      en: Look at the first letter of “wind”.
      zh: 看看「wind」的第一個字母。
  goat:
    clue_answers: [goat]
    finding:
      en: It starts with the same sound as “goat”.
      zh: 它的第一個音和「goat」一樣。
    hint:
      en: Look at the first letter of “goat”.
      zh: 看看「goat」的第一個字母。
  king:
    clue_answers: [king]
    finding:
      en: It starts with the same sound as “king”.
      zh: 它的第一個音和「king」一樣。
    hint:
      en: Look at the first letter of “king”.
      zh: 看看「king」的第一個字母。
  you:
    clue_answers: [you]
    finding:
      en: It starts with the same sound as “you”.
      zh: 它的第一個音和「you」一樣。
    hint:
      en: Look at the first letter of “you”.
      zh: 看看「you」的第一個字母。
questions_by_first_grade:
  K1:
    - text: _us (a big car for many people)
      answers: [b, bus]
      case: ball
      keyword: ball / moon
    - text: _og (it says woof)
      answers: [d, dog]
      case: duck
      keyword: duck / sun
    - text: _ish (it swims)
      answers: [f, fish]
      case: fan
      keyword: fan / top
    - text: _and (it has five fingers)
      answers: [h, hand]
      case: hat
      keyword: hat / moon
    - text: _ilk (a white drink)
      answers: [m, milk]
      case: moon
      keyword: duck / moon
    - text: _ose (you smell with it)
      answers: [n, nose]
      case: net
      keyword: ball / net
    - text: _ig (it says oink)
      answers: [p, pig]
      case: pen
      keyword: pen / sun
    - text: _abbit (it has long ears)
      answers: [r, rabbit]
      case: red
      keyword: red / top
    - text: _tar (it shines at night)
      answers: [s, star]
      case: sun
      keyword: fan / sun
    - text: _iger (a big cat with stripes)
      answers: [t, tiger]
      case: top
      keyword: moon / top
    - text: _ater (you drink it)
      answers: [w, water]
      case: wind
      keyword: net / wind
    - text: _irl (not a boy)
      answers: [g, girl]
      case: goat
      keyword: goat / pen
    - text: _ite (it flies on a string)
      answers: [k, kite]
      case: king
      keyword: king / moon
    - text: _ellow (the colour of a banana)
      answers: [y, yellow]
      case: you
      keyword: top / you
    - text: _ed (you sleep in it)
      answers: [b, bed]
      case: ball
      keyword: ball / sun
