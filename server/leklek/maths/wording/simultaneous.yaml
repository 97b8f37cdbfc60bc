scale:
  en:
    explanation: Multiply {equation} by {answer}, so that the {unknown} terms match in size.
    question: To make the {unknown} terms match in size, what do you multiply [{equation}|the next equation] by?
    hint: Find the lowest common multiple of the coefficients of {unknown}.
  zh-Hant:
    explanation: 把{equation}乘以{answer}，使{unknown}的係數大小相同。
    question: 要使{unknown}的係數大小相同，[{equation}|這條方程]應乘以多少？
    hint: 找出{unknown}的係數的最小公倍數。

add:
  en:
    explanation: The {unknown} terms have opposite signs, so add the equations to eliminate {unknown}.
    question: Which operation on the equations eliminates {unknown}?
    hint: The {unknown} terms have opposite signs.
  zh-Hant:
    explanation: '{unknown}的係數符號相反，把兩式相加便可消去{unknown}。'
    question: 對兩條方程做哪種運算，可以消去{unknown}？
    hint: '{unknown}的係數符號相反。'

subtract:
  en:
    explanation: The {unknown} terms have the same sign, so subtract the equations to eliminate {unknown}.
    question: Which operation on the equations eliminates {unknown}?
    hint: The {unknown} terms have the same sign.
  zh-Hant:
    explanation: '{unknown}的係數符號相同，把兩式相減便可消去{unknown}。'
    question: 對兩條方程做哪種運算，可以消去{unknown}？
    hint: '{unknown}的係數符號相同。'

substitute:
  en:
    explanation: Substitute {known} into {equation}, and solve for {unknown}.
    question: Substitute the value you found into [{equation}|an equation]. What is {unknown}?
    hint: Replace the letter with its value, then balance the equation.
  zh-Hant:
    explanation: 把{known}代入{equation}，求{unknown}。
    question: 把剛才求得的值代入[{equation}|其中的方程]，{unknown}是多少？
    hint: 用數值代替字母，再解方程。

write_solution:
  en:
    explanation: Write both values, and check them in the other equation.
    question: What are the values of both unknowns?
    hint: Write each letter with its value, with a comma in between.
  zh-Hant:
    explanation: 寫出兩個未知數的值，並代入另一條方程驗算。
    question: 各個未知數的值分別是多少？
    hint: 寫出每個字母和它的值，中間用逗號分開。
