# Kindergarten
- code: english.alphabet
  name_en: Alphabet order
  name_zh: 字母順序
  grade_from: K1
  grade_to: P1
  core_grades: [K1, K2, K3]
- code: english.letter_case
  name_en: Capital and small letters
  name_zh: 大楷和小楷
  grade_from: K1
  grade_to: P1
- code: english.phonics
  name_en: First letters and sounds
  name_zh: 字母和發音
  grade_from: K1
  grade_to: P2
  core_grades: [K1, K2, K3]
- code: english.first_words
  name_en: First words
  name_zh: 基礎生字
  grade_from: K1
  grade_to: P1
  core_grades: [K1, K2, K3]

# Junior primary
- code: english.articles
  name_en: A, an and the
  name_zh: 冠詞
  grade_from: P1
  grade_to: P4
  core_grades: [P1, P2]
- code: english.plurals
  name_en: Plural nouns
  name_zh: 名詞的眾數
  grade_from: P1
  grade_to: P3
  core_grades: [P1, P2, P3]
- code: english.be_have_can
  name_en: Be, have and can
  name_zh: Be、have 和 can 的用法
  grade_from: P1
  grade_to: P3
  core_grades: [P1, P2]
- code: english.pronouns
  name_en: Pronouns and possessives
  name_zh: 代名詞和所有格
  grade_from: P1
  grade_to: P6
- code: english.prepositions
  name_en: Prepositions
  name_zh: 介詞
  grade_from: P1
  grade_to: S6
- code: english.question_words
  name_en: Question words
  name_zh: 疑問詞
  grade_from: P1
  grade_to: P4
- code: english.simple_present
  name_en: Simple present tense
  name_zh: 簡單現在式
  grade_from: P1
  grade_to: P6
  core_grades: [P3]
- code: english.present_continuous
  name_en: Present continuous tense
  name_zh: 現在進行式
  grade_from: P2
  grade_to: P4
- code: english.simple_past
  name_en: Simple past tense
  name_zh: 簡單過去式
  grade_from: P2
  grade_to: P6
  core_grades: [P3]
- code: english.everyday_vocabulary
  name_en: Everyday words
  name_zh: 日常詞彙
  grade_from: P1
  grade_to: P3

# Senior primary
- code: english.irregular_verbs
  name_en: Irregular verbs
  name_zh: 不規則動詞
  grade_from: P4
  grade_to: P6
  core_grades: [P4, P5, P6]
- code: english.comparatives
  name_en: Comparatives and superlatives
  name_zh: 比較級和最高級
  grade_from: P4
  grade_to: P6
  core_grades: [P4, P5, P6]
- code: english.future_tense
  name_en: Future tense
  name_zh: 將來式
  grade_from: P4
  grade_to: P6
- code: english.present_perfect
  name_en: Present perfect tense
  name_zh: 現在完成式
  grade_from: P5
  grade_to: S3
  core_grades: [P5, P6]
- code: english.past_continuous
  name_en: Past continuous tense
  name_zh: 過去進行式
  grade_from: P5
  grade_to: S1
- code: english.adverbs
  name_en: Adverbs
  name_zh: 副詞
  grade_from: P4
  grade_to: P6
  core_grades: [P4]
- code: english.quantifiers
  name_en: Words for amounts
  name_zh: 數量詞
  grade_from: P4
  grade_to: P6
- code: english.modals
  name_en: Modal verbs
  name_zh: 情態動詞
  grade_from: P4
  grade_to: S3
- code: english.connectives
  name_en: Connectives
  name_zh: 連接詞
  grade_from: P3
  grade_to: S3

# Junior secondary
- code: english.passive_voice
  name_en: Passive voice
  name_zh: 被動語態
  grade_from: S1
  grade_to: S6
  core_grades: [S1, S2, S3]
- code: english.gerunds_infinitives
  name_en: Gerunds and infinitives
  name_zh: 動名詞和不定詞
  grade_from: S1
  grade_to: S6
  core_grades: [S1, S2, S3]
- code: english.relative_clauses
  name_en: Relative clauses
  name_zh: 關係子句
  grade_from: S1
  grade_to: S6
  core_grades: [S1, S2, S3]
- code: english.reported_speech
  name_en: Reported speech
  name_zh: 轉述句
  grade_from: S1
  grade_to: S6
- code: english.conditionals
  name_en: Conditional sentences
  name_zh: 條件句
  grade_from: S1
  grade_to: S6
- code: english.mixed_tenses
  name_en: Mixed tenses
  name_zh: 時態綜合運用
  grade_from: P5
  grade_to: S6

# Senior secondary
- code: english.phrasal_verbs
  name_en: Phrasal verbs
  name_zh: 短語動詞
  grade_from: S3
  grade_to: S6
  core_grades: [S4, S5, S6]
- code: english.participle_clauses
  name_en: Participle clauses
  name_zh: 分詞子句
  grade_from: S4
  grade_to: S6
  core_grades: [S4, S5, S6]
- code: english.inversion
  name_en: Inversion
  name_zh: 倒裝句
  grade_from: S4
  grade_to: S6
  core_grades: [S4, S5, S6]
- code: english.word_formation
  name_en: Word formation
  name_zh: 詞性變化
  grade_from: S1
  grade_to: S6

# Skills
- code: english.vocabulary
  name_en: Vocabulary
  name_zh: 詞彙
  grade_from: P4
  grade_to: S6
- code: english.spelling
  name_en: Spelling
  name_zh: 串字
  grade_from: P1
  grade_to: S6
- code: english.punctuation
  name_en: Capital letters and punctuation
  name_zh: 大楷和標點
  grade_from: P1
  grade_to: S3
- code: english.sentence_structure
  name_en: Building sentences
  name_zh: 句子結構
  grade_from: P1
  grade_to: S6
- code: english.reading
  name_en: Reading comprehension
  name_zh: 英文閱讀理解
  grade_from: P1
  grade_to: S6
- code: english.writing
  name_en: Writing
  name_zh: 英文寫作
  grade_from: P1
  grade_to: S6

# The topic of a question that fits no other
- code: english.general
  name_en: Other English
  name_zh: 其他英文題
  grade_from: K1
  grade_to: S6
