title:
  en: Connectives come in pairs
  zh: 關聯詞，一對對
topics: [chinese.connectives]
sections:
  idea:
    - caption:
        en: It rains. I take an umbrella. One thing causes the other.
        zh: 下雨是原因，帶雨傘是結果。
      scene: tiles
      rows: ["@rain → @umbrella", "下雨了，", "我帶雨傘。"]
    - caption:
        en: 因為 marks the reason. 所以 marks the result.
        zh: 「因為」帶出原因，「所以」帶出結果。
      rows: ["@rain → @umbrella", "[因為|blue] 下雨了，", "我帶雨傘。"]
    - rows: ["@rain → @umbrella", "[因為|blue] 下雨了，", "[所以|blue] 我帶雨傘。"]
      mood: cheer
      is_poster: true
  example:
    - caption:
        en: It rains, yet I still go out to play. That is a surprise!
        zh: 下雨了，我仍然去玩。結果和預料的相反！
      scene: tiles
      rows: ["[雖然]        [因為|blue]", "下雨了，", "我仍然去玩。", "[但是]        [所以|blue]"]
    - caption:
        en: "A surprise needs the other pair: 雖然 and 但是."
        zh: 意思有轉折，要用「雖然」和「但是」。
      rows: ["[雖然] 下雨了，", "我仍然去玩。", "[但是]        [所以|blue]"]
    - rows: ["[雖然] 下雨了，", "[但是] 我仍然去玩。"]
      mood: cheer
  mistake:
    - caption:
        en: Don’t mix up the pairs. These two are not partners!
        zh: 不要把兩對混在一起，它們並不是一對！
      scene: tiles
      rows: ["[雖然] 下雨了，", "[所以|blue] 我仍然去玩。", "✗"]
    - caption:
        en: 雖然 always looks for its partner, 但是.
        zh: 「雖然」的好朋友，是「但是」。
      rows: ["[雖然] 下雨了，", "[但是] 我仍然去玩。", "✓"]
      mood: smile
  recap:
    - caption:
        en: A reason, or a surprise? Decide first, then use the whole pair!
        zh: 是因果，還是轉折？先想清楚，再一對一對地使用！
      scene: tiles
      rows:
        - {en: "Reason  [因為|blue] → [所以|blue]", zh: "因果  [因為|blue] → [所以|blue]"}
        - {en: "Surprise  [雖然] → [但是]", zh: "轉折  [雖然] → [但是]"}
