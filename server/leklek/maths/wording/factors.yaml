divide_all:
  en:
    explanation: 'Use short division: {answer} divides each of {numbers}.'
    question: Use short division. What is the smallest prime that divides each of [{numbers}|the numbers in the last row]?
    hint: Try the primes in order, and look for a division with no remainder.
  zh-Hant:
    explanation: 用短除法：{numbers}都可以被{answer}整除。
    question: 用短除法。能同時整除[{numbers}|最後那行各數]的最小質數是甚麼？
    hint: 由最小的質數開始試，看看哪個可以除盡。

divide_some:
  en:
    explanation: '{answer} still divides some of {numbers}. Divide those, and copy the rest down.'
    question: What is the smallest prime that still divides at least a pair of [{numbers}|the numbers in the last row]?
    hint: Check the numbers in pairs for a common factor.
  zh-Hant:
    explanation: '{numbers}之中仍有數可以同時被{answer}整除，其餘的照抄下來。'
    question: '[{numbers}|最後那行]之中仍有數有公因數。最小的共同質因數是甚麼？'
    hint: 逐對檢查有沒有公因數。

single_divisor:
  en:
    explanation: No other common factor is left, so the H.C.F. is the divisor on the left, {answer}.
    question: No other common factor is left. What is the H.C.F.?
    hint: Look down the left side of your short division.
  zh-Hant:
    explanation: 再沒有其他公因數，所以左邊的除數{answer}就是最大公因數。
    question: 再沒有其他公因數了。最大公因數是多少？
    hint: 看看短除式左邊的除數。

coprime:
  en:
    explanation: No prime divides all of the numbers, so their only common factor is 1.
    question: No prime divides all of these numbers. Which factor do they still share?
    hint: Think of the factor that every whole number has.
  zh-Hant:
    explanation: 沒有質數能同時整除這些數，所以它們的公因數只有1。
    question: 沒有質數能同時整除這些數。它們仍有哪個公因數？
    hint: 想想每個整數都有的因數。

hcf:
  en:
    explanation: No other common factor is left. Multiply the divisors on the left.
    question: Multiply the divisors on the left. What [is {expression}|do you get]?
    hint: For the H.C.F., leave out the numbers in the bottom row.
  zh-Hant:
    explanation: 再沒有其他公因數，把左邊的除數相乘。
    question: 把左邊的除數相乘，[{expression}|結果]是多少？
    hint: 求最大公因數時，不用乘最底那行的數。

lcm:
  en:
    explanation: Multiply the divisors on the left and the numbers in the bottom row.
    question: Multiply the divisors and the bottom row. What [is {expression}|do you get]?
    hint: For the L.C.M., use every number round the outside of the short division.
  zh-Hant:
    explanation: 把左邊的除數和最底一行的數全部相乘。
    question: 把除數和最底那行的數相乘，[{expression}|結果]是多少？
    hint: 求最小公倍數時，短除式外圍的數都要相乘。

coprime_lcm:
  en:
    explanation: The numbers share no prime factor, so multiply them together.
    question: These numbers share no prime factor, so multiply them. What is {expression}?
    hint: With nothing in common, the first shared multiple is their product.
  zh-Hant:
    explanation: 這些數沒有共同的質因數，所以把它們直接相乘。
    question: 這些數沒有共同的質因數，可以直接相乘。{expression}是多少？
    hint: 沒有共同的質因數時，最小公倍數就是它們的積。
