increase:
  en:
    explanation: The numbers go up by {answer} each time.
    question: How much do the numbers go up from {first} to {second}?
    hint: Count on from {first} until you reach {second}.
  zh-Hant:
    explanation: 每個數都比前一個多{answer}。
    question: 由{first}到{second}，增加了多少？
    hint: 由{first}順數到{second}。

decrease:
  en:
    explanation: The numbers go down by {answer} each time.
    question: How much do the numbers go down from {first} to {second}?
    hint: Count back from {first} until you reach {second}.
  zh-Hant:
    explanation: 每個數都比前一個少{answer}。
    question: 由{first}到{second}，減少了多少？
    hint: 由{first}倒數到{second}。

ratio:
  en:
    explanation: Each term is the one before multiplied by {answer}.
    question: What do you multiply {first} by to get {second}?
    hint: Divide a term by the term before it.
  zh-Hant:
    explanation: 每一項都是前一項乘以{answer}。
    question: '{first}乘以多少等於{second}？'
    hint: 用後項除以前項。

next:
  en:
    explanation: Follow the pattern on from {neighbor}.
    question: Follow the pattern. What comes [after {neighbor}|next]?
    hint: Make the same jump as between the other numbers.
  zh-Hant:
    explanation: 按規律找出{neighbor}後面的數。
    question: 按照規律，[{neighbor}後面|接着]是甚麼數？
    hint: 變化和其他相鄰的數相同。

previous:
  en:
    explanation: Follow the pattern backwards from {neighbor}.
    question: Follow the pattern backwards. What comes before [{neighbor}|that]?
    hint: Make the same jump, but in the other direction.
  zh-Hant:
    explanation: 按規律倒推{neighbor}前面的數。
    question: 按規律倒過來想，[{neighbor}|再]前面是甚麼數？
    hint: 變化的幅度相同，但方向相反。

arithmetic_term:
  en:
    explanation: The sequence is arithmetic, so use T(n) = a + (n − 1)d.
    question: Use the general term of an arithmetic sequence. What is [{expression}|T({position})]?
    hint: Start at the first term, and add the common difference for every step after it.
  zh-Hant:
    explanation: 這是等差數列，用通項T(n) = a + (n − 1)d。
    question: 運用等差數列的通項，[{expression}|T({position})]是多少？
    hint: 由首項開始，之後每項都加上公差。

arithmetic_sum:
  en:
    explanation: The sequence is arithmetic, so use S(n) = n/2 × (2a + (n − 1)d).
    question: Use the sum of an arithmetic sequence. What is [{expression}|S({position})]?
    hint: The sum is the number of terms times the mean of the first and last terms.
  zh-Hant:
    explanation: 這是等差數列，用求和公式S(n) = n/2 × (2a + (n − 1)d)。
    question: 運用等差數列的求和公式，[{expression}|S({position})]是多少？
    hint: 總和等於項數乘以首項和末項的平均數。

geometric_term:
  en:
    explanation: The sequence is geometric, so use T(n) = ar^(n − 1).
    question: Use the general term of a geometric sequence. What is [{expression}|T({position})]?
    hint: Work out the power before you multiply by the first term.
  zh-Hant:
    explanation: 這是等比數列，用通項T(n) = ar^(n − 1)。
    question: 運用等比數列的通項，[{expression}|T({position})]是多少？
    hint: 先計算乘方，再乘以首項。

geometric_sum:
  en:
    explanation: The sequence is geometric, so use S(n) = a(r^n − 1) ÷ (r − 1).
    question: Use the sum of a geometric sequence. What is [{expression}|S({position})]?
    hint: Work out the power first, then each bracket.
  zh-Hant:
    explanation: 這是等比數列，用求和公式S(n) = a(r^n − 1) ÷ (r − 1)。
    question: 運用等比數列的求和公式，[{expression}|S({position})]是多少？
    hint: 先計算乘方，再計算各個括號。

list_terms:
  en:
    explanation: 'Fill the blanks in order: {answer}.'
    question: What are all the missing numbers, from left to right?
    hint: Write the numbers that you found, with commas in between.
  zh-Hant:
    explanation: 按順序填上：{answer}。
    question: 由左至右，要填的數分別是甚麼？
    hint: 寫出剛才找到的數，中間用逗號分開。
