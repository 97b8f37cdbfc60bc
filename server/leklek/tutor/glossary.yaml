# Terms that StepTutor can explain: the names that a child may type, then [English, Chinese].
carry, carrying, carried, 進位:
  - To carry is to move ten from a full column into the next column on the left.
  - 進位是指某個數位滿十，就進到左邊的數位。
borrow, borrowing, 退位, 借位:
  - To borrow is to swap a unit of the column on the left for ten in the column that is too small.
  - 退位是指某個數位不夠減，就向左邊的數位借，換成十個來用。
digit, 數位:
  - A digit is a single figure in a number. Its column shows if it counts ones, tens or hundreds.
  - 數位是數字所在的位置，由右至左是個位、十位、百位。
remainder, 餘數:
  - The remainder is what is left after you make as many equal groups as you can.
  - 餘數是平均分之後剩下、不夠再分的數。
quotient, 商:
  - The quotient is the result of dividing.
  - 商是除法的結果。
product, 積:
  - The product is the result of multiplying.
  - 積是乘法的結果。
numerator, 分子:
  - The numerator is the top number of a fraction. It counts the parts that you have.
  - 分子是分數線上面的數，表示佔了多少份。
denominator, 分母:
  - The denominator is the bottom number of a fraction. It says how many equal parts make the whole.
  - 分母是分數線下面的數，表示整體平均分成多少份。
simplify, lowest terms, 約簡, 約分, 化簡:
  - To simplify is to write the same value in its shortest form.
  - 化簡是把相同的值寫成最簡單的形式。
factor, 因數, 因式:
  - A factor divides a number or an expression exactly, with nothing left over.
  - 能整除某個數或式的，就是它的因數或因式。
multiple, 倍數:
  - A multiple of a number is anything in that number’s times table.
  - 某個數乘以整數所得的結果，就是它的倍數。
perimeter, 周界:
  - The perimeter is the distance all the way round a shape.
  - 周界是圍繞圖形的邊界的總長度。
area, 面積:
  - The area is how much flat space a shape covers.
  - 面積是圖形所佔平面的大小。
volume, 體積:
  - The volume is how much space a solid takes up.
  - 體積是立體所佔空間的大小。
factorise, factorize, 因式分解:
  - To factorise is to write an expression as a product of brackets. It undoes expanding.
  - 因式分解是把式子寫成幾個因式相乘，與展開相反。
expand, 展開:
  - To expand is to multiply every term inside a bracket by what is outside it.
  - 展開是把括號外的數或式，乘以括號內的每項。
coefficient, 係數:
  - The coefficient is the number that multiplies a letter in a term.
  - 係數是某項中與字母相乘的數。
noun, 名詞:
  - A noun names a person, a place or a thing.
  - 名詞是人、地方或事物的名稱。
verb, 動詞:
  - A verb says what someone does or is.
  - 動詞是表示動作或狀態的詞。
adjective, 形容詞:
  - An adjective describes a person or a thing.
  - 形容詞用來描述人或事物。
tense, 時態, 過去式:
  - The tense is the form of a verb that shows when something happens.
  - 時態是動詞的形式，表示事情在甚麼時候發生；已經發生的事用過去式。
irregular, 不規則:
  - An irregular word doesn’t follow the usual rule, so you learn its form by heart.
  - 不規則的字不按通常的方法變化，要把它的寫法記住。
plural, 眾數, 複數:
  - In English, a plural is the form of a word for several things.
  - 在英文裏，眾數是表示多個事物時所用的形式。
measure word, 量詞:
  - A measure word goes between a number and a noun, and often depends on the thing’s shape.
  - 量詞放在數字和名詞之間，通常與物件的形狀有關。
