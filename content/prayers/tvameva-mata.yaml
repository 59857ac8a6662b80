category: mantra
deity: universal
language: sa
title:
  hi: त्वमेव माता च पिता त्वमेव
  roman: Tvameva Mata Cha Pita Tvameva
  en: Tvameva Mata
alternativeTitles:
  - Twameva Mata
  - Twamev Mata Cha Pita Twamev
  - त्वमेव माता
occasion:
  hi: पूजा या आरती के अंत में समर्पण के भाव से इसे पढ़ा जाता है।
  en: Recited at the end of worship or the aarti as a prayer of surrender.
verses:
  - hi: |
      त्वमेव माता च पिता त्वमेव
      त्वमेव बन्धुश्च सखा त्वमेव।
      त्वमेव विद्या द्रविणं त्वमेव
      त्वमेव सर्वं मम देवदेव॥
    roman: |
      Tvameva mata cha pita tvameva
      Tvameva bandhush cha sakha tvameva
      Tvameva vidya dravinam tvameva
      Tvameva sarvam mama deva-deva
    en: >-
      You alone are my mother and my father. You alone are my kin and my friend. You alone are my
      knowledge and my wealth. You are everything to me, O God of gods.
