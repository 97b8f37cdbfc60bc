instruction:
  en: Write the number in Chinese.
  zh: 寫出中文數字。
clue_question:
  en: Which number do we need? You can type it as a digit.
  zh: 我們要寫哪個數？你可以先用阿拉伯數字回答。
clue_hint:
  en: Point and count aloud.
  zh: 用手指着，大聲數數看。
answer_question:
  en: How is that number written in Chinese?
  zh: 這個數的中文怎樣寫？
cases:
  default:
    clue_answers: ['{keyword}']
    finding:
      en: The number is {keyword}.
      zh: 這個數是 {keyword}。
questions_by_first_grade:
  K1:
    - text: 2 的中文是_。
      answers: [二, 兩]
      keyword: '2'
      hint:
        en: It has a short flat stroke above a long one.
        zh: 這個字上面是短橫，下面是長橫。
    - text: 3 的中文是_。
      answers: [三]
      keyword: '3'
      hint:
        en: It has flat strokes at the top, middle and bottom.
        zh: 這個字上、中、下各有一橫。
    - text: 4 的中文是_。
      answers: [四]
      keyword: '4'
      hint:
        en: It looks like a window with curtains.
        zh: 這個字像掛了窗簾的窗。
    - text: 5 的中文是_。
      answers: [五]
      keyword: '5'
      hint:
        en: It is the number of fingers on a hand, with a flat stroke at the top and bottom.
        zh: 這個字上下各有一橫，數目和一隻手的手指一樣。
    - text: 6 的中文是_。
      answers: [六]
      keyword: '6'
      hint:
        en: It has a dot, a flat stroke and two little legs.
        zh: 這個字有一點、一橫和兩隻小腳。
    - text: 7 的中文是_。
      answers: [七]
      keyword: '7'
      hint:
        en: It has a flat stroke and a stroke that bends to the right.
        zh: 這個字有一橫，再加向右彎的一筆。
    - text: 8 的中文是_。
      answers: [八]
      keyword: '8'
      hint:
        en: Its two strokes spread apart and do not touch.
        zh: 這個字一撇一捺，左右分開。
    - text: 9 的中文是_。
      answers: [九]
      keyword: '9'
      hint:
        en: It has a slanting stroke and a long hook.
        zh: 這個字有一撇和一個長長的鈎。
    - text: 10 的中文是_。
      answers: [十]
      keyword: '10'
      hint:
        en: It looks like a plus sign.
        zh: 這個字像加號。
    - text: 一、二、_、四
      answers: [三]
      keyword: '3'
      hint:
        en: It has flat strokes at the top, middle and bottom.
        zh: 這個字上、中、下各有一橫。
    - text: 二、三、_、五
      answers: [四]
      keyword: '4'
      hint:
        en: It looks like a window with curtains.
        zh: 這個字像掛了窗簾的窗。
    - text: 三、四、_、六
      answers: [五]
      keyword: '5'
      hint:
        en: It is the number of fingers on a hand, with a flat stroke at the top and bottom.
        zh: 這個字上下各有一橫，數目和一隻手的手指一樣。
    - text: 四、五、_、七
      answers: [六]
      keyword: '6'
      hint:
        en: It has a dot, a flat stroke and two little legs.
        zh: 這個字有一點、一橫和兩隻小腳。
    - text: 五、六、_、八
      answers: [七]
      keyword: '7'
      hint:
        en: It has a flat stroke and a stroke that bends to the right.
        zh: 這個字有一橫，再加向右彎的一筆。
    - text: 六、七、_、九
      answers: [八]
      keyword: '8'
      hint:
        en: Its two strokes spread apart and do not touch.
        zh: 這個字一撇一捺，左右分開。
    - text: 七、八、_、十
      answers: [九]
      keyword: '9'
      hint:
        en: It has a slanting stroke and a long hook.
        zh: 這個字有一撇和一個長長的鈎。
