brackets:
  en:
    explanation: Work inside the brackets first. That leaves {rest}.
    question: Brackets come first. What [is {expression}|do you get from the next part inside them]?
    hint: Cover everything outside the brackets.
  zh-Hant:
    explanation: 先計算括號內的部分，算式變成{rest}。
    question: 要先計算括號內的部分。[{expression}|結果]是多少？
    hint: 先遮住括號以外的部分。

powers:
  en:
    explanation: Work out powers and roots first. That leaves {rest}.
    question: Powers and roots come first. What [is {expression}|do you get from the next of them]?
    hint: A power multiplies a number by itself, and a root undoes that.
  zh-Hant:
    explanation: 先計算乘方和開方，算式變成{rest}。
    question: 要先計算乘方和開方。[{expression}|結果]是多少？
    hint: 乘方是把數自乘，開方則剛好相反。

products:
  en:
    explanation: Do × and ÷ before + and −. That leaves {rest}.
    question: × and ÷ come before + and −. What [is {expression}|do you get from that part]?
    hint: Cover the rest of the question, and work out only this part.
  zh-Hant:
    explanation: 先乘除，後加減，算式變成{rest}。
    question: 先乘除，後加減。[{expression}|乘除部分的結果]是多少？
    hint: 遮住其他部分，只計算這部分。

left_to_right:
  en:
    explanation: Work from left to right. That leaves {rest}.
    question: Work from left to right. What [is {expression}|do you get from the first part]?
    hint: Cover the rest of the question, and work out only this part.
  zh-Hant:
    explanation: 由左至右計算，算式變成{rest}。
    question: 由左至右計算，[{expression}|最左邊部分的結果]是多少？
    hint: 遮住其他部分，只計算這部分。

opposite:
  en:
    explanation: A minus sign in front gives the opposite number.
    question: A minus sign in front gives the opposite. What [is {expression}|do you get]?
    hint: The opposite is the same distance from zero, on the other side.
  zh-Hant:
    explanation: 前面的負號表示取相反數。
    question: 前面的負號表示取相反數。[{expression}|結果]是多少？
    hint: 相反數在零的另一邊，與零的距離相同。

part:
  en:
    explanation: Work out this part first.
    question: Work out this part first. What [is {expression}|do you get]?
    hint: Cover the rest of the question. Write it in columns if that helps.
  zh-Hant:
    explanation: 先算出這部分。
    question: 先算出這部分，[{expression}|結果]是多少？
    hint: 遮住其他部分，有需要可以用直式計算。

last:
  en:
    explanation: Finish with the operation that is left.
    question: This is the last operation. What [is {expression}|do you get]?
    hint: Use the results you have found. Write it out on paper if that helps.
  zh-Hant:
    explanation: 完成最後一步運算。
    question: 到最後的運算了，[{expression}|結果]是多少？
    hint: 用先前算出的結果，有需要可以在紙上計算。
