count_up:
  en:
    explanation: When you count up, {answer} comes first, so it is the smaller number.
    question: When you count up, which of these numbers do you say first?
    hint: Count slowly from the start, and listen for them.
  zh-Hant:
    explanation: 順數時會先數到{answer}，所以它較小。
    question: 順數時，你會先數到哪個數？
    hint: 由頭慢慢數，留意先聽到哪個數。

first_difference:
  en:
    explanation: Compare from the left. The digits first differ in the {column}.
    question: Line the numbers up and compare from the left. Which is the bigger digit in the {column}?
    hint: Write the numbers under each other. An empty place counts as zero.
  zh-Hant:
    explanation: 由最高位開始比較，數字在{column}開始不同。
    question: 對齊數位，由最高位開始比較。{column}上較大的數字是甚麼？
    hint: 把數上下對齊來寫，空的數位當作零。

conclude:
  en:
    explanation: The open side of the sign faces the bigger number.
    question: Which sign goes between {left} and {right}?
    hint: The sign is like a mouth that opens towards the bigger number.
  zh-Hant:
    explanation: 符號的開口向着較大的數。
    question: '{left}和{right}之間應填甚麼符號？'
    hint: 符號像張開的嘴巴，開口向着數值較高的那邊。

equal:
  en:
    explanation: Both sides have the same value.
    question: Compare {left} with {right}. Which sign goes between them?
    hint: Check the digits, column by column.
  zh-Hant:
    explanation: 兩邊的數值相同。
    question: 比較{left}和{right}，中間應填甚麼符號？
    hint: 逐個數位比較。

number_line:
  en:
    explanation: On a number line, the number further to the right is the bigger one.
    question: Picture {left} and {right} on a number line. Which sign goes between them?
    hint: Think of them as temperatures. Which is warmer?
  zh-Hant:
    explanation: 在數線上，越靠右的數越大。
    question: 想想{left}和{right}在數線上的位置。中間應填甚麼符號？
    hint: 把它們當作温度，哪個較暖？

same_numerator:
  en:
    explanation: The numerators are the same, so compare the pieces. A smaller denominator means bigger pieces.
    question: '{left} and {right} have matching numerators. Which sign goes between them?'
    hint: If you cut a cake into extra pieces, what happens to the size of each piece?
  zh-Hant:
    explanation: 分子相同時，分母越小，每份越大，分數也越大。
    question: '{left}和{right}的分子相同。中間應填甚麼符號？'
    hint: 蛋糕切的份數增加，每份會有甚麼變化？

same_denominator:
  en:
    explanation: '{left} and {right} have the same denominator, so compare the numerators.'
    question: Compare {left} with {right}. Which sign goes between them?
    hint: The pieces match in size, so look at how many pieces each has.
  zh-Hant:
    explanation: '{left}和{right}的分母相同，只需比較分子。'
    question: 比較{left}和{right}，中間應填甚麼符號？
    hint: 分母相同，只需比較分子。
