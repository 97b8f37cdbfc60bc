# SVG fragments in a 200 × 200 view box. Unless one says otherwise, it has an ink stroke and no fill.

# The mascot of assets/mascot.svg, split into head, eyes and expression.
mascot: >-
  <g stroke-width="5" fill="#fff">
  <g transform="rotate(-26 76 100)"><rect x="56" y="38" width="32" height="72" rx="16"/>
  <rect x="66" y="50" width="12" height="48" rx="6" fill="#FFB3A8" stroke="none"/></g>
  <g transform="rotate(20 118 100)"><rect x="102" y="4" width="34" height="106" rx="17"/>
  <rect x="112.5" y="17" width="13" height="78" rx="6.5" fill="#FFB3A8" stroke="none"/></g>
  <path d="M100 84c40 0 66 26 66 58 0 30-28 46-66 46s-66-16-66-46c0-32 26-58 66-58z"/></g>
  <g fill="#FFB3A8" stroke="none"><ellipse cx="58" cy="152" rx="11" ry="7.5"/><ellipse cx="142" cy="152" rx="11" ry="7.5"/></g>
  <path d="M95 143h10l-5 5z" fill="#FF6F61" stroke="#FF6F61" stroke-width="4"/>
open_eyes: >-
  <g stroke="none" fill="#2B2140"><ellipse cx="75" cy="133" rx="6.5" ry="8.5"/><ellipse cx="125" cy="133" rx="6.5" ry="8.5"/>
  <circle cx="77" cy="130" r="2.4" fill="#fff"/><circle cx="127" cy="130" r="2.4" fill="#fff"/></g>
closed_eyes: <path d="M67 134q8 6 16 0M117 134q8 6 16 0" stroke-width="4"/>
happy_eyes: <path d="M66 137q9-13 18 0M116 137q9-13 18 0" stroke-width="5"/>
smile: <path d="M87 154q6.5 9 13 0 6.5 9 13 0" stroke-width="4"/>
cheer: <path d="M88 155h24q0 17-12 17t-12-17z" fill="#FF6F61" stroke-width="4"/>
think: <g stroke-width="4"><path d="M116 116q9-7 18-1"/><ellipse cx="100" cy="163" rx="5" ry="6"/></g>
worried: >-
  <path d="M65 120l17-6M135 120l-17-6M90 165q10-9 20 0" stroke-width="4"/>
  <path d="M152 104q9 12 6 17a6.5 6.5 0 0 1-12 0q-3-5 6-17z" fill="#6FC1FF" stroke="none"/>

# Signs and scenery.
tick: <circle cx="100" cy="100" r="84" fill="#1F8A5B" stroke="none"/><path d="M62 102l27 27 50-54" stroke="#fff" stroke-width="20"/>
cross: <circle cx="100" cy="100" r="84" fill="#D23B30" stroke="none"/><path d="M70 70l60 60M130 70l-60 60" stroke="#fff" stroke-width="20"/>
arrow: <path d="M30 100h136M118 54l48 46-48 46" stroke="#6B4A9B" stroke-width="20"/>
sparkle: <path d="M100 10q12 78 90 90-78 12-90 90-12-78-90-90 78-12 90-90z" fill="#FFC857" stroke="none"/>
bubble_tail: <path d="M200 20Q120 110 20 130q90 50 180 30z" fill="#fff" stroke="none"/>
balance_stand: <path d="M100 14l50 172H50z" fill="#C4A9F0" stroke="#6B4A9B"/>

# Things that lessons talk about.
apple: >-
  <path d="M100 60C50 30 16 72 28 124c10 44 44 66 72 54 28 12 62-10 72-54 12-52-22-94-72-64z" fill="#FF6F61"/>
  <path d="M100 60q0-24-12-38"/><path d="M104 44q8-30 44-26-6 32-44 26z" fill="#6CE2B6"/><path d="M52 104q0-18 14-24" stroke="#fff"/>
book: >-
  <path d="M42 36q0-18 18-18h100v164H60q-18 0-18-18z" fill="#6FC1FF"/><path d="M160 148H60a17 17 0 0 0 0 34h100z" fill="#fff"/>
  <rect x="70" y="50" width="64" height="36" rx="6" fill="#fff"/>
box: >-
  <path d="M100 22l76 34v88l-76 36-76-36V56z" fill="#FFE3B0"/><path d="M100 92l76-36v88l-76 36z" fill="#DCC39A"/>
  <path d="M24 56l76 36M62 39l76 35v28"/>
