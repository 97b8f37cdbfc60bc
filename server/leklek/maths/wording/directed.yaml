add_negative:
  en:
    explanation: Adding a negative number is the same as subtracting.
    question: You are adding a negative number. Which single sign can replace the pair of signs?
    hint: Think of what happens to your money when you take on a debt.
  zh-Hant:
    explanation: 加上負數，等於減去它的相反數。
    question: 括號前後的符號可以合併成哪個運算符號？
    hint: 想想多了欠款，你的錢會有甚麼變化。

subtract_negative:
  en:
    explanation: Subtracting a negative number is the same as adding.
    question: You are subtracting a negative number. Which single sign can replace the pair of signs?
    hint: Think of what happens to your money when a debt is cancelled.
  zh-Hant:
    explanation: 減去負數，等於加上它的相反數。
    question: 括號前後的符號可以合併成哪個運算符號？
    hint: 想想欠款取消了，你的錢會有甚麼變化。

direction:
  en:
    explanation: Picture a thermometer at {start}. “{change}” moves it {answer}.
    question: Picture a thermometer at [{start}|the first number]. Which way does [“{change}”|the change] move it?
    hint: Does this change make it warmer or colder?
  zh-Hant:
    explanation: 想像温度計指着{start}，「{change}」表示向{answer}移。
    question: 想像温度計指着[{start}|最初的數]，[「{change}」|這個運算]會令它向哪個方向移動？
    hint: 這個改變會令温度變暖還是變冷？

move:
  en:
    explanation: Move {direction} {distance} from {start}.
    question: Start at [{start}|the first number] and move {direction}[ {distance}|]. Where do you end?
    hint: Think about whether you pass zero on the way, and how far you still have to go.
  zh-Hant:
    explanation: 由{start}向{direction}移{distance}。
    question: 由[{start}|最初的數]向{direction}移[{distance}|]，會到達哪個數？
    hint: 想想途中會否經過零，之後還要移多少。

ignore_signs:
  en:
    explanation: Leave out the signs for now.
    question: Leave out the signs for now. What [is {expression}|do you get]?
    hint: Work it out as you would with ordinary numbers.
  zh-Hant:
    explanation: 先不理會正負號。
    question: 先不理會正負號，[{expression}|結果]是多少？
    hint: 當作普通的數來計算。

same_signs:
  en:
    explanation: The two signs are the same, so the result is positive.
    question: Both numbers have the same sign. What sign does the result have?
    hint: Each minus sign turns the direction round.
  zh-Hant:
    explanation: 兩個數同號，所以結果是正數。
    question: 題目中的數符號相同，結果的符號是甚麼？
    hint: 每個負號都會把方向反轉。

different_signs:
  en:
    explanation: The two signs are different, so the result is negative.
    question: The numbers have different signs. What sign does the result have?
    hint: Think of a debt that is repeated, or shared out.
  zh-Hant:
    explanation: 兩個數異號，所以結果是負數。
    question: 題目中的數符號不同，結果的符號是甚麼？
    hint: 想想把欠款加倍或平分後，是不是仍然是欠款。

attach_sign:
  en:
    explanation: Put the sign and the number together.
    question: Put the sign and the number together. What is the result?
    hint: Use the number from your first step and the sign that you just found.
  zh-Hant:
    explanation: 把符號和數值合起來。
    question: 把符號和數值合起來，結果是多少？
    hint: 用最初算出的數值，配上剛才找到的符號。
