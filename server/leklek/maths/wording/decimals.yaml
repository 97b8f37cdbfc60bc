align:
  en:
    explanation: Line up the decimal points, and fill any gaps with 0.
    question: Line up the decimal points. How many columns do you need after the point?
    hint: Find the number with the most digits after its point.
  zh-Hant:
    explanation: 對齊小數點，位數不足的補0。
    question: 先對齊小數點。小數點後需要多少個數位？
    hint: 找出小數位最多的那個數。

read_result:
  en:
    explanation: Bring the decimal point straight down. Zeros at the end of a decimal can be left out.
    question: Bring the decimal point straight down. What number do you get?
    hint: The point in the answer sits under the other points.
  zh-Hant:
    explanation: 答案的小數點要和上面的對齊。小數末尾的0可以省略。
    question: 把小數點對齊寫下來，得到甚麼數？
    hint: 答案的小數點在其他小數點的正下方。

ignore_points:
  en:
    explanation: Leave out the decimal points, and multiply as whole numbers.
    question: Leave out the decimal points for now. What [is {expression}|do you get]?
    hint: Multiply in columns, just as you do with whole numbers.
  zh-Hant:
    explanation: 先不理會小數點，當作整數相乘。
    question: 先不理會小數點，[{expression}|相乘的結果]是多少？
    hint: 像整數乘法那樣用直式計算。

count_places:
  en:
    explanation: Count the decimal places in both numbers.
    question: How many decimal places do the numbers in the question have altogether?
    hint: Count the digits after each decimal point, and add the counts.
  zh-Hant:
    explanation: 數數兩個數合共有多少個小數位。
    question: 題目中的數合共有多少個小數位？
    hint: 分別數數小數點後的數字，再加起來。

restore_point:
  en:
    explanation: Count {decimal_places} from the right of {digits} and put in the decimal point.
    question: Put the decimal point back[ into {digits}|]. What number do you get?
    hint: Count the decimal places from the right. Fill any gaps with zeros.
  zh-Hant:
    explanation: 由{digits}的右邊起數{decimal_places}位，點上小數點。
    question: '[在{digits}|]點上小數點後，得到甚麼數？'
    hint: 由右邊起數小數位，位數不足便補零。

scale_divisor:
  en:
    explanation: Multiply both numbers by {answer}, so that the divisor is a whole number.
    question: Move the decimal point to make the divisor a whole number. What are you multiplying both numbers by?
    hint: Each place that the point moves makes the number ten times as big.
  zh-Hant:
    explanation: 把被除數和除數同時乘以{answer}，使除數變成整數。
    question: 移動小數點，使除數變成整數。這等於把被除數和除數同時乘以多少？
    hint: 小數點每向右移一位，數值便變成十倍。

scale_both:
  en:
    explanation: Multiply both numbers by {answer}, so that they are whole numbers.
    question: Move the decimal points to make both numbers whole. What are you multiplying them by?
    hint: Each place that the point moves makes the number ten times as big.
  zh-Hant:
    explanation: 把被除數和除數同時乘以{answer}，使它們變成整數。
    question: 移動小數點，使被除數和除數都變成整數。這等於同時乘以多少？
    hint: 小數點每向右移一位，數值便變成十倍。

count_shift:
  en:
    explanation: Each zero in {power} moves the decimal point one place to the left.
    question: Each zero in [{power}|the divisor] moves the decimal point to the left. How many places does it move?
    hint: Count the zeros in the divisor.
  zh-Hant:
    explanation: '{power}每有一個0，小數點便向左移一位。'
    question: '[{power}|除數]的每個零都會令小數點向左移。合共要移多少位？'
    hint: 數數除數有多少個零。

shift_left:
  en:
    explanation: Move the decimal point, and fill any gaps with 0.
    question: Move the decimal point to the left. What number do you get?
    hint: A whole number has a hidden point after its last digit.
  zh-Hant:
    explanation: 移動小數點，位數不足的補0。
    question: 把小數點向左移後，得到甚麼數？
    hint: 整數的小數點藏在個位的右邊。

read_quotient:
  en:
    explanation: Put the quotient’s decimal point straight above the dividend’s.
    question: Put the decimal point straight above the dividend’s. What is the quotient?
    hint: Check which column each digit is in, and fill any gaps with zeros.
  zh-Hant:
    explanation: 商的小數點要和被除數的小數點對齊。
    question: 把商的小數點和被除數的對齊，商是多少？
    hint: 看清楚每個數字所在的數位，空位要補零。

pad_dividend:
  en:
    explanation: The division will not come out exactly yet, so add zeros after the decimal point.
    question: You will need more digits to finish dividing. Which digit can you add after the decimal point without changing the value?
    hint: Think of a price, written with and without its cents.
  zh-Hant:
    explanation: 被除數的位數不夠除盡，可以在小數點後補0。
    question: 要除盡便需要更多數位。在小數末尾補上哪個數字，數值不會改變？
    hint: 想想價錢牌上，小數點後常常補上甚麼數字。