cat: >-
  <path d="M30 92l4-64 44 28q22-6 44 0l44-28 4 64c20 56-24 84-70 84s-90-28-70-84z" fill="#FFC857"/>
  <path d="M70 104v8M130 104v8" stroke-width="13"/><path d="M82 138q9 12 18-4 9 16 18 4M10 122l32 6M190 122l-32 6" stroke-width="6"/>
cherry: >-
  <path d="M92 90q4-44 32-68"/><circle cx="90" cy="134" r="50" fill="#FF6F61"/><path d="M60 130q2-16 16-24" stroke="#fff"/>
  <path d="M124 22q42-6 56 32-42 8-56-32z" fill="#6CE2B6"/>
drop: <path d="M100 16c30 44 60 74 60 108a60 60 0 0 1-120 0c0-34 30-64 60-108z" fill="#6FC1FF"/><path d="M66 126q2 24 24 32" stroke="#fff"/>
egg: <path d="M100 18c36 0 64 62 64 104a64 62 0 0 1-128 0c0-42 28-104 64-104z" fill="#FFE3B0"/><path d="M64 98q4-24 18-42" stroke="#fff"/>
eye: >-
  <path d="M12 108q88-108 176 0-88 96-176 0z" fill="#fff"/><circle cx="100" cy="105" r="36" fill="#C4A9F0"/>
  <circle cx="100" cy="105" r="13" fill="#2B2140"/><path d="M100 52V30M54 66L42 48M146 66l12-18"/>
fish: >-
  <path d="M140 100l50-38q-12 38 0 76z" fill="#FFC857"/><path d="M8 100c36-58 104-54 144 0-40 54-108 58-144 0z" fill="#6FC1FF"/>
  <path d="M68 76q14 24 0 48"/><path d="M42 94v1" stroke-width="13"/>
house: >-
  <path d="M40 94h120v86H40z" fill="#FFE3B0"/><path d="M16 98l84-76 84 76z" fill="#FF6F61"/><path d="M82 180v-52h36v52z" fill="#6FC1FF"/>
paper: <path d="M42 18h82l36 36v128H42z" fill="#FFF5E6"/><path d="M124 18v36h36"/><path d="M68 90h66M68 118h66M68 146h40" stroke="#6FC1FF"/>
pencil: >-
  <g transform="rotate(45 100 100)"><path d="M80 24h40v136H80z" fill="#FFC857"/><path d="M80 24V8q0-12 20-12t20 12v16z" fill="#FF9C8F"/>
  <path d="M80 160h40l-20 46z" fill="#FFF5E6"/><path d="M94 192h12l-6 14z" fill="#2B2140"/></g>
photo: >-
  <rect x="18" y="36" width="164" height="128" rx="10" fill="#BFE2FF"/><path d="M24 162l52-70 36 44 22-22 42 48z" fill="#6CE2B6"/>
  <circle cx="142" cy="74" r="15" fill="#FFC857"/>
rain: >-
  <path d="M54 122a34 34 0 0 1-2-68 50 50 0 0 1 94 0 34 34 0 0 1 0 68z" fill="#E8E5F0"/>
  <path d="M62 146l-10 28M106 146l-10 28M150 146l-10 28" stroke="#2A6FDB" stroke-width="11"/>
repeat: <path d="M34 92a68 68 0 0 1 124-30M164 24v42h-42M166 108a68 68 0 0 1-124 30M36 176v-42h42" stroke="#1F8A5B" stroke-width="17"/>
snake: >-
  <path d="M22 160c50 26 30-66 72-44s70 20 62-50" stroke-width="36"/><path d="M22 160c50 26 30-66 72-44s70 20 62-50" stroke="#6CE2B6" stroke-width="22"/>
  <path d="M120 56l-22 4" stroke="#FF6F61"/><ellipse cx="150" cy="52" rx="31" ry="23" fill="#6CE2B6"/><path d="M142 46v1" stroke-width="11"/>
sun: >-
  <circle cx="100" cy="100" r="46" fill="#FFC857"/>
  <path d="M100 12v20M100 168v20M12 100h20M168 100h20M38 38l14 14M148 148l14 14M38 162l14-14M148 52l14-14" stroke="#B87A0A" stroke-width="10"/>
umbrella: >-
  <path d="M100 100v64a18 18 0 0 1-36 0"/><path d="M14 106a86 86 0 0 1 172 0q-28-20-56 0-30-20-60 0-28-20-56 0z" fill="#C4A9F0"/>
  <path d="M70 106q0-56 30-86 30 30 30 86"/>
