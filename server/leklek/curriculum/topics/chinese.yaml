# Kindergarten
- code: chinese.number_characters
  name_en: Chinese numerals
  name_zh: 中文數字
  grade_from: K1
  grade_to: P1
  core_grades: [K1, K2, K3]
- code: chinese.first_characters
  name_en: First characters
  name_zh: 認字
  grade_from: K1
  grade_to: P1
  core_grades: [K1, K2, K3]
- code: chinese.opposites
  name_en: Opposites
  name_zh: 相反詞
  grade_from: K1
  grade_to: P6
  core_grades: [K1, K2, K3]

# Junior primary
- code: chinese.strokes
  name_en: Counting strokes
  name_zh: 筆畫
  grade_from: K3
  grade_to: P3
  core_grades: [P1]
- code: chinese.stroke_order
  name_en: Stroke order
  name_zh: 筆順
  grade_from: K3
  grade_to: P3
- code: chinese.radicals
  name_en: Radicals
  name_zh: 部首
  grade_from: P1
  grade_to: P3
  core_grades: [P1, P2, P3]
- code: chinese.measure_words
  name_en: Measure words
  name_zh: 量詞
  grade_from: P1
  grade_to: P4
  core_grades: [P1, P2, P3]
- code: chinese.confusable_characters
  name_en: Easily confused characters
  name_zh: 錯別字
  grade_from: P1
  grade_to: S6
  core_grades: [P2, P3]
- code: chinese.punctuation
  name_en: Punctuation
  name_zh: 標點符號
  grade_from: P1
  grade_to: S3
- code: chinese.word_building
  name_en: Building words
  name_zh: 配詞
  grade_from: P1
  grade_to: P3

# Senior primary
- code: chinese.connectives
  name_en: Connectives
  name_zh: 關聯詞
  grade_from: P2
  grade_to: S3
  core_grades: [P4, P5, P6]
- code: chinese.idioms
  name_en: Idioms
  name_zh: 成語
  grade_from: P4
  grade_to: S6
  core_grades: [P4, P5, P6, S1, S2, S3, S4, S5, S6]
- code: chinese.synonyms
  name_en: Words of similar meaning
  name_zh: 近義詞
  grade_from: P3
  grade_to: S3
  core_grades: [P4]
- code: chinese.rhetoric
  name_en: Figures of speech
  name_zh: 修辭手法
  grade_from: P4
  grade_to: S6
  core_grades: [P5, P6, S1, S2, S3]
- code: chinese.poetry
  name_en: Classical poems
  name_zh: 古詩詞
  grade_from: P4
  grade_to: S6

# Secondary
- code: chinese.classical_function_words
  name_en: Classical function words
  name_zh: 文言虛詞
  grade_from: S1
  grade_to: S6
  core_grades: [S1, S2, S3, S4, S5, S6]
- code: chinese.loan_characters
  name_en: Classical loan characters
  name_zh: 通假字
  grade_from: S1
  grade_to: S6
- code: chinese.classical_translation
  name_en: Understanding classical Chinese
  name_zh: 文言詞解和語譯
  grade_from: S1
  grade_to: S6
- code: chinese.set_texts
  name_en: Set classical texts
  name_zh: 指定文言篇章
  grade_from: S4
  grade_to: S6
  core_grades: [S4, S5, S6]

# Skills
- code: chinese.vocabulary
  name_en: Using words
  name_zh: 詞語運用
  grade_from: P1
  grade_to: S6
- code: chinese.word_classes
  name_en: Parts of speech
  name_zh: 詞性
  grade_from: P3
  grade_to: S3
- code: chinese.sentence_structure
  name_en: Building sentences
  name_zh: 句式和重組句子
  grade_from: P1
  grade_to: S3
- code: chinese.reading
  name_en: Reading comprehension
  name_zh: 中文閱讀理解
  grade_from: P1
  grade_to: S6
- code: chinese.writing
  name_en: Writing
  name_zh: 中文寫作
  grade_from: P1
  grade_to: S6

# The topic of a question that fits no other
- code: chinese.general
  name_en: Other Chinese
  name_zh: 其他中文題
  grade_from: K1
  grade_to: S6
