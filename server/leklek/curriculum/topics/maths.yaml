# Kindergarten
- code: maths.counting
  name_en: Counting
  name_zh: 數數
  grade_from: K1
  grade_to: P1
  unit_codes: [1N1]
  core_grades: [K1, K2, K3]
- code: maths.comparing_numbers
  name_en: Comparing numbers
  name_zh: 比較數的大小
  grade_from: K1
  grade_to: P3
  unit_codes: [1N1, 1N3]
  core_grades: [K1, K2, K3]
- code: maths.number_order
  name_en: Numbers in order
  name_zh: 數的順序
  grade_from: K1
  grade_to: P2
  unit_codes: [1N1, 1N3]
  core_grades: [K1, K2]
- code: maths.addition_within_10
  name_en: Adding within 10
  name_zh: 10以內的加法
  grade_from: K2
  grade_to: P1
  unit_codes: [1N2]
  core_grades: [K2, K3]
- code: maths.subtraction_within_10
  name_en: Subtracting within 10
  name_zh: 10以內的減法
  grade_from: K3
  grade_to: P1
  unit_codes: [1N2]
  core_grades: [K3]
- code: maths.sorting_patterns
  name_en: Sorting and patterns
  name_zh: 分類和規律
  grade_from: K1
  grade_to: K3

# Primary: whole numbers
- code: maths.numbers_to_100
  name_en: Numbers to 100
  name_zh: 100以內的數
  grade_from: P1
  grade_to: P1
  unit_codes: [1N3]
- code: maths.place_value
  name_en: Place value and large numbers
  name_zh: 位值和多位數
  grade_from: P2
  grade_to: P5
  unit_codes: [2N1, 2N4, 3N1, 5N1]
- code: maths.making_ten
  name_en: Adding by making ten
  name_zh: 湊十法
  grade_from: P1
  grade_to: P2
  unit_codes: [1N2]
  core_grades: [P1]
- code: maths.subtraction_within_20
  name_en: Subtracting within 20
  name_zh: 20以內的減法
  grade_from: P1
  grade_to: P2
  unit_codes: [1N2]
  core_grades: [P1]
- code: maths.addition
  name_en: Addition without carrying
  name_zh: 不進位加法
  grade_from: P1
  grade_to: P3
  unit_codes: [1N4, 2N2]
  core_grades: [P1]
- code: maths.addition_carrying
  name_en: Addition with carrying
  name_zh: 進位加法
  grade_from: P1
  grade_to: P3
  unit_codes: [1N4, 2N2]
  core_grades: [P2]
- code: maths.subtraction
  name_en: Subtraction without borrowing
  name_zh: 不退位減法
  grade_from: P1
  grade_to: P3
  unit_codes: [1N4, 2N2]
  core_grades: [P1]
- code: maths.subtraction_borrowing
  name_en: Subtraction with borrowing
  name_zh: 退位減法
  grade_from: P2
  grade_to: P3
  unit_codes: [2N2, 2N5]
  core_grades: [P2]
- code: maths.mixed_addition_subtraction
  name_en: Adding and subtracting several numbers
  name_zh: 連加、連減和加減混合
  grade_from: P1
  grade_to: P3
  unit_codes: [1N4, 2N5]
- code: maths.missing_numbers
  name_en: Missing numbers and signs
  name_zh: 算式填空
  grade_from: P1
  grade_to: P4
  unit_codes: [1N2, 2N5]
- code: maths.times_tables
  name_en: Times tables
  name_zh: 乘法表
  grade_from: P2
  grade_to: P3
  unit_codes: [2N3]
  core_grades: [P2]
- code: maths.division_facts
  name_en: Basic division
  name_zh: 基本除法
  grade_from: P2
  grade_to: P3
  unit_codes: [2N6]
  core_grades: [P2]
- code: maths.division_remainders
  name_en: Division with remainders
  name_zh: 有餘數的除法
  grade_from: P2
  grade_to: P3
  unit_codes: [2N6]
- code: maths.multiplication
  name_en: Multiplying by one digit
  name_zh: 一位數乘法
  grade_from: P3
  grade_to: P4
  unit_codes: [3N2]
  core_grades: [P3]
- code: maths.long_division
  name_en: Dividing by one digit
  name_zh: 一位數除法
  grade_from: P3
  grade_to: P4
  unit_codes: [3N3]
  core_grades: [P3]
- code: maths.order_of_operations
  name_en: Order of operations
  name_zh: 四則混合運算
  grade_from: P3
  grade_to: S1
  unit_codes: [3N4, 4N5]
  core_grades: [P3, P4]
- code: maths.long_multiplication
  name_en: Multiplying by two digits
  name_zh: 兩位數乘法
  grade_from: P4
  grade_to: P5
  unit_codes: [4N1]
  core_grades: [P4]
