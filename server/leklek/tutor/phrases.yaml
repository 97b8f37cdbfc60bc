# StepTutor's words. Each phrase lists [English, Chinese] variants, which successive replies take in turn.
# `kindergarten` and `secondary` replace `default` for those grades.

support:
  default:
    - - |-
        I’m really glad you told me. You matter, and this is not your fault.

        Please talk to an adult you trust now, such as a family member, a teacher or your school social worker. If you are in danger or might hurt yourself, call 999 straight away.

        The homework can wait.
      - |-
        謝謝你願意告訴我。你很重要，這不是你的錯。

        請現在就告訴一位你信任的成年人，例如家人、老師或學校社工。如果你有危險，或可能會傷害自己，請立即致電 999。

        功課可以遲些再做。
refuse_unsafe:
  default:
    - - That’s not something I can talk about. If anything is worrying you, tell an adult you trust.
      - 這個話題我不能談。如果有事令你擔心，請告訴你信任的成年人。
    - - I can’t help with that, but I’m happy to help with your homework.
      - 這件事我幫不上忙，不過我很樂意陪你做功課。
redirect:
  default:
    - - Let’s save that for later. I’m here to help with this question.
      - 這個留待下次再談吧，我們先專心看這道題。
    - - I only know about homework, so let’s get back to it.
      - 我只懂得功課，我們回到題目吧。

open:
  default:
    - - Let’s work it out together!
      - 我們一起想一想！
    - - Let’s take it one step at a time.
      - 我們一步一步來。
  kindergarten:
    - - Let’s do it together!
      - 我們一起做！
    - - Let’s go slowly.
      - 我們慢慢來。
  secondary:
    - - Let’s go through it.
      - 我們來分析一下。
    - - Let’s break it into steps.
      - 我們逐步拆解。
student_answer:
  default:
    - - You wrote {answer}.
      - 你寫了{answer}。
unknown_cause:
  default:
    - - One step probably slipped, so let’s check each one.
      - 可能有一步出了小錯，我們逐步檢查。
  kindergarten:
    - - Good try. Let’s check it.
      - 肯嘗試就好，我們再看一次。
left_blank:
  default:
    - - You left this one blank, and that’s OK. We’ll start small.
      - 這題你還沒有作答，不要緊，由第一步開始。
already_right:
  default:
    - - You got this one right! Let’s see why it works.
      - 這題你答對了！我們看看箇中的道理。
  kindergarten:
    - - You got this one right! Let’s see why.
      - 這題你答對了！我們看看為甚麼。

withhold:
  default:
    - - I think you can get there yourself, so have a go first. I’ll show you if you’re still stuck.
      - 我相信你可以自己想出來，先試一試。如果還是不懂，我會告訴你。
    - - Try one more small step first. If you’re still stuck, ask me again and I’ll show you.
      - 先再試一小步。如果還是不懂，再問我，我就告訴你。
  kindergarten:
    - - You try first. I’ll help you!
      - 你先試一試，我會幫你！
    - - One more try, then I’ll show you.
      - 再試一次，之後我就告訴你。
define:
  default:
    - - Good question!
      - 問得好！
    - - I’m glad you asked.
      - 這個問題很好。
prompt:
  default:
    - - Your turn!
      - 到你了！
    - - Have a go. A guess is fine.
      - 試一試吧，猜錯也不要緊。

wrong:
  default:
    - - Not quite, but good try.
      - 還未對，不過肯嘗試就好。
    - - Not quite, but don’t give up.
      - 還未對，不要灰心。
  secondary:
    - - Not quite.
      - 還未對。
    - - Not quite there yet.
      - 這個還未對。
wrong_form:
  default:
    - - Nearly! The question needs that written another way.
      - 很接近了！不過題目要求另一種寫法。
    - - Close. You only need to change how it is written.
      - 很接近，只要改改寫法就可以了。
ambiguous:
  default:
    - - I can see several numbers there. Send me just the number that this question asks for.
      - 我看到幾個數，請只輸入這個問題要找的數。
    - - Let’s go a step at a time, with a single number.
      - 我們逐步來，每次只答一個數就可以。
unclear:
  default:
    - - I’m not sure what you mean. Let’s stay with this question, and send me just your best answer.
      - 我不太明白你的意思。我們先專心看這道題，只輸入你的答案就可以。
    - - I didn’t follow that. A short answer to this question is enough.
      - 我看不明白這句話。簡短地回答這道題就可以了。
  kindergarten:
    - - I didn’t catch that. Let’s look at our question.
      - 我不太明白，我們再看看題目。
    - - Hmm, I’m not sure what you mean.
      - 唔，我不太明白你的意思。
reassure:
  default:
    - - No problem.
      - 不要緊。
    - - Don’t worry.
      - 不用擔心。
hint:
  default:
    - - "Here’s a hint: {hint}"
      - 給你提示：{hint}
    - - "This may help: {hint}"
      - 可以這樣想：{hint}
general_hint_maths:
  default:
    - - Write down what you know, then what you need to find.
      - 先寫下已知的資料，再寫下要找出甚麼。
  kindergarten:
    - - Use your fingers, or draw dots and count them.
      - 用手指數，或者畫圓點來數。
