common_denominator:
  en:
    explanation: The denominators are different. Use their lowest common multiple, {answer}.
    question: The denominators are different. What is the smallest number that [{smaller} and {larger}|they] both divide into?
    hint: List the multiples of the larger denominator until you meet a multiple of the other.
  zh-Hant:
    explanation: 分母不同，要先通分。用分母的最小公倍數{answer}作公分母。
    question: 分母不同，要先通分。[{smaller}和{larger}|分母]的最小公倍數是多少？
    hint: 順序列出較大分母的倍數，找出也能被另一個分母整除的數。

expand:
  en:
    explanation: Multiply the numerator and denominator of {source} by {factor}.
    question: Rewrite [{source}|the next fraction] with [the denominator {denominator}|that denominator]. What is the new numerator?
    hint: Multiply the numerator by the same number as the denominator.
  zh-Hant:
    explanation: 把{source}的分子和分母同時乘以{factor}。
    question: 把[{source}|分數]的分母化為[{denominator}|公分母]，新的分子是多少？
    hint: 分母乘了多少，分子也要乘多少。

whole_as_fraction:
  en:
    explanation: Write {source} as a fraction with the same denominator.
    question: Write {source} as a fraction with [the denominator {denominator}|the same denominator]. What is the numerator?
    hint: Think of a whole cake cut into equal pieces. How many pieces make the whole?
  zh-Hant:
    explanation: 把{source}寫成同分母的分數。
    question: 把{source}寫成[分母是{denominator}|同分母]的分數，分子是多少？
    hint: 想像把整個蛋糕平均切開，多少份才是整個？

add_numerators:
  en:
    explanation: Add the numerators. The denominator stays the same.
    question: The denominators match. What [is {expression}|do you get when you add the fractions]?
    hint: Add only the numerators. The size of the pieces does not change.
  zh-Hant:
    explanation: 分母不變，把分子相加。
    question: 分母相同，[{expression}|相加的結果]是多少？
    hint: 只把分子相加，每份的大小不會改變。

subtract_numerators:
  en:
    explanation: Subtract the numerators. The denominator stays the same.
    question: The denominators match. What [is {expression}|do you get when you subtract the fractions]?
    hint: Subtract only the numerators. The size of the pieces does not change.
  zh-Hant:
    explanation: 分母不變，把分子相減。
    question: 分母相同，[{expression}|相減的結果]是多少？
    hint: 只把分子相減，每份的大小不會改變。

borrow_whole:
  en:
    explanation: The fraction part is too small to subtract from, so change 1 whole into {denominator}/{denominator}.
    question: The fraction part is too small, so cut a whole into pieces. What is the first numerator now?
    hint: A whole gives as many pieces as the denominator. Add any pieces you already had.
  zh-Hant:
    explanation: 分數部分不夠減，從整數借1，化為{denominator}/{denominator}。
    question: 分數部分不夠減，要向整數借位。借位後，被減數的分子是多少？
    hint: 借來的份數和分母相同，再加上原有的份數。

whole_parts:
  en:
    explanation: Work out the whole numbers.
    question: Now the whole numbers. What [is {expression}|do you get]?
    hint: Cover the fractions, and look only at the whole numbers.
  zh-Hant:
    explanation: 計算整數部分。
    question: 現在計算整數部分，[{expression}|結果]是多少？
    hint: 遮住分數，只看整數。

carry_whole:
  en:
    explanation: The fraction makes at least 1 whole, so carry it to the whole number.
    question: The fraction part makes another whole. What do you have altogether?
    hint: Take a whole out of the fraction, and add it to the whole number.
  zh-Hant:
    explanation: 分數部分滿1，要進到整數部分。
    question: 分數部分可以進位到整數。合起來是多少？
    hint: 從分數中取出整數，加到整數部分。

join_parts:
  en:
    explanation: Put the whole number and the fraction together.
    question: Put the whole number and the fraction together. What do you get?
    hint: Write the whole number first, with the fraction beside it.
  zh-Hant:
    explanation: 把整數部分和分數部分合起來。
    question: 把整數部分和分數部分合起來，是多少？
    hint: 先寫整數，再在旁邊寫分數。

