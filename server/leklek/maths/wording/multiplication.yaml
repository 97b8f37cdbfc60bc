zero:
  en:
    explanation: Any number multiplied by 0 is 0, because there is nothing in the groups.
    question: Imagine plates with no sweets on them. How many sweets are there altogether?
    hint: More empty plates do not give you any more sweets.
  zh-Hant:
    explanation: 任何數乘以0都是0，因為每份都沒有東西。
    question: 想像每隻碟上都沒有糖果，合共有多少粒糖果？
    hint: 空碟再多，糖果也不會增加。

one:
  en:
    explanation: Multiplying by 1 gives just one group, so the number stays the same.
    question: You have just a single group. How much is that altogether?
    hint: Does a number change when you take it only once?
  zh-Hant:
    explanation: 乘以1即是只有一份，所以數值不變。
    question: 只有一份，合共是多少？
    hint: 一個數只取一次，數值會改變嗎？

repeat:
  en:
    explanation: 'Multiplying by 2 is doubling: add {size} to itself.'
    question: Multiplying by 2 is doubling. Which number do you add to itself?
    hint: Look at the other number in the question.
  zh-Hant:
    explanation: 乘以2即是把兩個{size}相加。
    question: 乘以2即是把同一個數加兩次。要加的是哪個數？
    hint: 看看題目中另一個數。

double:
  en:
    explanation: Add the two groups.
    question: What is {size} + {size}?
    hint: Start at {size} and count on {size} more.
  zh-Hant:
    explanation: 把兩份加起來。
    question: '{size} + {size}是多少？'
    hint: 由{size}開始，再順數{size}個數。

known_fact:
  en:
    explanation: 'You need {count} groups of {size}. Start with an easy fact: {known_count} groups.'
    question: 'You need {count} groups of {size}. Start with an easier fact: what is {size} × {known_count}?'
    hint: Count in {known_count}s, {size} times.
  zh-Hant:
    explanation: 要找出{count}個{size}是多少，先由較容易的{known_count}個{size}開始。
    question: 要找出{count}個{size}是多少，先算較容易的：{size} × {known_count}是多少？
    hint: 每次加{known_count}，數{size}次。

other_groups:
  en:
    explanation: There are {count} more groups of {size}.
    question: There are {count} more groups of {size} to go. What is {size} × {count}?
    hint: Write down {size}, {count} times, and add them up.
  zh-Hant:
    explanation: 還有{count}個{size}。
    question: 還有{count}個{size}未計算。{size} × {count}是多少？
    hint: 把{count}個{size}加起來。

one_more:
  en:
    explanation: Add one more group of {size}.
    question: There is just another group of {size} to add. What is {known} + {size}?
    hint: Start at {known} and count on {size}.
  zh-Hant:
    explanation: 再加一個{size}。
    question: 還要再加一個{size}。{known} + {size}是多少？
    hint: 由{known}開始，再順數{size}個數。

add_products:
  en:
    explanation: Add the parts together.
    question: Add the parts together. What [is {expression}|do you get]?
    hint: Line up the ones, and add from right to left.
  zh-Hant:
    explanation: 把各部分加起來。
    question: 把各部分加起來，[{expression}|結果]是多少？
    hint: 對齊個位，由右至左相加。

count_shift:
  en:
    explanation: Each zero in {power} moves every digit one place to the left.
    question: Each zero in {power} moves the digits a place to the left. How many places do they move?
    hint: Count the zeros in {power}.
  zh-Hant:
    explanation: '{power}每有一個0，各數字便向左移一位。'
    question: '{power}的每個零都會令數字向左移位。合共要移多少位？'
    hint: 數數{power}有多少個零。

