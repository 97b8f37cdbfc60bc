rate:
  en:
    explanation: '{larger} is {answer} {smaller}.'
    question: How many {smaller} make [{larger}|the larger unit]?
    hint: Picture a ruler, a scale, a clock or some coins that show both units.
  zh-Hant:
    explanation: '{larger}等於{answer}{smaller}。'
    question: '[{larger}|較大的單位]等於多少{smaller}？'
    hint: 想想直尺、磅、時鐘或硬幣上這些單位的關係。

multiply:
  en:
    explanation: Changing to a smaller unit gives a bigger number, so multiply.
    question: To change to {unit}, multiply. What [is {expression}|do you get]?
    hint: You need more of a smaller unit to make the same amount.
  zh-Hant:
    explanation: 由大單位化為小單位，要用乘法。
    question: 化為{unit}要用乘法。[{expression}|結果]是多少？
    hint: 單位變小，數字便會變大。

divide:
  en:
    explanation: Changing to a larger unit gives a smaller number, so divide.
    question: To change to {unit}, divide. What [is {expression}|do you get]?
    hint: You need fewer of a larger unit to make the same amount.
  zh-Hant:
    explanation: 由小單位化為大單位，要用除法。
    question: 化為{unit}要用除法。[{expression}|結果]是多少？
    hint: 單位變大，數字便會變小。

add_parts:
  en:
    explanation: Both parts are now in {unit}, so add them.
    question: Both parts are now in {unit}. What [is {expression}|is their total]?
    hint: Line up the ones before you add.
  zh-Hant:
    explanation: 各部分的單位都是{unit}，可以相加。
    question: 各部分的單位都是{unit}了，[{expression}|合共]是多少？
    hint: 先對齊個位，然後相加。

count_larger:
  en:
    explanation: Find how many whole {rate}s there are in {total}.
    question: How many whole {unit} can you make?
    hint: Count in [{rate}s|whole units], and stop before you go over.
  zh-Hant:
    explanation: 找出{total}裏有多少個{rate}。
    question: 最多可以湊成多少{unit}？
    hint: '[每次加{rate}|逐個大單位數]，在超過之前停下。'

rest:
  en:
    explanation: What is left stays in {unit}.
    question: How many {unit} are left over?
    hint: 'Take away the part that you changed[: {expression}|].'
  zh-Hant:
    explanation: 剩下的仍然用{unit}作單位。
    question: 還剩下多少{unit}？
    hint: 減去已經化聚的部分[：{expression}|]。

write_both:
  en:
    explanation: 'Write both parts: {answer}.'
    question: What is the whole amount, written with both units?
    hint: Write the larger unit first, then what is left over.
  zh-Hant:
    explanation: 把兩部分合起來：{answer}。
    question: 用大小單位合起來，應怎樣寫？
    hint: 先寫較大的單位，再寫剩下的部分。
