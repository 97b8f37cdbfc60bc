title:
  en: Radicals show the meaning
  zh: 部首告訴你字義
topics: [chinese.radicals]
sections:
  idea:
    - caption:
        en: Many characters have two parts. 青 gives the sound.
        zh: 很多字由兩部分組成。「青」提示讀音。
      scene: tiles
      rows: ["[青]"]
    - caption:
        en: The radical gives the meaning. 氵 means water.
        zh: 部首提示意思。「氵」和水有關。
      rows: ["@drop", "[氵|blue]  +  [青]"]
      is_poster: true
    - caption:
        en: Together they make 清. It means clear, like water.
        zh: 合起來就是「清」，清水的「清」。
      rows: ["@drop", "[氵|blue][青]"]
    - rows: ["@drop", "[清|green]"]
      mood: cheer
  example:
    - caption:
        en: Which radical makes the character for “sunny”?
        zh: 表示天氣好的那個字，要用哪個部首？
      rows: ["@sun", "[？|blue]  +  [青]"]
    - caption:
        en: 日 is the sun. So 晴 means sunny!
        zh: 「日」就是太陽。有太陽，就是晴天！
      rows: ["@sun", "[日|blue]  +  [青]"]
    - rows: ["@sun", "[日|blue][青]"]
    - rows: ["@sun", "[晴|green]"]
      mood: cheer
  mistake:
    - caption:
        en: 日 and 目 look alike. But eyes are not made of sun!
        zh: 「日」和「目」很相似，但眼睛和太陽無關！
      scene: tiles
      rows: ["@eye", "眼[晴|coral] ✗"]
    - caption:
        en: 目 means eye. It has one more stroke.
        zh: 「目」才是眼睛，比「日」多一橫。
      rows: ["@eye", "眼[目|blue][青]"]
      mood: smile
    - rows: ["@eye", "眼[睛|green] ✓"]
  recap:
    - caption:
        en: Think of the meaning. It tells you the radical!
        zh: 想一想字的意思，就知道用哪個部首！
      scene: tiles
      rows: ["@drop [氵|blue] → [清|green]水", "@sun [日|blue] → [晴|green]天", "@eye [目|blue] → 眼[睛|green]"]
