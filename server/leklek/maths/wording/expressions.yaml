collect_numbers:
  en:
    explanation: Collect the numbers.
    question: Collect the plain numbers. What [is {expression}|do you get]?
    hint: Each number keeps the sign in front of it.
  zh-Hant:
    explanation: 合併常數項。
    question: 合併常數項，[{expression}|結果]是多少？
    hint: 每項都要連同前面的符號計算。

collect_like_terms:
  en:
    explanation: Collect the terms in {kind}.
    question: Collect the like terms. What [is {expression}|do you get]?
    hint: Work out the numbers in front, with their signs. The rest of the term stays the same.
  zh-Hant:
    explanation: 合併含{kind}的同類項。
    question: 合併同類項，[{expression}|結果]是甚麼？
    hint: 只需連同符號計算係數，其餘部分不變。

minus_bracket:
  en:
    explanation: A minus sign before a bracket changes the sign of every term inside.
    question: There is a minus sign before the bracket. What is [{expression}|that part] without brackets?
    hint: Change the sign of every term inside, not just the first.
  zh-Hant:
    explanation: 括號前是負號，去括號時每一項都要變號。
    question: 括號前是負號。[{expression}|這部分]去括號後是甚麼？
    hint: 括號內每項都要變號，不只是首項。

expand_part:
  en:
    explanation: Remove the brackets by multiplying out every term.
    question: What is [{expression}|the next part] without brackets?
    hint: Multiply every term inside the bracket, and watch the signs.
  zh-Hant:
    explanation: 把括號內的每一項乘出來，去掉括號。
    question: '[{expression}|這部分]去括號後是甚麼？'
    hint: 括號內每項都要乘，並留意正負號。

simplify_part:
  en:
    explanation: Simplify this part first.
    question: Simplify this part first. What [is {expression}|do you get]?
    hint: Deal with the numbers first, then with each letter.
  zh-Hant:
    explanation: 先化簡這部分。
    question: 先化簡這部分，[{expression}|結果]是甚麼？
    hint: 先處理數字，再逐個處理字母。

square_first:
  en:
    explanation: Use (a + b)^2 = a^2 + 2ab + b^2. Square the first term.
    question: Start by squaring the first term. What [is {expression}|do you get]?
    hint: Square the number as well as the letter.
  zh-Hant:
    explanation: 運用恆等式(a + b)^2 = a^2 + 2ab + b^2，先把首項平方。
    question: 先把首項平方，[{expression}|結果]是甚麼？
    hint: 係數和字母都要平方。

double_product:
  en:
    explanation: The middle term is twice the product of the two terms.
    question: The middle term is double the product of the terms. What [is {expression}|do you get]?
    hint: Multiply the numbers, and keep each term’s sign.
  zh-Hant:
    explanation: 中間項是兩項乘積的兩倍。
    question: 中間項是首尾乘積的兩倍。[{expression}|結果]是甚麼？
    hint: 把係數相乘，並保留各項的符號。

square_last:
  en:
    explanation: Square the last term.
    question: Now square the last term. What [is {expression}|do you get]?
    hint: A square is never negative.
  zh-Hant:
    explanation: 把末項平方。
    question: 再把末項平方，[{expression}|結果]是甚麼？
    hint: 平方的結果不會是負數。

multiply_term:
  en:
    explanation: Multiply each term in the bracket by the factor outside.
    question: Multiply each term in the bracket. What [is {expression}|does the next term give]?
    hint: Decide the sign first, then multiply the numbers, then the letters.
  zh-Hant:
    explanation: 用括號外的因式乘括號內的每一項。
    question: 括號內每項都要乘。[{expression}|接着的乘積]是甚麼？
    hint: 先決定正負號，再乘係數，最後乘字母。

divide_term:
  en:
    explanation: Divide each term by the denominator.
    question: Divide each term. What [is {expression}|does the next term give]?
    hint: Divide the number in front, and keep the letters.
  zh-Hant:
    explanation: 把每一項分別除以分母。
    question: 每項都要除。[{expression}|接着的商]是甚麼？
    hint: 把係數相除，字母保持不變。

multiply_bracket:
  en:
    explanation: Multiply the second bracket by each term of the first.
    question: Take the terms of the first bracket in turn. What [is {expression}|does the next term give]?
    hint: Multiply it by every term in the second bracket, and watch the signs.
  zh-Hant:
    explanation: 用第一個括號的每一項，分別乘第二個括號。
    question: 用前面括號的各項，逐項去乘後面的括號。[{expression}|接着的乘積]是甚麼？
    hint: 後面括號內每項都要乘，並留意正負號。

coefficient:
  en:
    explanation: Work out the numbers first.
    question: Start with the numbers. What [is {expression}|do they come to]?
    hint: Cover the letters, and keep the signs.
  zh-Hant:
    explanation: 先計算係數。
    question: 先計算係數，[{expression}|結果]是多少？
    hint: 遮住字母，連同正負號計算。

add_indices:
  en:
    explanation: To multiply powers of {letter}, add the indices.
    question: Find the index of [{letter}|the letter]. What [is {expression}|do you get]?
    hint: Multiplying powers adds their indices. A letter on its own still counts once.
  zh-Hant:
    explanation: '{letter}的乘方相乘，指數相加。'
    question: 找出[{letter}|字母]的指數。[{expression}|結果]是多少？
    hint: 同底數相乘，指數相加。沒有寫出指數的字母也要計算。

subtract_indices:
  en:
    explanation: To divide powers of {letter}, subtract the indices.
    question: Find the index of [{letter}|the letter]. What [is {expression}|do you get]?
    hint: Dividing powers subtracts the bottom index from the top index.
  zh-Hant:
    explanation: '{letter}的乘方相除，指數相減。'
    question: 找出[{letter}|字母]的指數。[{expression}|結果]是多少？
    hint: 同底數相除，用分子的指數減分母的指數。

multiply_indices:
  en:
    explanation: To raise a power of {letter} to another power, multiply the indices.
    question: Find the index of [{letter}|the letter]. What [is {expression}|do you get]?
    hint: A power of a power multiplies the indices.
  zh-Hant:
    explanation: '{letter}的乘方再乘方，指數相乘。'
    question: 找出[{letter}|字母]的指數。[{expression}|結果]是多少？
    hint: 乘方再乘方，要把指數相乘。

write_result:
  en:
    explanation: Put the parts together in simplest form.
    question: Put your results together. What is the whole expression in simplest form?
    hint: Go back through your steps. Write down every part that is left, with its sign.
  zh-Hant:
    explanation: 把各部分合起來，寫成最簡形式。
    question: 把各部分合起來，整個算式的最簡形式是甚麼？
    hint: 回顧剛才的步驟，把餘下的各部分連同符號寫出來。

tidy:
  en:
    explanation: Drop the signs and brackets that are not needed. Write numbers before letters.
    question: How do you write this without the signs and brackets that are not needed?
    hint: Write each number before its letters, and the letters in alphabetical order.
  zh-Hant:
    explanation: 去掉不必要的符號和括號，把數字寫在字母前面。
    question: 去掉不必要的符號和括號後，應怎樣寫？
    hint: 數字寫在字母前面，字母按順序排列。
