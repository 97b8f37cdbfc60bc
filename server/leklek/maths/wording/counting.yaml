point:
  en:
    explanation: Point at the first object and say “1”.
    question: Point at the first object. Which number do you say?
    hint: Think of where counting begins.
  zh-Hant:
    explanation: 指着第一個，數「1」。
    question: 指着最前面的物件，你會先數哪個數？
    hint: 想想數數是由哪個數開始的。

count_all:
  en:
    explanation: 'Say one number for each object: {counted}. The last number tells you how many.'
    question: Point at each object and keep counting. What is the last number you say?
    hint: Go slowly, and touch each object only once.
  zh-Hant:
    explanation: 每指一個，就數一個數：{counted}。最後數到的就是總數。
    question: 逐個指着繼續數，最後數到多少？
    hint: 慢慢數，不要數漏，也不要重複。

full_groups:
  en:
    explanation: Each full group has 5, like the fingers of a hand. Before the last group there are {answer}.
    question: Cover the last group. How many objects can you still see?
    hint: Point at each object as you count.
  zh-Hant:
    explanation: 每組有5個，像一隻手的手指。最後一組前面共有{answer}個。
    question: 遮住最後那組，你還看到多少個？
    hint: 逐個指着慢慢數。

count_on:
  en:
    explanation: 'Count on through the last group: {counted}. The last number tells you how many.'
    question: Now count on[ from {start}|] through the last group. What is the last number you say?
    hint: Do not start again. Say the next number for each new object.
  zh-Hant:
    explanation: 接着數最後一組：{counted}。最後數到的就是總數。
    question: '[由{start}|]接着數最後那組，最後數到多少？'
    hint: 不用重新數，每多指一個就數下一個數。
