common_denominator:
  en:
    explanation: The lowest common denominator is {answer}.
    question: What is the lowest common denominator?
    hint: Factorise each denominator, and take every factor that appears.
  zh-Hant:
    explanation: 最簡公分母是{answer}。
    question: 最簡公分母是甚麼？
    hint: 把各分母因式分解，再取所有出現過的因式。

combine:
  en:
    explanation: Write every term over that denominator, and combine the numerators.
    question: Write everything over [{denominator}|that denominator]. What does the numerator simplify to?
    hint: Multiply each numerator by the factor that its denominator lacks.
  zh-Hant:
    explanation: 通分後，把分子合併。
    question: 以[{denominator}|它]作分母通分後，分子化簡成甚麼？
    hint: 分母缺少哪個因式，分子便要乘以那個因式。

factorise_numerator:
  en:
    explanation: Factorise the numerator.
    question: Factorise the numerator. What is [{expression}|it] as a product?
    hint: Look for a common factor first, then an identity or the cross method.
  zh-Hant:
    explanation: 把分子因式分解。
    question: 把分子[{expression}|]因式分解，結果是甚麼？
    hint: 先找公因式，再試恆等式或十字相乘法。

factorise_denominator:
  en:
    explanation: Factorise the denominator.
    question: Factorise the denominator. What is [{expression}|it] as a product?
    hint: Look for a common factor first, then an identity or the cross method.
  zh-Hant:
    explanation: 把分母因式分解。
    question: 把分母[{expression}|]因式分解，結果是甚麼？
    hint: 先找公因式，再試恆等式或十字相乘法。

cancel:
  en:
    explanation: Cancel the common factor {answer}.
    question: What is the highest factor that the top and the bottom share?
    hint: Only whole factors cancel, never a single term of a sum.
  zh-Hant:
    explanation: 約去公因式{answer}。
    question: 分子和分母的最高公因式是甚麼？
    hint: 只可以約去整個因式，不可以只約去其中的項。
