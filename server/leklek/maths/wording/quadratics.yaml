rearrange:
  en:
    explanation: Move every term to the left, and divide out any common number.
    question: Move every term to the left and simplify, with a positive first term. What is on the left?
    hint: A term changes its sign when it moves to the other side.
  zh-Hant:
    explanation: 把所有項移到左方，並約去公因數。
    question: 把所有項移到左方並化簡，使首項為正。左方是甚麼？
    hint: 移項後要變號。

zero_factor:
  en:
    explanation: A product is 0 when one of its factors is 0, so solve {factor} = 0.
    question: Each factor gives a root. [Which root comes from {factor}|What is the smallest root that you have not found yet]?
    hint: Look for the value of {unknown} that makes the factor disappear.
  zh-Hant:
    explanation: 只要其中一個因式是0，乘積便是0，所以解{factor} = 0。
    question: 每個因式都對應方程的根。[由{factor}可以得到哪個根|還未找到的根之中，最小的是甚麼]？
    hint: 想想{unknown}是多少時，這個因式會剛好抵消。

discriminant:
  en:
    explanation: This does not factorise, so find the discriminant b^2 − 4ac, with a = {a}, b = {b} and c = {c}.
    question: This does not factorise, so find the discriminant. What [is {expression}|is its value]?
    hint: Keep the sign of each coefficient, and square b first.
  zh-Hant:
    explanation: 不能因式分解，所以先求判別式b^2 − 4ac，其中a = {a}，b = {b}，c = {c}。
    question: 不能因式分解，所以先求判別式。[{expression}|它的值]是多少？
    hint: 各係數要連同符號代入，先計算b的平方。

formula:
  en:
    explanation: Use the quadratic formula, (−b ± √(b^2 − 4ac))/(2a).
    question: Use the quadratic formula[, {formula}|]. What is the larger root?
    hint: Take the + sign, and simplify the surd if you can.
  zh-Hant:
    explanation: 運用二次公式(−b ± √(b^2 − 4ac))/(2a)。
    question: 運用二次公式[{formula}|]，較大的根是甚麼？
    hint: 取加號，並盡量化簡根式。

list_roots:
  en:
    explanation: 'Write down all the roots: {answer}.'
    question: What are all the roots? Join them with “or”.
    hint: Collect every value that you have found.
  zh-Hant:
    explanation: 寫出所有的根：{answer}。
    question: 方程所有的根是甚麼？請用「或」連接。
    hint: 把剛才求得的值全部列出來。

no_roots:
  en:
    explanation: The discriminant is negative, so the equation has no real roots.
    question: The discriminant is negative. How many real roots are there?
    hint: Can the square of a real number be negative?
  zh-Hant:
    explanation: 判別式是負數，所以方程沒有實根。
    question: 判別式是負數，方程有多少個實根？
    hint: 實數的平方可以是負數嗎？

reject_root:
  en:
    explanation: 'Reject any value that makes a denominator 0. Result: {answer}.'
    question: Check each value in the original denominators. Which roots are left?
    hint: A value is rejected if it makes a fraction undefined.
  zh-Hant:
    explanation: 捨去使分母等於0的值。結果：{answer}。
    question: 把各個值代入原來的分母檢查，剩下哪些根？
    hint: 令分式沒有意義的值要捨去。