- code: maths.division_two_digits
  name_en: Dividing by two digits
  name_zh: 兩位數除法
  grade_from: P4
  grade_to: P5
  unit_codes: [4N2]
  core_grades: [P4]
- code: maths.multiples_factors
  name_en: Multiples and factors
  name_zh: 倍數和因數
  grade_from: P4
  grade_to: P4
  unit_codes: [4N3]
- code: maths.common_multiples_factors
  name_en: Common multiples and factors
  name_zh: 公倍數和公因數
  grade_from: P4
  grade_to: S1
  unit_codes: [4N4]
- code: maths.estimation
  name_en: Rounding and estimation
  name_zh: 近似值和估算
  grade_from: P5
  grade_to: S3
  unit_codes: [5N1]

# Primary: fractions, decimals and percentages
- code: maths.fraction_basics
  name_en: Understanding fractions
  name_zh: 認識分數
  grade_from: P3
  grade_to: P3
  unit_codes: [3N5]
- code: maths.comparing_fractions
  name_en: Comparing fractions
  name_zh: 比較分數的大小
  grade_from: P3
  grade_to: P5
  unit_codes: [3N5, 5N2]
- code: maths.equivalent_fractions
  name_en: Equivalent fractions
  name_zh: 擴分和約分
  grade_from: P3
  grade_to: P5
  unit_codes: [3N5, 4N6]
- code: maths.like_fractions
  name_en: Adding and subtracting like fractions
  name_zh: 同分母分數加減
  grade_from: P3
  grade_to: P4
  unit_codes: [3N5, 4N6]
  core_grades: [P3]
- code: maths.mixed_numbers
  name_en: Mixed numbers and improper fractions
  name_zh: 帶分數和假分數
  grade_from: P4
  grade_to: P5
  unit_codes: [4N6]
- code: maths.unlike_fractions
  name_en: Adding and subtracting unlike fractions
  name_zh: 異分母分數加減
  grade_from: P5
  grade_to: P6
  unit_codes: [5N2]
  core_grades: [P5]
- code: maths.fraction_multiplication
  name_en: Multiplying fractions
  name_zh: 分數乘法
  grade_from: P5
  grade_to: P6
  unit_codes: [5N3]
  core_grades: [P5]
- code: maths.fraction_division
  name_en: Dividing fractions
  name_zh: 分數除法
  grade_from: P5
  grade_to: P6
  unit_codes: [5N5]
  core_grades: [P5]
- code: maths.decimal_basics
  name_en: Understanding and comparing decimals
  name_zh: 認識和比較小數
  grade_from: P4
  grade_to: P5
  unit_codes: [4N7]
- code: maths.decimal_addition_subtraction
  name_en: Adding and subtracting decimals
  name_zh: 小數加減
  grade_from: P4
  grade_to: P5
  unit_codes: [4N8]
  core_grades: [P4]
- code: maths.decimal_multiplication
  name_en: Multiplying decimals
  name_zh: 小數乘法
  grade_from: P5
  grade_to: P6
  unit_codes: [5N4]
  core_grades: [P5]
- code: maths.decimal_division
  name_en: Dividing decimals
  name_zh: 小數除法
  grade_from: P6
  grade_to: P6
  unit_codes: [6N1]
  core_grades: [P6]
- code: maths.number_conversion
  name_en: Fractions, decimals and percentages
  name_zh: 分數、小數和百分數互化
  grade_from: P6
  grade_to: S1
  unit_codes: [6N2, 6N3]
  core_grades: [P6]
- code: maths.percentages
  name_en: Percentages
  name_zh: 百分數
  grade_from: P6
  grade_to: S3
  unit_codes: [6N3, 6N4]
  core_grades: [P6]

# Primary: algebra
- code: maths.elementary_algebra
  name_en: Using letters for numbers
  name_zh: 代數的初步認識
  grade_from: P5
  grade_to: P6
  unit_codes: [5A1]
- code: maths.simple_equations
  name_en: Simple equations
  name_zh: 簡易方程
  grade_from: P5
  grade_to: P6
  unit_codes: [5A2, 6A1]
  core_grades: [P6]

# Primary: measures
- code: maths.length
  name_en: Length and distance
  name_zh: 長度和距離
  grade_from: K3
  grade_to: P4
  unit_codes: [1M1, 1M3, 2M1, 3M1]
- code: maths.money
  name_en: Money
  name_zh: 貨幣
  grade_from: K3
  grade_to: P4
  unit_codes: [1M2, 2M3]
- code: maths.time
  name_en: Time
  name_zh: 時間
  grade_from: K3
  grade_to: P6
  unit_codes: [1M4, 2M2, 3M2, 3M4]
- code: maths.capacity
  name_en: Capacity
  name_zh: 容量
  grade_from: P3
  grade_to: P4
  unit_codes: [3M3]
