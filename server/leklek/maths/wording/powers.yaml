zero_index:
  en:
    explanation: Each time the index goes down by 1, you divide by the base. So any number except 0, to the power 0, is 1.
    question: Going down to the index zero divides the base by itself. What do you get?
    hint: What is any number divided by itself?
  zh-Hant:
    explanation: 指數每減少1，就要除以底數一次。所以除了0以外，任何數的0次方都是1。
    question: 指數降至零，等於用底數除以它本身。結果是多少？
    hint: 任何數除以它本身是多少？

negative_index:
  en:
    explanation: A negative index means 1 divided by the power with a positive index.
    question: A negative index sends the power to the denominator. What is its index there?
    hint: The sign of the index changes when the power crosses the fraction bar.
  zh-Hant:
    explanation: 負指數表示正指數乘方的倒數。
    question: 負指數的乘方可以移到分母。移動後指數是多少？
    hint: 乘方移到分數線的另一邊時，指數要變號。

reciprocal:
  en:
    explanation: Take the reciprocal.
    question: What is the reciprocal of [{value}|that number]?
    hint: Write it as a fraction and turn it upside down.
  zh-Hant:
    explanation: 取它的倒數。
    question: '[{value}|這個數]的倒數是多少？'
    hint: 把它寫成分數，再把分子和分母對調。

fractional_index:
  en:
    explanation: The denominator {degree} in the index means a root.
    question: The index is a fraction, so find a root first. Which number to the power [{degree}|of the denominator] makes {base}?
    hint: Try small numbers, multiplying each by itself.
  zh-Hant:
    explanation: 指數的分母{degree}表示開{degree}次方。
    question: 分數指數表示開方。哪個數的[{degree}次方|相應次方]是{base}？
    hint: 由較小的數開始，試試把它自乘。

raise_root:
  en:
    explanation: The numerator of the index is the power of that root.
    question: Now use the numerator of the index. What [is {expression}|do you get]?
    hint: Multiply the root by itself.
  zh-Hant:
    explanation: 再按指數的分子計算乘方。
    question: 再按指數的分子計算乘方，[{expression}|結果]是多少？
    hint: 把剛才求得的根自乘。

count_factors:
  en:
    explanation: The index shows how many times {base} is used as a factor.
    question: How many times is [{base}|the base] used as a factor?
    hint: Look at the small raised number.
  zh-Hant:
    explanation: 指數表示有多少個{base}相乘。
    question: 這個乘方表示多少個[{base}|底數]相乘？
    hint: 看看右上角的小數字。

multiply_out:
  en:
    explanation: Multiply the factors, one at a time.
    question: Multiply the factors together. What do you get?
    hint: Multiply the base by itself, not by the index.
  zh-Hant:
    explanation: 把各個因數逐一相乘。
    question: 把它們全部乘起來，結果是多少？
    hint: 要把底數自乘，不是用底數乘以指數。

read_root:
  en:
    explanation: '{root} asks for {answer} equal factors that multiply to {radicand}.'
    question: '{root} asks for equal factors that multiply to {radicand}. How many equal factors?'
    hint: A square root undoes a square, and a cube root undoes a cube.
  zh-Hant:
    explanation: '{root}是要找出{answer}個相同的數，使它們的積是{radicand}。'
    question: '{root}是要找出相同的數，使它們的積是{radicand}。要有多少個相同的數？'
    hint: 平方根和平方相反，立方根和立方相反。

find_root:
  en:
    explanation: '{power} = {radicand}, so this is the root.'
    question: Which number, used as each of those factors, makes {radicand}?
    hint: Try a number. If the product is too big, try a smaller number.
  zh-Hant:
    explanation: 因為{power} = {radicand}，所以它就是要找的根。
    question: 哪個數這樣自乘後等於{radicand}？
    hint: 先試一個數，如果積太大，便試較小的數。
