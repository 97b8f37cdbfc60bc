square_factor:
  en:
    explanation: Find the largest square number that divides {radicand}.
    question: What is the largest square number that divides [{radicand}|the number under the root]?
    hint: List the square numbers, and test each as a factor.
  zh-Hant:
    explanation: 找出能整除{radicand}的最大平方數。
    question: 能整除[{radicand}|根號內的數]的最大平方數是多少？
    hint: 列出平方數，逐個試試能否整除。

simplify_root:
  en:
    explanation: Take the square root of every square factor, and write it outside.
    question: What is {expression} in simplest form?
    hint: The root of a square factor comes outside. The rest stays under the root.
  zh-Hant:
    explanation: 把平方因數開方，移到根號外。
    question: '{expression}化簡後是甚麼？'
    hint: 平方因數開方後移到根號外，其餘留在根號內。

choose_multiplier:
  en:
    explanation: To clear the surd from the denominator, multiply top and bottom by {answer}.
    question: What can you multiply top and bottom by, to clear the surd from the denominator?
    hint: A surd times itself is rational. For a sum, think of the difference of squares.
  zh-Hant:
    explanation: 把分子和分母同時乘以{answer}，使分母有理化。
    question: 分子和分母同時乘以甚麼，可以消去分母的根號？
    hint: 根式自乘會變成有理數；如果分母是和或差，可以用平方差。

rationalise:
  en:
    explanation: Multiply out, then simplify.
    question: Multiply top and bottom[ by {multiplier}|]. What does {expression} simplify to?
    hint: Work out the denominator first, then cancel any common factor.
  zh-Hant:
    explanation: 乘出來後再化簡。
    question: 分子和分母同時乘以[{multiplier}|它]後，{expression}可以化簡成甚麼？
    hint: 先計算分母，再約去公因數。

multiply:
  en:
    explanation: Multiply the numbers outside the roots together, and the numbers inside together. Then simplify.
    question: What is {expression} in simplest form?
    hint: Multiply outside with outside and inside with inside, then look for a square factor.
  zh-Hant:
    explanation: 根號外的數相乘，根號內的數相乘，然後化簡。
    question: '{expression}化簡後是甚麼？'
    hint: 根號內外分別相乘，再找找有沒有平方因數。

fraction_root:
  en:
    explanation: Take the roots of the top and the bottom, and leave no surd in the denominator.
    question: What is {expression} with no surd in its denominator?
    hint: Multiply top and bottom by the same number to make the denominator a square.
  zh-Hant:
    explanation: 把分子和分母分別開方，並使分母不含根號。
    question: 把{expression}化簡，使分母不含根號，結果是甚麼？
    hint: 把分子和分母乘以相同的數，使分母成為平方數。
