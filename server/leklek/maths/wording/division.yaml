zero:
  en:
    explanation: There is nothing to share, so each share is 0.
    question: There is nothing to share out. How much is in each share?
    hint: Imagine sharing an empty bag of sweets.
  zh-Hant:
    explanation: 沒有東西可以分，所以每份是0。
    question: 沒有東西可以分，每份會有多少？
    hint: 想像要把空袋子裏的糖果分給朋友。

choose_table:
  en:
    explanation: Division undoes multiplication, so use the {answer} times table.
    question: Division undoes multiplication. Which number’s times table will help here?
    hint: Look at the number after the ÷ sign.
  zh-Hant:
    explanation: 除法和乘法相反，可以用{answer}的乘法表來想。
    question: 除法可以用乘法來想。這題要用哪個數的乘法表？
    hint: 看看除號後面的數。

table_fact:
  en:
    explanation: 'Count in {divisor}s up to {dividend}: {multiples}. See how many you counted.'
    question: '{divisor} times what number makes {dividend}?'
    hint: Count in {divisor}s and raise a finger each time, until you reach {dividend}.
  zh-Hant:
    explanation: 每次加{divisor}，數到{dividend}：{multiples}。看看數了多少次。
    question: '{divisor}乘以多少等於{dividend}？'
    hint: 每次加{divisor}，邊數邊舉起手指，直至數到{dividend}。

nearest_multiple:
  en:
    explanation: Use the {divisor} times table to get as close to {dividend} as you can without going over.
    question: How many whole {divisor}s fit into {dividend}?
    hint: Say the {divisor} times table, and stop just before you pass {dividend}.
  zh-Hant:
    explanation: 用{divisor}的乘法表，找出最接近而又不超過{dividend}的數。
    question: '{dividend}裏最多有多少個{divisor}？'
    hint: 背{divisor}的乘法表，在超過{dividend}之前停下。

remainder:
  en:
    explanation: Subtract to find what is left over.
    question: Find what is left over. What [is {dividend} − {multiple}|do you get]?
    hint: Count up from [{multiple}|the number where you stopped] to {dividend}.
  zh-Hant:
    explanation: 用減法找出剩下多少。
    question: 找出剩下的數，[{dividend} − {multiple}|結果]是多少？
    hint: 由[{multiple}|剛才停下的數]順數到{dividend}。

write_remainder:
  en:
    explanation: Write the quotient, then the remainder. The remainder is smaller than the divisor.
    question: What are the quotient and the remainder? Write them with … in between.
    hint: First write how many whole groups you made, then what was left over.
  zh-Hant:
    explanation: 先寫商，再寫餘數。餘數必須比除數小。
    question: 商和餘數分別是多少？請用「…」把它們分開。
    hint: 先寫分到的份數，再寫剩下的數。

read_quotient:
  en:
    explanation: Nothing is left over. Read the quotient along the top.
    question: Nothing is left over. What number have you written along the top?
    hint: Read every digit from left to right, including any zeros.
  zh-Hant:
    explanation: 剛好除盡，讀出直式上方的商。
    question: 剛好除盡。直式上方寫下的商是多少？
    hint: 由左至右讀出每個數字，不要漏掉零。

first_digit:
  en:
    explanation: 'Start from the left: divide {partial} by {divisor}. Write {answer} in the {column}.'
    question: Start from the left. How many whole {divisor}s fit into [{partial}|the first digits that are big enough]?
    hint: Go through the multiples of {divisor}, and stop before you go over.
  zh-Hant:
    explanation: 由最高位開始，用{partial}除以{divisor}，在商的{column}寫{answer}。
    question: 由最高位開始，[{partial}|最先夠除的數]裏最多有多少個{divisor}？
    hint: 順序想想{divisor}的倍數，在超過之前停下。

next_digit:
  en:
    explanation: Bring down the {digit} and divide {partial} by {divisor}. Write {answer} in the {column}.
    question: Subtract, then bring down the next digit. How many whole {divisor}s fit into [{partial}|the new number]?
    hint: Go through the multiples of {divisor}, and stop before you go over.
  zh-Hant:
    explanation: 把{digit}移下來，用{partial}除以{divisor}，在商的{column}寫{answer}。
    question: 相減後把下一位移下來。[{partial}|新的數]裏最多有多少個{divisor}？
    hint: 順序想想{divisor}的倍數，在超過之前停下。

zero_digit:
  en:
    explanation: Bring down the {digit}. {partial} is less than {divisor}, so write 0 in the {column}.
    question: Bring down the next digit. [{partial}|The new number] is too small to divide by {divisor}. Which digit goes on top?
    hint: The column still needs a digit to hold its place.
  zh-Hant:
    explanation: 把{digit}移下來。{partial}不夠除以{divisor}，所以在商的{column}寫0。
    question: 把下一位移下來後，[{partial}|新的數]不夠除以{divisor}。商的這個數位要寫甚麼？
    hint: 即使不夠除，也要寫數字補位。

as_fraction:
  en:
    explanation: Write the division as a fraction, with the dividend on top.
    question: A division can be written as a fraction. Which fraction is this?
    hint: The number being divided is the numerator, and the divisor is the denominator.
  zh-Hant:
    explanation: 把除式寫成分數，被除數是分子，除數是分母。
    question: 除式可以寫成分數。這題可以寫成哪個分數？
    hint: 被除數是分子，除數是分母。