shift:
  en:
    explanation: Move the digits, and fill the empty places with 0.
    question: Move the digits of {other} and fill the empty places with zeros. What number do you get?
    hint: Write {other}, then add a zero for each place that it moved.
  zh-Hant:
    explanation: 移動數字後，在空出的數位補0。
    question: 把{other}向左移位，再在空位補零，會得到甚麼數？
    hint: 先寫{other}，移了多少位，就在後面補多少個零。

ignore_zeros:
  en:
    explanation: Leave out the zeros at the end for now, and multiply.
    question: Leave out the zeros at the end for now. What [is {expression}|do you get]?
    hint: Use your times tables on the digits that are left.
  zh-Hant:
    explanation: 先不理會末尾的0，把其餘數字相乘。
    question: 先不理會末尾的零，[{expression}|相乘的結果]是多少？
    hint: 用乘法表計算餘下的數字。

restore_zeros:
  en:
    explanation: Put back the zeros that you left out.
    question: Now put the zeros back. What [is {expression}|do you get]?
    hint: Count the zeros that you left out, and write them at the end.
  zh-Hant:
    explanation: 補回先前略去的0。
    question: 現在補回末尾的零，[{expression}|結果]是多少？
    hint: 數數略去了多少個零，把它們寫在後面。

column:
  en:
    explanation: Multiply the {column} by {multiplier}.
    question: Multiply the {column}. What [is {expression}|do you get]?
    hint: Say the {multiplier} times table.
  zh-Hant:
    explanation: 把{column}乘以{multiplier}。
    question: 計算{column}，[{expression}|結果]是多少？
    hint: 背背{multiplier}的乘法表。

column_carry_out:
  en:
    explanation: Multiply the {column} by {multiplier}. Write {digit}, carry {next_carry}.
    question: Multiply the {column}. What [is {expression}|do you get]?
    hint: Say the {multiplier} times table.
  zh-Hant:
    explanation: 把{column}乘以{multiplier}，寫{digit}，進{next_carry}。
    question: 計算{column}，[{expression}|結果]是多少？
    hint: 背背{multiplier}的乘法表。

column_carry_in:
  en:
    explanation: Multiply the {column} by {multiplier}, then add the carried {carry}.
    question: Multiply the {column}, then add what you carried. What [is {expression}|do you get]?
    hint: Multiply first. Add the carried number only afterwards.
  zh-Hant:
    explanation: 把{column}乘以{multiplier}，再加上進位的{carry}。
    question: 計算{column}，記得加上進位的數。[{expression}|結果]是多少？
    hint: 先乘，然後才加進位的數。

column_carry_in_out:
  en:
    explanation: Multiply the {column} by {multiplier}, then add the carried {carry}. Write {digit}, carry {next_carry}.
    question: Multiply the {column}, then add what you carried. What [is {expression}|do you get]?
    hint: Multiply first. Add the carried number only afterwards.
  zh-Hant:
    explanation: 把{column}乘以{multiplier}，再加上進位的{carry}。寫{digit}，進{next_carry}。
    question: 計算{column}，記得加上進位的數。[{expression}|結果]是多少？
    hint: 先乘，然後才加進位的數。

first_partial:
  en:
    explanation: Split {multiplier} into {parts}. Multiply by {part} first.
    question: Split {multiplier} into {parts}. What is {multiplicand} × {part}?
    hint: Multiply by the first digit of {part}, then write its zeros at the end.
  zh-Hant:
    explanation: 把{multiplier}分成{parts}，先乘以{part}。
    question: 把{multiplier}分成{parts}。{multiplicand} × {part}是多少？
    hint: 先乘以{part}最前的數字，再在後面補零。

next_partial:
  en:
    explanation: Now multiply by {part}.
    question: Now the next part. What is {multiplicand} × {part}?
    hint: Multiply each digit of {multiplicand} from right to left, and remember to carry.
  zh-Hant:
    explanation: 再乘以{part}。
    question: 接着計算下一部分，{multiplicand} × {part}是多少？
    hint: 由右至左乘{multiplicand}的每個數字，記得進位。
