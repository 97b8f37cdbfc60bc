try_sign:
  en:
    explanation: Try + first, and compare the result with {target}.
    question: Try a sign and see. What is {expression}?
    hint: Put the numbers together, then compare the total with {target}.
  zh-Hant:
    explanation: 先試試加號，把結果和{target}比較。
    question: 先試試看，{expression}是多少？
    hint: 算出結果後，再和{target}比較。

choose_sign:
  en:
    explanation: Choose the sign that makes both sides equal.
    question: Which sign makes the result {target}?
    hint: Try each sign in turn, and work out what it gives.
  zh-Hant:
    explanation: 選出能使兩邊相等的符號。
    question: 填上哪個符號，結果才是{target}？
    hint: 逐個符號試試，算出各自的結果。

addend:
  en:
    explanation: '{result} is the total and {known} is one part. Subtract to find the other part.'
    question: You know the total[, {result},|] and a part of it. Which operation finds the other part?
    hint: Work backwards. What undoes adding?
  zh-Hant:
    explanation: '{result}是總數，{known}是其中一部分，用減法找出另一部分。'
    question: 已知總數[{result}|]和其中的部分，用哪種運算可以找出餘下的部分？
    hint: 倒過來想，哪種運算和加法相反？

minuend:
  en:
    explanation: '{known} was taken away and {result} is left. Add to find the starting number.'
    question: You know what was removed and what is left. Which operation finds the starting number?
    hint: Work backwards. Imagine putting back what was removed.
  zh-Hant:
    explanation: 減去{known}後剩下{result}，用加法找出原本的數。
    question: 已知減去的數和剩下的數，用哪種運算可以找出原本的數？
    hint: 倒過來想，把拿走的放回去。

subtrahend:
  en:
    explanation: You start with {known} and {result} is left. Subtract to find what was taken away.
    question: You know the starting number and what is left. Which operation finds how much was removed?
    hint: You are looking for the difference between them.
  zh-Hant:
    explanation: 原本有{known}，剩下{result}，用減法找出減去了多少。
    question: 已知原本的數和剩下的數，用哪種運算可以找出拿走的數？
    hint: 你要找的是它們相差的數。

factor:
  en:
    explanation: Multiplying by {known} gave {result}. Divide to undo it.
    question: A number was multiplied[ by {known}|]. Which operation undoes that?
    hint: Work backwards. Think of sharing into equal groups.
  zh-Hant:
    explanation: 乘以{known}後得到{result}，用除法還原。
    question: 某數乘了[{known}|另一個數]，用哪種運算可以還原？
    hint: 倒過來想，把總數平均分開。

dividend:
  en:
    explanation: Dividing by {known} gave {result}. Multiply to undo it.
    question: A number was divided[ by {known}|]. Which operation undoes that?
    hint: Work backwards. Think of putting equal groups together again.
  zh-Hant:
    explanation: 除以{known}後得到{result}，用乘法還原。
    question: 某數除以[{known}|另一個數]後，用哪種運算可以還原？
    hint: 倒過來想，把相等的各份合起來。

divisor:
  en:
    explanation: '{known} was shared out to give {result}. Divide to find the divisor.'
    question: You know the total and the size of each share. Which operation finds the number of shares?
    hint: Think of how many shares fit into the total.
  zh-Hant:
    explanation: '{known}平均分後得到{result}，用除法找出除數。'
    question: 已知總數和每份的數量，用哪種運算可以找出份數？
    hint: 想想總數裏包含多少份。

find_part:
  en:
    explanation: This gives the value of {part}.
    question: Find the value of {part}. What [is {expression}|do you get]?
    hint: Treat that whole part as a single missing number.
  zh-Hant:
    explanation: 這樣便求得{part}的值。
    question: 先求{part}的值。[{expression}|結果]是多少？
    hint: 把整個部分當作未知的數。

fill:
  en:
    explanation: This is the missing number. Put it in the blank to check.
    question: What [is {expression}|do you get]?
    hint: Put your number in the blank. Both sides should be equal.
  zh-Hant:
    explanation: 這就是要填的數，可以把它放回算式驗算。
    question: '[{expression}|結果]是多少？'
    hint: 把你的答案放回算式，等號兩邊應該相等。

check_division:
  en:
    explanation: 'Turn the division round: divisor × quotient + remainder = dividend.'
    question: To check a division, you multiply the divisor by the quotient. Which operation then brings in the remainder?
    hint: The remainder is part of the whole amount too.
  zh-Hant:
    explanation: 把除式倒過來想：除數 × 商 + 餘數 = 被除數。
    question: 驗算除法時，先用除數乘以商，之後要用哪種運算處理餘數？
    hint: 餘數也是總數的一部分。