- code: maths.weight
  name_en: Weight
  name_zh: 重量
  grade_from: P3
  grade_to: P4
  unit_codes: [3M5]
- code: maths.perimeter
  name_en: Perimeter
  name_zh: 周界
  grade_from: P4
  grade_to: P6
  unit_codes: [4M1, 6M3]
- code: maths.area
  name_en: Area
  name_zh: 面積
  grade_from: P4
  grade_to: P6
  unit_codes: [4M2, 5M1, 6M5]
- code: maths.volume
  name_en: Volume
  name_zh: 體積
  grade_from: P5
  grade_to: P6
  unit_codes: [5M2, 6M2]
- code: maths.speed
  name_en: Speed
  name_zh: 速率
  grade_from: P6
  grade_to: P6
  unit_codes: [6M4]

# Primary: shape and space
- code: maths.shapes_2d
  name_en: 2-D shapes
  name_zh: 平面圖形
  grade_from: K1
  grade_to: P4
  unit_codes: [1S2, 4S2]
- code: maths.shapes_3d
  name_en: 3-D shapes
  name_zh: 立體圖形
  grade_from: K3
  grade_to: S3
  unit_codes: [1S1, 2S1, 5S2]
- code: maths.directions
  name_en: Directions and positions
  name_zh: 方向和位置
  grade_from: K2
  grade_to: P4
  unit_codes: [1S3, 2S3, 4S3]
- code: maths.angles
  name_en: Angles
  name_zh: 角
  grade_from: P2
  grade_to: S1
  unit_codes: [2S2, 6M1]
- code: maths.quadrilaterals
  name_en: Quadrilaterals
  name_zh: 四邊形
  grade_from: P2
  grade_to: S3
  unit_codes: [2S4, 3S1, 4S1]
- code: maths.triangles
  name_en: Triangles
  name_zh: 三角形
  grade_from: P3
  grade_to: S1
  unit_codes: [3S2]
- code: maths.circles
  name_en: Circles
  name_zh: 圓
  grade_from: P5
  grade_to: P6
  unit_codes: [5S1]
- code: maths.symmetry
  name_en: Symmetry
  name_zh: 對稱
  grade_from: P6
  grade_to: P6
  unit_codes: [6S1]

# Primary: data handling
- code: maths.pictograms
  name_en: Pictograms
  name_zh: 象形圖
  grade_from: P2
  grade_to: P2
  unit_codes: [2D1]
- code: maths.bar_charts
  name_en: Bar charts
  name_zh: 棒形圖
  grade_from: P3
  grade_to: P5
  unit_codes: [3D1, 4D1, 5D1]
- code: maths.averages
  name_en: Averages
  name_zh: 平均數
  grade_from: P6
  grade_to: P6
  unit_codes: [6D1]
- code: maths.line_graphs
  name_en: Broken line graphs
  name_zh: 折線圖
  grade_from: P6
  grade_to: P6
  unit_codes: [6D2]
- code: maths.pie_charts
  name_en: Pie charts
  name_zh: 圓形圖
  grade_from: P6
  grade_to: P6
  unit_codes: [6D3]
- code: maths.uses_of_statistics
  name_en: Uses and abuses of statistics
  name_zh: 統計的應用及誤用
  grade_from: P6
  grade_to: S6
  unit_codes: [6D4]

# Junior secondary
- code: maths.directed_numbers
  name_en: Directed numbers
  name_zh: 有向數
  grade_from: S1
  grade_to: S3
  core_grades: [S1]
- code: maths.powers_roots
  name_en: Powers and roots
  name_zh: 乘方和開方
  grade_from: S1
  grade_to: S3
  core_grades: [S1]
- code: maths.algebraic_expressions
  name_en: Simplifying algebraic expressions
  name_zh: 化簡代數式
  grade_from: S1
  grade_to: S3
  core_grades: [S1]
- code: maths.linear_equations
  name_en: Linear equations
  name_zh: 一元一次方程
  grade_from: S1
  grade_to: S3
  core_grades: [S1, S2]
- code: maths.expanding
  name_en: Expanding polynomials
  name_zh: 展開多項式
  grade_from: S1
  grade_to: S4
  core_grades: [S2]
- code: maths.factorising
  name_en: Factorising
  name_zh: 因式分解
  grade_from: S2
  grade_to: S6
  core_grades: [S2, S3]
- code: maths.simultaneous_equations
  name_en: Simultaneous equations
  name_zh: 聯立二元一次方程
  grade_from: S2
  grade_to: S6
  core_grades: [S2]
- code: maths.indices
  name_en: Laws of indices
  name_zh: 指數律
  grade_from: S2
  grade_to: S6
  core_grades: [S3]
- code: maths.inequalities
  name_en: Inequalities
  name_zh: 不等式
  grade_from: S3
  grade_to: S6
  core_grades: [S3, S5]
