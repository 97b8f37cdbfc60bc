negative:
  en:
    explanation: Keep the minus sign, and rewrite the rest of the number.
    question: Keep the minus sign and rewrite the rest. What do you get?
    hint: Change the number just as you would if it were positive.
  zh-Hant:
    explanation: 保留負號，把其餘部分改寫。
    question: 保留負號，把其餘部分改寫後是甚麼？
    hint: 先當作正數來改寫，再補回負號。

to_percentage:
  en:
    explanation: Multiply by 100% to get a percentage.
    question: What is [{source}|this number] as a percentage?
    hint: Per cent means “out of a hundred”, so find how many hundredths there are.
  zh-Hant:
    explanation: 乘以100%，化為百分數。
    question: '[{source}|這個數]化為百分數是多少？'
    hint: 把小數點向右移兩位，再加上百分號。

from_percentage:
  en:
    explanation: Per cent means “out of 100”, so divide by 100.
    question: What is {source} as a decimal or a whole number?
    hint: Dividing by a hundred moves the decimal point to the left.
  zh-Hant:
    explanation: 百分數表示「一百份中佔多少份」，所以除以100。
    question: '{source}化為小數或整數是多少？'
    hint: 去掉百分號，再把小數點向左移兩位。

drop_zeros:
  en:
    explanation: Zeros at the end of a decimal do not change its value.
    question: How do you write this number without the zeros at the end?
    hint: Only zeros at the end, after the decimal point, can go.
  zh-Hant:
    explanation: 小數末尾的0不影響數值，可以省略。
    question: 省略末尾的零後，這個數怎樣寫？
    hint: 只有小數點後、位於末尾的零才可以省略。

percentage_to_fraction:
  en:
    explanation: Per cent means “out of 100”. Write it as a fraction over {denominator}.
    question: What is {source} as a fraction[ over {denominator}|]?
    hint: Per cent means “out of a hundred”.
  zh-Hant:
    explanation: 百分數表示「一百份中佔多少份」，把它寫成分母是{denominator}的分數。
    question: '{source}寫成[分母是{denominator}的|]分數是甚麼？'
    hint: 百分數表示一百份中佔多少份。

decimal_to_fraction:
  en:
    explanation: The last decimal place shows that the denominator is {denominator}.
    question: What is [{source}|this decimal] as a fraction[ over {denominator}|]?
    hint: The digits, without the decimal point, make the numerator.
  zh-Hant:
    explanation: 按小數的位值，寫成分母是{denominator}的分數。
    question: '[{source}|這個小數]寫成[分母是{denominator}的|]分數是甚麼？'
    hint: 去掉小數點後的數字就是分子。

to_whole:
  en:
    explanation: The denominator divides the numerator exactly, so this is a whole number.
    question: Which whole number is [{source}|this fraction] equal to?
    hint: Divide the numerator by the denominator.
  zh-Hant:
    explanation: 分子可以被分母整除，所以它是整數。
    question: '[{source}|這個分數]等於哪個整數？'
    hint: 用分子除以分母。

common_factor:
  en:
    explanation: The numerator and denominator of {source} can both be divided by {answer}.
    question: What is the biggest number that divides both the top and the bottom of [{source}|the fraction]?
    hint: List the factors of the numerator, and try each on the denominator.
  zh-Hant:
    explanation: '{source}的分子和分母都可以被{answer}整除。'
    question: '[{source}|這個分數]的分子和分母，最大可以同時被哪個數整除？'
    hint: 列出分子的因數，再逐個試試能否整除分母。

reduce:
  en:
    explanation: Divide both by {factor} to get the lowest terms.
    question: Divide the top and the bottom[ by {factor}| by that number]. What [does {source} become|do you get]?
    hint: Divide the numerator first, then the denominator by the same number.
  zh-Hant:
    explanation: 把分子和分母同時除以{factor}，約至最簡。
    question: 把分子和分母同時除以[{factor}|這個數]，[{source}|分數]會變成甚麼？
    hint: 先除分子，再用相同的數除分母。

count_wholes:
  en:
    explanation: Divide the numerator by the denominator to find the wholes.
    question: How many wholes are there in [{source}|this fraction]?
    hint: See how many times the denominator fits into the numerator.
  zh-Hant:
    explanation: 用分子除以分母，找出整數部分。
    question: '[{source}|這個分數]的整數部分是多少？'
    hint: 看看分子裏最多有多少個分母。

to_mixed:
  en:
    explanation: The remainder is the new numerator. The denominator stays the same.
    question: What is [{source}|the fraction] as a mixed number?
    hint: Write the wholes, then the remainder over the same denominator.
  zh-Hant:
    explanation: 餘數是新的分子，分母不變。
    question: '[{source}|這個分數]化為帶分數是甚麼？'
    hint: 先寫整數部分，再把餘數寫作分子，分母不變。

count_parts:
  en:
    explanation: Multiply the whole number by the denominator, and add the numerator.
    question: Count all the equal parts. What [is {expression}|do you get]?
    hint: Each whole has as many parts as the denominator.
  zh-Hant:
    explanation: 用整數乘以分母，再加上分子。
    question: 數數合共有多少等份。[{expression}|結果]是多少？
    hint: 每個整體的份數和分母相同。

to_improper:
  en:
    explanation: That is the new numerator. The denominator stays the same.
    question: What is [{source}|the number] as an improper fraction?
    hint: Write the number of parts over the same denominator.
  zh-Hant:
    explanation: 這就是新的分子，分母不變。
    question: '[{source}|這個數]化為假分數是甚麼？'
    hint: 把總份數寫作分子，分母不變。

to_power_of_ten:
  en:
    explanation: Rewrite the fraction with {denominator} as its denominator.
    question: Rewrite [{source}|the fraction] with the denominator {denominator}. What is the numerator?
    hint: Do the same to the numerator as you do to the denominator.
  zh-Hant:
    explanation: 把分數的分母化為{denominator}。
    question: 把[{source}|這個分數]的分母化為{denominator}，分子是多少？
    hint: 分母怎樣改變，分子也要同樣改變。

to_decimal:
  en:
    explanation: Each zero in the denominator gives one decimal place.
    question: What is [{source}|this fraction] as a decimal?
    hint: Count the zeros in the denominator to find the number of decimal places.
  zh-Hant:
    explanation: 分母有多少個0，就有多少個小數位。
    question: '[{source}|這個分數]化為小數是多少？'
    hint: 分母有多少個零，就有多少個小數位。

operand_to_decimal:
  en:
    explanation: Change {source} to a decimal first.
    question: First change the percentage. What is {source} as a decimal?
    hint: Per cent means “out of a hundred”, so divide by a hundred.
  zh-Hant:
    explanation: 先把{source}化為小數。
    question: 先把百分數改寫。{source}化為小數是多少？
    hint: 去掉百分號，再把小數點向左移兩位。

operand_to_fraction:
  en:
    explanation: Change {source} to a fraction first.
    question: It is easier to work in fractions. What is {source} as a fraction?
    hint: Write it in tenths or hundredths, then simplify.
  zh-Hant:
    explanation: 先把{source}化為分數。
    question: 全部用分數計算會較容易。{source}化為分數是甚麼？
    hint: 先寫成十分之幾或百分之幾，再約簡。