to_improper:
  en:
    explanation: Change {source} to an improper fraction.
    question: Change {source} to an improper fraction. What is its numerator?
    hint: Multiply the whole number by the denominator, then add the numerator.
  zh-Hant:
    explanation: 把{source}化為假分數。
    question: 把{source}化為假分數，分子是多少？
    hint: 用整數乘以分母，再加上分子。

over_one:
  en:
    explanation: Write the whole number {source} as a fraction.
    question: Write [{source}|the whole number] as a fraction with the same numerator. What is the denominator?
    hint: What can you divide by without changing a number?
  zh-Hant:
    explanation: 把整數{source}寫成分數。
    question: 把[{source}|整數]當作分子寫成分數，分母是多少？
    hint: 除以哪個數，數值不會改變？

invert:
  en:
    explanation: Turn the divisor upside down, and change ÷ to ×.
    question: To divide, turn the divisor upside down and multiply. What does [{divisor}|the divisor] become?
    hint: Swap its numerator and denominator.
  zh-Hant:
    explanation: 把除數的分子和分母對調，再把除號改為乘號。
    question: 分數除法要把除數倒轉再相乘。[{divisor}|除數]倒轉後是甚麼？
    hint: 把分子和分母對調。

multiply_numerators:
  en:
    explanation: Multiply the numerators.
    question: Multiply the numerators. What [is {expression}|do you get]?
    hint: The numerators are the numbers on top.
  zh-Hant:
    explanation: 把分子相乘。
    question: 把分子相乘，[{expression}|結果]是多少？
    hint: 分子是分數線上面的數。

multiply_denominators:
  en:
    explanation: Multiply the denominators, and write the new fraction.
    question: Now multiply the denominators[, {expression}|]. What fraction do you get?
    hint: Write the product of the numerators over the product of the denominators.
  zh-Hant:
    explanation: 把分母相乘，寫出新的分數。
    question: 再把分母相乘[（{expression}）|]，得到哪個分數？
    hint: 分子的積寫在上面，分母的積寫在下面。

find_multiplier:
  en:
    explanation: Compare the parts that you know. {source} has been multiplied by {answer}.
    question: What do you multiply {source} by to get {target}?
    hint: Count in {source}s until you reach {target}.
  zh-Hant:
    explanation: 比較已知的部分：{source}乘了{answer}。
    question: '{source}乘以多少等於{target}？'
    hint: 每次加{source}，數數多少次才到{target}。

find_divisor:
  en:
    explanation: Compare the parts that you know. {source} has been divided by {answer}.
    question: What do you divide {source} by to get {target}?
    hint: Count in {target}s until you reach {source}.
  zh-Hant:
    explanation: 比較已知的部分：{source}除以{answer}後是{target}。
    question: '{source}除以多少等於{target}？'
    hint: 每次加{target}，數數多少次才到{source}。

scale_other_part:
  en:
    explanation: Do the same to the other part, so that the fraction keeps its value.
    question: Do the same to the other part of the fraction. What [is {expression}|do you get]?
    hint: The numerator and the denominator must change in the same way.
  zh-Hant:
    explanation: 分子和分母要同樣處理，分數的值才不變。
    question: 分子和分母要同樣處理。[{expression}|結果]是多少？
    hint: 分子和分母必須乘以或除以相同的數。

cancel:
  en:
    explanation: 'Cancel before you multiply: divide the {numerator} on top and the {denominator} below by {answer}.'
    question: Cancel before you multiply. What is the biggest number that divides both [{numerator} and {denominator}|a numerator and the other denominator]?
    hint: List the factors of the smaller number, and try each on the larger.
  zh-Hant:
    explanation: 先約簡，後相乘：把分子{numerator}和分母{denominator}同時除以{answer}。
    question: 先約簡，後相乘。[{numerator}和{denominator}|斜對着的分子和分母]最大可以同時被哪個數整除？
    hint: 列出較小那個數的因數，再逐個試試能否整除較大的數。