- code: maths.surds
  name_en: Surds and irrational numbers
  name_zh: 根式和無理數
  grade_from: S2
  grade_to: S6
  core_grades: [S4]
- code: maths.identities
  name_en: Identities
  name_zh: 恆等式
  grade_from: S2
  grade_to: S3
- code: maths.algebraic_fractions
  name_en: Algebraic fractions
  name_zh: 代數分式
  grade_from: S2
  grade_to: S6
  core_grades: [S5]
- code: maths.formulae
  name_en: Formulae
  name_zh: 公式
  grade_from: S1
  grade_to: S3
- code: maths.rate_ratio
  name_en: Rate and ratio
  name_zh: 率和比
  grade_from: S1
  grade_to: S3
- code: maths.measurement_errors
  name_en: Errors in measurement
  name_zh: 量度的誤差
  grade_from: S1
  grade_to: S3
- code: maths.arcs_sectors
  name_en: Arcs and sectors
  name_zh: 弧和扇形
  grade_from: S2
  grade_to: S3
- code: maths.mensuration
  name_en: Areas and volumes of solids
  name_zh: 求積法
  grade_from: S1
  grade_to: S3
- code: maths.parallel_lines
  name_en: Angles and parallel lines
  name_zh: 角和平行線
  grade_from: S1
  grade_to: S3
- code: maths.polygons
  name_en: Polygons
  name_zh: 多邊形
  grade_from: S1
  grade_to: S3
- code: maths.congruence
  name_en: Congruent triangles
  name_zh: 全等三角形
  grade_from: S1
  grade_to: S3
- code: maths.similarity
  name_en: Similar triangles
  name_zh: 相似三角形
  grade_from: S1
  grade_to: S3
- code: maths.triangle_centres
  name_en: Centres of triangles
  name_zh: 三角形的心
  grade_from: S3
  grade_to: S3
- code: maths.pythagoras
  name_en: Pythagoras’ theorem
  name_zh: 畢氏定理
  grade_from: S2
  grade_to: S3
- code: maths.coordinates
  name_en: Coordinates
  name_zh: 直角坐標
  grade_from: S1
  grade_to: S3
- code: maths.trigonometry
  name_en: Trigonometry
  name_zh: 三角學
  grade_from: S2
  grade_to: S6
- code: maths.data_handling
  name_en: Organising and presenting data
  name_zh: 數據的組織和表達
  grade_from: S1
  grade_to: S3
- code: maths.central_tendency
  name_en: Mean, median and mode
  name_zh: 集中趨勢的度量
  grade_from: S2
  grade_to: S3
- code: maths.probability
  name_en: Probability
  name_zh: 概率
  grade_from: S3
  grade_to: S6

# Senior secondary
- code: maths.quadratic_equations
  name_en: Quadratic equations
  name_zh: 一元二次方程
  grade_from: S4
  grade_to: S6
  core_grades: [S4, S5, S6]
- code: maths.logarithms
  name_en: Exponentials and logarithms
  name_zh: 指數函數與對數函數
  grade_from: S4
  grade_to: S6
  core_grades: [S4, S5, S6]
- code: maths.sequences
  name_en: Sequences
  name_zh: 數列
  grade_from: P3
  grade_to: S6
  core_grades: [S6]
- code: maths.functions
  name_en: Functions and graphs
  name_zh: 函數及其圖像
  grade_from: S4
  grade_to: S6
- code: maths.polynomials
  name_en: More about polynomials
  name_zh: 續多項式
  grade_from: S4
  grade_to: S6
- code: maths.further_equations
  name_en: More about equations
  name_zh: 續方程
  grade_from: S4
  grade_to: S6
- code: maths.variations
  name_en: Variations
  name_zh: 變分
  grade_from: S4
  grade_to: S6
- code: maths.linear_programming
  name_en: Linear programming
  name_zh: 線性規劃
  grade_from: S4
  grade_to: S6
- code: maths.lines_circles
  name_en: Equations of lines and circles
  name_zh: 直線與圓的方程
  grade_from: S4
  grade_to: S6
- code: maths.circle_properties
  name_en: Properties of circles
  name_zh: 圓的基本性質
  grade_from: S4
  grade_to: S6
- code: maths.loci
  name_en: Loci
  name_zh: 軌跡
  grade_from: S4
  grade_to: S6
- code: maths.permutations_combinations
  name_en: Permutations and combinations
  name_zh: 排列與組合
  grade_from: S4
  grade_to: S6
- code: maths.dispersion
  name_en: Measures of dispersion
  name_zh: 離差的度量
  grade_from: S4
  grade_to: S6

# The topic of a question that fits no other
- code: maths.general
  name_en: Other Maths
  name_zh: 其他數學題
  grade_from: K1
  grade_to: S6