general_hint_language:
  default:
    - - Read the whole sentence aloud and look for clue words.
      - 把整句讀出來，找找有沒有提示的字詞。

confirm_step:
  default:
    - - Yes, that’s right!
      - 對了！
    - - That’s right, well done!
      - 對了，做得好！
  kindergarten:
    - - Yes, that’s right! Clever you!
      - 對了，叻叻！
    - - That’s right! Hooray!
      - 對了，真棒！
  secondary:
    - - That’s right.
      - 對了。
    - - Yes, that’s right.
      - 對了，正是這樣。
calculation:
  default:
    - - "{calculation}."
      - "{calculation}。"
show_step:
  default:
    - - Let me show you this step.
      - 這步我先示範。
    - - Here’s how this step goes.
      - 這步是這樣做的。
final_question:
  default:
    - - So what do you think the final answer is?
      - 那麼，你認為最後的答案是甚麼？
    - - Putting it all together, what is your answer?
      - 綜合起來，你的答案是甚麼？
  kindergarten:
    - - So what is the answer?
      - 那麼答案是甚麼呢？

confirm_answer:
  default:
    - - That’s right, the answer is {answer}. You worked it out!
      - 答對了，答案是{answer}。你自己想出來了！
    - - Yes, that’s right! The answer is {answer}. Well done!
      - 答對了！答案就是{answer}，做得好！
  kindergarten:
    - - That’s right, it’s {answer}! Clever you!
      - 答對了，是{answer}！叻叻！
    - - Hooray, that’s right! It’s {answer}!
      - 答對了，就是{answer}！真棒！
  secondary:
    - - That’s right, the answer is {answer}.
      - 答對了，答案是{answer}。
    - - "Yes, that’s right: {answer}. Good work."
      - 答對了，正是{answer}。做得好。
reveal:
  default:
    - - Let’s finish it together.
      - 我們一起完成它。
    - - Here’s how it works.
      - 這題是這樣做的。
recap:
  default:
    - - Here’s your homework question again, from the start.
      - 我們把功課這道題從頭再看一次。
    - - Let’s look back at how your homework question works.
      - 我們回顧一下功課這道題的做法。
answer:
  default:
    - - So the answer is {answer}.
      - 所以答案是{answer}。
similar_exercise:
  default:
    - - "Can you do one like it?\n{question}"
      - "試試這道類似的題目，好嗎？\n{question}"
    - - "Ready to try a similar one?\n{question}"
      - "再做一道類似的題目，好嗎？\n{question}"
  kindergarten:
    - - "Can you do this one too?\n{question}"
      - "這題你也試試，好嗎？\n{question}"
own_exercise:
  default:
    - - To make it stick, make up a question like this one and try it on someone at home.
      - 想記得更牢，可以自己出一道類似的題目，考考家人。
    - - Now cover the answer and do the question again on paper.
      - 現在蓋着答案，在紙上再做一次吧。
close:
  default:
    - - Thanks for working on this with me. Come back whenever you need help!
      - 謝謝你和我一起動腦筋，有需要隨時再找我！
    - - That’s all for this question. Go back to pick another whenever you like.
      - 這道題就談到這裏，你可以返回選另一道題目。

# For a question that has no stored answer.
no_answer:
  default:
    - - I couldn’t mark this question, so I can’t say if an answer is right. We can still think it through.
      - 這道題我未能批改，所以不能判斷答案對不對，不過我們仍可以一起思考。
cannot_check:
  default:
    - - I can’t check that myself, so keep it in mind as we go on.
      - 這點我不能替你核對，先記下來，我們繼續。
ask_adult:
  default:
    - - That’s all the checking I can do here. Circle the part you’re unsure of and ask a parent or your teacher.
      - 我能幫你檢查的就是這些。把不肯定的地方圈起來，問問家長或老師吧。
    - - A parent or your teacher can mark this one. Show them what you’ve tried so far.
      - 這道題可以請家長或老師批改，記得告訴他們你試過的方法。
advice_maths:
  default:
    - - In your own words, what does the question ask you to find?
      - 用你自己的話說說，題目要你找出甚麼？
    - - Underline the numbers and facts that you’re given. Which picture or calculation links them?
      - 把題目給你的數字和資料畫上底線。可以用甚麼圖或算式把它們連起來？
    - - Put your answer back into the question. Does its size make sense, and does it need a unit?
      - 把答案放回題目看看：大小合理嗎，需要寫單位嗎？
advice_english:
  default:
    - - Read the instruction again. What exactly does it ask you to write?
      - 再讀一次指示，題目到底要你寫甚麼？
    - - Which words in the question or the passage give you a clue about who, what or when?
      - 題目或文章中，哪些字詞提示了人物、事情或時間？
    - - Read your answer aloud. Are the tense, spelling and punctuation as you meant them?
      - 把答案讀出來，時態、串字和標點都檢查過了嗎？
advice_chinese:
  default:
    - - Read the instruction again. What exactly does it ask you to write?
      - 再讀一次指示，題目到底要你寫甚麼？
    - - Circle the key words. What do the sentences before and after them tell you?
      - 把關鍵詞圈起來，上文下理給了你甚麼線索？
    - - Read your answer aloud. Is the sentence complete, with every character and punctuation mark in place?
      - 把答案讀出來，句子完整嗎，有沒有錯別字或漏了標點？
