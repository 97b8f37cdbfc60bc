expand_side:
  en:
    explanation: Remove the brackets on the {side}.
    question: Remove the brackets first. What is [{expression}|that side] without brackets?
    hint: Multiply every term inside the bracket, and watch the signs.
  zh-Hant:
    explanation: 先去掉{side}方的括號。
    question: 先去括號。[{expression}|{side}方]去括號後是甚麼？
    hint: 括號內每項都要乘，並留意正負號。

simplify_side:
  en:
    explanation: Simplify the {side}-hand side.
    question: What does [{expression}|the {side}-hand side] simplify to?
    hint: Keep the terms with letters apart from the plain numbers.
  zh-Hant:
    explanation: 化簡{side}方。
    question: '[{expression}|{side}方]可以化簡成甚麼？'
    hint: 把含未知數的項和常數項分開處理。

swap_sides:
  en:
    explanation: Swap the sides, so that {unknown} is on the left.
    question: Swap the sides so that {unknown} is on the left. What is on the left now?
    hint: Move each side across whole, without changing its terms.
  zh-Hant:
    explanation: 把左右兩方對調，使{unknown}在左方。
    question: 把左右對調，使{unknown}在左方。現在左方是甚麼？
    hint: 整邊對調，各項不用改變。

clear_fractions:
  en:
    explanation: Multiply every term on both sides by {multiplier}.
    question: Multiply every term[ by {multiplier}| by that]. What does the right-hand side become?
    hint: Terms without a denominator are multiplied too.
  zh-Hant:
    explanation: 把兩方的每一項都乘以{multiplier}。
    question: 把每項都乘以[{multiplier}|它]，右方會變成甚麼？
    hint: 沒有分母的項也要乘。

choose_add:
  en:
    explanation: '{operand} has been subtracted, so add {operand} to both sides. They stay balanced.'
    question: In [{relation}|the equation], which operation undoes the subtraction?
    hint: Think of a balance, and put back what was removed.
  zh-Hant:
    explanation: 要抵消減去的{operand}，兩邊同時加{operand}，天平仍然平衡。
    question: 在[{relation}|方程]中，用哪種運算可以抵消減法？
    hint: 想像天平，把拿走的放回去。

choose_subtract:
  en:
    explanation: '{operand} has been added, so subtract {operand} from both sides. They stay balanced.'
    question: In [{relation}|the equation], which operation undoes the addition?
    hint: Think of a balance, and remove the same from each pan.
  zh-Hant:
    explanation: 要抵消加上的{operand}，兩邊同時減{operand}，天平仍然平衡。
    question: 在[{relation}|方程]中，用哪種運算可以抵消加法？
    hint: 想像天平，左右同時拿走相同的重量。

choose_divide:
  en:
    explanation: The unknown has been multiplied by {operand}, so divide both sides by {operand}. They stay balanced.
    question: In [{relation}|the equation], which operation undoes the multiplication?
    hint: Think of sharing each side into equal groups.
  zh-Hant:
    explanation: 未知數乘了{operand}，所以兩邊同時除以{operand}，天平仍然平衡。
    question: 在[{relation}|方程]中，用哪種運算可以抵消乘法？
    hint: 想像把左右各自平均分成相同的份數。

work_out:
  en:
    explanation: Work out both sides.
    question: Do the same on both sides. What is [{expression}|the {side}-hand side now]?
    hint: On the other side, the operations cancel each other.
  zh-Hant:
    explanation: 分別算出兩邊的結果。
    question: 左右要做相同的運算。[{expression}|現在{side}方]是多少？
    hint: 另一邊的運算剛好互相抵消。

add:
  en:
    explanation: Add {operand} to both sides.
    question: Add [{operand}|the subtracted term] to both sides. What is [{expression}|the {side}-hand side now]?
    hint: A term changes its sign when it moves to the other side.
  zh-Hant:
    explanation: 兩方同時加{operand}。
    question: 左右同時加[{operand}|被減去的項]，[{expression}|{side}方]是甚麼？
    hint: 移項後要變號。

subtract:
  en:
    explanation: Subtract {operand} from both sides.
    question: Subtract [{operand}|the added term] from both sides. What is [{expression}|the {side}-hand side now]?
    hint: A term changes its sign when it moves to the other side.
  zh-Hant:
    explanation: 兩方同時減{operand}。
    question: 左右同時減[{operand}|被加上的項]，[{expression}|{side}方]是甚麼？
    hint: 移項後要變號。

divide:
  en:
    explanation: Divide both sides by {operand}.
    question: Divide both sides by [{operand}|the coefficient]. What is [{expression}|the {side}-hand side now]?
    hint: Decide the sign first. If it does not divide exactly, write a fraction.
  zh-Hant:
    explanation: 兩方同時除以{operand}。
    question: 左右同時除以[{operand}|係數]，[{expression}|{side}方]是多少？
    hint: 先決定正負號。如果除不盡，可以寫成分數。

divide_reversing:
  en:
    explanation: Divide both sides by {operand}. Dividing by a negative number reverses the inequality sign.
    question: Divide both sides by [{operand}|the coefficient]. What is [{expression}|the {side}-hand side now]?
    hint: Decide the sign first. If it does not divide exactly, write a fraction.
  zh-Hant:
    explanation: 兩方同時除以{operand}。除以負數時，不等號要改變方向。
    question: 左右同時除以[{operand}|係數]，[{expression}|{side}方]是多少？
    hint: 先決定正負號。如果除不盡，可以寫成分數。

choose_multiplier:
  en:
    explanation: Multiplying by {answer} will undo the dividing.
    question: What is the simplest thing to multiply both sides by, to undo the dividing?
    hint: It must be a multiple of every denominator.
  zh-Hant:
    explanation: 乘以{answer}便可以消去分母。
    question: 左右同時乘以甚麼，最容易消去分母？
    hint: 它必須是每個分母的倍數。

read_root:
  en:
    explanation: '{unknown} now stands alone. Put its value into the original equation to check.'
    question: '{unknown} now stands alone. What is its value?'
    hint: Read the other side of the equation.
  zh-Hant:
    explanation: 現在只剩下{unknown}，可以把它的值代入原方程驗算。
    question: 現在只剩下{unknown}了。它的值是多少？
    hint: 看看方程的另一邊。

write_inequality:
  en:
    explanation: Write the solution. Test a value in the original inequality to check the direction of the sign.
    question: What is the solution? Write {unknown}, then the sign, then the number.
    hint: The sign turns round only when you swap sides or divide by a negative number.
  zh-Hant:
    explanation: 寫出不等式的解，並代入數值檢查不等號的方向。
    question: 不等式的解是甚麼？請順序寫出{unknown}、不等號和數值。
    hint: 只有左右對調或除以負數時，不等號才要改變方向。
