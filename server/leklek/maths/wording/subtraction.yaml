zero:
  en:
    explanation: Taking away 0 takes nothing, so the number stays the same.
    question: You take nothing away. How many are left?
    hint: Imagine some sweets on a plate, and nobody eats any.
  zh-Hant:
    explanation: 減0即是沒有拿走，所以數目不變。
    question: 甚麼也沒有拿走，還剩多少？
    hint: 想像碟上有些糖果，沒有人吃掉。

start:
  en:
    explanation: Start with the whole amount. Hold up {answer} fingers.
    question: How many do you have before you take any away?
    hint: Look just before the − sign.
  zh-Hant:
    explanation: 先看原本有多少，舉起{answer}隻手指。
    question: 還未拿走之前，原本有多少？
    hint: 看看減號前面的數。

count_back:
  en:
    explanation: 'Count back {count}: {counted}.'
    question: Start at {start} and count back {count}. Where do you stop?
    hint: Show {start} on your fingers and fold down {count}. Count the fingers still up.
  zh-Hant:
    explanation: 倒數{count}個數：{counted}。
    question: 由{start}開始倒數{count}個數，會數到多少？
    hint: 舉起{start}隻手指，收起{count}隻，數數還有多少隻。

split:
  en:
    explanation: There are not enough ones, so split {minuend} into 10 and {answer}.
    question: Let’s split {minuend}. It is ten and how many more?
    hint: Look at the ones digit of {minuend}.
  zh-Hant:
    explanation: 個位不夠減，把{minuend}分成10和{answer}。
    question: 我們先把{minuend}分開。它是十和多少？
    hint: 看看{minuend}的個位。

take_from_ten:
  en:
    explanation: Take {subtrahend} from the ten.
    question: Take {subtrahend} from the ten. How many of the ten are left?
    hint: Hold up all your fingers and fold down {subtrahend}.
  zh-Hant:
    explanation: 先用10減去{subtrahend}。
    question: 先用十減去{subtrahend}，還剩多少？
    hint: 舉起全部手指，再收起{subtrahend}隻。

add_back:
  en:
    explanation: Add the {ones} that you set aside.
    question: Now add the ones that you set aside. What [is {rest} + {ones}|do you get]?
    hint: Both parts are still yours, so put them together.
  zh-Hant:
    explanation: 再加上先前分出來的{ones}。
    question: 再加上先前分出來的數，[{rest} + {ones}|結果]是多少？
    hint: 這兩部分都沒有被減去，所以要合起來。

borrow:
  en:
    explanation: '{digit} is less than {subtrahend}, so borrow 1 from the {lender}. The {before} becomes {after}.'
    question: There are not enough {column} to take away, so borrow from the {lender}. How many {column} do you have now?
    hint: Borrowing adds ten to the [{digit}|digit] that is already there.
  zh-Hant:
    explanation: '{column}的{digit}不夠減{subtrahend}，向{lender}借1，{lender}的{before}變成{after}。'
    question: '{column}不夠減，要向{lender}借位。借位後{column}變成多少？'
    hint: 借位後，{column}原本的[{digit}|數字]要加十。

borrow_across_zero:
  en:
    explanation: '{digit} is less than {subtrahend} and the next digit is 0, so borrow 1 from the {lender}. The {before} becomes {after}, and each 0 in between becomes 9.'
    question: There are not enough {column}, and the next column is empty, so borrow from the {lender}. How many {column} do you have now?
    hint: Pass the borrowing along, column by column. It adds ten to the [{digit}|digit] that is already there.
  zh-Hant:
    explanation: '{column}的{digit}不夠減{subtrahend}，前一位又是0，所以向{lender}借1。{lender}的{before}變成{after}，中間的0變成9。'
    question: '{column}不夠減，旁邊又沒有數可借，要向{lender}借位。借位後{column}變成多少？'
    hint: 逐位借過來，{column}原本的[{digit}|數字]要加十。

column:
  en:
    explanation: Subtract the {column}.
    question: Subtract the {column}. What [is {expression}|do you get]?
    hint: Count up from the bottom number to the top number.
  zh-Hant:
    explanation: 把{column}相減。
    question: 把{column}相減，[{expression}|結果]是多少？
    hint: 由下面的數順數到上面的數，看看相差多少。

lender_column:
  en:
    explanation: Subtract the {column}, using what is left after lending.
    question: The {column} changed when you borrowed. What [is {expression}|do you get when you subtract them now]?
    hint: Use the new top digit, not the digit you crossed out.
  zh-Hant:
    explanation: 把{column}相減，記得用退位後的數字。
    question: '{column}已經退位，現在[{expression}|相減的結果]是多少？'
    hint: 要用退位後的新數字，不要用劃去的數字。

copy_lender:
  en:
    explanation: After lending, {answer} is left in the {column}. Write it down.
    question: The {column} changed when you borrowed. Which digit is left there?
    hint: Use the new top digit, not the digit you crossed out.
  zh-Hant:
    explanation: '{column}退位後剩下{answer}，照寫下來。'
    question: '{column}退位後，剩下甚麼數字？'
    hint: 要用退位後的新數字，不要用劃去的數字。
