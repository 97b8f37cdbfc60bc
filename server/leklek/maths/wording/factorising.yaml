common_factor:
  en:
    explanation: Every term has the factor {answer}.
    question: What can you take out of every term of [{expression}|the expression]?
    hint: Look at the numbers, then the letters. If the first term is negative, take out the minus sign too.
  zh-Hant:
    explanation: 每一項都有公因式{answer}。
    question: '[{expression}|算式]的各項可以提取甚麼公因式？'
    hint: 先看係數，再看字母。如果首項是負的，連負號也提取出來。

take_out:
  en:
    explanation: Take it outside the bracket.
    question: Take out [{common}|the common factor]. What is left inside the bracket?
    hint: Divide each term by the common factor.
  zh-Hant:
    explanation: 把公因式提到括號外。
    question: 提取[{common}|公因式]後，括號內剩下甚麼？
    hint: 把各項分別除以公因式。

difference_of_squares:
  en:
    explanation: 'This is a difference of two squares: a^2 − b^2 = (a + b)(a − b). The first square comes from {answer}.'
    question: This is a difference of squares. What do you square to get [{square}|the first term]?
    hint: Take the square root of the number, and halve the index.
  zh-Hant:
    explanation: 這是平方差：a^2 − b^2 = (a + b)(a − b)。首項是{answer}的平方。
    question: 這是平方差。[{square}|首項]是甚麼的平方？
    hint: 把係數開平方，再把指數減半。

perfect_square:
  en:
    explanation: 'This is a perfect square: a^2 ± 2ab + b^2 = (a ± b)^2. The first square comes from {answer}.'
    question: This is a perfect square. What do you square to get [{square}|the first term]?
    hint: Take the square root of the number, and halve the index.
  zh-Hant:
    explanation: 這是完全平方：a^2 ± 2ab + b^2 = (a ± b)^2。首項是{answer}的平方。
    question: 這是完全平方。[{square}|首項]是甚麼的平方？
    hint: 把係數開平方，再把指數減半。

second_square:
  en:
    explanation: The second square comes from {answer}.
    question: What do you square to get [{square}|the last term]?
    hint: Take the positive square root.
  zh-Hant:
    explanation: 末項是{answer}的平方。
    question: '[{square}|末項]是甚麼的平方？'
    hint: 取它的正平方根。

last_terms:
  en:
    explanation: Use the cross method with {brackets}. The last terms must multiply to {answer}.
    question: Use the cross method on [{expression}|the expression]. What must the last terms of the brackets multiply to?
    hint: Look at the last term of the expression, with its sign.
  zh-Hant:
    explanation: 用十字相乘法，設為{brackets}。兩個括號的末項相乘要等於{answer}。
    question: 用十字相乘法分解[{expression}|算式]。括號的末項相乘後要等於甚麼？
    hint: 看看算式的末項，連同它的符號。

divide_by_factor:
  en:
    explanation: Grouping the terms, or an identity, shows that {factor} is a factor. Find the other factor.
    question: '[{factor} is a factor of {expression}|Find a factor by grouping or with an identity]. What is the other factor?'
    hint: Work out what you must multiply that factor by, a term at a time.
  zh-Hant:
    explanation: 利用併項法或恆等式，可知{factor}是因式，再找出另一個因式。
    question: '[{factor}是{expression}的因式|先用併項法或恆等式找出因式]。餘下的因式是甚麼？'
    hint: 逐項想想，這個因式要乘以甚麼才得到原式。

write_product:
  en:
    explanation: Write the factors as a product. Expand it to check.
    question: What is [{expression}|the expression] as a product of all its factors?
    hint: Put any common factor in front. Try a pair of brackets, and expand them to check.
  zh-Hant:
    explanation: 把各因式寫成乘積，可以展開來驗算。
    question: 把[{expression}|算式]寫成所有因式的乘積，是甚麼？
    hint: 公因式放在最前。先試寫括號，再展開來驗算。

cross_products:
  en:
    explanation: Try pairs until the cross products add up to the middle term, {answer}.
    question: When you multiply across the cross, what must the products add up to?
    hint: Look at the middle term of the expression, with its sign.
  zh-Hant:
    explanation: 逐對嘗試，直至交叉相乘的和等於中間項{answer}。
    question: 交叉相乘後，乘積的和要等於甚麼？
    hint: 看看算式的中間項，連同它的符號。
