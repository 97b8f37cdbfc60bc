power_law:
  en:
    explanation: A number in front of a logarithm becomes an index inside it.
    question: Write {expression} as a single logarithm. Which number is inside it?
    hint: The number in front becomes an index.
  zh-Hant:
    explanation: 對數前面的係數，可以變成真數的指數。
    question: 把{expression}寫成單一對數，真數是多少？
    hint: 前面的係數會變成指數。

combine:
  en:
    explanation: Adding logarithms multiplies the numbers inside. Subtracting divides them.
    question: Combine the logarithms. What [is {expression}|number is inside]?
    hint: Adding logarithms multiplies the numbers inside, and subtracting divides them.
  zh-Hant:
    explanation: 對數相加，真數相乘；對數相減，真數相除。
    question: 把各個對數合併，[{expression}|真數]是多少？
    hint: 對數相加，真數相乘；對數相減，真數相除。

evaluate:
  en:
    explanation: 'A logarithm is an index: {power} = {argument}.'
    question: To what power must you raise [{base}|the base] to get [{argument}|the number inside]?
    hint: List the powers of the base until you reach it.
  zh-Hant:
    explanation: 對數就是指數：{power} = {argument}。
    question: '[{base}|底數]的多少次方等於[{argument}|真數]？'
    hint: 順序列出底數的乘方，直至找到真數。
