zero:
  en:
    explanation: Adding 0 adds nothing, so the number stays the same.
    question: You add nothing at all. How many do you have now?
    hint: Imagine some sweets on a plate, and nobody puts any more there.
  zh-Hant:
    explanation: 加0即是沒有增加，所以數目不變。
    question: 甚麼也沒有加上去，現在有多少？
    hint: 想像碟上有些糖果，沒有人再放糖果上去。

start:
  en:
    explanation: Start with the bigger number, {answer}, so there is less to count.
    question: It is quicker to start from the bigger number. Which number is bigger?
    hint: The bigger number comes later when you count.
  zh-Hant:
    explanation: 由較大的數{answer}開始數，會快一些。
    question: 由較大的數開始數會比較快。哪個數較大？
    hint: 順數時，較遲數到的數比較大。

start_equal:
  en:
    explanation: The numbers are the same, so start with either {answer}.
    question: Keep the first number in your head. Which number is it?
    hint: Look just before the + sign.
  zh-Hant:
    explanation: 兩個數相同，由{answer}開始數。
    question: 先把前面的數記在心裏。它是多少？
    hint: 看看加號前面的數。

count_on:
  en:
    explanation: 'Count on {count}: {counted}.'
    question: Start at {start} and count on {count} more. Where do you stop?
    hint: Show {count} on your fingers. Fold down a finger for each number you say after {start}.
  zh-Hant:
    explanation: 再順數{count}個數：{counted}。
    question: 由{start}開始，再順數{count}個數，會數到多少？
    hint: 舉起{count}隻手指，由{start}之後開始數，邊數邊收起手指。

make_ten:
  en:
    explanation: Make ten first. {larger} needs {answer} more.
    question: Let’s make ten first. How many more does {larger} need to make ten?
    hint: Hold up {larger} fingers. How many are still folded down?
  zh-Hant:
    explanation: 先湊十：{larger}還差{answer}便是10。
    question: 我們先湊十。{larger}還差多少才是十？
    hint: 舉起{larger}隻手指，還有多少隻未舉起？

split:
  en:
    explanation: Take that {complement} from {smaller}. {answer} is left.
    question: You move [{complement}|some] from {smaller} to make the ten. How much of the {smaller} is left?
    hint: Hold up {smaller} fingers and fold down [{complement}|the part you moved].
  zh-Hant:
    explanation: 從{smaller}分出{complement}去湊十，還剩{answer}。
    question: 從{smaller}分出[{complement}|部分]去湊十，還剩多少？
    hint: 舉起{smaller}隻手指，再收起[{complement}隻|用來湊十的數目]。

add_to_ten:
  en:
    explanation: Add what is left to the ten.
    question: You have a ten and [{rest} more|what is left]. How many is that altogether?
    hint: Start at ten and count on[ {rest}|].
  zh-Hant:
    explanation: 把剩下的數和10加起來。
    question: 十再加上[{rest}|剩下的數]，合共是多少？
    hint: 由十開始順數[{rest}個數|下去]。

column:
  en:
    explanation: Add the {column}.
    question: Add the {column}. What [is {expression}|do you get]?
    hint: Start at the biggest digit and count on.
  zh-Hant:
    explanation: 把{column}相加。
    question: 把{column}相加，[{expression}|結果]是多少？
    hint: 由最大的數字開始順數。

column_carry_out:
  en:
    explanation: Add the {column}. Write {digit}, carry {next_carry}.
    question: Add the {column}. What [is {expression}|do you get]?
    hint: Start at the biggest digit and count on. The total will not fit in a single column.
  zh-Hant:
    explanation: 把{column}相加，寫{digit}，進{next_carry}。
    question: 把{column}相加，[{expression}|結果]是多少？
    hint: 由最大的數字開始順數，結果需要進位。

column_carry_in:
  en:
    explanation: Add the {column} and the carried {carry}.
    question: Add the {column}, and remember what you carried. What [is {expression}|do you get]?
    hint: Add the digits in the column first, then add what you carried.
  zh-Hant:
    explanation: 把{column}相加，再加上進位的{carry}。
    question: 把{column}相加，記得加上進位的數。[{expression}|結果]是多少？
    hint: 先加直式上的數字，最後才加進位的數。

column_carry_in_out:
  en:
    explanation: Add the {column} and the carried {carry}. Write {digit}, carry {next_carry}.
    question: Add the {column}, and remember what you carried. What [is {expression}|do you get]?
    hint: Add the digits in the column first, then add what you carried.
  zh-Hant:
    explanation: 把{column}相加，再加上進位的{carry}。寫{digit}，進{next_carry}。
    question: 把{column}相加，記得加上進位的數。[{expression}|結果]是多少？
    hint: 先加直式上的數字，最後才加進位的數。

copy_digit:
  en:
    explanation: Nothing changes in the {column}, so write down the {answer}.
    question: Nothing changes in the {column}. Which digit do you write there?
    hint: Look at the digit that is already in that column.
  zh-Hant:
    explanation: '{column}沒有改變，照寫{answer}。'
    question: '{column}沒有改變，答案的{column}應寫甚麼數字？'
    hint: 看看{column}原本的數字。

join_columns:
  en:
    explanation: Put them together.
    question: Put the digits you wrote together. What number do they make?
    hint: Read the digits under the line from left to right.
  zh-Hant:
    explanation: 把各個數位合起來。
    question: 把寫下的數字合起來，是甚麼數？
    hint: 由左至右讀出橫線下的數字。

read_result:
  en:
    explanation: Read the digits under the line from left to right.
    question: Read the digits you wrote, from left to right. What number do they make?
    hint: Every column keeps its place, even an empty column.
  zh-Hant:
    explanation: 由左至右讀出橫線下的數字。
    question: 由左至右讀出寫下的數字，是甚麼數？
    hint: 每個數位都要對齊，不要寫漏。
